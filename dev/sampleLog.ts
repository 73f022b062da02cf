import { getExercise } from '@/content/exercises';
import { getProgram } from '@/content/programs';
import { toLocalDate, type ZonedTime } from '@/domain/localDate';
import { buildPlan, estimateRealSeconds } from '@/domain/plan';
import { getWorkMs } from '@/domain/player/selectors';
import { summarizeProgress } from '@/domain/player/summary';
import type { StepProgress } from '@/domain/player/types';
import type { ProgramDay } from '@/domain/program';
import type { SessionLog } from '@/domain/sessionLog';

/** The log of a session that started at `time` and ended after `doneCount` exercises. */
export function createSampleLog(
  day: ProgramDay,
  time: ZonedTime,
  doneCount = day.items.length,
): Omit<SessionLog, 'id' | 'feedback'> {
  const plan = buildPlan(day.items, { timingPercent: 100, intensityPercent: 100 }, getExercise);
  const steps = plan.map((step, index): StepProgress =>
    index < doneCount
      ? { workMs: getWorkMs(step), restMs: step.restSeconds * 1000, outcome: 'done' }
      : { workMs: 0, restMs: 0, outcome: null },
  );
  return {
    ...summarizeProgress({ plan, steps, stepIndex: 0 }),
    source: getProgram(day.programId).kind === 'focus' ? 'focus' : 'program',
    refId: day.programId,
    dayIndex: day.dayIndex,
    enrollmentId: null,
    routineName: null,
    startedAt: time.epochMs,
    endedAt: time.epochMs + estimateRealSeconds(plan.slice(0, doneCount)) * 1000,
    localDate: toLocalDate(time),
    utcOffsetMinutes: time.utcOffsetMinutes,
  };
}
