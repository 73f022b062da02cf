/** The UTC offset of an IANA `timeZone` at `epochMs`. East of UTC is positive. */
export function getZoneOffsetMinutes(timeZone: string, epochMs: number) {
  const wallClock = new Date(epochMs).toLocaleString('sv-SE', { timeZone });
  return Math.round((Date.parse(`${wallClock}Z`) - epochMs) / 60_000) + 0;
}
