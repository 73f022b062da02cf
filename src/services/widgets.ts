import type { WidgetSnapshot } from '@/domain/widget';

/** Translated and free of nulls, because iOS stores it in a property list. No diary data. */
export interface WidgetContent {
  readonly status: WidgetSnapshot['status'];
  /** The program's title, or the app's name. */
  readonly overline: string;
  /** For example "Day 5 of 14". */
  readonly title: string;
  /** For example "Start" or "Done for today". */
  readonly statusText: string;
  readonly weekText: string;
  readonly streakText: string;
  /** The streak as a bare number, for the smallest widget. */
  readonly streakNumberText: string;
  readonly doneDayCount: number;
  /** 0 when there is no program. */
  readonly dayCount: number;
  readonly weekDays: readonly { readonly label: string; readonly isDone: boolean }[];
  readonly isRtl: boolean;
}

export interface WidgetEntry {
  /** Epoch time from which `content` applies, until the next entry. */
  readonly startsAt: number;
  readonly content: WidgetContent;
}

export interface Widgets {
  /** `timeline` is in time order, and its first entry applies now. */
  replaceTimeline(timeline: readonly WidgetEntry[]): Promise<void>;
}

/** Falls back to the first entry when the clock was set back before it. */
export function findWidgetContent(
  timeline: readonly WidgetEntry[],
  now: number,
): WidgetContent | undefined {
  return (timeline.findLast(({ startsAt }) => startsAt <= now) ?? timeline[0])?.content;
}
