import type { Clock } from '@/services/clock';

export const browserClock: Clock = {
  now: () => Date.now(),
  // Subtraction, because negating 0 gives -0.
  getUtcOffsetMinutes: (epochMs) => 0 - new Date(epochMs).getTimezoneOffset(),
};
