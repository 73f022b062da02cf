import { Box3, Color, Vector3 } from 'three';

import { bindToBone, bindToSkin, moveVertices, selectQuads } from './cage';
import { createDensePart, createSubdividedPart } from './layer';
import type { MakeHuman } from './makehuman';
import type { BoneData, Cage, Part } from './types';
import { listFractions, smoothstep } from '../math/scalar';
import { listVertices, mirrorVector, type Side, SIDES } from '../math/vector';
import { castRay, createBvh } from '../mesh/bvh';
import { createGridQuads } from '../mesh/topology';

const LEFT_EYE = new Vector3(2.9, 67.7, 11);
const SCLERA_COLOR = new Color('#F7F3EE');
const IRIS_COLOR = new Color('#6C4829');
const IRIS_RIM_COLOR = new Color('#2C1C16');
const LASH_COLOR = new Color('#1E130E');
const TOOTH_COLOR = new Color('#E6DED4');
const BROW_COLOR = new Color('#553827');

function getEyeColor(distanceFromAxis: number): Color {
  return IRIS_COLOR.clone()
    .lerp(IRIS_RIM_COLOR, smoothstep(0.35, 0.68, distanceFromAxis))
    .lerp(SCLERA_COLOR, smoothstep(0.68, 0.74, distanceFromAxis))
    .multiplyScalar(smoothstep(0.27, 0.34, distanceFromAxis));
}

export function createEyes(source: MakeHuman, body: Cage, bones: readonly BoneData[]): Part[] {
  const socket = selectQuads({ ...body, quads: source.readQuads(/^helper-l-eye$/) });
  const bounds = new Box3().setFromPoints(listVertices(socket.positions));
  const radius = (bounds.getSize(new Vector3()).x / 2) * 0.97;
  const gridSize = 32;
  return SIDES.map((side) => {
    const centre = mirrorVector(bounds.getCenter(new Vector3()), side);
    // Rings around the line of sight keep the iris round with per-vertex colours.
    const points = listFractions(gridSize).flatMap((ring) =>
      listFractions(gridSize).map((turn) => {
        const polarAngle = 0.7 * ring + 1.3 * ring ** 5;
        const { x, y, z } = new Vector3().setFromSphericalCoords(
          radius,
          polarAngle,
          turn * 2 * Math.PI,
        );
        return new Vector3(x, z, y).add(centre);
      }),
    );
    const boneIndex = bones.findIndex(({ name }) => name === (side === 'left' ? 'eye.L' : 'eye.R'));
    return createDensePart(bindToBone(points, createGridQuads(gridSize, gridSize), boneIndex), {
      material: 'eye',
      getColor: ({ x, y }) => getEyeColor(Math.hypot(x - centre.x, y - centre.y)),
    });
  });
}

function shortenLash(point: Vector3): Vector3 {
  const lidRadius = 1.7;
  const eye = mirrorVector(LEFT_EYE, point.x > 0 ? 'left' : 'right');
  const offset = point.sub(eye);
  return eye.add(offset.clampLength(0, lidRadius + (offset.length() - lidRadius) * 0.55));
}

export function createLashes(source: MakeHuman, body: Cage): Part {
  const cage = selectQuads({ ...body, quads: source.readQuads(/eyelashes-2$/) });
  return createSubdividedPart(moveVertices(cage, shortenLash), [
    { material: 'matte', getColor: () => LASH_COLOR },
  ]);
}

export function createTeeth(source: MakeHuman, body: Cage): Part {
  const cage = selectQuads({ ...body, quads: source.readQuads(/upper-teeth$/) });
  return createSubdividedPart(cage, [{ material: 'matte', getColor: () => TOOTH_COLOR }]);
}

export function createBrows(skin: Part): Part[] {
  const bvh = createBvh(skin.layers[0]);
  const backward = new Vector3(0, 0, -1);
  const [columnCount, rowCount] = [24, 3];
  const locatePoint = (side: Side, along: number, across: number) => {
    const arch = 1.75 + 0.5 * Math.sin(along * 2.7) - 0.3 * along ** 3;
    const width = 0.56 * (1 - 0.88 * along ** 2) * Math.sqrt(Math.min(1, 0.1 + along * 9));
    const offset = new Vector3(along * 4.1 - 1.7, arch + (across - 0.5) * width, 10);
    const origin = mirrorVector(offset.add(LEFT_EYE), side);
    return origin.addScaledVector(backward, castRay(bvh, origin, backward) - 0.08);
  };
  return SIDES.map((side) => {
    const points = listFractions(rowCount).flatMap((row) =>
      // Mirroring reverses the winding, so the right brow's rows run the other way.
      listFractions(columnCount).map((along) =>
        locatePoint(side, along, side === 'left' ? row : 1 - row),
      ),
    );
    const cage = bindToSkin(points, createGridQuads(columnCount, rowCount), skin.cage);
    return createDensePart(cage, { material: 'matte', getColor: () => BROW_COLOR });
  });
}
