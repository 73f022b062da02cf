import { useState } from 'react';

import { BackupError } from '@/domain/backup';
import { useTranslation } from '@/i18n';
import { pickBackup, type RestorePreview } from '@/state/backup';

import { ActionRow } from '../ActionRow';
import { RejectionSheet } from './RejectionSheet';
import { RestoreSheet } from './RestoreSheet';

export function RestoreRow() {
  const { t } = useTranslation();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [rejection, setRejection] = useState<BackupError | null>(null);
  return (
    <>
      <ActionRow
        icon="settings-backup-restore"
        title={t('data.restore')}
        subtitle={t('data.restoreHint')}
        action={() => pickBackup().then(setPreview)}
        onError={(error) =>
          setRejection(error instanceof BackupError ? error : new BackupError('unreadable'))
        }
      />
      {preview && <RestoreSheet {...preview} onClose={() => setPreview(null)} />}
      {rejection && <RejectionSheet error={rejection} onClose={() => setRejection(null)} />}
    </>
  );
}
