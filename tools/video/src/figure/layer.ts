import type { Color, Vector3 } from 'three';

import { type Field, getVertexCount } from './cage';
import type { Cage, Layer, MaterialName, Part } from './types';
import { listVertices } from '../math/vector';
import { cutMesh } from '../mesh/cut';
import { applyStencil, packStencil, type StencilMesh } from '../mesh/stencil';
import { subdivideQuads } from '../mesh/subdivision';

export interface LayerStyle {
  readonly material: MaterialName;
  /** Evaluated at the cage's vertices. */
  readonly getColor: (point: Vector3, vertex: number) => Color;
  /** The layer covers the intersection of these regions. */
  readonly regions?: readonly Field[];
  readonly getRelief?: Field;
}

function createLayer(cage: Cage, fullMesh: StencilMesh, style: LayerStyle): Layer {
  const mesh = (style.regions ?? []).reduce((remaining, region) => {
    const points = listVertices(applyStencil(packStencil(remaining.rows), cage.positions));
    return cutMesh(remaining, points.map(region));
  }, fullMesh);
  const stencil = packStencil(mesh.rows);
  const positions = applyStencil(stencil, cage.positions);
  const cageColors = listVertices(cage.positions).flatMap((point, vertex) =>
    style.getColor(point, vertex).toArray(),
  );
  return {
    material: style.material,
    stencil,
    positions,
    triangles: Uint32Array.from(mesh.triangles),
    colors: applyStencil(stencil, Float32Array.from(cageColors)),
    relief: style.getRelief && Float32Array.from(listVertices(positions), style.getRelief),
    exposure: new Float32Array(mesh.rows.length).fill(1),
  };
}

export function createSubdividedPart(
  cage: Cage,
  styles: readonly LayerStyle[],
  levelCount = 1,
): Part {
  const mesh = subdivideQuads(cage.quads, getVertexCount(cage), levelCount);
  return { cage, layers: styles.map((style) => createLayer(cage, mesh, style)) };
}

/** For cages that are generated dense enough to draw as they are. */
export const createDensePart = (cage: Cage, style: LayerStyle) =>
  createSubdividedPart(cage, [style], 0);
