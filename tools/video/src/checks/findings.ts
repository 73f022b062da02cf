import type { Range } from './limits';

/** Collects measurements and keeps the worst violation of each. */
export class Findings {
  private readonly violations = new Map<string, { excess: number; message: string }>();

  checkRange(label: string, value: number, [min, max]: Range, progress: number): void {
    const excess = Number.isNaN(value) ? Infinity : Math.max(min - value, value - max);
    if (excess <= (this.violations.get(label)?.excess ?? 0)) return;
    const limit = value < min ? min : max;
    const message = `${label} is ${value.toFixed(1)} at progress ${progress.toFixed(2)} (limit ${limit})`;
    this.violations.set(label, { excess, message });
  }

  listMessages(): string[] {
    return [...this.violations.values()].map(({ message }) => message);
  }
}
