import type { Vector3 } from 'three';

import { BONES_PER_VERTEX, type Cage } from './types';
import { listVertices, readVertex } from '../math/vector';
import { createBvh, type TriangleMesh } from '../mesh/bvh';
import { computeNormals, listNeighbours, type Quad, triangulateQuads } from '../mesh/topology';

/** A scalar over rest-pose positions. Regions are positive inside, in centimetres from the edge. */
export type Field = (point: Vector3) => number;

export const getVertexCount = (cage: Cage) => cage.positions.length / 3;

export const packPoints = (points: readonly Vector3[]) =>
  Float32Array.from(points.flatMap((point) => point.toArray()));

export function toTriangleMesh({ positions, quads }: Cage): TriangleMesh {
  return { positions, triangles: Uint32Array.from(triangulateQuads(quads)) };
}

function copyBoneWeights(source: Cage, vertices: readonly number[]) {
  const gatherValues = (values: Uint8Array | Float32Array) =>
    vertices.flatMap((vertex) => [
      ...values.subarray(vertex * BONES_PER_VERTEX, (vertex + 1) * BONES_PER_VERTEX),
    ]);
  return {
    boneIndices: Uint8Array.from(gatherValues(source.boneIndices)),
    boneWeights: Float32Array.from(gatherValues(source.boneWeights)),
  };
}

/** A cage of the given vertices alone, without quads. */
export function selectVertices(source: Cage, vertices: readonly number[]): Cage {
  const positions = packPoints(vertices.map((vertex) => readVertex(source.positions, vertex)));
  return { positions, quads: [], ...copyBoneWeights(source, vertices) };
}

/** A compact copy holding the quads that have a vertex for which `isIncluded` is true. */
export function selectQuads(
  source: Cage,
  isIncluded: (point: Vector3, vertex: number) => boolean = () => true,
): Cage {
  const included = listVertices(source.positions).map(isIncluded);
  const quads = source.quads.filter((quad) => quad.some((vertex) => included[vertex]));
  const vertices = [...new Set(quads.flat())];
  const newIndices = new Uint32Array(included.length);
  vertices.forEach((vertex, index) => (newIndices[vertex] = index));
  return {
    ...selectVertices(source, vertices),
    quads: quads.map((quad) => quad.map((vertex) => newIndices[vertex])),
  };
}

export function moveVertices(
  cage: Cage,
  getPosition: (point: Vector3, normal: Vector3, vertex: number) => Vector3,
): Cage {
  const normals = computeNormals(cage.positions, toTriangleMesh(cage).triangles);
  const points = listVertices(cage.positions).map((point, vertex) =>
    getPosition(point, readVertex(normals, vertex), vertex),
  );
  return { ...cage, positions: packPoints(points) };
}

/** Each selected vertex followed by its neighbours, as `smoothRings` takes them. */
export function listRings(cage: Cage, isIncluded: (point: Vector3, vertex: number) => boolean) {
  const quadCounts = new Uint8Array(getVertexCount(cage));
  for (const vertex of cage.quads.flat()) quadCounts[vertex]++;
  // A boundary vertex has more neighbours than quads; smoothing it would shrink the mesh.
  const isInterior = (ring: number[]) => ring.length > 1 && quadCounts[ring[0]] === ring.length - 1;
  return listNeighbours(cage.quads, getVertexCount(cage))
    .map((neighbours, vertex) => [vertex, ...neighbours])
    .filter((ring) => isInterior(ring) && isIncluded(readVertex(cage.positions, ring[0]), ring[0]));
}

export function bindToBone(points: Vector3[], quads: Quad[], boneIndex: number): Cage {
  const length = points.length * BONES_PER_VERTEX;
  return {
    positions: packPoints(points),
    quads,
    boneIndices: new Uint8Array(length).fill(boneIndex),
    boneWeights: Float32Array.from({ length }, (_, index) => (index % BONES_PER_VERTEX ? 0 : 1)),
  };
}

/** A cage whose vertices take the bone weights of the nearest triangle of `skin`. */
export function bindToSkin(points: Vector3[], quads: Quad[], skin: Cage): Cage {
  const bvh = createBvh(toTriangleMesh(skin));
  const nearestVertices = points.map((point) => {
    const faceIndex = bvh.closestPointToPoint(point)?.faceIndex ?? 0;
    return bvh.geometry.index?.getX(faceIndex * 3) ?? 0;
  });
  return { positions: packPoints(points), quads, ...copyBoneWeights(skin, nearestVertices) };
}

export function getDominantBoneIndex(cage: Cage, vertex: number): number {
  const first = vertex * BONES_PER_VERTEX;
  const weights = cage.boneWeights.subarray(first, first + BONES_PER_VERTEX);
  return cage.boneIndices[first + weights.indexOf(Math.max(...weights))];
}
