import {
  type Dimension,
  getClockPoint,
  type Point,
  READING_ANGLES_DEG,
  SWEEP_ARC_RADIUS,
} from '../../../services/guide/layout';
import { PALETTE } from './palette';
import {
  createArc,
  createBox,
  createTube,
  mapRange,
  ORIGIN,
  type PlanePoint,
  type Profile,
  revolveProfile,
  type Solid,
} from './solids';

const [SWEEP_START_DEG, , SWEEP_END_DEG] = READING_ANGLES_DEG;
const SWEEP_SEGMENT_DEG = 2;
const MINIMUM_ARC_DEG = 40;

// prettier-ignore
const ARROW: Profile = [[-50, 9], [6, 9], [6, 25], [50, 0]];

function createCone(axis: 'x' | 'z', tip: Point, signedLength: number): Solid {
  return revolveProfile(
    axis,
    tip,
    [
      [0, 0],
      [signedLength, 0.4 * Math.abs(signedLength)],
    ],
    PALETTE.accent,
  );
}

/** An arrow toward +y, centred on the origin. */
export function createMoveArrow(): Solid[] {
  return [revolveProfile('y', ORIGIN, ARROW, PALETTE.accent)];
}

/**
 * A double arrow on a white tape, which keeps it legible in front of the motor. Solids are in order from
 * `from` to `to`, so that a partial draw range shows the tape being pulled out.
 */
export function createDimensionLine({ from, to, y, z }: Dimension): Solid[] {
  const headLength = 32;
  const segmentCount = 24;
  const segmentLength = (to[0] - from[0] - 2 * headLength) / segmentCount;
  const createTape = (centreX: number, length: number): Solid => ({
    ...createBox([centreX, y, z - 2], [length, 38, 2], PALETTE.white),
    computeShade: () => 1.5,
  });
  const createExtensionLine = ([x, ...feature]: Point): Solid =>
    createTube('x', [x, 0, 0], [feature, [y, z]], 4, PALETTE.accent);
  return [
    createExtensionLine(from),
    createTape(from[0] + headLength / 2, headLength),
    createCone('x', [from[0], y, z], headLength),
    ...mapRange(segmentCount, (index) => from[0] + headLength + (index + 0.5) * segmentLength).flatMap((x) => [
      createTape(x, segmentLength),
      createBox([x, y, z], [segmentLength, 10, 8], PALETTE.accent),
    ]),
    createTape(to[0] - headLength / 2, headLength),
    createCone('x', [to[0], y, z], -headLength),
    createExtensionLine(to),
  ];
}

function listSweepAngles(startDeg: number, endDeg: number): number[] {
  return mapRange((endDeg - startDeg) / SWEEP_SEGMENT_DEG + 1, (index) => startDeg + index * SWEEP_SEGMENT_DEG);
}

export function createSweepArc(): Solid[] {
  const path = listSweepAngles(SWEEP_START_DEG, SWEEP_END_DEG).map((angleDeg): PlanePoint => {
    const [, y, z] = getClockPoint(0, SWEEP_ARC_RADIUS, angleDeg);
    return [y, z];
  });
  return [createTube('x', ORIGIN, path, 5, PALETTE.accent)];
}

/** The head of the sweep arc at 12 o'clock, pointing clockwise. */
export function createSweepArrowhead(): Solid[] {
  return [createCone('z', [0, SWEEP_ARC_RADIUS - 3, -58], 44)];
}

export function createReadingMarker(): Solid[] {
  return [revolveProfile('y', ORIGIN, createArc([0, 0], 17, 180, 0, 8), PALETTE.accent)];
}

/** The smallest arc that is accepted, then the rest of the recommended arc. */
export function createArcSectors(): Solid[] {
  function createSector(startDeg: number, endDeg: number, opacity: number): Solid {
    const rings = listSweepAngles(startDeg, endDeg).map((angleDeg) =>
      [80, SWEEP_ARC_RADIUS].map((radius) => getClockPoint(0, radius, angleDeg)),
    );
    return { rings, color: PALETTE.accent, ringOpacities: rings.map(() => opacity) };
  }
  const boundaryDeg = SWEEP_START_DEG + MINIMUM_ARC_DEG;
  return [createSector(SWEEP_START_DEG, boundaryDeg, 0.55), createSector(boundaryDeg, SWEEP_END_DEG, 0.18)];
}
