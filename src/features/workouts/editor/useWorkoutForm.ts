import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Workout, WorkoutDraft } from './draft';
import type { DraftSchema } from './draftSchema';

export type WorkoutForm = UseFormReturn<WorkoutDraft, unknown, Workout>;

export function useWorkoutForm(
  schema: DraftSchema,
  getInitialDraft: () => WorkoutDraft,
): WorkoutForm {
  const [defaultValues] = useState(getInitialDraft);
  return useForm({ defaultValues, mode: 'onTouched', resolver: zodResolver(schema) });
}
