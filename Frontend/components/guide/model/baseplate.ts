import {
  BASEPLATE_TOP_Y,
  FLOOR_Y,
  FOOT_BOTTOM_Y,
  FOOT_EDGE_Z,
  FOOT_TOP_Y,
  FOOT_X,
  ISOLATOR_POSITION,
  PAD_TOP_Y,
  type Point,
} from '../../../services/guide/layout';
import { createBoltHead } from './fasteners';
import { PALETTE } from './palette';
import {
  createBox,
  createCylinder,
  createHexagon,
  createRoundedRectangle,
  mapRange,
  mirrorToBothSides,
  ORIGIN,
  type Solid,
} from './solids';

const CENTRE_X = 95;
const LENGTH = 1640;
const WIDTH = 660;
const PLINTH_TOP_Y = -345;
const JACK_LUG_Z = FOOT_EDGE_Z + 46;
export const JACK_SCREW_Y = (FOOT_TOP_Y + FOOT_BOTTOM_Y) / 2;

function createMotorPad(x: number): Solid[] {
  const height = PAD_TOP_Y - BASEPLATE_TOP_Y;
  return [
    createBox([x, PAD_TOP_Y - height / 2, 0], [136, height, 2 * JACK_LUG_Z + 36], PALETTE.pad, 6),
    ...mirrorToBothSides([createBox([x, PAD_TOP_Y + 18, JACK_LUG_Z], [44, 52, 22], PALETTE.pad, 10, 'z')]),
  ];
}

/** A channel-section baseplate, anchored to a concrete plinth. */
export function createBaseplate(): Solid[] {
  const webY = (BASEPLATE_TOP_Y + PLINTH_TOP_Y) / 2;
  const webHeight = BASEPLATE_TOP_Y - PLINTH_TOP_Y - 20;
  return [
    createBox([CENTRE_X, BASEPLATE_TOP_Y - 8, 0], [LENGTH, 16, WIDTH], PALETTE.baseplate, 18),
    createBox([CENTRE_X, webY, 0], [LENGTH - 30, webHeight, WIDTH - 50], PALETTE.graphite, 10),
    createBox([CENTRE_X, PLINTH_TOP_Y + 7, 0], [LENGTH, 14, WIDTH + 70], PALETTE.baseplate, 18),
    createBox(
      [CENTRE_X, (PLINTH_TOP_Y + FLOOR_Y) / 2, 0],
      [LENGTH + 110, PLINTH_TOP_Y - FLOOR_Y, WIDTH + 170],
      PALETTE.concrete,
      14,
    ),
    ...mirrorToBothSides([
      ...mapRange(5, (index) =>
        createBox([CENTRE_X + 390 * (index - 2), webY, WIDTH / 2 - 18], [14, webHeight, 30], PALETTE.baseplate),
      ),
      ...mapRange(4, (index) =>
        createBoltHead([CENTRE_X + 470 * (index - 1.5), PLINTH_TOP_Y + 14, WIDTH / 2 + 10], 15),
      ).flat(),
    ]),
    ...Object.values(FOOT_X).flatMap(createMotorPad),
  ];
}

function createShadow([x, y, z]: Point, length: number, width: number, blur: number, opacity: number): Solid {
  const falloff = [1, 0.8, 0.4, 0.12, 0];
  const rings = falloff.map((_, index) => {
    const spread = 8 + (blur * index) / (falloff.length - 1);
    return createRoundedRectangle(length + 2 * spread, width + 2 * spread, spread, 4).map(
      ([offsetX, offsetZ]): Point => [x + offsetX, y + 1, z + offsetZ],
    );
  });
  return {
    rings: [...rings.slice(0, 1).map((ring) => ring.map((): Point => [x, y + 1, z])), ...rings],
    color: PALETTE.shadow,
    ringOpacities: [1, ...falloff].map((fraction) => fraction * opacity),
  };
}

/** Soft contact shadows as translucent geometry, which needs neither a shadow map nor a texture. */
export function createShadows(): Solid[] {
  return [
    createShadow([CENTRE_X, FLOOR_Y, -10], LENGTH + 40, WIDTH + 110, 150, 0.4),
    createShadow([-905, FLOOR_Y, 0], 30, 30, 130, 0.35),
    createShadow([ISOLATOR_POSITION[0], FLOOR_Y, ISOLATOR_POSITION[2] - 115], 100, 100, 80, 0.35),
    createShadow([540, BASEPLATE_TOP_Y, 0], 420, 240, 150, 0.6),
    createShadow([-530, BASEPLATE_TOP_Y, 0], 100, 260, 130, 0.55),
    createShadow([-130, BASEPLATE_TOP_Y, 0], 560, 10, 110, 0.3),
  ];
}

/** A hold-down bolt, with the underside of its washer at the origin. */
export function createFootBolt(): Solid[] {
  return [...createBoltHead(ORIGIN, 17), createCylinder('y', [0, -35, 0], 9, 70, PALETTE.steel)];
}

/** A horizontal jack screw, with its tip at the origin and its head toward +z. */
export function createJackScrew(): Solid[] {
  return [
    createCylinder('z', [0, 0, 38], 7.5, 76, PALETTE.steel),
    createHexagon('z', [0, 0, 80], 15, 13, PALETTE.steel),
  ];
}

/** A vertical jack screw that is threaded through a foot, with its tip at the origin. */
export function createLiftingScrew(): Solid[] {
  return [
    createCylinder('y', [0, 29, 0], 5, 58, PALETTE.darkSteel),
    createHexagon('y', [0, 60, 0], 9, 8, PALETTE.darkSteel),
  ];
}

/** A slotted shim between `bottomY` and `topY`, centred on its bolt, with its tab toward +x. */
function createShim(bottomY: number, topY: number, color: string): Solid[] {
  const y = (bottomY + topY) / 2;
  const thickness = topY - bottomY;
  return [
    createBox([33, y, 0], [42, thickness, 76], color),
    createBox([68, y, 14], [40, thickness, 30], color),
    ...mirrorToBothSides([createBox([-16, y, 25], [72, thickness, 26], color)]),
  ];
}

/** Two shims with a total height of 1, to be scaled to the stack's height. */
export function createShimStack(): Solid[] {
  return [...createShim(0, 0.5, PALETTE.steel), ...createShim(0.5, 1, PALETTE.white)];
}

/** The shim that is added or removed, with a height of 1. */
export function createActiveShim(): Solid[] {
  return createShim(0, 1, PALETTE.accent);
}
