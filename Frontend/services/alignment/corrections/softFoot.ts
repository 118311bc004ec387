import { EPSILON_MM, FEET, type Foot, type FootValues, getFootPair } from '../../domain';
import type { FootPositions } from '../geometry';
import { selectShimPack } from './shimPacks';
import { MOVABLE_SUPPORTS, type PlaneLine, solveMoves } from './supports';

export type SoftFootPattern = 'none' | 'single' | 'diagonal' | 'sameEnd' | 'sameSide' | 'widespread';

/** Leaves room in the foot's stack for the alignment shims. */
const MAX_SOFT_FOOT_SHIM_COUNT = 2;

/**
 * Estimates a foot's lift from the change in the shaft's position when its bolt is loosened. The shaft lies
 * midway between the two feet of a pair, so it moves by half of the lift.
 */
export function estimateFootLift(verticalChange: PlaneLine, feet: FootPositions, foot: Foot): number {
  const [frontMm, rearMm] = solveMoves({ feet, stationaryDistances: null }, MOVABLE_SUPPORTS, verticalChange);
  return 2 * Math.abs(getFootPair(foot) === 'front' ? frontMm : rearMm);
}

export function isFootSoft(valueMm: number | undefined, limitMm: number): boolean {
  return valueMm !== undefined && valueMm > limitMm + EPSILON_MM;
}

/** The larger of each checked foot's lift and gap: a foot that lifts without a gap is sprung, and still soft. */
export function mergeFootValues(liftsMm: FootValues, gapsMm: FootValues): FootValues {
  const checkedFeet = FEET.filter((foot) => liftsMm[foot] !== undefined || gapsMm[foot] !== undefined);
  return Object.fromEntries(checkedFeet.map((foot) => [foot, Math.max(liftsMm[foot] ?? 0, gapsMm[foot] ?? 0)]));
}

/** Returns null until all four feet have a value. */
export function classifySoftFoot(valuesMm: FootValues, limitMm: number): SoftFootPattern | null {
  if (FEET.some((foot) => valuesMm[foot] === undefined)) return null;
  const [first, second, third] = FEET.filter((foot) => isFootSoft(valuesMm[foot], limitMm));
  if (!first) return 'none';
  if (!second) return 'single';
  if (third) return 'widespread';
  if (getFootPair(first) === getFootPair(second)) return 'sameEnd';
  return first.endsWith('Left') === second.endsWith('Left') ? 'sameSide' : 'diagonal';
}

/** The shims that fill a gap measured with a feeler gauge. An estimated lift must not be used as `gapMm`. */
export function selectSoftFootShims(gapMm: number, sizesMm: readonly number[]): number[] {
  return selectShimPack(gapMm, sizesMm, MAX_SOFT_FOOT_SHIM_COUNT);
}
