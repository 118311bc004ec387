import { FOOT_BOTTOM_Y, FOOT_EDGE_Z, FOOT_TOP_Y, FOOT_X } from '../../../services/guide/layout';
import { clampNumber } from '../../../services/utils/numbers';
import { createBoltCircle, createBoltHead } from './fasteners';
import { PALETTE } from './palette';
import {
  createArc,
  createBox,
  createCylinder,
  createTube,
  extrudeOutline,
  mapRange,
  mirrorToBothSides,
  ORIGIN,
  type Profile,
  repeatAroundAxis,
  revolveProfile,
  rotateSolids,
  type Solid,
} from './solids';

const FRAME_CENTRE_X = (FOOT_X.front + FOOT_X.rear) / 2;
const FRAME_RADIUS = 138;
const FIN_TIP_RADIUS = 164;
const FIN_COUNT = 36;
const FAN_COVER_END_X = 872;
const GRILLE_RADIUS = 122;
export const CABLE_GLAND = { x: FRAME_CENTRE_X, y: 192, z: -84 } as const;

// prettier-ignore
const END_SHIELD: Profile = [[205, 50], [208, 56], [222, 58], [223, 74], [230, 104], [242, 128], [258, 141], [272, 143]];
// prettier-ignore
const FAN_COVER: Profile = [[712, 170], [722, 170], [820, 170], [838, 167], [854, 158], [866, 145], [FAN_COVER_END_X, 130]];
// prettier-ignore
const FIN_OUTLINE: Profile = [[FRAME_RADIUS - 2, -5], [FIN_TIP_RADIUS, -2.4], [FIN_TIP_RADIUS, 2.4], [FRAME_RADIUS - 2, 5]];
// prettier-ignore
const END_SHIELD_RIB: Profile = [[212, 54], [226, 112], [250, 138], [250, 54]];
// prettier-ignore
const LEG_OUTLINE: Profile = [[-85, 95], [-85, 128], [FOOT_TOP_Y - 2, 152], [FOOT_TOP_Y - 2, 104], [-120, 60]];

function computeFinShade([, y, z]: readonly [number, number, number]): number {
  return 0.36 + 0.74 * clampNumber((Math.hypot(y, z) - FRAME_RADIUS) / (FIN_TIP_RADIUS - FRAME_RADIUS), 0, 1);
}

function createFrame(): Solid[] {
  const fin = extrudeOutline('x', [FRAME_CENTRE_X + 10, 0, 0], FIN_OUTLINE, 420, PALETTE.motor);
  return [
    createCylinder('x', [FRAME_CENTRE_X, 0, 0], FRAME_RADIUS, 450, PALETTE.motor),
    ...repeatAroundAxis([fin], 'x', FIN_COUNT),
  ].map((solid) => ({ ...solid, computeShade: computeFinShade }));
}

function createEndShield(): Solid[] {
  return [
    revolveProfile('x', ORIGIN, END_SHIELD, PALETTE.motor),
    createCylinder('x', [278, 0, 0], 150, 20, PALETTE.motor),
    createCylinder('x', [204, 0, 0], 38, 8, PALETTE.black),
    ...repeatAroundAxis([extrudeOutline('z', ORIGIN, END_SHIELD_RIB, 7, PALETTE.motor)], 'x', 12),
    ...repeatAroundAxis([createCylinder('x', [272, 0, 150], 16, 36, PALETTE.motor)], 'x', 4),
    ...createBoltCircle({
      axis: 'x',
      centre: [272, 0, 0],
      circleRadius: 152,
      boltCount: 4,
      headRadius: 10,
      gripLength: 36,
    }),
  ];
}

function createFanCover(): Solid[] {
  const bars = mapRange(9, (index) => {
    const offset = 26 * (index - 4);
    const length = 2 * Math.sqrt((GRILLE_RADIUS + 3) ** 2 - offset ** 2);
    return createCylinder('y', [FAN_COVER_END_X + 1, 0, offset], 3.5, length, PALETTE.motorCover);
  });
  return [
    revolveProfile('x', ORIGIN, FAN_COVER, PALETTE.motorCover),
    createCylinder('x', [718, 0, 0], 173, 14, PALETTE.motorCover),
    createCylinder('x', [FAN_COVER_END_X, 0, 0], GRILLE_RADIUS, 3, PALETTE.black),
    createCylinder('x', [FAN_COVER_END_X + 2, 0, 0], 36, 8, PALETTE.motorCover),
    ...bars,
    ...rotateSolids(bars, 'x', 90),
    ...repeatAroundAxis([createCylinder('y', [745, 171, 0], 6, 6, PALETTE.steel)], 'x', 4),
  ];
}

function createTerminalBox(): Solid[] {
  const { x, y, z } = CABLE_GLAND;
  return [
    createBox([x, 150, 0], [116, 40, 116], PALETTE.motorCover, 12),
    createBox([x, y, 0], [146, 52, 150], PALETTE.motor, 18),
    createBox([x, y + 27, 0], [148, 3, 152], PALETTE.black, 18),
    createBox([x, y + 37, 0], [154, 18, 158], PALETTE.motor, 20),
    createCylinder('z', [x, y, z], 19, 26, PALETTE.graphite),
    ...mirrorToBothSides([-58, 58].flatMap((offset) => createBoltHead([x + offset, y + 44, 60], 6))),
  ];
}

function createFeet(): Solid[] {
  const width = 144;
  const height = FOOT_TOP_Y - FOOT_BOTTOM_Y;
  return mirrorToBothSides(
    Object.values(FOOT_X).flatMap((x) => [
      createBox([x, FOOT_BOTTOM_Y + height / 2, FOOT_EDGE_Z - width / 2], [96, height, width], PALETTE.motor, 12),
      extrudeOutline('x', [x, 0, 0], LEG_OUTLINE, 76, PALETTE.motor),
    ]),
  );
}

function createNameplate(): Solid[] {
  return [
    createBox([FRAME_CENTRE_X, 14, 152], [124, 66, 28], PALETTE.motor, 6, 'z'),
    createBox([FRAME_CENTRE_X, 14, 166], [110, 54, 3], PALETTE.steel, 4, 'z'),
    createBox([FRAME_CENTRE_X, 30, 167], [98, 11, 3], PALETTE.pump),
    ...mapRange(3, (row) =>
      createBox([FRAME_CENTRE_X - 9 * row, 15 - 9 * row, 167], [98 - 18 * row, 3, 3], PALETTE.pad),
    ),
  ];
}

/** A foot-mounted, totally enclosed, fan-cooled motor, without its shaft. */
export function createMotor(): Solid[] {
  return [
    ...createFrame(),
    ...createEndShield(),
    ...createFanCover(),
    ...createTerminalBox(),
    ...createFeet(),
    ...createNameplate(),
    createCylinder('y', [620, 154, 0], 15, 34, PALETTE.motor),
    createTube('z', [620, 192, 0], createArc([0, 0], 19, -90, 270, 16), 6, PALETTE.steel),
  ];
}
