import { Line3, MathUtils, Vector3 } from 'three';

import { smoothstep } from '../math/scalar';
import { listVertices, mirrorVector, type Side, SIDES, toVector, type Vec3 } from '../math/vector';

/** A spindle on the left of the rest pose; the surface inside it is highlighted. */
interface Muscle {
  readonly from: Vec3;
  readonly to: Vec3;
  readonly radii: readonly [number, number];
}

const MUSCLES = {
  temple: { from: [6.8, 70.5, 9], to: [6.8, 68.5, 9], radii: [3.4, 3.4] },
  jaw: { from: [6, 64.5, 8], to: [5, 61, 7.5], radii: [2.4, 2.4] },
  skullBase: { from: [1.5, 61.5, -1.5], to: [4, 62.5, 0], radii: [3, 3] },
  deepNeckFlexors: { from: [3, 57.2, 5.2], to: [2.6, 51, 4.8], radii: [2.7, 2.7] },
  sternocleidomastoid: { from: [4.8, 62, 3], to: [1.7, 50.5, 6.8], radii: [2.2, 2] },
  sideOfNeck: { from: [4.8, 60.5, 2.8], to: [5.8, 53, 2.6], radii: [2.8, 3.4] },
  neckExtensors: { from: [2.4, 61, -0.8], to: [2.8, 51, -3.2], radii: [3, 3.4] },
  levatorScapulae: { from: [4, 60.5, 1], to: [7.5, 50, -1.5], radii: [3, 4.2] },
  upperTrapezius: { from: [4.2, 57.5, 2], to: [11.5, 50, 1], radii: [3.5, 4.4] },
  rhomboids: { from: [3.2, 44.5, -6], to: [6.2, 36, -6.2], radii: [3.8, 4.6] },
  lowerTrapezius: { from: [8, 41, -6.4], to: [2.8, 27, -4.8], radii: [4.8, 3] },
  backExtensors: { from: [4.5, 40, -6], to: [4.5, 12, -6], radii: [4.6, 5.2] },
  lowerBack: { from: [5, 23, -4.5], to: [5.5, 11, -6], radii: [5.4, 6] },
  lats: { from: [12, 36, -2.5], to: [8.5, 20, -3.5], radii: [5.4, 4.2] },
  deltoid: { from: [17, 48, 2.2], to: [23.5, 40, 2.2], radii: [6.4, 5.6] },
  frontShoulder: { from: [15.5, 47, 6], to: [21.5, 40, 6], radii: [4.6, 4] },
  rearShoulder: { from: [12, 44, -4.5], to: [21, 41, -1.5], radii: [5, 4.6] },
  chest: { from: [4.5, 42, 11.5], to: [13.5, 43.5, 6.8], radii: [4.4, 3.6] },
  serratus: { from: [12.5, 37, 0], to: [12.8, 28, 6], radii: [4.6, 4.6] },
  ribs: { from: [2, 28, 14], to: [13, 22, 6], radii: [5.5, 8.5] },
  flank: { from: [12.5, 33, 6], to: [14, 13, 6], radii: [5.4, 6] },
  obliques: { from: [11.5, 27, 9], to: [8.5, 14, 11.5], radii: [4.8, 4.8] },
  abdomen: { from: [0, 26, 14], to: [0, 15, 13.5], radii: [9, 10] },
  forearm: { from: [33, 26, 4], to: [40, 17.5, 13.5], radii: [5.6, 4] },
  wholeArm: { from: [24, 35, 2.5], to: [39, 19, 11.5], radii: [7, 6] },
  gluteals: { from: [9, 4, -8], to: [13.5, -4, -4.5], radii: [7.5, 7.5] },
  outerHip: { from: [15.5, 7, 3], to: [17.5, -5, 4], radii: [6.5, 6.5] },
  outerThigh: { from: [16, 3, 0], to: [20, -17, 6], radii: [8, 8] },
  hipFlexors: { from: [11.5, 7, 9.5], to: [13.5, -13, 11], radii: [6, 6] },
  hamstrings: { from: [13, -10, -1.5], to: [15, -30, 0], radii: [7, 5.5] },
  calf: { from: [15, -39, -2], to: [15.5, -58, -2], radii: [6.5, 5.5] },
} satisfies Record<string, Muscle>;

type MuscleName = keyof typeof MUSCLES;

export type MuscleSelection = Readonly<Partial<Record<MuscleName, Side | 'both'>>>;

function createMuscleField({ from, to, radii }: Muscle, side: Side) {
  const axis = new Line3(mirrorVector(toVector(from), side), mirrorVector(toVector(to), side));
  const nearest = new Vector3();
  return (point: Vector3) => {
    const t = axis.closestPointToPointParameter(point, true);
    const radius = MathUtils.lerp(...radii, t) * (0.72 + 1.12 * t * (1 - t));
    return smoothstep(1.1, 0.65, axis.at(t, nearest).distanceTo(point) / radius);
  };
}

/** How much each rest-pose vertex belongs to the selected muscles, from 0 to 1. */
export function createMuscleMask(selection: MuscleSelection, positions: Float32Array) {
  const fields = Object.entries(selection).flatMap(([name, sides]) =>
    (sides === 'both' ? SIDES : [sides]).map((side) =>
      createMuscleField(MUSCLES[name as MuscleName], side),
    ),
  );
  return Float32Array.from(listVertices(positions), (point) =>
    fields.reduce((weight, field) => Math.max(weight, field(point)), 0),
  );
}
