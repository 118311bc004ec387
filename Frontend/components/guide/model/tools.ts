import { HUB_RADIUS } from './coupling';
import { PALETTE } from './palette';
import { createBox, createCylinder, ORIGIN, type Solid } from './solids';

/** A strap wrench around a coupling hub at the origin, with its handle toward +y. */
export function createStrapWrench(): Solid[] {
  return [
    createCylinder('x', ORIGIN, HUB_RADIUS + 4, 26, PALETTE.black),
    createBox([0, HUB_RADIUS + 16, 0], [28, 34, 30], PALETTE.steel, 6),
    createCylinder('y', [0, 120, 0], 8, 110, PALETTE.steel),
    createBox([0, 195, 0], [26, 100, 26], PALETTE.safetyYellow, 12),
  ];
}

/** A torque wrench on a bolt whose washer is at the origin, with its handle toward +z. */
export function createTorqueWrench(): Solid[] {
  return [
    createCylinder('y', [0, 26, 0], 21, 42, PALETTE.darkSteel),
    createBox([0, 56, 8], [42, 20, 62], PALETTE.steel, 20),
    createCylinder('z', [0, 56, 110], 9, 170, PALETTE.steel),
    createBox([0, 56, 210], [30, 30, 100], PALETTE.accent, 14, 'z'),
  ];
}
