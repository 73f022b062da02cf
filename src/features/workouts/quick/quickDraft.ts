import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Exercise } from '@/domain/exercise';
import { summarizeProgress } from '@/domain/player/summary';
import { useDisclaimerStore } from '@/state/disclaimer';
import { openSession } from '@/state/navigation';
import { useSessionStore } from '@/state/session/store';

import { createDraftItem, EMPTY_DRAFT, type Workout, type WorkoutDraft } from '../editor/draft';

/**
 * The catalog's selection and the quick workout's form values are one draft, so that moving
 * between the two screens loses neither the order nor the durations.
 */
export const useQuickDraft = create<WorkoutDraft>(() => EMPTY_DRAFT);

/** A trial of one exercise is also a quick session, and must not clear the draft. */
let latestQuickOrigin: 'draft' | 'trial' | null = null;

// Deleting all data resets the disclaimer, and must not leave a selection behind.
useDisclaimerStore.subscribe(({ isAccepted }) => {
  if (!isAccepted) clearQuickDraft();
});

// The draft outlives an incomplete session, so that the user can correct it or start again.
useSessionStore.subscribe(({ session }, previous) => {
  const isJustSaved = session?.status === 'saved' && previous.session?.status !== 'saved';
  if (!isJustSaved) return;
  const isDraftSession = session.header.source === 'quick' && latestQuickOrigin === 'draft';
  if (isDraftSession && summarizeProgress(session.player).completed) clearQuickDraft();
});

export function openDraftSession({ items }: Workout): void {
  latestQuickOrigin = 'draft';
  openSession({ kind: 'quick', items });
}

export function openTrialSession({ id, defaultSeconds }: Exercise): void {
  latestQuickOrigin = 'trial';
  const items = [{ exerciseId: id, seconds: defaultSeconds, restSeconds: 0 }];
  openSession({ kind: 'quick', items });
}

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
