import { CLOCK_POSITIONS, type ClockFace, type ClockPosition, type DialSetup, type DialSlot } from '../../domain';

export const CLOCK_ANGLES_DEG: ClockFace<number> = { top: 0, right: 90, bottom: 180, left: 270 };

const NEXT_POSITIONS: ClockFace<ClockPosition> = { top: 'right', right: 'bottom', bottom: 'left', left: 'top' };

/** Where the dial in `slot` is while the first dial is at `shaftPosition`. */
export function getDialPosition(
  shaftPosition: ClockPosition,
  slot: DialSlot,
  mounting: DialSetup['mounting'],
): ClockPosition {
  return slot === 'second' && mounting === 'opposite' ? NEXT_POSITIONS[NEXT_POSITIONS[shaftPosition]] : shaftPosition;
}

/** The four positions in clockwise order, beginning with `start`. */
export function listPositionsFrom(start: ClockPosition): ClockPosition[] {
  const startIndex = CLOCK_POSITIONS.indexOf(start);
  return [...CLOCK_POSITIONS.slice(startIndex), ...CLOCK_POSITIONS.slice(0, startIndex)];
}
