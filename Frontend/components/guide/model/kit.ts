import { type Point, ROD_OFFSET_Z, ROD_TIP_RADIUS, SHAFT_RADIUS, UNIT_OFFSET_X } from '../../../services/guide/layout';
import { PALETTE } from './palette';
import {
  createArc,
  createBox,
  createCylinder,
  createTube,
  extrudeOutline,
  mirrorToBothSides,
  ORIGIN,
  type PlanePoint,
  type Profile,
  repeatAroundAxis,
  rotateSolids,
  type Solid,
  translateSolids,
} from './solids';

const UNIT_DEPTH = 56;
const UNIT_HEIGHT = 104;
const UNIT_WIDTH = 96;
/** Distance from a unit's rods to the surface of its detector. */
export const UNIT_FACE_X = UNIT_DEPTH / 2 + 5;
export const BEAM_LENGTH = 2 * (UNIT_OFFSET_X - UNIT_FACE_X);
/** Height of each unit's beam above the unit's centre. The opposite detector is at the same height. */
export const BEAM_OFFSETS_Y = { stationary: 21, movable: -21 } as const;
const CHAIN_RADIUS = SHAFT_RADIUS + 4;
export const CHAIN_ANCHOR_Y = 30;
export const TENSION_NUT_POSITION: Point = [0, 66, 51];

// prettier-ignore
const V_BLOCK_JAW: Profile = [[SHAFT_RADIUS * Math.SQRT2, 0], [SHAFT_RADIUS * Math.SQRT2 - 27, 27], [24, 40], [44, 40], [44, 0]];
// prettier-ignore
const LETTER_M_CORNERS: Profile = [[-14, -19], [-14, 19], [0, -7], [14, 19], [14, -19]];

/** A V-block with two rods, seated on top of a shaft along the x axis. */
export function createBracket(): Solid[] {
  return [
    createBox([0, 50, 0], [34, 18, 124], PALETTE.accent, 8),
    ...mirrorToBothSides([
      extrudeOutline('x', ORIGIN, V_BLOCK_JAW, 30, PALETTE.accent),
      createCylinder('y', [0, (ROD_TIP_RADIUS + 56) / 2, ROD_OFFSET_Z], 5, ROD_TIP_RADIUS - 56, PALETTE.steel),
    ]),
  ];
}

/** A roller chain, in order from its hook to its tension screw, with its origin `CHAIN_ANCHOR_Y` above the shaft. */
export function createChain(): Solid[] {
  const createStrand = (side: number): PlanePoint[] => [
    [40, side * 51],
    [28, side * 46],
    [16, side * 41],
    [3, side * 36],
  ];
  const pins = [...createStrand(-1), ...createArc([0, 0], CHAIN_RADIUS, -108, -252, 7), ...createStrand(1).reverse()];
  const links = pins.flatMap((pin, index) => {
    const plateX = index % 2 === 0 ? 8 : 5.5;
    const color = index % 2 === 0 ? PALETTE.graphite : PALETTE.pad;
    const next = pins[index + 1];
    const plates = next ? [-plateX, plateX].map((x) => createTube('x', [x, 0, 0], [pin, next], 3.4, color)) : [];
    return [createCylinder('x', [0, ...pin], 3.6, 25, PALETTE.steel), ...plates];
  });
  return translateSolids(links, [0, -CHAIN_ANCHOR_Y, 0]);
}

/** A knurled nut on a vertical screw. */
export function createThumbNut(): Solid[] {
  return [
    createCylinder('y', ORIGIN, 11, 13, PALETTE.graphite),
    createCylinder('y', ORIGIN, 4, 24, PALETTE.steel),
    ...repeatAroundAxis([createCylinder('y', [0, 0, 11], 3, 12, PALETTE.darkSteel)], 'y', 6),
  ];
}

/** A measuring unit that faces +x, with `letter` on both sides and on its back. */
function createUnit(letter: Solid[], laserY: number): Solid[] {
  const sideLetter = translateSolids(letter, [-2, 14, UNIT_WIDTH / 2]);
  return [
    createBox(ORIGIN, [UNIT_DEPTH, UNIT_HEIGHT, UNIT_WIDTH], PALETTE.graphite, 12, 'x'),
    createBox([UNIT_DEPTH / 2 - 2, 0, 0], [9, UNIT_HEIGHT + 5, UNIT_WIDTH + 5], PALETTE.accent, 14, 'x'),
    createBox([UNIT_FACE_X - 3, 0, 0], [3, UNIT_HEIGHT - 8, UNIT_WIDTH - 12], PALETTE.steel, 8, 'x'),
    createBox([UNIT_FACE_X - 2, -laserY, 0], [3, 46, 24], PALETTE.black, 3, 'x'),
    createCylinder('x', [UNIT_FACE_X - 1, laserY, 0], 10, 4, PALETTE.graphite),
    ...mirrorToBothSides([
      // Centre marks beside the detector, and the knobs that clamp the rods.
      extrudeOutline(
        'x',
        [UNIT_FACE_X - 2, -laserY, 0],
        [
          [0, 26],
          [6, 39],
          [-6, 39],
        ],
        3,
        PALETTE.black,
      ),
      createCylinder('z', [0, -30, UNIT_WIDTH / 2 + 5], 9, 12, PALETTE.darkSteel),
    ]),
    ...sideLetter,
    ...rotateSolids(sideLetter, 'y', 180),
    ...rotateSolids(translateSolids(letter, [0, 14, UNIT_DEPTH / 2]), 'y', -90),
  ];
}

export function createStationaryUnit(): Solid[] {
  const path = [...createArc([0, 10], 10, 25, 270, 9), ...createArc([0, -10], 10, 90, -155, 9).slice(1)];
  const widenedPath = path.map(([x, y]): PlanePoint => [1.2 * x, y]);
  return createUnit([createTube('z', ORIGIN, widenedPath, 3.4, PALETTE.white)], BEAM_OFFSETS_Y.stationary);
}

export function createMovableUnit(): Solid[] {
  const strokes = LETTER_M_CORNERS.slice(1).map((_, index) =>
    createTube('z', ORIGIN, LETTER_M_CORNERS.slice(index, index + 2), 3.4, PALETTE.white),
  );
  return createUnit(strokes, BEAM_OFFSETS_Y.movable);
}

/** The fan of a line laser from the origin toward +x, and the line that it draws on the opposite unit. */
export function createLaserFan(): Solid[] {
  const halfWidth = 38;
  const createRing = (x: number, z: number): Point[] => [
    [x, 0, -z],
    [x, 0, z],
  ];
  return [
    {
      rings: [createRing(0, 2), createRing(BEAM_LENGTH, halfWidth)],
      color: PALETTE.laser,
      ringOpacities: [0.45, 0.14],
    },
    createCylinder('x', [BEAM_LENGTH / 2, 0, 0], 0.9, BEAM_LENGTH, PALETTE.laser),
    createCylinder('x', [1, 0, 0], 5, 3, PALETTE.laser),
    createCylinder('z', [BEAM_LENGTH, 0, 0], 1.8, 2 * halfWidth, PALETTE.laser),
  ];
}
