import type { Point } from '../../../services/guide/layout';
import type { Solid } from './solids';

/** Buffers of one draw call. `colors` is linear RGBA. */
export interface MeshData {
  positions: Float32Array;
  colors: Float32Array;
  indices: Uint32Array;
}

export type Model = () => Solid[];

const SRGB_GAMMA = 2.2;
const meshCache = new Map<Model, MeshData>();

function parseLinearChannel(hexColor: string, offset: number): number {
  return (parseInt(hexColor.slice(offset, offset + 2), 16) / 255) ** SRGB_GAMMA;
}

function arePointsEqual(first: Point, second: Point): boolean {
  return first[0] === second[0] && first[1] === second[1] && first[2] === second[2];
}

function computeTripleProduct(first: Point, second: Point, third: Point): number {
  return (
    first[0] * (second[1] * third[2] - second[2] * third[1]) +
    first[1] * (second[2] * third[0] - second[0] * third[2]) +
    first[2] * (second[0] * third[1] - second[1] * third[0])
  );
}

/** Indices of the triangles between consecutive rings. The sign of the volume selects the outward winding. */
function triangulateRings(points: readonly Point[], ringLength: number): number[] {
  const indices: number[] = [];
  let signedVolume = 0;
  function addTriangle(firstIndex: number, secondIndex: number, thirdIndex: number): void {
    const first = points[firstIndex];
    const second = points[secondIndex];
    const third = points[thirdIndex];
    if (!first || !second || !third) return;
    if (arePointsEqual(first, second) || arePointsEqual(second, third) || arePointsEqual(first, third)) return;
    indices.push(firstIndex, secondIndex, thirdIndex);
    signedVolume += computeTripleProduct(first, second, third);
  }
  for (let index = 0; index < points.length - ringLength; index += 1) {
    const nextIndex = (index + 1) % ringLength === 0 ? index + 1 - ringLength : index + 1;
    addTriangle(index, nextIndex, nextIndex + ringLength);
    addTriangle(index, nextIndex + ringLength, index + ringLength);
  }
  return signedVolume < 0 ? indices.reverse() : indices;
}

function mergeSolids(solids: readonly Solid[]): MeshData {
  const positions: number[] = [];
  const colors: number[] = [];
  const indices: number[] = [];
  for (const { rings, color, ringOpacities, computeShade } of solids) {
    const points = rings.flat();
    const ringLength = points.length / rings.length;
    const baseIndex = positions.length / 3;
    const [red, green, blue] = [
      parseLinearChannel(color, 1),
      parseLinearChannel(color, 3),
      parseLinearChannel(color, 5),
    ];
    for (const index of triangulateRings(points, ringLength)) indices.push(baseIndex + index);
    points.forEach((point, index) => {
      const shade = computeShade?.(point) ?? 1;
      positions.push(point[0], point[1], point[2]);
      colors.push(red * shade, green * shade, blue * shade, ringOpacities?.[Math.floor(index / ringLength)] ?? 1);
    });
  }
  return {
    positions: new Float32Array(positions),
    colors: new Float32Array(colors),
    indices: new Uint32Array(indices),
  };
}

/** Merges the solids of `model` into one mesh, once for the lifetime of the app. */
export function getMeshData(model: Model): MeshData {
  const meshData = meshCache.get(model) ?? mergeSolids(model());
  meshCache.set(model, meshData);
  return meshData;
}
