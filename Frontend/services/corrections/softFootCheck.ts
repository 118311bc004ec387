import {
  computeAngleDifference,
  estimateFootLift,
  getFootPositions,
  isFootSoft,
  isNearClockPosition,
  projectBeamChange,
  solveProjection,
  ZERO_LINE,
} from '../alignment';
import type { WindowSnapshot } from '../capture/sampleWindow';
import { type BeamReading, type Distances, FEET, type Foot, type FootValues } from '../domain';

/** Beyond this rotation, horizontal misalignment would show as lift. */
const MAX_ROTATION_DEG = 0.25;

export type LiftBlocker = 'wrongPosition' | 'shaftTurned' | 'unstable';

/** The feet that have no lift yet or were soft; all four once none is left. */
export function listFeetToCheck(liftsMm: FootValues, limitMm: number): Foot[] {
  const openFeet = FEET.filter((foot) => liftsMm[foot] === undefined || isFootSoft(liftsMm[foot], limitMm));
  return openFeet.length > 0 ? openFeet : [...FEET];
}

/** Why `snapshot` cannot be read; null when it can. `tightReading` is null until the bolts-tight reading exists. */
export function findLiftBlocker(
  { live, stableReading }: WindowSnapshot,
  tightReading: BeamReading | null,
): LiftBlocker | null {
  if (live && tightReading) {
    if (Math.abs(computeAngleDifference(tightReading.angleDeg, live.angleDeg)) > MAX_ROTATION_DEG) return 'shaftTurned';
  } else if (live && !isNearClockPosition(live.angleDeg, 'vertical')) {
    return 'wrongPosition';
  }
  return stableReading ? null : 'unstable';
}

/** The lift of `foot` in mm, from readings at 12 or 6 o'clock before and after loosening its bolt. */
export function computeFootLift(
  tightReading: BeamReading,
  looseReading: BeamReading,
  distances: Distances,
  foot: Foot,
): number {
  const change = solveProjection(projectBeamChange(looseReading, tightReading, distances), 'vertical', ZERO_LINE);
  return estimateFootLift(change, getFootPositions(distances), foot);
}
