import { BackupError, MAX_BACKUP_MEGABYTES } from '@/domain/backup';
import type { MessageKey } from '@/i18n';
import { SessionOpenError } from '@/state/overwriteUserData';
import { showToast } from '@/state/toast';

export function showExportError(error: unknown): void {
  if (!(error instanceof BackupError)) {
    showToast('error', 'data.exportFailed');
  } else if (error.location) {
    showToast('error', 'data.backUpInvalid', { location: error.location });
  } else {
    showToast('error', 'data.backUpTooLarge', { megabytes: MAX_BACKUP_MEGABYTES });
  }
}

export function getOverwriteErrorKey(error: unknown, defaultKey: MessageKey): MessageKey {
  return error instanceof SessionOpenError ? 'data.sessionOpen' : defaultKey;
}
