import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useDisclaimerStore } from '@/state/disclaimer';
import { useSessionStore } from '@/state/session/store';

import { createDraftItem, EMPTY_DRAFT, type WorkoutDraft } from '../editor/draft';

/**
 * The catalog's selection and the quick workout's form values are one draft, so that moving
 * between the two screens loses neither the order nor the durations.
 */
export const useQuickDraft = create<WorkoutDraft>(() => EMPTY_DRAFT);

// Deleting all data resets the disclaimer, and must not leave a selection behind.
useDisclaimerStore.subscribe(({ isAccepted }) => {
  if (!isAccepted) clearQuickDraft();
});

// The draft outlives a start that is stopped at once, so that the user can correct it.
useSessionStore.subscribe(({ session }, previous) => {
  const isJustSaved = session?.status === 'saved' && previous.session?.status !== 'saved';
  if (isJustSaved && session.header.source === 'quick') clearQuickDraft();
});

/** Sorted, so that reordering the workout does not re-render the catalog behind it. */
export function useQuickExerciseIds(): readonly string[] {
  return useQuickDraft(useShallow(({ items }) => items.map(({ exerciseId }) => exerciseId).sort()));
}

export function toggleQuickExercise(exerciseId: string): void {
  useQuickDraft.setState(({ items }) => {
    const otherItems = items.filter((item) => item.exerciseId !== exerciseId);
    const wasSelected = otherItems.length < items.length;
    return { items: wasSelected ? otherItems : [...items, createDraftItem(exerciseId)] };
  });
}

function clearQuickDraft(): void {
  useQuickDraft.setState(EMPTY_DRAFT);
}
