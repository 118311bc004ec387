import {
  type AlignmentResult,
  COUPLING_KEYS,
  type CouplingKey,
  type CouplingValues,
  EPSILON_MM,
  type Plane,
  PLANE_KEYS,
  PLANES,
  type Tolerance,
} from '../../domain';
import { getToleranceLimit } from '../grading';
import { areAnglesTooClose } from './angleRules';
import { fitSinusoidPair } from './sinusoidFit';

/** The thinnest common shim. A foot value less certain than this may need a second correction. */
const MAX_FOOT_HALF_WIDTH_MM = 0.05;
const CANDIDATE_STEP_DEG = 10;

/**
 * `unrated`: the method gives no ±. `tooUncertain`: a ± exceeds its tolerance. `tooClose`: an interval includes
 * its limit. `rough`: the status is certain and a foot value is not. `unconfirmed`: the run before disagrees.
 */
export type MeasurementVerdict = 'unrated' | 'tooUncertain' | 'tooClose' | 'unconfirmed' | 'rough' | 'good';

export interface MeasurementRating {
  verdict: MeasurementVerdict;
  /** The values behind `tooUncertain` or `tooClose`. */
  undecidedKeys: CouplingKey[];
  /** The largest ± of the four foot values. */
  footHalfWidthMm: number;
}

export function rateMeasurement(
  { uncertainty, grades }: AlignmentResult,
  tolerance: Tolerance,
  runDifferences: readonly RunDifference[],
): MeasurementRating {
  if (!uncertainty) return { verdict: 'unrated', undecidedKeys: [], footHalfWidthMm: 0 };
  const footHalfWidthMm = Math.max(
    uncertainty.frontVMm,
    uncertainty.rearVMm,
    uncertainty.frontHMm,
    uncertainty.rearHMm,
  );
  const uncertainKeys = COUPLING_KEYS.filter(
    (key) => uncertainty[key] > getToleranceLimit(tolerance, key) + EPSILON_MM,
  );
  if (uncertainKeys.length > 0) return { verdict: 'tooUncertain', undecidedKeys: uncertainKeys, footHalfWidthMm };
  const undecidedKeys = COUPLING_KEYS.filter((key) => grades[key].straddlesLimit);
  if (undecidedKeys.length > 0) return { verdict: 'tooClose', undecidedKeys, footHalfWidthMm };
  if (runDifferences.length > 0) return { verdict: 'unconfirmed', undecidedKeys, footHalfWidthMm };
  return { verdict: footHalfWidthMm > MAX_FOOT_HALF_WIDTH_MM ? 'rough' : 'good', undecidedKeys, footHalfWidthMm };
}

/**
 * The permitted angle at which one more reading most narrows the intervals of `keys`, or of both planes when
 * `keys` is empty. Null when no angle is free.
 */
export function findMinimumVarianceAngle(anglesDeg: readonly number[], keys: readonly CouplingKey[]): number | null {
  const isPlaneSelected = (plane: Plane): boolean =>
    keys.length === 0 || keys.includes(PLANE_KEYS[plane].offset) || keys.includes(PLANE_KEYS[plane].angle);
  const unitObservation = { firstMm: 0, secondMm: 0, covariance: { first: 1, second: 1, cross: 0 } };
  const [best] = Array.from({ length: 360 / CANDIDATE_STEP_DEG }, (_, index) => index * CANDIDATE_STEP_DEG)
    .filter((candidateDeg) => !anglesDeg.some((angleDeg) => areAnglesTooClose(angleDeg, candidateDeg)))
    .map((candidateDeg) => {
      const { covariance } = fitSinusoidPair(
        [...anglesDeg, candidateDeg].map((angleDeg) => ({ ...unitObservation, angleDeg })),
      );
      return {
        candidateDeg,
        variance: PLANES.filter(isPlaneSelected).reduce((total, plane) => total + covariance[plane].first, 0),
      };
    })
    .sort((first, second) => first.variance - second.variance);
  return best?.candidateDeg ?? null;
}

export interface RunDifference {
  key: CouplingKey;
  spread: number;
}

/** The values in which two measurements of an unmoved machine differ by more than half the tolerance, worst first. */
export function listRunDifferences(
  first: CouplingValues,
  second: CouplingValues,
  tolerance: Tolerance,
): RunDifference[] {
  const getToleranceRatio = ({ key, spread }: RunDifference): number =>
    (spread - EPSILON_MM) / getToleranceLimit(tolerance, key);
  return COUPLING_KEYS.map((key) => ({ key, spread: Math.abs(first[key] - second[key]) }))
    .filter((difference) => getToleranceRatio(difference) > 0.5)
    .sort((earlier, later) => getToleranceRatio(later) - getToleranceRatio(earlier));
}
