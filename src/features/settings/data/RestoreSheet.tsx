import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FittedText } from '@/components/FittedText';
import { Notice } from '@/components/Notice';
import { countRecords, type RecordCounts } from '@/domain/backup';
import { toLocalDate } from '@/domain/localDate';
import { useTranslation, type MessageKey } from '@/i18n';
import { restoreBackup, type RestorePreview } from '@/state/backup';
import { getZonedTime } from '@/state/time';
import { showToast } from '@/state/toast';
import { useAsyncAction } from '@/state/useAsyncAction';
import { createStyles, useFontScale } from '@/theme';

import { getOverwriteErrorKey } from './errorMessages';

export function RestoreSheet({
  backup,
  deviceCounts,
  onClose,
}: RestorePreview & { onClose: () => void }) {
  const styles = useStyles();
  const { t, format } = useTranslation();
  const [errorKey, setErrorKey] = useState<MessageKey | null>(null);
  const restoration = useAsyncAction(
    async () => {
      await restoreBackup(backup);
      onClose();
      showToast('success', 'data.restored');
    },
    (error) => setErrorKey(getOverwriteErrorKey(error, 'common.saveFailed')),
  );
  const date = format.date(toLocalDate(getZonedTime(backup.createdAt)), 'dayMonthYear');

  // A running restore cannot be cancelled, and its failure is shown in this sheet.
  const handleCloseRequest = () => {
    if (!restoration.isPending) onClose();
  };

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('data.restoreTitle')}
      message={t('data.restoreBody', { date })}
      confirmLabel={t('data.restoreConfirm')}
      loading={restoration.isPending}
      onConfirm={() => restoration.run()}
      onCancel={handleCloseRequest}
    >
      {errorKey && <Notice variant="error" message={t(errorKey)} />}
      <View style={styles.comparison}>
        <CountCard title={t('data.onDevice')} counts={deviceCounts} variant="plain" />
        <CountCard title={t('data.inBackup')} counts={countRecords(backup)} variant="tint" />
      </View>
    </ConfirmSheet>
  );
}

interface CountCardProps {
  title: string;
  counts: RecordCounts;
  variant: 'plain' | 'tint';
}

function CountCard({ title, counts, variant }: CountCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isStacked = useFontScale() > 1;
  return (
    <Card accessible variant={variant} style={[styles.card, isStacked && styles.stackedCard]}>
      <FittedText variant="label">{title}</FittedText>
      <FittedText variant="bodySmall">
        {t('common.sessionCount', { count: counts.sessionCount })}
      </FittedText>
      <FittedText variant="bodySmall">
        {t('data.entryCount', { count: counts.entryCount })}
      </FittedText>
      <FittedText variant="bodySmall">
        {t('data.routineCount', { count: counts.routineCount })}
      </FittedText>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  comparison: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', gap: spacing.xs },
  stackedCard: { width: '100%' },
}));
