import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ComponentType } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { PendingScreen } from '@/components/PendingScreen';
import type { Routine } from '@/domain/routine';
import { goBack, goToToday } from '@/state/navigation';
import { useStoredQuery } from '@/state/useStoredQuery';
import type { Db } from '@/storage/database';

interface RoutineLoaderProps {
  component: ComponentType<{ routine: Routine }>;
}

/** Renders `component` with the routine that the route's `routineId` names. */
export function RoutineLoader({ component: Content }: RoutineLoaderProps) {
  const { routineId } = useLocalSearchParams<{ routineId: string }>();
  const query = useStoredQuery(
    useCallback((db: Db) => db.routines.selectById(routineId), [routineId]),
  );
  if (query.status !== 'ready')
    return <PendingScreen status={query.status} onRetry={query.retry} onBack={goBack} />;
  if (!query.data) return <NotFoundScreen onGoToToday={goToToday} />;
  return <Content key={query.data.id} routine={query.data} />;
}
