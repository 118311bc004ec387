import { BASEPLATE_TOP_Y, SHAFT_RADIUS } from '../../../services/guide/layout';
import { createBoltCircle, createBoltHead } from './fasteners';
import { PALETTE } from './palette';
import {
  createArc,
  createBox,
  createCylinder,
  mapRange,
  mirrorToBothSides,
  type PlanePoint,
  rotateSolids,
  type Solid,
} from './solids';

export const HUB_RADIUS = 48;
export const HUB_CENTRE_X = 52;
const GUARD_RADIUS = 108;
const GUARD_END_X = 196;

export function createMotorShaft(): Solid[] {
  return [
    createCylinder('x', [240, 0, 0], SHAFT_RADIUS, 440, PALETTE.steel),
    createCylinder('x', [HUB_CENTRE_X, 0, 0], HUB_RADIUS, 60, PALETTE.darkSteel),
    createCylinder('x', [16, 0, 0], 76, 18, PALETTE.darkSteel),
    createBox([86, SHAFT_RADIUS, 0], [28, 8, 14], PALETTE.darkSteel, 6),
    ...createBoltCircle({
      axis: 'x',
      centre: [20, 0, 0],
      circleRadius: 62,
      boltCount: 6,
      headRadius: 8,
      gripLength: 12,
    }),
  ];
}

/** The pump's shaft and hub, with the coupling's flexible element. */
export function createPumpShaft(): Solid[] {
  return [...rotateSolids(createMotorShaft(), 'y', 180), createCylinder('x', [-2, 0, 0], 68, 10, PALETTE.black)];
}

function createGuardOutline(radius: number): PlanePoint[] {
  return [[BASEPLATE_TOP_Y, -radius], ...createArc([0, 0], radius, -90, 90, 16), [BASEPLATE_TOP_Y, radius]];
}

/** A sheet bent into an inverted U. Each ring is the sheet's cross-section at one point of the bend. */
function createGuardSheet(startX: number, endX: number, outerRadius: number): Solid {
  const innerOutline = createGuardOutline(GUARD_RADIUS - 4);
  const rings = createGuardOutline(outerRadius).map((outer, index) => {
    const inner = innerOutline[index] ?? outer;
    const corners = [
      [startX, ...outer],
      [endX, ...outer],
      [endX, ...inner],
      [startX, ...inner],
    ] as const;
    return corners.flatMap((corner) => [corner, corner]);
  });
  return { rings, color: PALETTE.safetyYellow };
}

export function createGuard(): Solid[] {
  const flangeZ = GUARD_RADIUS + 20;
  return [
    createGuardSheet(14 - GUARD_END_X, GUARD_END_X - 14, GUARD_RADIUS),
    createGuardSheet(-GUARD_END_X, 14 - GUARD_END_X, GUARD_RADIUS + 4),
    createGuardSheet(GUARD_END_X - 14, GUARD_END_X, GUARD_RADIUS + 4),
    ...mirrorToBothSides([
      createBox([0, BASEPLATE_TOP_Y + 3, flangeZ], [2 * GUARD_END_X, 6, 44], PALETTE.safetyYellow, 4),
      ...[-140, 140].flatMap((x) => createBoltHead([x, BASEPLATE_TOP_Y + 6, flangeZ + 2], 10)),
      ...mapRange(9, (index) => createBox([30 * (index - 4), -62, GUARD_RADIUS], [9, 100, 2], PALETTE.graphite)),
    ]),
  ];
}
