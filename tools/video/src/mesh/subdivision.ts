import { combineRows, createUnitRow, type StencilMesh, type StencilRow } from './stencil';
import { getEdgeKey, listNeighbours, type Quad, triangulateQuads } from './topology';
import { listIndices } from '../math/scalar';

const averageRows = (rows: readonly StencilRow[]) =>
  combineRows(rows.map((row) => [row, 1 / rows.length]));

const averageVertices = (vertices: readonly number[]) => averageRows(vertices.map(createUnitRow));

interface Edge {
  readonly index: number;
  readonly ends: readonly [number, number];
  readonly faceRows: StencilRow[];
}

function indexEdges(quads: readonly Quad[], faceRows: readonly StencilRow[]) {
  const edges = new Map<number, Edge>();
  const getEdge = (a: number, b: number): Edge => {
    const edge = edges.get(getEdgeKey(a, b)) ?? { index: edges.size, ends: [a, b], faceRows: [] };
    edges.set(getEdgeKey(a, b), edge);
    return edge;
  };
  quads.forEach((quad, face) => {
    quad.forEach((vertex, corner) => {
      getEdge(vertex, quad[(corner + 1) % 4]).faceRows.push(faceRows[face]);
    });
  });
  return { edges: [...edges.values()], getEdge };
}

const isBoundary = (edge: Edge) => edge.faceRows.length !== 2;

function createEdgeRow(edge: Edge): StencilRow {
  if (isBoundary(edge)) return averageVertices(edge.ends);
  return averageRows([...edge.ends.map(createUnitRow), ...edge.faceRows]);
}

function createVertexRow(vertex: number, edges: readonly Edge[]): StencilRow {
  const boundaryEnds = edges.filter(isBoundary).flatMap((edge) => edge.ends);
  if (boundaryEnds.length > 0) {
    return averageRows([createUnitRow(vertex), averageVertices(boundaryEnds)]);
  }
  const valence = edges.length;
  return combineRows([
    [averageRows(edges.flatMap((edge) => edge.faceRows)), 1 / valence],
    [averageVertices(edges.flatMap((edge) => edge.ends)), 2 / valence],
    [createUnitRow(vertex), (valence - 3) / valence],
  ]);
}

function subdivideOnce(quads: readonly Quad[], vertexCount: number) {
  const faceRows = quads.map(averageVertices);
  const { edges, getEdge } = indexEdges(quads, faceRows);
  const vertexRows = listNeighbours(quads, vertexCount).map((neighbours, vertex) =>
    createVertexRow(
      vertex,
      neighbours.map((neighbour) => getEdge(vertex, neighbour)),
    ),
  );
  const firstEdgeRow = vertexCount + quads.length;
  const childQuads = quads.flatMap((quad, face) =>
    quad.map((vertex, corner) => [
      vertex,
      firstEdgeRow + getEdge(vertex, quad[(corner + 1) % 4]).index,
      vertexCount + face,
      firstEdgeRow + getEdge(vertex, quad[(corner + 3) % 4]).index,
    ]),
  );
  return { rows: [...vertexRows, ...faceRows, ...edges.map(createEdgeRow)], quads: childQuads };
}

/** Catmull-Clark subdivision. A `levelCount` of 0 leaves the cage as it is. */
export function subdivideQuads(
  cageQuads: readonly Quad[],
  vertexCount: number,
  levelCount: number,
): StencilMesh {
  let quads = cageQuads;
  let rows = listIndices(vertexCount).map(createUnitRow);
  for (let level = 0; level < levelCount; level++) {
    const child = subdivideOnce(quads, rows.length);
    rows = child.rows.map((row) =>
      combineRows([...row].map(([index, weight]) => [rows[index], weight])),
    );
    quads = child.quads;
  }
  return { rows, triangles: triangulateQuads(quads) };
}
