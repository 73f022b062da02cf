import { type Field, listRings, moveVertices } from './cage';
import type { Cage } from './types';
import { readVertex } from '../math/vector';
import { smoothRings } from '../mesh/topology';

const ITERATION_COUNT = 60;

/** Smooths outward only, at a strength from 0 to 1, so that cloth spans the body's hollows. */
export function bridgeHollows(cage: Cage, getStrength: Field): Cage {
  const rings = listRings(cage, (point) => getStrength(point) > 0);
  let result = cage;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const smoothed = result.positions.slice();
    smoothRings(smoothed, rings, 1);
    result = moveVertices(result, (point, normal, vertex) => {
      const step = readVertex(smoothed, vertex).sub(point).dot(normal);
      return point.addScaledVector(normal, Math.max(0, step) * getStrength(point));
    });
  }
  return result;
}
