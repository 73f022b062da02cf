import { Box2, Vector2, Vector3 } from 'three';

import { Raster, type ScreenMesh } from './raster';
import { MATERIALS, shadeSurface } from './shading';
import { ShadowMap } from './shadow';
import { drawArrow, fillEllipse, parsePixel } from './shapes';
import {
  createLayerSurface,
  createPropSurface,
  orientTriangles,
  type Surface,
  transformPoints,
} from './surfaces';
import { getOrbitDirection } from '../math/rotation';
import { listFractions } from '../math/scalar';
import type { Animation } from '../motion/animation';
import { getEmphasis } from '../motion/timeline';
import { Deformer } from '../rig/deformer';
import { createPalette } from '../rig/skinning';
import { getArrowGrowth } from '../scene/arrows';
import { getPerspectiveScale, projectPoint } from '../scene/camera';
import { frameAnimation, type Framing, toFramePoint } from '../scene/framing';
import { createMuscleMask } from '../scene/muscles';

export const FRAME_SIZE = 720;

const BACKGROUND_PIXEL = parsePixel('#E2F6D5');
const DISC_PIXEL = parsePixel('#F1FBEA');
const FLOOR_PIXEL = parsePixel('#CDE8BB');
const OUTLINE_PIXEL = parsePixel('#B4E595');
const FLOORS = {
  seated: { centre: new Vector3(0, 0, 22), radius: 68 },
  standing: { centre: new Vector3(0, 0, 10), radius: 62 },
};

function prepareParts({ rig: { figure }, clip }: Animation, { viewMatrix }: Framing) {
  return [figure.shirt, figure.skin, figure.trousers, ...figure.details].map((part) => ({
    deformer: new Deformer(part.cage),
    layers: part.layers.map((layer) => ({
      ...layer,
      triangles: orientTriangles(layer.triangles, viewMatrix),
      muscleMask: ['skin', 'cloth'].includes(layer.material)
        ? createMuscleMask(clip.muscles, layer.positions)
        : undefined,
    })),
  }));
}

/** Draws the frames of one clip. */
export class Renderer {
  private readonly raster = new Raster(FRAME_SIZE * 2);
  private readonly framing: Framing;
  private readonly shadowMap: ShadowMap;
  private readonly parts: ReturnType<typeof prepareParts>;
  private readonly props: readonly Surface[];
  private readonly backdrop: Int32Array;

  constructor(private readonly animation: Animation) {
    this.framing = frameAnimation(animation);
    this.shadowMap = new ShadowMap(this.framing);
    this.parts = prepareParts(animation, this.framing);
    this.props = animation.stage.props.map((prop) =>
      createPropSurface(prop, this.framing.viewMatrix),
    );
    this.drawBackground();
    if (animation.clip.outline) this.drawOutline();
    this.backdrop = this.raster.pixels.slice();
  }

  /** RGBA bytes of the frame at `progress`. */
  renderFrame(progress: number): Buffer {
    const { raster, shadowMap } = this;
    const figure = this.poseFigure(progress);
    const emphasis = getEmphasis(this.animation.clip, progress);
    shadowMap.drawOccluders(figure);
    raster.pixels.set(this.backdrop);
    raster.clearDepths();
    for (const surface of [...figure, ...this.props]) {
      const colors = shadeSurface(surface, shadowMap.measureLight(surface), emphasis);
      raster.drawMesh({ ...this.projectSurface(surface), colors });
    }
    this.drawArrows(progress);
    return raster.downsample();
  }

  private poseFigure(progress: number): Surface[] {
    const { rig } = this.animation;
    this.animation.poseAt(progress);
    const palette = createPalette(rig.skeleton);
    return this.parts.flatMap(({ deformer, layers }) => {
      const cage = transformPoints(
        deformer.deformCage(rig.trunk, palette),
        this.framing.viewMatrix,
      );
      return layers.map((layer) => createLayerSurface(layer, cage));
    });
  }

  private projectSurface({ positions: points, triangles, material }: Surface): ScreenMesh {
    const { centre, size } = this.framing;
    const positions = new Float32Array(points.length);
    for (let i = 0; i < points.length; i += 3) {
      const scale = getPerspectiveScale(points[i + 2]);
      positions[i] = (0.5 + (points[i] * scale - centre.x) / size) * this.raster.size;
      positions[i + 1] = (0.5 - (points[i + 1] * scale - centre.y) / size) * this.raster.size;
      positions[i + 2] = points[i + 2];
    }
    return { positions, triangles, cullSign: MATERIALS[material].isDoubleSided ? 0 : 1 };
  }

  private drawBackground(): void {
    const { raster, framing } = this;
    const { centre, radius } = FLOORS[this.animation.clip.position];
    const floorEdge = listFractions(37).map((turn) => {
      const point = getOrbitDirection(turn * 360, 0)
        .multiplyScalar(radius)
        .add(centre);
      return toFramePoint(framing, projectPoint(framing.viewMatrix, point));
    });
    const floor = new Box2().setFromPoints(floorEdge);
    raster.pixels.fill(BACKGROUND_PIXEL);
    fillEllipse(raster, new Vector2(0.5, 0.5), new Vector2(0.44, 0.44), DISC_PIXEL);
    fillEllipse(
      raster,
      floor.getCenter(new Vector2()),
      floor.getSize(new Vector2()).divideScalar(2),
      FLOOR_PIXEL,
    );
  }

  private drawOutline(): void {
    const { raster } = this;
    raster.clearDepths();
    for (const surface of this.poseFigure(0)) raster.drawMesh(this.projectSurface(surface));
    raster.depths.forEach((depth, index) => {
      if (depth > -Infinity) raster.pixels[index] = OUTLINE_PIXEL;
    });
  }

  private drawArrows(progress: number): void {
    for (const { arrow, curve } of this.framing.arrows) {
      const growth = getArrowGrowth(this.animation.clip, arrow, progress);
      const points = listFractions(40).map((t) =>
        toFramePoint(this.framing, curve.getPointAt(t * growth)),
      );
      if (growth > 0) drawArrow(this.raster, points, Math.min(1, growth * 2));
    }
  }
}
