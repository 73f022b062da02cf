import { createComfortEntry, createDiaryStamp, DIARY_LIMITS, type DiaryEntry } from './diary';
import { MAX_EPOCH_MS, type ZonedTime } from './localDate';

const { min: MIN_PAIN, max: MAX_PAIN } = DIARY_LIMITS.scale;
/** A start request that nobody is waiting for must not start a workout at the next launch. */
const START_LIFETIME_MS = 15_000;

export const PAIN_LEVELS: readonly number[] = Array.from(
  { length: MAX_PAIN - MIN_PAIN + 1 },
  (_, index) => MIN_PAIN + index,
);

/** `at` is in epoch milliseconds. */
export type ShortcutMessage = { readonly id: string; readonly at: number } & (
  { readonly type: 'start' } | { readonly type: 'pain'; readonly pain: number }
);

export function isPainLevel(value: unknown): value is number {
  return typeof value === 'number' && PAIN_LEVELS.includes(value);
}

export function convertPainToComfort(pain: number): number {
  return MAX_PAIN - pain;
}

export function createPainEntry(id: string, time: ZonedTime, pain: number): DiaryEntry {
  return createComfortEntry(createDiaryStamp(id, time, 'shortcut'), convertPainToComfort(pain));
}

export function isStartExpired(requestedAt: number, now: number): boolean {
  return Math.abs(now - requestedAt) > START_LIFETIME_MS;
}

function parseFields(text: string): Record<string, unknown> {
  try {
    return { ...JSON.parse(text) };
  } catch {
    return {};
  }
}

/** Returns null for an invalid `text`. This runs at start-up, so it does not load zod. */
export function parseShortcutMessage(text: string): ShortcutMessage | null {
  const { type, id, at, pain } = parseFields(text);
  if (typeof id !== 'string' || id === '') return null;
  if (typeof at !== 'number' || !Number.isInteger(at) || at < 0 || at > MAX_EPOCH_MS) return null;
  if (type === 'start') return { type, id, at };
  return type === 'pain' && isPainLevel(pain) ? { type, id, at, pain } : null;
}
