/** Triangles in pixel coordinates, with y down and a larger z nearer to the viewer. */
export interface ScreenMesh {
  readonly positions: Float32Array;
  readonly triangles: Uint32Array;
  /** sRGB from 0 to 255 per vertex. Without it only depth is drawn. */
  readonly colors?: Float32Array;
  /** Triangles whose signed area has this sign are skipped; 0 draws both faces. */
  readonly cullSign: number;
}

/** Keeps rounding from opening cracks between triangles. */
const EDGE_TOLERANCE = -1e-5;

export const packPixel = (red: number, green: number, blue: number) =>
  (255 << 24) | (blue << 16) | (green << 8) | red;

/**
 * A square depth-buffered RGBA image. The meshes are dense enough to be lit per vertex, so drawing
 * them needs neither a GPU nor a browser.
 */
export class Raster {
  readonly pixels: Int32Array;
  readonly depths: Float32Array;

  constructor(readonly size: number) {
    this.pixels = new Int32Array(size * size);
    this.depths = new Float32Array(size * size);
  }

  clearDepths(): void {
    this.depths.fill(-Infinity);
  }

  drawMesh(mesh: ScreenMesh): void {
    const { triangles } = mesh;
    for (let corner = 0; corner < triangles.length; corner += 3) {
      this.drawTriangle(
        mesh,
        triangles[corner] * 3,
        triangles[corner + 1] * 3,
        triangles[corner + 2] * 3,
      );
    }
  }

  private drawTriangle(
    { positions, colors, cullSign }: ScreenMesh,
    a: number,
    b: number,
    c: number,
  ) {
    const { size, depths, pixels } = this;
    const ax = positions[a];
    const ay = positions[a + 1];
    const abx = positions[b] - ax;
    const aby = positions[b + 1] - ay;
    const acx = positions[c] - ax;
    const acy = positions[c + 1] - ay;
    const area = abx * acy - aby * acx;
    if (area === 0 || area * cullSign > 0) return;
    const left = Math.max(0, Math.ceil(ax + Math.min(0, abx, acx)) | 0);
    const right = Math.min(size - 1, Math.floor(ax + Math.max(0, abx, acx)) | 0);
    const top = Math.max(0, Math.ceil(ay + Math.min(0, aby, acy)) | 0);
    const bottom = Math.min(size - 1, Math.floor(ay + Math.max(0, aby, acy)) | 0);
    const inverseArea = 1 / area;
    for (let y = top; y <= bottom; y++) {
      for (let x = left; x <= right; x++) {
        const v = ((x - ax) * acy - (y - ay) * acx) * inverseArea;
        const w = ((y - ay) * abx - (x - ax) * aby) * inverseArea;
        const u = 1 - v - w;
        if (u < EDGE_TOLERANCE || v < EDGE_TOLERANCE || w < EDGE_TOLERANCE) continue;
        const depth = u * positions[a + 2] + v * positions[b + 2] + w * positions[c + 2];
        if (depth <= depths[y * size + x]) continue;
        depths[y * size + x] = depth;
        if (!colors) continue;
        pixels[y * size + x] = packPixel(
          u * colors[a] + v * colors[b] + w * colors[c],
          u * colors[a + 1] + v * colors[b + 1] + w * colors[c + 1],
          u * colors[a + 2] + v * colors[b + 2] + w * colors[c + 2],
        );
      }
    }
  }

  /** RGBA bytes at half the size, through a 3 x 3 tent filter. */
  downsample(): Buffer {
    const { size, pixels } = this;
    const result = new Int32Array((size * size) / 4);
    let target = 0;
    for (let row = 0; row < size; row += 2) {
      const upStep = row === 0 ? 0 : size;
      let left = pixels[row * size];
      for (let i = row * size; i < (row + 1) * size; i += 2) {
        const middle = filterPixels(pixels[i - upStep], pixels[i], pixels[i + size]);
        const right = filterPixels(pixels[i + 1 - upStep], pixels[i + 1], pixels[i + 1 + size]);
        result[target++] = filterPixels(left, middle, right);
        left = right;
      }
    }
    return Buffer.from(result.buffer);
  }
}

/** Averages all four channels at once; the mask stops bits from crossing between them. */
function averagePixels(a: number, b: number): number {
  return ((a & b) + (((a ^ b) >>> 1) & 0x7f7f7f7f)) | 0;
}

function filterPixels(before: number, centre: number, after: number): number {
  return averagePixels(averagePixels(before, after), centre);
}
