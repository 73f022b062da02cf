import { Vector3 } from 'three';

import type { Clip } from '../clips/types';
import { toVector, type Vec3 } from '../math/vector';

export interface Furniture {
  /** Leaves out the chair's back, where it would hide the movement. */
  readonly stool?: boolean;
  /** `distance` is in centimetres from the neutral position of the hips. */
  readonly wall?: { readonly side: 'front' | 'behind' | 'left'; readonly distance: number };
}

/** A rounded box. */
export interface Prop {
  readonly centre: Vec3;
  readonly size: Vec3;
  readonly radius: number;
  readonly color: string;
  readonly material?: 'chair' | 'wall';
}

const SEAT_HEIGHT = 44.5;
const SHELL_COLOR = '#FFFFFF';
const WOOD_COLOR = '#DDBE92';
const WALL_FINISH = { radius: 0.5, color: '#ADC5A0', material: 'wall' } as const;
const WALL = { height: 260, width: 120, thickness: 7 };

function createPosts(z: number, height: number): Prop[] {
  return [-18, 18].map((x) => ({
    centre: [x, height / 2, z],
    size: [3.2, height, 3.2],
    radius: 1.5,
    color: WOOD_COLOR,
  }));
}

function createChair(hasBack: boolean): Prop[] {
  const seat: Prop = {
    centre: [0, SEAT_HEIGHT - 2, -2],
    size: [48, 4, 44],
    radius: 2,
    color: SHELL_COLOR,
  };
  const back: Prop = { centre: [0, 76, -19.4], size: [43, 15, 3], radius: 1.5, color: SHELL_COLOR };
  const legHeight = SEAT_HEIGHT - 2;
  const rear = hasBack ? [back, ...createPosts(-21.5, 81)] : createPosts(-20, legHeight);
  return [seat, ...createPosts(15.5, legHeight), ...rear];
}

function createWall({ side, distance }: NonNullable<Furniture['wall']>): Prop {
  const { height, width, thickness } = WALL;
  const offset = (distance + thickness / 2) * (side === 'behind' ? -1 : 1);
  return side === 'left'
    ? { centre: [offset, height / 2, -10], size: [thickness, height, width / 2], ...WALL_FINISH }
    : {
        centre: [0, height / 2, offset],
        size: [side === 'front' ? 76 : width, height, thickness],
        ...WALL_FINISH,
      };
}

export function listSeatProps({ position, stool, camera }: Clip): Prop[] {
  // A close shot would show only a stray corner of the chair's back.
  const isCloseShot = camera.shot === 'head' || camera.shot === 'chest';
  return position === 'seated' ? createChair(!stool && !isCloseShot) : [];
}

export function listProps(clip: Clip): Prop[] {
  return [...listSeatProps(clip), ...(clip.wall ? [createWall(clip.wall)] : [])];
}

/** The signed distance from `point` to the prop. */
export function measurePropGap({ centre, size, radius }: Prop, point: Vector3): number {
  const x = Math.abs(point.x - centre[0]) - size[0] / 2 + radius;
  const y = Math.abs(point.y - centre[1]) - size[1] / 2 + radius;
  const z = Math.abs(point.z - centre[2]) - size[2] / 2 + radius;
  const outside = Math.sqrt(Math.max(x, 0) ** 2 + Math.max(y, 0) ** 2 + Math.max(z, 0) ** 2);
  return outside + Math.min(Math.max(x, y, z), 0) - radius;
}

export function listPropCorners({ centre, size }: Prop): Vector3[] {
  const halves = [-0.5, 0.5];
  return halves
    .flatMap((x) => halves.flatMap((y) => halves.map((z) => new Vector3(x, y, z))))
    .map((corner) => corner.multiply(toVector(size)).add(toVector(centre)));
}
