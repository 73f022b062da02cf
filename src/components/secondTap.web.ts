/** A browser counts consecutive clicks and taps itself. */
export function isSecondTap(tap: UIEvent): boolean {
  return tap.detail > 1;
}
