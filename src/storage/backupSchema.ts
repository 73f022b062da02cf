import { z } from 'zod';

import { findExercise } from '@/content/exercises';
import { findProgram } from '@/content/programs';
import { BACKUP_VERSION, type Backup, type BackupProblem } from '@/domain/backup';
import { diaryEntrySchema } from '@/domain/diarySchema';
import {
  countDaysDone,
  ENROLLMENT_STATUSES,
  INTENSITY_PERCENT,
  type Enrollment,
} from '@/domain/enrollment';
import { LANGUAGES } from '@/domain/language';
import { toLocalDate, WEEKDAYS, type LocalDate } from '@/domain/localDate';
import { MAX_SIDE_SECONDS } from '@/domain/plan';
import { ROUTINE_LIMITS } from '@/domain/routine';
import { createItemListSchema, routineNameSchema, routineSchema } from '@/domain/routineSchema';
import { RATINGS, STEP_OUTCOMES } from '@/domain/sessionLog';
import { APPEARANCES, TIMING_PERCENT, VOICE_RATE_PERCENT } from '@/domain/settings';

const MAX_STEP_SECONDS = 2 * MAX_SIDE_SECONDS;
const MAX_SESSION_SECONDS =
  ROUTINE_LIMITS.itemCount.max * (MAX_STEP_SECONDS + ROUTINE_LIMITS.restSeconds.max);

/** Refinement options. An issue without them is the problem `invalidValue`. */
function createProblemOptions(problem: BackupProblem) {
  return { params: { problem } };
}

/** Options for a refinement across fields, which runs only when each field is valid by itself. */
function createCrossFieldOptions(fieldName: string) {
  return { path: [fieldName], when: ({ issues }: z.core.ParsePayload) => issues.length === 0 };
}

function areUnique(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

function isLocalDateOf(
  epochMs: number,
  { localDate, utcOffsetMinutes }: { localDate: LocalDate; utcOffsetMinutes: number },
): boolean {
  return localDate === toLocalDate({ epochMs, utcOffsetMinutes });
}

function getDayCount(programId: string): number {
  return findProgram(programId)?.dayCount ?? 0;
}

function isActiveMainProgram({ status, programId }: Enrollment): boolean {
  return status === 'active' && findProgram(programId)?.kind === 'main';
}

function createPercentSchema({ min, max, step = 1 }: { min: number; max: number; step?: number }) {
  return z.int().min(min).max(max).multipleOf(step);
}

function createTableSchema<Row extends { id: string }>(rowSchema: z.ZodType<Row>) {
  return z
    .array(rowSchema)
    .refine((rows) => areUnique(rows.map(({ id }) => id)), createProblemOptions('duplicate'));
}

const {
  at: epochMsSchema,
  localDate: localDateSchema,
  utcOffsetMinutes: utcOffsetSchema,
} = diaryEntrySchema.shape;
/** An id becomes a segment of a route's path. */
const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const exerciseIdSchema = z.string().refine(findExercise, createProblemOptions('unknownContent'));
const programIdSchema = z.string().refine(findProgram, createProblemOptions('unknownContent'));

const settingsSchema = z.object({
  reminderOn: z.boolean(),
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  reminderDays: z.array(z.literal(WEEKDAYS)).refine(areUnique),
  voiceOn: z.boolean(),
  voiceLanguage: z.enum(LANGUAGES).nullable(),
  voiceRatePercent: createPercentSchema(VOICE_RATE_PERCENT),
  spokenPacingOn: z.boolean(),
  soundOn: z.boolean(),
  hapticsOn: z.boolean(),
  videoOn: z.boolean(),
  timingPercent: createPercentSchema(TIMING_PERCENT),
  interfaceLanguage: z.enum(LANGUAGES).nullable(),
  appearance: z.enum(APPEARANCES),
});

const enrollmentSchema = z
  .object({
    id: idSchema,
    programId: programIdSchema,
    startedAt: epochMsSchema,
    currentDay: z.int().min(1),
    status: z.enum(ENROLLMENT_STATUSES),
    intensityPercent: createPercentSchema(INTENSITY_PERCENT),
    advancedOn: z.array(localDateSchema).refine(areUnique),
  })
  .refine(
    ({ programId, currentDay, status }) =>
      status === 'completed'
        ? currentDay === getDayCount(programId)
        : currentDay <= getDayCount(programId),
    createCrossFieldOptions('currentDay'),
  )
  .refine(
    (enrollment) => enrollment.advancedOn.length <= countDaysDone(enrollment),
    createCrossFieldOptions('advancedOn'),
  );

const quickLogSchema = z.object({
  id: idSchema,
  source: z.literal('quick'),
  refId: z.null(),
  dayIndex: z.null(),
  enrollmentId: z.null(),
  routineName: z.null(),
  startedAt: epochMsSchema,
  endedAt: epochMsSchema,
  localDate: localDateSchema,
  utcOffsetMinutes: utcOffsetSchema,
  secondsDone: z.int().min(1),
  secondsPlanned: z.int().max(MAX_SESSION_SECONDS),
  completed: z.boolean(),
  skippedCount: z.int().min(0).max(ROUTINE_LIMITS.itemCount.max),
  feedback: z.enum(RATINGS).nullable(),
  steps: createItemListSchema(
    z.object({
      exerciseId: exerciseIdSchema,
      secondsDone: z.int().min(0).max(MAX_STEP_SECONDS),
      outcome: z.enum(STEP_OUTCOMES),
    }),
  ),
});

// History outlives a deleted routine, so `refId` need not be among the routines.
const routineLogSchema = quickLogSchema.extend({
  source: z.literal('routine'),
  refId: idSchema,
  routineName: routineNameSchema,
});

const programLogSchema = quickLogSchema
  .extend({
    source: z.enum(['program', 'focus']),
    refId: programIdSchema,
    dayIndex: z.int().min(1),
    enrollmentId: idSchema.nullable(),
  })
  .refine(
    ({ refId, dayIndex }) => dayIndex <= getDayCount(refId),
    createCrossFieldOptions('dayIndex'),
  )
  .refine(
    ({ refId, source }) => (source === 'focus') === (findProgram(refId)?.kind === 'focus'),
    createCrossFieldOptions('source'),
  );

const sessionLogSchema = z
  .discriminatedUnion('source', [quickLogSchema, routineLogSchema, programLogSchema])
  .refine((log) => log.endedAt >= log.startedAt, createCrossFieldOptions('endedAt'))
  .refine((log) => log.secondsDone <= log.secondsPlanned, createCrossFieldOptions('secondsDone'))
  .refine((log) => isLocalDateOf(log.startedAt, log), createCrossFieldOptions('localDate'));

const backupRoutineSchema = routineSchema.extend({
  id: idSchema,
  items: createItemListSchema(
    routineSchema.shape.items.element.extend({ exerciseId: exerciseIdSchema }),
  ),
  createdAt: epochMsSchema,
  updatedAt: epochMsSchema,
});

const backupEntrySchema = diaryEntrySchema
  .safeExtend({ id: idSchema })
  .refine((entry) => isLocalDateOf(entry.at, entry), createCrossFieldOptions('localDate'));

/** Unknown keys are dropped, so a file cannot carry an entitlement in. */
export const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: epochMsSchema,
  settings: settingsSchema,
  enrollments: createTableSchema(enrollmentSchema).refine(
    (enrollments) => enrollments.filter(isActiveMainProgram).length <= 1,
    createProblemOptions('multipleActivePrograms'),
  ),
  routines: createTableSchema(backupRoutineSchema),
  sessionLogs: createTableSchema(sessionLogSchema),
  diaryEntries: createTableSchema(backupEntrySchema),
}) satisfies z.ZodType<Backup>;
