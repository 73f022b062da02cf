import { z } from 'zod';

import { MAX_SIDE_SECONDS, MIN_SIDE_SECONDS } from './plan';
import { ROUTINE_LIMITS, type Routine } from './routine';

const { nameLength, itemCount, restSeconds } = ROUTINE_LIMITS;

const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;
/** Pasted text can contain line breaks, and SQLite would truncate a name at a NUL. */
const CONTROL_CHARACTERS = /\p{Cc}+/gu;

/** The length is in code points, so that an emoji or a decomposed accent does not count twice. */
export const routineNameSchema = z
  .string()
  .overwrite((name) => name.replace(CONTROL_CHARACTERS, ' '))
  .trim()
  .normalize()
  .refine((name) => VISIBLE_CHARACTER.test(name) && [...name].length <= nameLength);

export const itemSecondsSchema = z.int().min(MIN_SIDE_SECONDS).max(MAX_SIDE_SECONDS);

export const restSecondsSchema = z.int().min(restSeconds.min).max(restSeconds.max);

export function createItemListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.array(itemSchema).min(itemCount.min).max(itemCount.max);
}

/** The domain has no catalog, so the caller checks that each `exerciseId` exists. */
export const routineSchema = z.object({
  id: z.string().min(1),
  name: routineNameSchema,
  items: createItemListSchema(
    z.object({
      exerciseId: z.string(),
      seconds: itemSecondsSchema,
      restSeconds: restSecondsSchema,
    }),
  ),
  createdAt: z.int().nonnegative(),
  updatedAt: z.int().nonnegative(),
}) satisfies z.ZodType<Routine>;
