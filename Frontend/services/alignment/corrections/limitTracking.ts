import {
  type AlignmentValues,
  type CorrectionSetup,
  type Plane,
  PLANE_KEYS,
  type ShimChange,
  type Support,
} from '../../domain';
import { replaceShims } from './shimChanges';

const MIN_DETECTABLE_MOVE_MM = 0.02;

/** The apparent foot move in mm that the error of two measurements can explain. */
export function computeMoveNoise(uncertainty: AlignmentValues | null, plane: Plane): number {
  return Math.max(MIN_DETECTABLE_MOVE_MM, Math.SQRT2 * (uncertainty?.[PLANE_KEYS[plane].rear] ?? 0));
}

/** A change that noise could explain may reduce a clearance, and never increases it. */
export function adjustClearance(clearanceMm: number, changeMm: number, noiseMm: number): number {
  const isSignificant = changeMm > noiseMm || changeMm < -MIN_DETECTABLE_MOVE_MM;
  return isSignificant ? Math.max(0, clearanceMm + changeMm) : clearanceMm;
}

export function applySideMove(
  setup: CorrectionSetup,
  support: Support,
  moveMm: number,
  noiseMm: number,
): CorrectionSetup {
  const { shimsMm, leftRoomMm, rightRoomMm } = setup.limits[support];
  const limits = {
    shimsMm,
    leftRoomMm: leftRoomMm === null ? null : adjustClearance(leftRoomMm, moveMm, noiseMm),
    rightRoomMm: rightRoomMm === null ? null : adjustClearance(rightRoomMm, -moveMm, noiseMm),
  };
  return { ...setup, limits: { ...setup.limits, [support]: limits } };
}

/** A measured rise that the user did not itemise changes the total, and makes the stack's sizes unknown. */
export function applyMeasuredRise(
  setup: CorrectionSetup,
  support: Support,
  riseMm: number,
  noiseMm: number,
): CorrectionSetup {
  const { shimsMm } = setup.limits[support];
  if (shimsMm === null || (setup.shimStacksMm[support] && Math.abs(riseMm) <= noiseMm)) return setup;
  return replaceShims(setup, support, adjustClearance(shimsMm, riseMm, noiseMm));
}

export function applyShimChange(setup: CorrectionSetup, { support, changeMm, stackMm }: ShimChange): CorrectionSetup {
  const { shimsMm } = setup.limits[support];
  return replaceShims(setup, support, stackMm ?? (shimsMm === null ? null : Math.max(0, shimsMm + changeMm)));
}
