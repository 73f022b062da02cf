export type Quad = readonly number[];

export const getEdgeKey = (a: number, b: number) => Math.min(a, b) * 2 ** 20 + Math.max(a, b);

export const triangulateQuads = (quads: readonly Quad[]) =>
  quads.flatMap(([a, b, c, d]) => [a, b, c, a, c, d]);

export function listNeighbours(quads: readonly Quad[], vertexCount: number): number[][] {
  const neighbours = Array.from({ length: vertexCount }, () => new Set<number>());
  for (const quad of quads) {
    quad.forEach((vertex, corner) => {
      neighbours[vertex].add(quad[(corner + 1) % 4]).add(quad[(corner + 3) % 4]);
    });
  }
  return neighbours.map((set) => [...set]);
}

/** The quads of a row-major vertex grid whose first vertex has the index `firstIndex`. */
export function createGridQuads(columnCount: number, rowCount: number, firstIndex = 0): Quad[] {
  const quads: Quad[] = [];
  for (let row = 0; row < rowCount - 1; row++) {
    for (let column = 0; column < columnCount - 1; column++) {
      const corner = firstIndex + row * columnCount + column;
      quads.push([corner, corner + 1, corner + columnCount + 1, corner + columnCount]);
    }
  }
  return quads;
}

function addVector(target: Float32Array, offset: number, vector: Float32Array): void {
  target[offset] += vector[0];
  target[offset + 1] += vector[1];
  target[offset + 2] += vector[2];
}

/** Area-weighted vertex normals, on typed arrays because this runs for every frame. */
export function computeNormals(positions: Float32Array, triangles: Uint32Array): Float32Array {
  const normals = new Float32Array(positions.length);
  const faceNormal = new Float32Array(3);
  for (let corner = 0; corner < triangles.length; corner += 3) {
    const a = triangles[corner] * 3;
    const b = triangles[corner + 1] * 3;
    const c = triangles[corner + 2] * 3;
    const ux = positions[b] - positions[a];
    const uy = positions[b + 1] - positions[a + 1];
    const uz = positions[b + 2] - positions[a + 2];
    const vx = positions[c] - positions[a];
    const vy = positions[c + 1] - positions[a + 1];
    const vz = positions[c + 2] - positions[a + 2];
    faceNormal[0] = uy * vz - uz * vy;
    faceNormal[1] = uz * vx - ux * vz;
    faceNormal[2] = ux * vy - uy * vx;
    addVector(normals, a, faceNormal);
    addVector(normals, b, faceNormal);
    addVector(normals, c, faceNormal);
  }
  for (let i = 0; i < normals.length; i += 3) {
    const length = Math.sqrt(normals[i] ** 2 + normals[i + 1] ** 2 + normals[i + 2] ** 2) || 1;
    normals[i] /= length;
    normals[i + 1] /= length;
    normals[i + 2] /= length;
  }
  return normals;
}

/** Laplacian smoothing, in place. Each ring is a vertex to move followed by its neighbours. */
export function smoothRings(
  positions: Float32Array,
  rings: readonly (readonly number[])[],
  iterationCount: number,
): void {
  const previous = new Float32Array(positions.length);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    previous.set(positions);
    for (const ring of rings) {
      let x = 0;
      let y = 0;
      let z = 0;
      for (const vertex of ring) {
        x += previous[vertex * 3];
        y += previous[vertex * 3 + 1];
        z += previous[vertex * 3 + 2];
      }
      positions[ring[0] * 3] = x / ring.length;
      positions[ring[0] * 3 + 1] = y / ring.length;
      positions[ring[0] * 3 + 2] = z / ring.length;
    }
  }
}
