import { Quaternion, Vector3 } from 'three';

import type { BoneData } from '../figure/types';
import { type Side, toVector } from '../math/vector';

/** Bone axes coincide with the world's in the rest pose. */
export class Bone {
  readonly restHead: Vector3;
  readonly restTail: Vector3;
  readonly localRotation = new Quaternion();
  readonly rotation = new Quaternion();
  readonly position = new Vector3();
  private readonly children: Bone[] = [];

  constructor(
    readonly data: BoneData,
    private readonly parent?: Bone,
  ) {
    this.restHead = toVector(data.head);
    this.restTail = toVector(data.tail);
    parent?.children.push(this);
  }

  /** Recomputes the world transforms of this bone and its descendants. */
  updateTransforms(): void {
    if (this.parent) {
      this.rotation.multiplyQuaternions(this.parent.rotation, this.localRotation);
      this.position.copy(this.parent.toWorld(this.restHead));
    }
    for (const child of this.children) child.updateTransforms();
  }

  setWorldRotation(rotation: Quaternion): void {
    this.localRotation
      .copy(this.parent?.rotation ?? new Quaternion())
      .invert()
      .multiply(rotation);
    this.rotation.copy(rotation);
    this.updateTransforms();
  }

  toWorld(restPoint: Vector3): Vector3 {
    return restPoint.clone().sub(this.restHead).applyQuaternion(this.rotation).add(this.position);
  }

  toRest(worldPoint: Vector3): Vector3 {
    const inverse = this.rotation.clone().invert();
    return worldPoint.clone().sub(this.position).applyQuaternion(inverse).add(this.restHead);
  }
}

/** A bone that never moves, so that hands can hold on to props as they do to the body. */
export const ROOM = new Bone({ name: 'room', parentIndex: -1, head: [0, 0, 0], tail: [0, 1, 0] });

export class Skeleton {
  readonly bones: Bone[] = [];
  private readonly bonesByName = new Map<string, Bone>();

  constructor(boneData: readonly BoneData[]) {
    for (const data of boneData) {
      const bone = new Bone(data, this.bones[data.parentIndex]);
      this.bones.push(bone);
      this.bonesByName.set(data.name, bone);
    }
  }

  /** With `side` 'right', this returns the mirror image of the named bone. */
  getBone(name: string, side: Side = 'left'): Bone {
    const swapSuffix = (suffix: string) => (suffix === '.L' ? '.R' : '.L');
    const bone = this.bonesByName.get(side === 'left' ? name : name.replace(/\.[LR]$/, swapSuffix));
    if (!bone) throw new Error(`Unknown bone "${name}"`);
    return bone;
  }

  getChest(): Bone {
    return this.getBone('spine01');
  }

  /** The rest-pose vector from the head of the bone `from` to the head of the bone `to`. */
  getRestSegment(from: string, to: string, side: Side): Vector3 {
    return this.getBone(to, side).restHead.clone().sub(this.getBone(from, side).restHead);
  }
}
