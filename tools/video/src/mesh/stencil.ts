/** One output vertex as weights over control-cage vertex indices. */
export type StencilRow = ReadonlyMap<number, number>;

/** A mesh whose vertices are linear in a control cage, so that only the cage needs skinning. */
export interface StencilMesh {
  readonly rows: readonly StencilRow[];
  readonly triangles: readonly number[];
}

/** Stencil rows in compressed sparse row form. */
export interface Stencil {
  readonly offsets: Uint32Array;
  readonly indices: Uint32Array;
  readonly weights: Float32Array;
}

export function combineRows(terms: readonly (readonly [StencilRow, number])[]): StencilRow {
  const sum = new Map<number, number>();
  for (const [row, factor] of terms) {
    for (const [index, weight] of row) sum.set(index, (sum.get(index) ?? 0) + weight * factor);
  }
  return sum;
}

export const createUnitRow = (index: number): StencilRow => new Map([[index, 1]]);

export function packStencil(rows: readonly StencilRow[]): Stencil {
  const offsets = new Uint32Array(rows.length + 1);
  rows.forEach((row, index) => (offsets[index + 1] = offsets[index] + row.size));
  return {
    offsets,
    indices: Uint32Array.from(rows.flatMap((row) => [...row.keys()])),
    weights: Float32Array.from(rows.flatMap((row) => [...row.values()])),
  };
}

export function applyStencil({ offsets, indices, weights }: Stencil, cage: Float32Array) {
  const rowCount = offsets.length - 1;
  const positions = new Float32Array(rowCount * 3);
  for (let row = 0; row < rowCount; row++) {
    let x = 0;
    let y = 0;
    let z = 0;
    for (let term = offsets[row]; term < offsets[row + 1]; term++) {
      const source = indices[term] * 3;
      x += cage[source] * weights[term];
      y += cage[source + 1] * weights[term];
      z += cage[source + 2] * weights[term];
    }
    positions[row * 3] = x;
    positions[row * 3 + 1] = y;
    positions[row * 3 + 2] = z;
  }
  return positions;
}
