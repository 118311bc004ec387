import {
  getMoveRange,
  gradePose,
  isMoveInRange,
  mapPair,
  type MoveDirection,
  type Pair,
  planPlane,
  type PlanRequest,
  predictPose,
} from '../alignment';
import type { AlignmentResult, Plane, Support } from '../domain';
import { validateQuantity } from '../forms/quantitySchema';
import { whatIfText } from '../i18n/corrections';
import { formatInputText, formatLength } from '../units';
import { MAX_MOVE_MM } from './limitsForm';

interface TypedMove {
  /** The magnitude; blank is 0. */
  text: string;
  /** 1 is up or right. */
  sign: 1 | -1;
}

export type TypedMoves = Partial<Record<Support, TypedMove>>;

export const MOVE_DIRECTIONS: Record<Plane, { sign: TypedMove['sign']; direction: MoveDirection }[]> = {
  vertical: [
    { sign: -1, direction: 'down' },
    { sign: 1, direction: 'up' },
  ],
  horizontal: [
    { sign: -1, direction: 'left' },
    { sign: 1, direction: 'right' },
  ],
};

interface WhatIfOutcome {
  entries: Pair<TypedMove & { support: Support; error?: string }>;
  /** Null while an amount cannot be read. A move beyond a limit has an error, and still a result. */
  result: AlignmentResult | null;
}

/** Predicts the result of `typedMoves`. A support without an entry makes its advised move. */
export function evaluateTypedMoves(request: PlanRequest, plane: Plane, typedMoves: TypedMoves): WhatIfOutcome {
  const { unit, setup } = request;
  const { supports, moves } = planPlane(request, plane);
  const parsed = mapPair(moves, (advised) => {
    const { support } = advised;
    const typedMove: TypedMove = typedMoves[support] ?? {
      text: formatInputText(advised.move.amountMm, 'length', unit),
      sign: advised.moveMm < 0 ? -1 : 1,
    };
    const { value, error } = validateQuantity(typedMove.text.trim() || '0', {
      quantity: 'length',
      unit,
      sign: 'nonNegative',
      max: MAX_MOVE_MM,
    });
    if (error !== undefined) return { entry: { ...typedMove, support, error }, moveMm: NaN };

    const moveMm = typedMove.sign * value;
    const range = getMoveRange(setup.limits[support], plane);
    const limitError = isMoveInRange(moveMm, range)
      ? undefined
      : whatIfText.formatBeyondLimit(formatLength(moveMm < 0 ? -range.minMm : range.maxMm, unit));
    return { entry: { ...typedMove, support, error: limitError }, moveMm };
  });
  const movesMm = mapPair(parsed, ({ moveMm }) => moveMm);
  return {
    entries: mapPair(parsed, ({ entry }) => entry),
    result: movesMm.some(Number.isNaN)
      ? null
      : gradePose({ ...request, pose: predictPose(request, plane, supports, movesMm) }),
  };
}
