import { Quaternion, Vector3 } from 'three';

import { createSwing } from '../math/rotation';

/** The keys around a segment: the one before it, its two ends, and the one after it. */
export type KeyWindow<Key> = readonly [Key, Key, Key, Key];

/** Interpolates between the middle keys of a window, along a line or a spline. */
export class Blend<Key> {
  constructor(
    readonly keys: KeyWindow<Key>,
    readonly t: number,
    private readonly isCurved: boolean,
  ) {}

  selectPart<Part>(getPart: (key: Key) => Part): Blend<Part> {
    const [before, from, to, after] = this.keys.map(getPart);
    return new Blend([before, from, to, after], this.t, this.isCurved);
  }

  /** The spline is monotone, so no value overshoots its keys. */
  mixNumber(getValue: (key: Key) => number): number {
    const { t, keys } = this;
    const [before, from, to, after] = keys.map(getValue);
    const change = to - from;
    if (!this.isCurved) return from + change * t;
    const getSlope = (other: number) =>
      other * change > 0 ? (2 * other * change) / (other + change) : 0;
    // A path's end repeats its key. The timeline eases there, so the spline does not.
    const startSlope = keys[0] === keys[1] ? change : getSlope(from - before);
    const endSlope = keys[2] === keys[3] ? change : getSlope(after - to);
    return (
      from + change * t + t * (1 - t) * ((startSlope - change) * (1 - t) - (endSlope - change) * t)
    );
  }

  mixRecord<Name extends string>(getRecord: (key: Key) => Readonly<Record<Name, number>>) {
    const result: Record<Name, number> = { ...getRecord(this.keys[1]) };
    for (const name in result) result[name] = this.mixNumber((key) => getRecord(key)[name]);
    return result;
  }

  mixPoint(getPoint: (key: Key) => Vector3): Vector3 {
    return new Vector3().fromArray(
      [0, 1, 2].map((axis) => this.mixNumber((key) => getPoint(key).getComponent(axis))),
    );
  }

  mixDirection(getDirection: (key: Key) => Vector3): Vector3 {
    if (this.isCurved) return this.mixPoint(getDirection).normalize();
    const [, from, to] = this.keys.map(getDirection);
    return from.clone().applyQuaternion(new Quaternion().slerp(createSwing(from, to), this.t));
  }
}
