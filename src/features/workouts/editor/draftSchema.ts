import { z } from 'zod';

import {
  createItemListSchema,
  itemSecondsSchema,
  restSecondsSchema,
  routineNameSchema,
} from '@/domain/routineSchema';
import { parseWholeNumber } from '@/domain/wholeNumber';

import type { Workout, WorkoutDraft } from './draft';

export type DraftSchema = z.ZodType<Workout, WorkoutDraft>;

const typedNumberSchema = z.string().transform(parseWholeNumber);

function createDraftSchema(nameSchema: z.ZodString): DraftSchema {
  return z
    .object({
      name: nameSchema,
      items: createItemListSchema(
        z.object({
          key: z.string(),
          exerciseId: z.string(),
          seconds: typedNumberSchema.pipe(itemSecondsSchema),
        }),
      ),
      restSeconds: typedNumberSchema.pipe(restSecondsSchema),
    })
    .transform(({ name, items, restSeconds }) => ({
      name,
      items: items.map(({ exerciseId, seconds }) => ({ exerciseId, seconds, restSeconds })),
    }));
}

export const routineDraftSchema = createDraftSchema(routineNameSchema);

/** A quick workout needs no name. */
export const quickDraftSchema = createDraftSchema(z.string());
