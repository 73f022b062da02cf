import { millisecondsInDay } from 'date-fns/constants';

import { FOCUS_PROGRAMS } from '@/content/programs';
import { createComfortEntry, createDiaryStamp, type DiaryEntry } from '@/domain/diary';
import { toLocalDate, type ZonedTime } from '@/domain/localDate';
import type { ProgramDay } from '@/domain/program';
import type { SessionLog } from '@/domain/sessionLog';

import { createSampleLog } from './sampleLog';

const SAMPLE_SESSIONS = FOCUS_PROGRAMS.flatMap(({ days }) => days);
const SAMPLE_RATINGS = ['right', 'easy', 'right', null, 'hard'] as const;

function createLog(day: ProgramDay, time: ZonedTime, daysAgo: number): SessionLog {
  return {
    ...createSampleLog(day, time, daysAgo % 17 === 0 ? 2 : day.items.length),
    id: `sample-session-${toLocalDate(time)}`,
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
    if (day && daysAgo % 11 !== 5) sessionLogs.push(createLog(day, time, daysAgo));
    if (daysAgo % 4 !== 0) diaryEntries.push(createSampleEntry(time, daysAgo, dayCount));
  }
  return { sessionLogs, diaryEntries };
}
