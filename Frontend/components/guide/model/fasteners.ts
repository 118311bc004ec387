import type { Point } from '../../../services/guide/layout';
import { PALETTE } from './palette';
import { createCylinder, createHexagon, repeatAroundAxis, type Solid, translateSolids } from './solids';

interface BoltCircle {
  axis: 'x' | 'y';
  centre: Point;
  circleRadius: number;
  boltCount: number;
  headRadius: number;
  /** Thickness of the flanges that the bolts clamp. A head or nut stands on each side of it. */
  gripLength: number;
}

export function createBoltCircle({
  axis,
  centre,
  circleRadius,
  boltCount,
  headRadius,
  gripLength,
}: BoltCircle): Solid[] {
  const position: Point = [0, 0, circleRadius];
  const bolt = [
    createHexagon(axis, position, headRadius, gripLength + 1.6 * headRadius, PALETTE.steel),
    createCylinder(axis, position, headRadius / 2, gripLength + 2.4 * headRadius, PALETTE.darkSteel),
  ];
  return translateSolids(repeatAroundAxis(bolt, axis, boltCount), centre);
}

/** A vertical bolt's head and washer, standing on `seat`. */
export function createBoltHead(seat: Point, headRadius: number): Solid[] {
  const head = [
    createCylinder('y', [0, 2, 0], 1.3 * headRadius, 4, PALETTE.darkSteel),
    createHexagon('y', [0, 4 + 0.4 * headRadius, 0], headRadius, 0.8 * headRadius, PALETTE.steel),
  ];
  return translateSolids(head, seat);
}
