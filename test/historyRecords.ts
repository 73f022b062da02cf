import { randomUUID } from 'node:crypto';

import { createComfortEntry, createDiaryStamp } from '@/domain/diary';
import { writeUserData } from '@/state/userData';

/** A completed five-minute session at 09:00 UTC. */
export function buildLog(localDate: string, overrides = {}) {
  const startedAt = Date.parse(`${localDate}T09:00:00Z`);
  return {
    id: randomUUID(),
    source: 'quick',
    startedAt,
    endedAt: startedAt + 300_000,
    localDate,
    utcOffsetMinutes: 0,
    secondsDone: 300,
    secondsPlanned: 300,
    completed: true,
    skippedCount: 0,
    steps: [],
    ...overrides,
  };
}

/** An entry with comfort 5 at 09:00 UTC. */
export function buildEntry(localDate: string, overrides = {}) {
  const time = { epochMs: Date.parse(`${localDate}T09:00:00Z`), utcOffsetMinutes: 0 };
  return { ...createComfortEntry(createDiaryStamp(randomUUID(), time, 'app'), 5), ...overrides };
}

export function storeHistory({ logs = [], entries = [] }) {
  return writeUserData(async (db) => {
    for (const log of logs) await db.sessionLogs.insert(log);
    for (const entry of entries) await db.diaryEntries.insert(entry);
  });
}
