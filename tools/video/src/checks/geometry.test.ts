import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkGeometry } from './geometry';
import { selectClips } from '../clips';
import type { Clip } from '../clips/types';
import { loadFigure } from '../figure/figure';
import { listFractions } from '../math/scalar';
import { Animation } from '../motion/animation';
import { GOALPOST } from '../pose/arms';
import { Rig } from '../rig/rig';
import { measurePropGap } from '../scene/props';

const rig = new Rig(loadFigure());

const VALID_CLIP: Clip = {
  id: 'sample',
  position: 'seated',
  bilateral: false,
  tempo: { moveSeconds: 2, holdSeconds: 1, returnSeconds: 2, relaxSeconds: 0 },
  camera: { azimuth: 0, shot: 'chest' },
  move: [{ headSide: 30 }],
  arrows: [],
  muscles: {},
};

const checkClip = (changes: Partial<Clip>) =>
  checkGeometry(new Animation(rig, { ...VALID_CLIP, ...changes })).join('\n');

test('a left side bend with a hand on the crown passes', () => {
  assert.equal(
    checkClip({
      start: { leftArm: { touch: 'crown' } },
      bilateral: true,
      leftSide: ['crown', 'left'],
    }),
    '',
  );
});

test('a hand that travels from the thigh to the forehead stays outside the body', () => {
  assert.equal(checkClip({ move: [{ leftArm: { touch: 'forehead' } }] }), '');
});

test('a hand inside the head fails', () => {
  const start = {
    leftArm: { wrist: [14, 25, 5], elbow: [1, 0, 0], palm: [0, -1, 0], fingers: [-1, 0, 0] },
  } as const;
  assert.match(checkClip({ start }), /left hand penetration/);
});

test('an arm inside the torso fails', () => {
  const start = { rightArm: { upperArm: [-0.4, -1, 0.2], palm: [-1, 0, 0] } } as const;
  assert.match(checkClip({ start }), /right arm penetration/);
});

test('a hand inside a wall fails', () => {
  const start = { arms: { upperArm: [0, 0, 1], palm: [0, -1, 0] } } as const;
  assert.match(checkClip({ start, wall: { side: 'front', distance: 50 } }), /hand penetration/);
});

test('a wall beyond reach fails', () => {
  const wall = { side: 'front', distance: 70 } as const;
  assert.match(
    checkClip({ position: 'standing', wall, start: { arms: { touch: 'wall' } } }),
    /hand shortfall/,
  );
});

test('a foot beyond reach fails', () => {
  assert.match(checkClip({ start: { leftFoot: { forward: 50 } } }), /foot shortfall/);
});

test('a movement too fast for its tempo fails', () => {
  const tempo = { ...VALID_CLIP.tempo, moveSeconds: 0.3 };
  assert.match(checkClip({ tempo, move: [{ arms: GOALPOST }] }), /bone turn per frame/);
});

test('a repetition that ends away from its start fails', () => {
  const tempo = { ...VALID_CLIP.tempo, returnSeconds: 0 };
  assert.match(checkClip({ tempo }), /bone turn per frame/);
});

test('a head dropped back fails', () => {
  assert.match(checkClip({ move: [{ headFlex: -50 }] }), /headFlex is -50/);
});

test('a wrist bent past its range fails', () => {
  assert.match(
    checkClip({ start: { leftArm: { ...GOALPOST, fingers: [1, 0.2, 0] } } }),
    /left wristSide/,
  );
});

test('a bilateral clip that bends to the right fails', () => {
  const problems = checkClip({
    move: [{ headSide: -30 }],
    bilateral: true,
    leftSide: ['crown', 'left'],
  });
  assert.match(problems, /side: crown moves -/);
});

test('a bilateral clip that raises the right arm fails', () => {
  const problems = checkClip({
    move: [{ rightArm: GOALPOST }],
    bilateral: true,
    leftSide: ['rightHand', 'up'],
  });
  assert.match(problems, /side: rightHand is on the figure's right/);
});

test('a bilateral clip without leftSide fails', () => {
  assert.match(checkClip({ bilateral: true }), /must define leftSide/);
});

test("a left bend seen from behind also moves to the screen's left", () => {
  const camera = { azimuth: 180, shot: 'chest' } as const;
  assert.equal(checkClip({ camera, bilateral: true, leftSide: ['crown', 'left'] }), '');
});

test('a head at the edge of the frame fails', () => {
  assert.match(checkClip({ camera: { ...VALID_CLIP.camera, zoom: 1.2 } }), /frame margin/);
});

/** From the centre of the joint, which is about 3.3 cm under the skin. */
const MAX_ELBOW_DISTANCE_CM = 4.5;

for (const clip of selectClips(['wallSlide', 'wallPlank', 'wallChestStretch'])) {
  test(`${clip.id} keeps the elbow on the wall`, () => {
    const animation = new Animation(rig, clip);
    const [wall] = animation.stage.props;
    for (const progress of listFractions(9)) {
      const distance = measurePropGap(wall, animation.locatePoint('leftElbow', progress));
      assert.ok(
        distance < MAX_ELBOW_DISTANCE_CM,
        `distance is ${distance} cm at progress ${progress}`,
      );
    }
  });
}
