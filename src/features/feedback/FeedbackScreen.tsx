import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { PendingScreen } from '@/components/PendingScreen';
import { goToToday } from '@/state/navigation';
import { useStoredQuery } from '@/state/useStoredQuery';
import type { Db } from '@/storage/database';

import { FeedbackForm } from './FeedbackForm';

async function selectSession(db: Db, logId: string) {
  const log = await db.sessionLogs.selectById(logId);
  if (!log) return null;
  // The diary entry for a session's comfort has the id of its log.
  const comfortEntry = await db.diaryEntries.selectById(logId);
  return { log, isAnswered: Boolean(log.feedback ?? comfortEntry) };
}

export function FeedbackScreen() {
  const { logId } = useLocalSearchParams<{ logId: string }>();
  const query = useStoredQuery(useCallback((db: Db) => selectSession(db, logId), [logId]));
  if (query.status !== 'ready')
    return <PendingScreen status={query.status} onRetry={query.retry} onBack={goToToday} />;
  return query.data ? (
    <FeedbackForm key={query.data.log.id} {...query.data} />
  ) : (
    <NotFoundScreen onGoToToday={goToToday} />
  );
}
