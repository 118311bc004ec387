import { extent, weightedQuantile } from 'simple-statistics';

import type { SweepSample } from '../../domain';
import { computeAngleDifference } from '../angles';
import { isBacklashTakenUp } from './beamFit';
import { type BeamStep, findBeamStep, type StepLimits } from './beamStep';
import { removeOutliers } from './outliers';
import { unwrapAngles } from './series';
import { SingularFitError } from './sinusoidFit';

const MAX_BACKLASH_STEP_COUNT = 4;
/** Limit on the difference between the two detectors' steps, relative to their sum, for a step to be backlash. */
const MAX_BACKLASH_IMBALANCE = 0.25;

export interface ScreenedSweep {
  /** The samples to fit. */
  samples: readonly SweepSample[];
  unitAngleDifferenceDeg: number;
  outlierFraction: number;
  hasBacklash: boolean;
  hasSlip: boolean;
}

export function isUsableSample({ angleDeg, sMm, mMm, isOutOfRange }: SweepSample): boolean {
  return !isOutOfRange && [angleDeg, sMm, mMm].every(Number.isFinite);
}

export function computeSweptArc(samples: readonly SweepSample[]): number {
  const [minDeg, maxDeg] = extent(unwrapAngles(samples.map(({ angleDeg }) => angleDeg)));
  return Math.min(maxDeg - minDeg, 360);
}

/** The angle between the units that held over most of the rotation, as a magnitude. */
function findPrevailingDifference(samples: readonly SweepSample[]): number {
  const rotationsDeg = samples.map(({ angleDeg }, index) =>
    Math.abs(computeAngleDifference(samples[index - 1]?.angleDeg ?? angleDeg, angleDeg)),
  );
  if (!rotationsDeg.some((rotationDeg) => rotationDeg > 0)) throw new SingularFitError(samples.length);
  return weightedQuantile(
    samples.map(({ unitAngleDifferenceDeg = 0 }) => Math.abs(unitAngleDifferenceDeg)),
    rotationsDeg,
    0.5,
  );
}

/** Backlash shifts both detectors equally, which moves `sMm` and `mMm` in opposite directions. A slip does not. */
function isBacklashStep({ sMm, mMm }: BeamStep): boolean {
  return Math.abs(sMm + mMm) <= MAX_BACKLASH_IMBALANCE * Math.abs(sMm - mMm);
}

/** Selects the samples that belong to one sinusoid for each beam. Throws `SingularFitError`. */
export function screenSweep(allSamples: readonly SweepSample[], stepLimits: StepLimits): ScreenedSweep {
  const usableSamples = allSamples.filter(isUsableSample);
  const prevailingDeg = findPrevailingDifference(usableSamples);
  const engagedSamples = usableSamples.filter(({ unitAngleDifferenceDeg = 0 }) =>
    isBacklashTakenUp(unitAngleDifferenceDeg, prevailingDeg),
  );
  const inliers = removeOutliers(engagedSamples);

  let samples = inliers;
  let step = findBeamStep(samples, stepLimits);
  for (let count = 0; step && isBacklashStep(step) && count < MAX_BACKLASH_STEP_COUNT; count += 1) {
    const [before, after] = [samples.slice(0, step.index), samples.slice(step.index)];
    samples = computeSweptArc(before) > computeSweptArc(after) ? before : after;
    step = findBeamStep(samples, stepLimits);
  }
  return {
    samples,
    unitAngleDifferenceDeg: prevailingDeg,
    outlierFraction: 1 - inliers.length / engagedSamples.length,
    hasBacklash: engagedSamples.length < usableSamples.length || samples !== inliers,
    hasSlip: step !== null,
  };
}
