import { addDays, getStartOfDate, toLocalDate } from '@/domain/localDate';
import { createWidgetSnapshot } from '@/domain/widget';
import { getTranslator, subscribeToTranslator } from '@/i18n';
import { getServices } from '@/services';
import type { WidgetEntry, Widgets } from '@/services/widgets';

import { useEntitlement } from '../entitlement';
import { getZonedTime, useTimeStore } from '../time';
import { getTodayWorkout } from '../todayWorkout';
import { useUserData } from '../userData';
import { createWidgetContent } from './widgetContent';

/** By then the week and the streak have run out, so the last entry stays true indefinitely. */
const MIDNIGHT_COUNT = 9;
/** Merges a burst of store changes, and keeps the work out of the frame that they render in. */
const DEBOUNCE_MS = 250;

function createEntry(startsAt: number): WidgetEntry {
  const now = getZonedTime(startsAt);
  const { activeRanges, recentSessionCounts } = useUserData.getState();
  const snapshot = createWidgetSnapshot({
    now,
    workout: getTodayWorkout(now),
    isSubscriber: useEntitlement.getState().isPro,
    activeRanges,
    sessionCounts: recentSessionCounts,
    firstWeekday: useTimeStore.getState().firstWeekday,
  });
  return { startsAt, content: createWidgetContent(snapshot, getTranslator()) };
}

function listComingMidnights(now: number): number[] {
  const today = toLocalDate(getZonedTime(now));
  return Array.from({ length: MIDNIGHT_COUNT }, (_, index) =>
    getStartOfDate(addDays(today, index + 1), getServices().clock.getUtcOffsetMinutes),
  );
}

export function startWidgetSync(widgets: Widgets): void {
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let sentTimelineJson: string | undefined;

  function sendTimelineIfChanged(): void {
    const currentEntry = createEntry(getServices().clock.now());
    const laterEntries = listComingMidnights(currentEntry.startsAt).map(createEntry);
    const timelineJson = JSON.stringify([currentEntry.content, laterEntries]);
    if (timelineJson === sentTimelineJson) return;
    sentTimelineJson = timelineJson;
    widgets.replaceTimeline([currentEntry, ...laterEntries]).catch(() => {
      // The time store changes every minute, which retries the update.
      sentTimelineJson = undefined;
    });
  }

  function scheduleUpdate(): void {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(sendTimelineIfChanged, DEBOUNCE_MS);
  }

  for (const store of [useUserData, useEntitlement, useTimeStore]) {
    store.subscribe(scheduleUpdate);
  }
  subscribeToTranslator(scheduleUpdate);
  scheduleUpdate();
}
