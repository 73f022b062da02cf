import type { Clock } from '@/services/clock';

/** Reads the offset from the system, because `Date` in Hermes keeps the time zone of the launch. */
export function createPhoneClock(nativeModule: Pick<Clock, 'getUtcOffsetMinutes'>): Clock {
  return {
    now: () => Date.now(),
    getUtcOffsetMinutes: (epochMs) => nativeModule.getUtcOffsetMinutes(epochMs),
  };
}
