import { extent, median } from 'simple-statistics';

import type { SweepSample } from '../../domain';
import { computeAngleDifference } from '../angles';
import { isBacklashTakenUp } from './beamFit';
import { type BeamStep, findBeamStep } from './beamStep';
import { removeOutliers } from './outliers';
import { unwrapAngles } from './series';

/** Excludes a return turn on the other flank of the coupling, whose squared angle can equal the outward turn's. */
const MAX_DIFFERENCE_CHANGE_DEG = 0.5;
const MAX_BACKLASH_STEP_COUNT = 4;
/** Limit on the difference between the two detectors' steps, relative to their sum, for a step to be backlash. */
const MAX_BACKLASH_IMBALANCE = 0.25;

export interface StepLimits {
  /** The smallest step that counts as a slip. */
  slipMm: number;
  /** See `findBeamStep`. */
  largeMm: number;
}

export interface ScreenedSweep {
  /** The samples to fit. */
  samples: readonly SweepSample[];
  unitAngleDifferenceDeg: number;
  outlierFraction: number;
  hasBacklash: boolean;
  hasSlip: boolean;
  /** The step that remains in `samples`, which may be too small to count as a slip. */
  step: BeamStep | null;
}

export function isUsableSample({ angleDeg, sMm, mMm, isOutOfRange }: SweepSample): boolean {
  return !isOutOfRange && [angleDeg, sMm, mMm].every(Number.isFinite);
}

export function computeSweptArc(samples: readonly SweepSample[]): number {
  const [minDeg, maxDeg] = extent(unwrapAngles(samples));
  return Math.min(maxDeg - minDeg, 360);
}

/** The angle between the units that held over most of the rotation. */
function findModalDifference(samples: readonly SweepSample[]): number {
  const buckets = new Map<number, { rotationDeg: number; differencesDeg: number[] }>();
  samples.forEach(({ angleDeg, unitAngleDifferenceDeg = 0 }, index) => {
    const bucketIndex = Math.round(unitAngleDifferenceDeg / MAX_DIFFERENCE_CHANGE_DEG);
    const bucket = buckets.get(bucketIndex) ?? { rotationDeg: 0, differencesDeg: [] };
    bucket.rotationDeg += Math.abs(computeAngleDifference(samples[index - 1]?.angleDeg ?? angleDeg, angleDeg));
    bucket.differencesDeg.push(unitAngleDifferenceDeg);
    buckets.set(bucketIndex, bucket);
  });
  const [modalBucket] = [...buckets.values()].sort((first, second) => second.rotationDeg - first.rotationDeg);
  return modalBucket ? median(modalBucket.differencesDeg) : 0;
}

/** Backlash shifts both detectors equally, which moves `sMm` and `mMm` in opposite directions. A slip does not. */
function isBacklashStep({ sMm, mMm }: BeamStep): boolean {
  return Math.abs(sMm + mMm) <= MAX_BACKLASH_IMBALANCE * Math.abs(sMm - mMm);
}

/** Selects the samples that belong to one sinusoid for each beam. Throws `SingularFitError`. */
export function screenSweep(allSamples: readonly SweepSample[], { slipMm, largeMm }: StepLimits): ScreenedSweep {
  const usableSamples = allSamples.filter(isUsableSample);
  const modalDifferenceDeg = findModalDifference(usableSamples);
  const engagedSamples = usableSamples.filter(
    ({ unitAngleDifferenceDeg = 0 }) =>
      isBacklashTakenUp(unitAngleDifferenceDeg, modalDifferenceDeg) &&
      Math.abs(unitAngleDifferenceDeg - modalDifferenceDeg) <= MAX_DIFFERENCE_CHANGE_DEG,
  );
  const inliers = removeOutliers(engagedSamples);

  const reachesSlipLimit = ({ sMm, mMm }: BeamStep): boolean => Math.max(Math.abs(sMm), Math.abs(mMm)) >= slipMm;
  let samples = inliers;
  let step = findBeamStep(samples, largeMm);
  for (
    let count = 0;
    step && reachesSlipLimit(step) && isBacklashStep(step) && count < MAX_BACKLASH_STEP_COUNT;
    count += 1
  ) {
    const [before, after] = [samples.slice(0, step.index), samples.slice(step.index)];
    samples = computeSweptArc(before) > computeSweptArc(after) ? before : after;
    step = findBeamStep(samples, largeMm);
  }
  return {
    samples,
    unitAngleDifferenceDeg: modalDifferenceDeg,
    outlierFraction: 1 - inliers.length / engagedSamples.length,
    hasBacklash: engagedSamples.length < usableSamples.length || samples !== inliers,
    hasSlip: step !== null && reachesSlipLimit(step),
    step,
  };
}
