import type {
  AlignmentEstimate,
  AlignmentValues,
  BacklashState,
  BeamFit,
  BeamReading,
  Distances,
  FitCovariance,
  PairCovariance,
  Sinusoid,
} from '../../domain';
import { toRadians } from '../angles';
import { computeTwoPlaneValues } from '../geometry';
import { addSystematicError, evaluateSinusoid, fitSinusoidPair, type PairObservation } from './sinusoidFit';
import { propagateUncertainty } from './uncertainty';

export const BEAM_KEYS = ['sMm', 'mMm'] as const;
export type BeamKey = (typeof BEAM_KEYS)[number];

/** Limit on the change in the squared angle between the units within one measurement, in deg². */
const MAX_SQUARED_DIFFERENCE_CHANGE = 0.25;

export interface BeamObservation extends BeamReading, Partial<BacklashState> {
  covariance?: PairCovariance;
}

export interface UncertainBeamFit {
  fit: BeamFit;
  covariance: FitCovariance;
  degreesOfFreedom: number;
}

export interface LaserEstimate extends AlignmentEstimate {
  uncertainty: AlignmentValues;
}

export function computeBacklashShift(unitAngleDifferenceDeg: number, bracketHeightMm: number): number {
  return (bracketHeightMm * toRadians(unitAngleDifferenceDeg) ** 2) / 2;
}

/** Whether values taken at these two angles between the units may be combined. */
export function isBacklashTakenUp(unitAngleDifferenceDeg: number, referenceDifferenceDeg: number): boolean {
  return Math.abs(unitAngleDifferenceDeg ** 2 - referenceDifferenceDeg ** 2) <= MAX_SQUARED_DIFFERENCE_CHANGE;
}

/**
 * The error in both beams from the angle between the units. It raises both detectors, and each beam follows the
 * angle of the unit that emits it, whereas `angleDeg` is the mean of the two units' angles.
 */
function computeBacklashError({ s, m }: BeamFit, observation: BeamObservation): PairObservation {
  const { angleDeg, unitAngleDifferenceDeg = 0, backlashShiftMm = 0 } = observation;
  const computeChange = (sinusoid: Sinusoid, rotationDeg: number): number =>
    evaluateSinusoid(sinusoid, angleDeg + rotationDeg) - evaluateSinusoid(sinusoid, angleDeg);
  return {
    angleDeg,
    firstMm: computeChange(s, -unitAngleDifferenceDeg / 2) - backlashShiftMm,
    secondMm: computeChange(m, unitAngleDifferenceDeg / 2) + backlashShiftMm,
  };
}

/**
 * Fits both beams. The effect of the angle between the units counts as one standard error and is not subtracted,
 * because the bracket height is nominal and part of the angle may be an error of the inclinometers.
 */
export function fitBeams(observations: readonly BeamObservation[]): Omit<UncertainBeamFit, 'degreesOfFreedom'> {
  const { first, second, covariance } = fitSinusoidPair(
    observations.map((row) => ({
      angleDeg: row.angleDeg,
      firstMm: row.sMm,
      secondMm: row.mMm,
      covariance: row.covariance,
    })),
  );
  const fit = { s: first, m: second };
  const backlashErrors = observations.map((observation) => computeBacklashError(fit, observation));
  return { fit, covariance: addSystematicError(covariance, backlashErrors) };
}

export function evaluateBeamFit(
  { fit, covariance, degreesOfFreedom }: UncertainBeamFit,
  distances: Distances,
): LaserEstimate {
  return {
    values: computeTwoPlaneValues(fit.s, fit.m, distances),
    uncertainty: propagateUncertainty(covariance, (s, m) => computeTwoPlaneValues(s, m, distances), degreesOfFreedom),
  };
}

/** The eight unrounded values from three or more readings. Throws `SingularFitError`. */
export function computeAlignment(readings: readonly BeamReading[], distances: Distances): AlignmentValues {
  const { fit } = fitBeams(readings);
  return computeTwoPlaneValues(fit.s, fit.m, distances);
}
