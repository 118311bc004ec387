import { toRadians } from '../../../services/alignment';
import { BASEPLATE_TOP_Y, FLOOR_Y, type Point } from '../../../services/guide/layout';
import { translatePoint } from '../../../services/utils/vector';
import { createBoltCircle, createBoltHead } from './fasteners';
import { PALETTE } from './palette';
import {
  createArc,
  createBox,
  createCylinder,
  createHexagon,
  createTube,
  extrudeOutline,
  mapRange,
  mirrorToBothSides,
  ORIGIN,
  type PlanePoint,
  type Profile,
  repeatAroundAxis,
  revolveProfile,
  type Solid,
  translateSolids,
} from './solids';

const VOLUTE_X = -545;
const DISCHARGE_Z = 150;
const DISCHARGE_FLANGE_Y = 250;
const SUCTION_FLANGE_X = -730;
const FLANGE_THICKNESS = 22;
/** Long enough to leave the frame in every view. */
const RISER_LENGTH = 3000;

// prettier-ignore
const BEARING_HOUSING: Profile = [[-410, 78], [-385, 78], [-368, 68], [-350, 66], [-280, 66], [-262, 68], [-248, 76], [-226, 76]];
// prettier-ignore
const CASING: Profile = [[-712, 70], [-665, 68], [-635, 76], [-612, 98], [-594, 130], [-575, 150], [-500, 150]];
// prettier-ignore
const LANTERN_RIB: Profile = [[-408, 58], [-408, 88], [-478, 122], [-478, 92]];
// prettier-ignore
const DISCHARGE_NOZZLE: Profile = [[0, 58], [70, 54], [150, 54], [205, 57], [DISCHARGE_FLANGE_Y - FLANGE_THICKNESS, 68]];

/** The pump's flange, the pipe's flange, and the gasket and bolts between them. `direction` points to the pipe. */
function createFlangedJoint(axis: 'x' | 'y', centre: Point, direction: Point, radius: number): Solid[] {
  const offset = FLANGE_THICKNESS / 2 + 2;
  return [
    createCylinder(axis, translatePoint(centre, direction, -offset), radius, FLANGE_THICKNESS, PALETTE.pump),
    createCylinder(axis, centre, radius - 8, 5, PALETTE.black),
    createCylinder(axis, translatePoint(centre, direction, offset), radius, FLANGE_THICKNESS, PALETTE.pipe),
    ...createBoltCircle({
      axis,
      centre,
      circleRadius: radius - 19,
      boltCount: 8,
      headRadius: 12,
      gripLength: 2 * FLANGE_THICKNESS + 4,
    }),
  ];
}

/** The spiral grows from the cutwater to the tangential discharge nozzle. */
function createVolute(): Solid[] {
  const segmentCount = 36;
  const spiral = mapRange(segmentCount + 1, (index): PlanePoint => {
    const radius = DISCHARGE_Z - 26 * (1 - index / segmentCount);
    const angleRad = toRadians((360 * index) / segmentCount);
    return [radius * Math.sin(angleRad), radius * Math.cos(angleRad)];
  });
  return [
    createTube('x', [VOLUTE_X, 0, 0], [...spiral, [8, DISCHARGE_Z]], 42, PALETTE.pump, 58),
    revolveProfile('x', ORIGIN, CASING, PALETTE.pump),
    revolveProfile('y', [VOLUTE_X, 0, DISCHARGE_Z], DISCHARGE_NOZZLE, PALETTE.pump),
    createCylinder('x', [-488, 0, 0], 152, 26, PALETTE.pump),
    ...createBoltCircle({
      axis: 'x',
      centre: [-488, 0, 0],
      circleRadius: 136,
      boltCount: 12,
      headRadius: 9,
      gripLength: 26,
    }),
  ];
}

function createBearingFrame(): Solid[] {
  return [
    revolveProfile('x', ORIGIN, BEARING_HOUSING, PALETTE.pump),
    createCylinder('x', [-218, 0, 0], 80, 16, PALETTE.pump),
    createCylinder('x', [-206, 0, 0], 40, 10, PALETTE.black),
    ...createBoltCircle({
      axis: 'x',
      centre: [-218, 0, 0],
      circleRadius: 62,
      boltCount: 6,
      headRadius: 8,
      gripLength: 16,
    }),
    createCylinder('x', [-404, 0, 0], 94, 18, PALETTE.pump),
    ...repeatAroundAxis([extrudeOutline('z', ORIGIN, LANTERN_RIB, 44, PALETTE.pump)], 'x', 4),
    // Seal gland, breather and oil sight glass.
    createCylinder('x', [-464, 0, 0], 54, 26, PALETTE.steel),
    createCylinder('y', [-315, 76, 0], 8, 26, PALETTE.darkSteel),
    createCylinder('y', [-315, 94, 0], 15, 14, PALETTE.steel),
    createHexagon('z', [-315, -18, 0], 19, 142, PALETTE.steel),
    createCylinder('z', [-315, -18, 0], 11, 145, PALETTE.brass),
  ];
}

function createSupport(x: number, topY: number, halfWidth: number, length: number): Solid[] {
  const soleTopY = BASEPLATE_TOP_Y + 20;
  // prettier-ignore
  const web: Profile = [[topY, -0.6 * halfWidth], [topY, 0.6 * halfWidth], [soleTopY, halfWidth], [soleTopY, -halfWidth]];
  return [
    extrudeOutline('x', [x, 0, 0], web, length, PALETTE.pump),
    createBox([x, soleTopY - 10, 0], [length + 44, 20, 2 * halfWidth + 110], PALETTE.pump, 12),
    ...mirrorToBothSides(createBoltHead([x, soleTopY, halfWidth + 28], 14)),
  ];
}

function createPressureGauge(): Solid[] {
  return [
    createCylinder('z', [0, 0, -22], 8, 44, PALETTE.brass),
    createCylinder('z', [0, 0, 8], 36, 22, PALETTE.graphite),
    createCylinder('z', [0, 0, 19], 30, 3, PALETTE.white),
    createTube(
      'z',
      [0, 0, 21],
      [
        [4, 4],
        [-17, -17],
      ],
      2,
      PALETTE.black,
    ),
  ];
}

function createPipework(): Solid[] {
  const suctionPath: PlanePoint[] = [
    [SUCTION_FLANGE_X - 10, 0],
    ...createArc([-790, -115], 115, 90, 180, 8),
    [-905, FLOOR_Y],
  ];
  return [
    ...createFlangedJoint('x', [SUCTION_FLANGE_X, 0, 0], [-1, 0, 0], 118),
    createTube('z', ORIGIN, suctionPath, 64, PALETTE.pipe),
    createCylinder('y', [-905, FLOOR_Y + 8, 0], 88, 16, PALETTE.pad),
    ...createFlangedJoint('y', [VOLUTE_X, DISCHARGE_FLANGE_Y, DISCHARGE_Z], [0, 1, 0], 102),
    createCylinder('y', [VOLUTE_X, DISCHARGE_FLANGE_Y + RISER_LENGTH / 2, DISCHARGE_Z], 52, RISER_LENGTH, PALETTE.pipe),
    ...translateSolids(createPressureGauge(), [VOLUTE_X, 350, DISCHARGE_Z + 80]),
  ];
}

/** An end-suction centrifugal pump with its pipework, without its shaft. */
export function createPump(): Solid[] {
  return [
    ...createVolute(),
    ...createBearingFrame(),
    ...createSupport(VOLUTE_X, -130, 150, 76),
    ...createSupport(-262, -55, 60, 18),
    ...createPipework(),
  ];
}
