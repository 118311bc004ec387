import { type AlignmentValues, FOOT_PAIRS, type LengthUnit, type Plane, PLANE_KEYS, type Support } from '../domain';
import { roundToDisplay } from '../units';

/** `up` adds shims and `down` removes them. Left and right are seen from behind the movable machine. */
export type MoveDirection = 'up' | 'down' | 'left' | 'right' | 'none';

export interface FootMove {
  direction: MoveDirection;
  /** Magnitude as displayed in the user's unit, converted back to mm. */
  amountMm: number;
}

/** Turns a foot's deviation into the move that removes it. Every worded or drawn direction comes from here. */
export function computeFootMove(deviationMm: number, plane: Plane, unit: LengthUnit): FootMove {
  const amountMm = Math.abs(roundToDisplay(deviationMm, 'length', unit));
  if (amountMm === 0) return { direction: 'none', amountMm };
  if (plane === 'vertical') return { direction: deviationMm > 0 ? 'down' : 'up', amountMm };
  return { direction: deviationMm > 0 ? 'left' : 'right', amountMm };
}

export interface SupportMove {
  support: Support;
  move: FootMove;
}

/** The moves of the movable machine's foot pairs that remove `deviation` in `plane`. */
export function listFootMoves(deviation: AlignmentValues, plane: Plane, unit: LengthUnit): SupportMove[] {
  return FOOT_PAIRS.map((support) => ({
    support,
    move: computeFootMove(deviation[PLANE_KEYS[plane][support]], plane, unit),
  }));
}
