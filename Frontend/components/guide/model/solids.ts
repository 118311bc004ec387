import { toRadians } from '../../../services/alignment';
import type { Point } from '../../../services/guide/layout';
import { translatePoint } from '../../../services/utils/vector';

export type Axis = 'x' | 'y' | 'z';
/** The two coordinates other than the axis, in x, y, z order. */
export type PlanePoint = readonly [number, number];
/** Pairs of axial position and radius. */
export type Profile = readonly PlanePoint[];

/** A surface through closed rings of equal length. A repeated ring or point makes a sharp edge. */
export interface Solid {
  rings: Point[][];
  color: string;
  /** Opacity at each ring, for unlit meshes. */
  ringOpacities?: readonly number[];
  /** Brightness factor at a vertex, which stands in for ambient occlusion. */
  computeShade?: (point: Point) => number;
}

export const ORIGIN: Point = [0, 0, 0];
const MIN_CREASE_ANGLE_RAD = toRadians(50);

function createPoint(axis: Axis, centre: Point, axial: number, [first, second]: PlanePoint): Point {
  const [x, y, z] = centre;
  if (axis === 'x') return [x + axial, y + first, z + second];
  return axis === 'y' ? [x + first, y + axial, z + second] : [x + first, y + second, z + axial];
}

export function mapRange<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

/** Points on a circle around `centre`, from `startDeg` to `endDeg` inclusive. */
export function createArc(
  centre: PlanePoint,
  radius: number,
  startDeg: number,
  endDeg: number,
  segmentCount: number,
): PlanePoint[] {
  return mapRange(segmentCount + 1, (index) => {
    const angleRad = toRadians(startDeg + ((endDeg - startDeg) * index) / segmentCount);
    return [centre[0] + radius * Math.cos(angleRad), centre[1] + radius * Math.sin(angleRad)];
  });
}

/** A unit circle with enough points to look round when scaled to `radius`. */
function createUnitCircle(radius: number): PlanePoint[] {
  return createArc([0, 0], 1, 0, 360, Math.round(2 + 3.2 * Math.sqrt(radius))).slice(1);
}

function createRectangle(width: number, height: number): PlanePoint[] {
  const [first, second] = [width / 2, height / 2];
  // prettier-ignore
  return [[first, second], [-first, second], [-first, -second], [first, -second]];
}

export function createRoundedRectangle(
  width: number,
  height: number,
  radius: number,
  cornerSegmentCount: number,
): PlanePoint[] {
  return createRectangle(width - 2 * radius, height - 2 * radius).flatMap((corner, index) => {
    const arc = createArc(corner, radius, 90 * index, 90 * index + 90, cornerSegmentCount);
    // Repeating the ends keeps the corner's normals off the flat sides.
    return [...arc.slice(0, 1), ...arc, ...arc.slice(-1)];
  });
}

/** Closes both ends of `rings`, each of which must be convex, with a flat face. */
function createCappedSolid(rings: Point[][], color: string): Solid {
  const createCap = (ring: Point[]): Point[][] => {
    const centroid = ring.reduce((sum, point) => translatePoint(sum, point, 1 / ring.length), ORIGIN);
    return [ring, ring.map(() => centroid)];
  };
  return {
    rings: [...rings.slice(0, 1).flatMap(createCap).reverse(), ...rings, ...rings.slice(-1).flatMap(createCap)],
    color,
  };
}

function computeHeading(from: PlanePoint, to: PlanePoint): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

export function revolveProfile(axis: Axis, centre: Point, profile: Profile, color: string): Solid {
  const circle = createUnitCircle(Math.max(...profile.map(([, radius]) => radius)));
  const rings = profile.flatMap((point, index) => {
    const [axial, radius] = point;
    const ring = circle.map(([cosine, sine]) => createPoint(axis, centre, axial, [radius * cosine, radius * sine]));
    const [previous, next] = [profile[index - 1], profile[index + 1]];
    const turnRad = previous && next ? computeHeading(point, next) - computeHeading(previous, point) : 0;
    return Math.abs(turnRad) > MIN_CREASE_ANGLE_RAD ? [ring, ring] : [ring];
  });
  return createCappedSolid(rings, color);
}

/** A cylinder centred on `centre`. Large ones get chamfered edges. */
export function createCylinder(axis: Axis, centre: Point, radius: number, length: number, color: string): Solid {
  const end = length / 2;
  const chamfer = Math.min(3, length / 4);
  const profile: Profile =
    radius < 20
      ? [
          [-end, radius],
          [end, radius],
        ]
      : [
          [-end, radius - chamfer],
          [chamfer - end, radius],
          [end - chamfer, radius],
          [end, radius - chamfer],
        ];
  return revolveProfile(axis, centre, profile, color);
}

/** A sharp-edged prism over the convex `outline`, extending `length / 2` either side of `centre`. */
export function extrudeOutline(
  axis: Axis,
  centre: Point,
  outline: readonly PlanePoint[],
  length: number,
  color: string,
): Solid {
  const corners = outline.flatMap((point) => [point, point]);
  const rings = [-length / 2, length / 2].map((axial) =>
    corners.map((point) => createPoint(axis, centre, axial, point)),
  );
  return createCappedSolid(rings, color);
}

export function createHexagon(axis: Axis, centre: Point, radius: number, length: number, color: string): Solid {
  return extrudeOutline(axis, centre, createArc([0, 0], radius, 0, 300, 5), length, color);
}

/** A box whose edges along `axis` are rounded to `radius`, and whose other edges are chamfered. */
export function createBox(centre: Point, size: Point, color: string, radius = 0, axis: Axis = 'y'): Solid {
  const [x, y, z] = size;
  const [length, width, height] = ({ x: [x, y, z], y: [y, x, z], z: [z, x, y] } as const)[axis];
  if (radius === 0) return extrudeOutline(axis, centre, createRectangle(width, height), length, color);
  const end = length / 2;
  const chamfer = Math.min(radius / 2, length / 4, 4);
  const createRing = (axial: number, inset: number): Point[] =>
    createRoundedRectangle(width - 2 * inset, height - 2 * inset, radius - inset, radius > 6 ? 4 : 1).map((point) =>
      createPoint(axis, centre, axial, point),
    );
  const [lower, upper] = [createRing(chamfer - end, 0), createRing(end - chamfer, 0)];
  return createCappedSolid([createRing(-end, chamfer), lower, lower, upper, upper, createRing(end, chamfer)], color);
}

/** A tube along `path`, which lies in the plane through `centre` normal to `axis`. It tapers to `endRadius`. */
export function createTube(
  axis: Axis,
  centre: Point,
  path: readonly PlanePoint[],
  radius: number,
  color: string,
  endRadius = radius,
): Solid {
  const circle = createUnitCircle(Math.max(radius, endRadius));
  const rings = path.map((point, index) => {
    const [previous, next] = [path[index - 1], path[index + 1]];
    const incomingRad = previous ? computeHeading(previous, point) : computeHeading(point, next ?? point);
    const outgoingRad = next ? computeHeading(point, next) : incomingRad;
    const headingRad = Math.atan2(
      Math.sin(incomingRad) + Math.sin(outgoingRad),
      Math.cos(incomingRad) + Math.cos(outgoingRad),
    );
    const ringRadius = radius + ((endRadius - radius) * index) / (path.length - 1);
    return circle.map(([cosine, sine]) =>
      createPoint(axis, centre, ringRadius * sine, [
        point[0] - ringRadius * cosine * Math.sin(headingRad),
        point[1] + ringRadius * cosine * Math.cos(headingRad),
      ]),
    );
  });
  return createCappedSolid(rings, color);
}

function transformSolids(solids: readonly Solid[], transformPoint: (point: Point) => Point): Solid[] {
  return solids.map((solid) => ({ ...solid, rings: solid.rings.map((ring) => ring.map(transformPoint)) }));
}

export function translateSolids(solids: readonly Solid[], offset: Point): Solid[] {
  return transformSolids(solids, (point) => translatePoint(point, offset, 1));
}

/** Rotates about `axis` through the origin, by the right-hand rule. */
export function rotateSolids(solids: readonly Solid[], axis: Axis, angleDeg: number): Solid[] {
  const cosine = Math.cos(toRadians(angleDeg));
  const sine = Math.sin(toRadians(angleDeg));
  return transformSolids(solids, ([x, y, z]) => {
    if (axis === 'x') return [x, y * cosine - z * sine, y * sine + z * cosine];
    if (axis === 'y') return [x * cosine + z * sine, y, z * cosine - x * sine];
    return [x * cosine - y * sine, x * sine + y * cosine, z];
  });
}

/** `count` copies around `axis`, straddling the position of `solids` as bolt holes straddle a centreline. */
export function repeatAroundAxis(solids: readonly Solid[], axis: Axis, count: number): Solid[] {
  return mapRange(count, (index) => rotateSolids(solids, axis, (360 * (index + 0.5)) / count)).flat();
}

/** `solids` and their mirror images on the other side of the machine. */
export function mirrorToBothSides(solids: readonly Solid[]): Solid[] {
  return [...solids, ...transformSolids(solids, ([x, y, z]) => [x, y, -z])];
}
