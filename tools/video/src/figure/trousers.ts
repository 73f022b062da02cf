import { Color, type Vector3 } from 'three';

import { listRings, moveVertices, selectQuads } from './cage';
import { bridgeHollows } from './drape';
import { createSubdividedPart } from './layer';
import type { MakeHuman } from './makehuman';
import { HEM_HEIGHT } from './shirt';
import type { Cage, Part } from './types';
import { smoothstep } from '../math/scalar';
import { smoothRings } from '../mesh/topology';

const CLOTH_COLOR = new Color('#363B39');
const SHOE_COLOR = new Color('#FAFAF7');
const SOLE_COLOR = new Color('#7FA86A');
const CUFF_HEIGHT = -72.5;
const SOLE_HEIGHT = -80.4;

function addFullness(point: Vector3, normal: Vector3): Vector3 {
  const legFullness = 1 * smoothstep(-12, -60, point.y);
  const underShirt = 0.7 * smoothstep(HEM_HEIGHT - 5, HEM_HEIGHT + 1, point.y);
  return point.addScaledVector(normal, legFullness * smoothstep(-79, -72, point.y) - underShirt);
}

/** Trousers and shoes, cut from the base mesh's smooth fitting surface, which has no toes. */
export function createTrousers(source: MakeHuman, body: Cage): Part {
  const surface = { ...body, quads: source.readQuads(/^helper-tights$/) };
  const fitted = selectQuads(surface, ({ x, y }) => y < HEM_HEIGHT + 8 && Math.abs(x) < 28);
  smoothRings(
    fitted.positions,
    listRings(fitted, () => true),
    1,
  );
  smoothRings(
    fitted.positions,
    listRings(fitted, ({ x, y }) => Math.abs(x) < 6 && Math.abs(y) < 9),
    30,
  );
  const draped = bridgeHollows(
    fitted,
    ({ x, y }) =>
      smoothstep(-16, -8, y) *
      smoothstep(HEM_HEIGHT + 2, HEM_HEIGHT - 3, y) *
      smoothstep(14, 8, Math.abs(x)),
  );
  return createSubdividedPart(moveVertices(draped, addFullness), [
    {
      material: 'cloth',
      getColor: () => CLOTH_COLOR,
      regions: [({ y }) => Math.min(y - CUFF_HEIGHT, HEM_HEIGHT + 3 - y)],
      getRelief: ({ y }) => 0.3 * smoothstep(CUFF_HEIGHT + 10, CUFF_HEIGHT, y),
    },
    { material: 'matte', getColor: () => SHOE_COLOR, regions: [({ y }) => CUFF_HEIGHT + 2 - y] },
    {
      material: 'matte',
      getColor: () => SOLE_COLOR,
      regions: [({ y }) => SOLE_HEIGHT - y],
      getRelief: () => 0.15,
    },
  ]);
}
