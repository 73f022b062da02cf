import { Matrix4, Vector3 } from 'three';

import { Raster } from './raster';
import { type Surface, transformPoints } from './surfaces';
import { getOrbitDirection } from '../math/rotation';
import type { Framing } from '../scene/framing';

/** In view space, so that every clip is lit alike. */
export const KEY_LIGHT = getOrbitDirection(28, 32);

const MAP_SIZE = 320;
const FILTER_RADIUS = 2;

/** Soft shadows of the key light. */
export class ShadowMap {
  private readonly raster = new Raster(MAP_SIZE);
  private readonly viewToMap: Matrix4;
  private readonly texelSize: number;

  constructor({ centre, size }: Framing) {
    this.texelSize = (size * 1.4) / MAP_SIZE;
    this.viewToMap = new Matrix4()
      .lookAt(KEY_LIGHT, new Vector3(), new Vector3(0, 1, 0))
      .scale(new Vector3().setScalar(this.texelSize))
      .setPosition(centre.x, centre.y, 0)
      .invert()
      .premultiply(new Matrix4().makeTranslation(MAP_SIZE / 2, MAP_SIZE / 2, 0));
  }

  drawOccluders(surfaces: readonly Surface[]): void {
    this.raster.clearDepths();
    for (const { positions, triangles } of surfaces) {
      this.raster.drawMesh({
        positions: transformPoints(positions, this.viewToMap),
        triangles,
        cullSign: -1,
      });
    }
  }

  /** The fraction of the key light that reaches each vertex. */
  measureLight({ positions, normals }: Surface): Float32Array {
    // Sampling above the surface keeps it from shadowing itself.
    const lifted = new Float32Array(positions.length);
    for (let i = 0; i < lifted.length; i++)
      lifted[i] = positions[i] + normals[i] * this.texelSize * FILTER_RADIUS;
    const points = transformPoints(lifted, this.viewToMap);
    const light = new Float32Array(positions.length / 3);
    for (let i = 0; i < points.length; i += 3)
      light[i / 3] = 1 - this.sampleShadow(points[i], points[i + 1], points[i + 2]);
    return light;
  }

  /** A tent filter changes smoothly as the point moves, so shadow edges do not flicker. */
  private sampleShadow(x: number, y: number, depth: number): number {
    const { depths } = this.raster;
    const left = (x - FILTER_RADIUS + 1) | 0;
    const top = (y - FILTER_RADIUS + 1) | 0;
    if (Math.min(left, top) < 1 || Math.max(left, top) > MAP_SIZE - 2 * FILTER_RADIUS) return 0;
    let shadow = 0;
    for (let row = top; row < top + 2 * FILTER_RADIUS; row++) {
      for (let column = left; column < left + 2 * FILTER_RADIUS; column++) {
        const height = depths[row * MAP_SIZE + column] - depth;
        if (height <= 0) continue;
        const weight = (FILTER_RADIUS - Math.abs(column - x)) * (FILTER_RADIUS - Math.abs(row - y));
        shadow += weight * Math.min(1, height / 3);
      }
    }
    return shadow / FILTER_RADIUS ** 4;
  }
}
