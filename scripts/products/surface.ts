import {
  BufferAttribute,
  BufferGeometry,
  MathUtils,
  Mesh,
  MeshStandardMaterial,
  type Vector3Tuple,
} from 'three';

export interface SurfacePoint {
  position: Vector3Tuple;
  /** Texture coordinates, from the top left of the image. */
  uv: [number, number];
}

/** Returns `segmentCount + 1` evenly spaced values from `start` to `end`. */
export function divideRange(start: number, end: number, segmentCount: number): number[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    MathUtils.lerp(start, end, index / segmentCount),
  );
}

/** Joins ranges given as [end, segmentCount], each starting where the previous one ends. */
export function joinRanges(start: number, ranges: [number, number][]): number[] {
  return ranges.reduce(
    (values, [end, segmentCount]) => [
      ...values,
      ...divideRange(values.at(-1) ?? start, end, segmentCount).slice(1),
    ],
    [start],
  );
}

/** Builds a smooth grid. It faces a viewer who sees `columns` run rightwards and `rows` upwards. */
export function createSurface<Row>(
  columns: number[],
  rows: Row[],
  getPoint: (column: number, row: Row) => SurfacePoint,
): BufferGeometry {
  const points = rows.flatMap((row) => columns.map((column) => getPoint(column, row)));
  const indices: number[] = [];
  for (let rowIndex = 0; rowIndex < rows.length - 1; rowIndex++) {
    for (let columnIndex = 0; columnIndex < columns.length - 1; columnIndex++) {
      const lower = rowIndex * columns.length + columnIndex;
      const upper = lower + columns.length;
      indices.push(lower, lower + 1, upper + 1, lower, upper + 1, upper);
    }
  }
  const positions = new Float32Array(points.flatMap(({ position }) => position));
  // Normalized 16-bit coordinates are precise enough for the texture, at half the size.
  const uvs = new Uint16Array(points.flatMap(({ uv }) => uv.map((value) => value * 0xffff)));
  const geometry = new BufferGeometry()
    .setIndex(indices)
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('uv', new BufferAttribute(uvs, 2, true));
  geometry.computeVertexNormals();
  return geometry;
}

export function createPart(name: string, geometry: BufferGeometry, roughness: number): Mesh {
  const part = new Mesh(geometry, new MeshStandardMaterial({ roughness }));
  part.name = name;
  return part;
}
