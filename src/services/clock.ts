export interface Clock {
  /** Wall-clock time in epoch milliseconds. */
  now(): number;
  /** The device time zone's offset at `epochMs`. East of UTC is positive. */
  getUtcOffsetMinutes(epochMs: number): number;
}
