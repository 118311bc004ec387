import { determinant, inverse, Matrix } from 'ml-matrix';

import type { FitCovariance, PairCovariance, Sinusoid } from '../../domain';
import { toRadians } from '../angles';
import { addCovariances, createJointCovariance, ZERO_COVARIANCE } from './covariance';

const COEFFICIENT_COUNT = 3;
/** Limit on the determinant of the 3×3 system of three readings. */
const MIN_DETERMINANT = 1e-6;

/** The angles are too few or too close together to determine a sinusoid. */
export class SingularFitError extends Error {
  override readonly name = 'SingularFitError';

  constructor(angleCount: number) {
    super(`The sinusoid fit is singular: angleCount = ${angleCount} angles are too few or too close together`);
  }
}

/** The least-squares estimator for a set of angles. */
export interface SinusoidDesign {
  /** For each observation, its angle and the change in the coefficients for each mm of its value. */
  rows: { angleDeg: number; influence: Sinusoid }[];
  /** `valuesMm` has one value for each row. */
  fitValues: (valuesMm: readonly number[]) => Sinusoid;
  computeResiduals: (valuesMm: readonly number[]) => number[];
}

export const ZERO_SINUSOID: Sinusoid = { constantMm: 0, verticalMm: 0, horizontalMm: 0 };

export function evaluateSinusoid({ constantMm, verticalMm, horizontalMm }: Sinusoid, angleDeg: number): number {
  const angleRad = toRadians(angleDeg);
  return constantMm + verticalMm * Math.cos(angleRad) + horizontalMm * Math.sin(angleRad);
}

/** Returns `total + term * factor`. */
export function addSinusoids(total: Sinusoid, term: Sinusoid, factor = 1): Sinusoid {
  return {
    constantMm: total.constantMm + term.constantMm * factor,
    verticalMm: total.verticalMm + term.verticalMm * factor,
    horizontalMm: total.horizontalMm + term.horizontalMm * factor,
  };
}

/** Throws `SingularFitError` unless `anglesDeg` determine a sinusoid. */
export function createSinusoidDesign(anglesDeg: readonly number[]): SinusoidDesign {
  if (anglesDeg.length < COEFFICIENT_COUNT) throw new SingularFitError(anglesDeg.length);
  const regressors = new Matrix(
    anglesDeg.map(toRadians).map((angleRad) => [1, Math.cos(angleRad), Math.sin(angleRad)]),
  );
  const normalMatrix = regressors.transpose().mmul(regressors);
  // Scaled to three rows, the normal matrix has the square of the 3×3 system's determinant.
  const squaredDeterminant = determinant(Matrix.mul(normalMatrix, COEFFICIENT_COUNT / anglesDeg.length));
  if (!(squaredDeterminant >= MIN_DETERMINANT ** 2)) throw new SingularFitError(anglesDeg.length);

  const influences = regressors.mmul(inverse(normalMatrix));
  const rows = anglesDeg.map((angleDeg, index) => ({
    angleDeg,
    influence: {
      constantMm: influences.get(index, 0),
      verticalMm: influences.get(index, 1),
      horizontalMm: influences.get(index, 2),
    },
  }));
  const fitValues = (valuesMm: readonly number[]): Sinusoid =>
    rows.reduce((total, row, index) => addSinusoids(total, row.influence, valuesMm[index] ?? NaN), ZERO_SINUSOID);
  return {
    rows,
    fitValues,
    computeResiduals(valuesMm) {
      const sinusoid = fitValues(valuesMm);
      return anglesDeg.map((angleDeg, index) => (valuesMm[index] ?? NaN) - evaluateSinusoid(sinusoid, angleDeg));
    },
  };
}

/** The values of two beams, or of two dials, at one shaft angle. */
export interface PairObservation {
  angleDeg: number;
  firstMm: number;
  secondMm: number;
  /** Error of this observation, independent of the other observations. Zero when absent. */
  covariance?: PairCovariance;
}

export interface SinusoidPairFit {
  first: Sinusoid;
  second: Sinusoid;
  covariance: FitCovariance;
}

/** The fit that every measurement method uses. Throws `SingularFitError`. */
export function fitSinusoidPair(observations: readonly PairObservation[]): SinusoidPairFit {
  const invalidIndex = observations.findIndex((row) => !Number.isFinite(row.angleDeg + row.firstMm + row.secondMm));
  if (invalidIndex >= 0) throw new RangeError(`observations[${invalidIndex}] has a value that is not finite`);

  const { rows, fitValues } = createSinusoidDesign(observations.map(({ angleDeg }) => angleDeg));
  const sumCovariances = (key: keyof Sinusoid): PairCovariance =>
    rows.reduce(
      (total, { influence }, index) =>
        addCovariances(total, observations[index]?.covariance ?? ZERO_COVARIANCE, influence[key] ** 2),
      ZERO_COVARIANCE,
    );
  return {
    first: fitValues(observations.map(({ firstMm }) => firstMm)),
    second: fitValues(observations.map(({ secondMm }) => secondMm)),
    covariance: { vertical: sumCovariances('verticalMm'), horizontal: sumCovariances('horizontalMm') },
  };
}

/** Adds the effect of a systematic error, given for each observation, as one standard error. */
export function addSystematicError(covariance: FitCovariance, errors: readonly PairObservation[]): FitCovariance {
  const { first, second } = fitSinusoidPair(errors);
  return {
    vertical: addCovariances(covariance.vertical, createJointCovariance(first.verticalMm, second.verticalMm)),
    horizontal: addCovariances(covariance.horizontal, createJointCovariance(first.horizontalMm, second.horizontalMm)),
  };
}
