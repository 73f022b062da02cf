import { z } from 'zod';

import { DIARY_LIMITS, DIARY_SOURCES, type DiaryEntry, type DiaryValues } from './diary';
import { MAX_EPOCH_MS } from './localDate';
import { parseWholeNumber } from './wholeNumber';

/** The `message` of each issue that the form can raise. The screen translates it. */
export type DiaryIssue =
  'notWholeNumber' | 'outOfRange' | 'pressureUnpaired' | 'diastolicNotLower' | 'noteTooLong';

export const READING_NAMES = ['systolic', 'diastolic', 'pulse'] as const;

export type ReadingName = (typeof READING_NAMES)[number];

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

function createRangeSchema({ min, max }: { min: number; max: number }) {
  const error: DiaryIssue = 'outOfRange';
  return z.int(error).min(min, error).max(max, error);
}

/** Blank text is null. */
const numberTextSchema = z.string().transform((text, context) => {
  const value = parseWholeNumber(text);
  if (value === null && text.trim() !== '') context.addIssue('notWholeNumber' satisfies DiaryIssue);
  return value;
});

const VALUE_SCHEMAS = {
  comfort: createRangeSchema(DIARY_LIMITS.scale),
  stiffness: createRangeSchema(DIARY_LIMITS.scale).nullable(),
  headache: z.boolean().nullable(),
  systolic: createRangeSchema(DIARY_LIMITS.systolic).nullable(),
  diastolic: createRangeSchema(DIARY_LIMITS.diastolic).nullable(),
  pulse: createRangeSchema(DIARY_LIMITS.pulse).nullable(),
  note: z
    .string()
    // SQLite would end the text at a NUL character.
    .overwrite((note) => note.replaceAll('\0', ''))
    .max(DIARY_LIMITS.noteLength, 'noteTooLong' satisfies DiaryIssue),
};

function checkPressure({ systolic, diastolic }: DiaryValues, context: z.RefinementCtx): void {
  // A number that is invalid by itself would also put a misleading issue on the other field.
  if (context.issues.some(({ path }) => path?.[0] === 'systolic' || path?.[0] === 'diastolic'))
    return;
  const addIssue = (name: ReadingName, message: DiaryIssue) =>
    context.addIssue({ code: 'custom', path: [name], message });
  if (systolic === null && diastolic === null) return;
  if (systolic === null) addIssue('systolic', 'pressureUnpaired');
  else if (diastolic === null) addIssue('diastolic', 'pressureUnpaired');
  else if (diastolic >= systolic) addIssue('diastolic', 'diastolicNotLower');
}

/** A stored entry. */
export const diaryEntrySchema = z
  .object({
    id: z.string().min(1),
    at: z.int().min(0).max(MAX_EPOCH_MS),
    localDate: z.iso.date(),
    utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
    source: z.enum(DIARY_SOURCES),
    ...VALUE_SCHEMAS,
  })
  .superRefine(checkPressure) satisfies z.ZodType<DiaryEntry>;

/** The same rules for the form, whose readings are text. */
export const diaryFormSchema = z
  .object({
    ...VALUE_SCHEMAS,
    systolic: numberTextSchema.pipe(VALUE_SCHEMAS.systolic),
    diastolic: numberTextSchema.pipe(VALUE_SCHEMAS.diastolic),
    pulse: numberTextSchema.pipe(VALUE_SCHEMAS.pulse),
    note: z.string().trim().pipe(VALUE_SCHEMAS.note),
  })
  .superRefine(checkPressure) satisfies z.ZodType<DiaryValues>;

export type DiaryFormInput = z.input<typeof diaryFormSchema>;

export function toDiaryFormInput(values: DiaryValues): DiaryFormInput {
  const { comfort, stiffness, headache, systolic, diastolic, pulse, note } = values;
  return {
    comfort,
    stiffness,
    headache,
    systolic: String(systolic ?? ''),
    diastolic: String(diastolic ?? ''),
    pulse: String(pulse ?? ''),
    note,
  };
}
