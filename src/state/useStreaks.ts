import { useMemo } from 'react';

import { computeStreaks, type Streaks } from '@/domain/streak';

import { useTimeStore } from './time';
import { useUserData } from './userData';

export function useStreaks(): Streaks {
  const activeRanges = useUserData((state) => state.activeRanges);
  const now = useTimeStore((state) => state.now);
  return useMemo(() => computeStreaks(activeRanges, now), [activeRanges, now]);
}
