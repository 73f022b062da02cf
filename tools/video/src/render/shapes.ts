import { Color, Vector2 } from 'three';

import { packPixel, type Raster } from './raster';

export function parsePixel(color: string): number {
  const hex = new Color(color).getHex();
  return packPixel(hex >> 16, (hex >> 8) & 255, hex & 255);
}

/** `centre` and `radii` are fractions of the raster's size. */
export function fillEllipse(
  { size, pixels }: Raster,
  centre: Vector2,
  radii: Vector2,
  pixel: number,
) {
  const top = Math.max(0, Math.ceil((centre.y - radii.y) * size));
  const bottom = Math.min(size - 1, (centre.y + radii.y) * size);
  for (let y = top; y <= bottom; y++) {
    const halfWidth = radii.x * Math.sqrt(Math.max(0, 1 - ((y / size - centre.y) / radii.y) ** 2));
    const left = Math.max(0, Math.round((centre.x - halfWidth) * size));
    const right = Math.min(size, Math.round((centre.x + halfWidth) * size));
    if (left < right) pixels.fill(pixel, y * size + left, y * size + right);
  }
}

function strokePolyline(raster: Raster, points: readonly Vector2[], width: number, pixel: number) {
  const radii = new Vector2(width / 2, width / 2);
  points.slice(1).forEach((end, index) => {
    const stampCount = Math.ceil((points[index].distanceTo(end) * raster.size) / 2) + 1;
    for (let stamp = 0; stamp <= stampCount; stamp++) {
      fillEllipse(raster, points[index].clone().lerp(end, stamp / stampCount), radii, pixel);
    }
  });
}

const ARROW_HEAD_LENGTH = 0.038;
const ARROW_HEAD_RADIANS = 0.7;

/** A pale edge keeps the arrow readable where it crosses the dark shirt. */
const ARROW_STROKES = [
  { width: 0.0235, pixel: parsePixel('#F1FBEA') },
  { width: 0.015, pixel: parsePixel('#163300') },
];

/** `points` are in frame coordinates; `scale` shrinks the head and the stroke. */
export function drawArrow(raster: Raster, points: readonly Vector2[], scale: number): void {
  const tip = points[points.length - 1];
  const headLength = ARROW_HEAD_LENGTH * scale;
  const neck = points.findLast((point) => point.distanceTo(tip) > headLength * 0.7) ?? points[0];
  const [leftBarb, rightBarb] = [-ARROW_HEAD_RADIANS, ARROW_HEAD_RADIANS].map((angle) =>
    neck.clone().sub(tip).setLength(headLength).add(tip).rotateAround(tip, angle),
  );
  for (const { width, pixel } of ARROW_STROKES) {
    strokePolyline(raster, [...points, leftBarb, tip, rightBarb], width * scale, pixel);
  }
}
