import { getExercise } from '@/content/exercises';
import type { Routine } from '@/domain/routine';
import { getServices } from '@/services';

const DEFAULT_REST_SECONDS = 5;

export interface DraftItem {
  /** Identifies the row, since a workout may contain an exercise more than once. */
  key: string;
  exerciseId: string;
  seconds: string;
}

/** The editor's form values. Numbers are held as typed, so that invalid input is kept. */
export interface WorkoutDraft {
  name: string;
  items: DraftItem[];
  restSeconds: string;
}

/** A draft that has passed validation. */
export type Workout = Pick<Routine, 'name' | 'items'>;

export const EMPTY_DRAFT = createDraft({ name: '', items: [] });

export function createDraftItem(
  exerciseId: string,
  seconds = getExercise(exerciseId).defaultSeconds,
): DraftItem {
  return { key: getServices().device.createUuid(), exerciseId, seconds: String(seconds) };
}

export function createDraft({ name, items }: Workout): WorkoutDraft {
  return {
    name,
    items: items.map(({ exerciseId, seconds }) => createDraftItem(exerciseId, seconds)),
    restSeconds: String(items[0]?.restSeconds ?? DEFAULT_REST_SECONDS),
  };
}

/** Puts `item` at `index`, or last if `index` is past the end. Its key never occurs twice. */
export function insertDraftItem(items: DraftItem[], item: DraftItem, index: number): DraftItem[] {
  const otherItems = items.filter(({ key }) => key !== item.key);
  return [...otherItems.slice(0, index), item, ...otherItems.slice(index)];
}

/** A negative `offset` moves the item up. It stops at either end of `items`. */
export function moveDraftItem(items: DraftItem[], key: string, offset: number): DraftItem[] {
  const fromIndex = items.findIndex((item) => item.key === key);
  const movedItem = items[fromIndex];
  if (!movedItem) return items;
  return insertDraftItem(items, movedItem, Math.max(0, fromIndex + offset));
}
