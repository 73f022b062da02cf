import { Vector3 } from 'three';

import type { Clip } from '../clips/types';
import { findMinimum } from '../math/scalar';
import type { Side } from '../math/vector';
import type { Rig } from '../rig/rig';
import { listProps, measurePropGap, type Prop } from '../scene/props';

/** Centimetres by which skin and cloth give way under a resting hand. */
export const TOLERATED_DEPTH = 0.25;

const AXES = [new Vector3(1, 0, 0), new Vector3(0, 1, 0), new Vector3(0, 0, 1)];

export interface Approach {
  readonly point: Vector3;
  readonly gap: number;
}

/** The figure among one clip's props: everything that a hand can touch or run into. */
export class Stage {
  readonly props: readonly Prop[];

  constructor(
    readonly rig: Rig,
    readonly clip: Clip,
  ) {
    this.props = listProps(clip);
  }

  measureGap(point: Vector3): number {
    return this.props.reduce(
      (gap, prop) => Math.min(gap, measurePropGap(prop, point)),
      this.rig.measureGap(point),
    );
  }

  /** The direction away from the nearest surface, averaged over `radius` centimetres. */
  measureNormal(point: Vector3, radius: number): Vector3 {
    const measureAt = (axis: Vector3, distance: number) =>
      this.measureGap(point.clone().addScaledVector(axis, distance));
    const slopes = AXES.map((axis) => measureAt(axis, radius) - measureAt(axis, -radius));
    return new Vector3().fromArray(slopes).normalize();
  }

  /** Of `points`, the one nearest to a surface or deepest inside one. */
  findClosest(points: readonly Vector3[]): Approach {
    return findMinimum(
      points.map((point) => ({ point, gap: this.measureGap(point) })),
      ({ gap }) => gap,
    );
  }

  findClosestProbe(side: Side, region: 'arm' | 'hand'): Approach {
    return this.findClosest(this.rig.locateProbes(this.rig.probes[side][region]));
  }
}
