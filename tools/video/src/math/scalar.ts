/** Rises smoothly from 0 at `from` to 1 at `to`; unlike three's, `from` may exceed `to`. */
export function smoothstep(from: number, to: number, value: number): number {
  const t = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return t * t * (3 - 2 * t);
}

export const easeInOut = (t: number) => 0.5 - 0.5 * Math.cos(Math.PI * t);

export const listIndices = (length: number) => Array.from({ length }, (_, index) => index);

/** `count` evenly spaced values from 0 to 1, both included. */
export const listFractions = (count: number) =>
  listIndices(count).map((index) => index / (count - 1));

export type LookupTable = readonly (readonly [input: number, output: number])[];

/** Linear interpolation in a table sorted by input, clamped at both ends. */
export function interpolateTable(table: LookupTable, input: number): number {
  const upperIndex = table.findIndex(([rowInput]) => rowInput >= input);
  if (upperIndex === 0) return table[0][1];
  if (upperIndex < 0) return table[table.length - 1][1];
  const [x0, y0] = table[upperIndex - 1];
  const [x1, y1] = table[upperIndex];
  return y0 + ((y1 - y0) * (input - x0)) / (x1 - x0);
}

export function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}
