import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { MAX_BACKUP_MEGABYTES, type BackupError } from '@/domain/backup';
import { useTranslation } from '@/i18n';

export function RejectionSheet({ error, onClose }: { error: BackupError; onClose: () => void }) {
  const { t } = useTranslation();
  const { problem, location } = error;
  return (
    <Sheet
      visible
      title={t('data.rejectedTitle')}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('common.done')} onPress={onClose} />}
    >
      <Notice
        variant="error"
        message={t(`data.problems.${problem}`, { megabytes: MAX_BACKUP_MEGABYTES })}
      />
      {location ? (
        <Text variant="bodySmall" tone="quiet" selectable>
          {t('data.location', { location })}
        </Text>
      ) : null}
      <Text>{t('data.unchanged')}</Text>
    </Sheet>
  );
}
