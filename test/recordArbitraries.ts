import fc from 'fast-check';

import { EXERCISES } from '@/content/exercises';
import { MAIN_PROGRAMS, PROGRAMS } from '@/content/programs';
import { createDiaryStamp } from '@/domain/diary';
import { advanceEnrollment, createEnrollment } from '@/domain/enrollment';
import { LANGUAGES } from '@/domain/language';
import { addDays, toLocalDate, WEEKDAYS } from '@/domain/localDate';

const createRange = (min, max) => fc.integer({ min, max });
const createTable = (row) => fc.uniqueArray(row, { selector: ({ id }) => id, maxLength: 5 });

const epochMs = createRange(0, Date.parse('2100-01-01'));
const zonedTime = fc.record({ epochMs, utcOffsetMinutes: createRange(-720, 840) });
const exerciseId = fc.constantFrom(...EXERCISES.map(({ id }) => id));
const language = fc.constantFrom(null, ...LANGUAGES);
const routineName = fc.constantFrom(
  'Desk',
  "'); drop table routines; --",
  '首と肩 🙂',
  'צוואר',
  'x'.repeat(40),
);

const settings = fc.record({
  reminderOn: fc.boolean(),
  reminderTime: epochMs.map((time) => new Date(time).toISOString().slice(11, 16)),
  reminderDays: fc.subarray([...WEEKDAYS]),
  voiceOn: fc.boolean(),
  voiceLanguage: language,
  voiceRatePercent: createRange(7, 13).map((stepCount) => stepCount * 10),
  spokenPacingOn: fc.boolean(),
  soundOn: fc.boolean(),
  hapticsOn: fc.boolean(),
  videoOn: fc.boolean(),
  timingPercent: createRange(16, 30).map((stepCount) => stepCount * 5),
  interfaceLanguage: fc.constantFrom(null, 'en'),
  appearance: fc.constantFrom('system', 'light', 'dark'),
});

const enrollment = fc
  .tuple(
    fc.uuid(),
    fc.constantFrom(...MAIN_PROGRAMS),
    epochMs,
    createRange(0, 14),
    createRange(80, 130),
  )
  .map(([id, program, startedAt, doneCount, intensityPercent]) => {
    let result = { ...createEnrollment(id, program.id, startedAt), intensityPercent };
    for (let dayIndex = 1; dayIndex <= doneCount; dayIndex += 1) {
      const log = {
        source: 'program',
        completed: true,
        dayIndex,
        localDate: addDays('2026-12-24', dayIndex),
      };
      result = advanceEnrollment(result, log, program.dayCount);
    }
    return result;
  });

const enrollments = createTable(enrollment).map((rows) =>
  rows.map((row, index) =>
    index > 0 && row.status === 'active' ? { ...row, status: 'abandoned' } : row,
  ),
);

const routine = fc.record({
  id: fc.uuid(),
  name: routineName,
  items: fc.array(
    fc.record({ exerciseId, seconds: createRange(10, 180), restSeconds: createRange(0, 60) }),
    { minLength: 1 },
  ),
  createdAt: epochMs,
  updatedAt: epochMs,
});

const sessionOrigin = fc
  .oneof(
    fc.constant({ source: 'quick' }),
    fc.record({ source: fc.constant('routine'), refId: fc.uuid(), routineName }),
    fc.constantFrom(...PROGRAMS).chain(({ id, kind, dayCount }) =>
      fc.record({
        source: fc.constant(kind === 'main' ? 'program' : 'focus'),
        refId: fc.constant(id),
        dayIndex: createRange(1, dayCount),
        enrollmentId: fc.uuid(),
      }),
    ),
  )
  .map((origin) => ({
    refId: null,
    dayIndex: null,
    enrollmentId: null,
    routineName: null,
    ...origin,
  }));

const step = fc.record({
  exerciseId,
  secondsDone: createRange(0, 360),
  outcome: fc.constantFrom('done', 'skipped', 'dropped', 'unfinished'),
});

const sessionLog = fc
  .record({
    origin: sessionOrigin,
    time: zonedTime,
    id: fc.uuid(),
    secondsDone: createRange(1, 300),
    secondsPlanned: createRange(300, 12_540),
    completed: fc.boolean(),
    skippedCount: createRange(0, 30),
    feedback: fc.constantFrom(null, 'easy', 'right', 'hard'),
    steps: fc.array(step, { minLength: 1 }),
  })
  .map(({ origin, time, ...log }) => ({
    ...origin,
    ...log,
    startedAt: time.epochMs,
    endedAt: time.epochMs + log.secondsDone * 1000,
    localDate: toLocalDate(time),
    utcOffsetMinutes: time.utcOffsetMinutes,
  }));

const diaryEntry = fc
  .record({
    stamp: fc.tuple(fc.uuid(), zonedTime, fc.constantFrom('app', 'shortcut')),
    pressure: fc.option(
      fc.record({ systolic: createRange(111, 250), diastolic: createRange(40, 110) }),
    ),
    comfort: createRange(0, 10),
    stiffness: fc.option(createRange(0, 10)),
    headache: fc.option(fc.boolean()),
    pulse: fc.option(createRange(30, 220)),
    note: fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('首, "ow"\r\n\\n', '=1+1', '007'),
    ),
  })
  .map(({ stamp, pressure, ...values }) => ({
    ...createDiaryStamp(...stamp),
    systolic: null,
    diastolic: null,
    ...pressure,
    ...values,
  }));

export const userRecordsArbitrary = fc.record({
  settings,
  enrollments,
  routines: createTable(routine),
  sessionLogs: createTable(sessionLog),
  diaryEntries: createTable(diaryEntry),
});
