import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { PendingScreen } from '@/components/PendingScreen';
import { goToToday } from '@/state/navigation';
import { useStoredQuery } from '@/state/useStoredQuery';
import type { Db } from '@/storage/database';

import { FeedbackForm } from './FeedbackForm';

export function FeedbackScreen() {
  const { logId } = useLocalSearchParams<{ logId: string }>();
  const query = useStoredQuery(useCallback((db: Db) => db.sessionLogs.selectById(logId), [logId]));
  if (query.status !== 'ready')
    return <PendingScreen status={query.status} onRetry={query.retry} onBack={goToToday} />;
  return query.data ? (
    <FeedbackForm key={query.data.id} log={query.data} />
  ) : (
    <NotFoundScreen onGoToToday={goToToday} />
  );
}
