import { millisecondsInDay } from 'date-fns/constants';

import { getExercise } from '@/content/exercises';
import { FOCUS_PROGRAMS } from '@/content/programs';
import { createComfortEntry, createDiaryStamp, type DiaryEntry } from '@/domain/diary';
import { toLocalDate, type ZonedTime } from '@/domain/localDate';
import { buildPlan, estimateRealSeconds } from '@/domain/plan';
import { getWorkMs } from '@/domain/player/selectors';
import { summarizeProgress } from '@/domain/player/summary';
import type { StepProgress } from '@/domain/player/types';
import type { ProgramDay } from '@/domain/program';
import type { SessionLog } from '@/domain/sessionLog';

const SAMPLE_SESSIONS = FOCUS_PROGRAMS.flatMap(({ days }) => days);
const SAMPLE_RATINGS = ['right', 'easy', 'right', null, 'hard'] as const;

function createSampleLog(day: ProgramDay, time: ZonedTime, daysAgo: number): SessionLog {
  const plan = buildPlan(day.items, { timingPercent: 100, intensityPercent: 100 }, getExercise);
  const doneCount = daysAgo % 17 === 0 ? 2 : plan.length;
  const steps = plan.map((step, index): StepProgress =>
    index < doneCount
      ? { workMs: getWorkMs(step), restMs: step.restSeconds * 1000, outcome: 'done' }
      : { workMs: 0, restMs: 0, outcome: null },
  );
  const localDate = toLocalDate(time);
  return {
    ...summarizeProgress({ plan, steps, stepIndex: 0 }),
    id: `sample-session-${localDate}`,
    source: 'focus',
    refId: day.programId,
    dayIndex: day.dayIndex,
    enrollmentId: null,
    routineName: null,
    startedAt: time.epochMs,
    endedAt: time.epochMs + estimateRealSeconds(plan.slice(0, doneCount)) * 1000,
    localDate,
    utcOffsetMinutes: time.utcOffsetMinutes,
    feedback: SAMPLE_RATINGS[daysAgo % SAMPLE_RATINGS.length] ?? null,
  };
}

function createSampleEntry(time: ZonedTime, daysAgo: number, dayCount: number): DiaryEntry {
  const comfort = Math.round(7.5 - (3.5 * daysAgo) / dayCount + Math.sin(daysAgo));
  const stamp = createDiaryStamp(`sample-entry-${toLocalDate(time)}`, time, 'app');
  return {
    ...createComfortEntry(stamp, comfort),
    stiffness: 10 - comfort + (daysAgo % 2),
    headache: daysAgo % 8 === 0,
  };
}

/** Deterministic history for the `dayCount` days before `now`, with gaps and partial sessions. */
export function createSampleHistory(dayCount: number, now: ZonedTime) {
  const sessionLogs: SessionLog[] = [];
  const diaryEntries: DiaryEntry[] = [];
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo -= 1) {
    const time = { ...now, epochMs: now.epochMs - daysAgo * millisecondsInDay };
    const day = SAMPLE_SESSIONS[daysAgo % SAMPLE_SESSIONS.length];
    if (day && daysAgo % 11 !== 5) sessionLogs.push(createSampleLog(day, time, daysAgo));
    if (daysAgo % 4 !== 0) diaryEntries.push(createSampleEntry(time, daysAgo, dayCount));
  }
  return { sessionLogs, diaryEntries };
}
