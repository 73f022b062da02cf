import type { ProgramTextKey } from '@/content/programs';
import { getProStatus } from '@/domain/entitlement';
import { toLocalDate } from '@/domain/localDate';
import { resolveTodayWorkout, type TodayWorkout } from '@/domain/todayWorkout';

import { findMainProgram } from './enrollments';
import { useEntitlement, useProStatus } from './entitlement';
import { getZonedTime, useToday } from './time';
import { useUserData } from './userData';

export function getTodayWorkout(now = getZonedTime()): TodayWorkout<ProgramTextKey> {
  return resolveTodayWorkout(
    findMainProgram(useUserData.getState().enrollments),
    toLocalDate(now),
    getProStatus(useEntitlement.getState(), now.epochMs),
  );
}

export function useTodayWorkout(): TodayWorkout<ProgramTextKey> {
  const enrollments = useUserData((state) => state.enrollments);
  return resolveTodayWorkout(findMainProgram(enrollments), useToday(), useProStatus());
}
