import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { View } from 'react-native';

import { InnerScreen } from '@/components/InnerScreen';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { PendingScreen } from '@/components/PendingScreen';
import { SectionTitle } from '@/components/SectionTitle';
import { useTranslation } from '@/i18n';
import { goBack, goToToday } from '@/state/navigation';
import { useStoredQuery } from '@/state/useStoredQuery';
import type { Db } from '@/storage/database';

import { SessionOverview } from './SessionOverview';
import { StepRow } from './StepRow';

export function SessionDetailScreen() {
  const { t } = useTranslation();
  const { logId } = useLocalSearchParams<{ logId: string }>();
  const {
    status,
    data: log,
    retry,
  } = useStoredQuery(useCallback((db: Db) => db.sessionLogs.selectById(logId), [logId]));
  if (status !== 'ready') return <PendingScreen status={status} onRetry={retry} onBack={goBack} />;
  if (!log) return <NotFoundScreen onGoToToday={goToToday} />;
  return (
    <InnerScreen title={t('progress.session')} onBack={goBack}>
      <SessionOverview log={log} />
      <SectionTitle title={t('feedback.exercises')} />
      <View>
        {log.steps.map((step, index) => (
          <StepRow key={index} step={step} />
        ))}
      </View>
    </InnerScreen>
  );
}
