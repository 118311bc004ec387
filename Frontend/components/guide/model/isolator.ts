import { BASEPLATE_TOP_Y, FLOOR_Y, ISOLATOR_POSITION } from '../../../services/guide/layout';
import { CABLE_GLAND } from './motor';
import { PALETTE } from './palette';
import { createArc, createBox, createCylinder, createTube, mapRange, type PlanePoint, type Solid } from './solids';

/** The motor's supply cable, from its terminal box into a conduit in the baseplate. */
export function createCable(): Solid[] {
  const { x, y, z } = CABLE_GLAND;
  const dropZ = -215;
  const path: PlanePoint[] = [
    [y, z + 30],
    ...createArc([y - 115, dropZ + 115], 115, 0, -90, 10),
    [BASEPLATE_TOP_Y, dropZ],
  ];
  return [
    createTube('x', [x, 0, 0], path, 9, PALETTE.graphite),
    createCylinder('y', [x, BASEPLATE_TOP_Y + 30, dropZ], 16, 90, PALETTE.pipe),
  ];
}

/** The isolator on its post. This model and the next two have their origin at `ISOLATOR_POSITION`. */
export function createIsolator(): Solid[] {
  const floorY = FLOOR_Y - ISOLATOR_POSITION[1];
  const screwPositions = [-72, 72].flatMap((x) => [-108, 98].map((y) => [x, y, 0] as const));
  return [
    createBox([0, (floorY + 90) / 2, -115], [50, 90 - floorY, 50], PALETTE.pad, 6),
    createBox([0, floorY + 6, -115], [140, 12, 140], PALETTE.pad, 10),
    createBox([0, -5, -54], [180, 244, 76], PALETTE.pipe, 14, 'z'),
    createBox([0, -5, -9], [186, 250, 18], PALETTE.steel, 16, 'z'),
    createBox([0, 0, 2], [104, 104, 6], PALETTE.safetyYellow, 12, 'z'),
    ...screwPositions.map((position) => createCylinder('z', position, 6, 4, PALETTE.pad)),
    // The I and O marks of the on and off positions.
    createBox([0, 74, 0], [6, 24, 3], PALETTE.black),
    createTube('z', [-72, 0, 0], createArc([0, 0], 10, 0, 360, 14), 2.6, PALETTE.black),
    createCylinder('y', [-55, (floorY - 120) / 2, -60], 11, -120 - floorY, PALETTE.pipe),
  ];
}

/** The rotary handle, pointing up to the on position. */
export function createIsolatorHandle(): Solid[] {
  return [
    createCylinder('z', [0, 0, 10], 36, 12, PALETTE.graphite),
    createBox([0, 0, 30], [20, 92, 34], PALETTE.graphite, 9, 'z'),
    createBox([0, 28, 47], [6, 24, 2], PALETTE.white, 2, 'z'),
  ];
}

/** A padlock through the handle in its off position, with a tag. */
export function createLock(): Solid[] {
  const shackle: PlanePoint[] = [[16, -50], ...createArc([0, -18], 16, 0, 180, 8), [-16, -50]];
  return [
    createTube('z', [0, 0, 36], shackle, 4, PALETTE.steel),
    createBox([0, -70, 36], [54, 52, 24], PALETTE.accent, 8),
    createTube('z', [0, 0, 36], createArc([0, -103], 11, 0, 360, 12), 1.5, PALETTE.black),
    createBox([0, -160, 34], [66, 108, 2], PALETTE.white, 8, 'z'),
    createBox([0, -136, 35], [56, 26, 3], PALETTE.safetyYellow, 3, 'z'),
    ...mapRange(3, (row) => createBox([0, -166 - 15 * row, 35], [50, 4, 3], PALETTE.graphite)),
  ];
}
