import { median } from 'simple-statistics';

import type { SweepSample } from '../../domain';
import { BEAM_KEYS } from './beamFit';
import { createSinusoidDesign, evaluateSinusoid } from './sinusoidFit';

const BIN_MS = 50;
/** The running median spans 1.25 s. It ignores a disturbance of up to half that length and follows a longer one. */
const MEDIAN_BIN_COUNT = 25;
const STANDARD_DEVIATION_PER_MEDIAN_DEVIATION = 1.4826;
const MAX_STANDARD_DEVIATIONS = 4.5;
const MIN_OUTLIER_MM = 0.003;
const PASS_COUNT = 3;

/** Groups `values` by the time of their samples, so that the running median costs the same at any packet rate. */
function groupByTime(values: readonly number[], samples: readonly SweepSample[]): number[][] {
  const bins: number[][] = [];
  let previousBinIndex = NaN;
  values.forEach((value, index) => {
    const binIndex = Math.floor((samples[index]?.timeMs ?? NaN) / BIN_MS);
    if (binIndex !== previousBinIndex) bins.push([]);
    bins.at(-1)?.push(value);
    previousBinIndex = binIndex;
  });
  return bins;
}

/** A Hampel filter: true for each residual that lies near the running median. */
function markInliers(residualsMm: readonly number[], samples: readonly SweepSample[]): boolean[] {
  const bins = groupByTime(residualsMm, samples);
  const binMediansMm = bins.map((bin) => median(bin));
  const deviationsMm = bins.flatMap((bin, index) => {
    const start = Math.max(Math.min(index - (MEDIAN_BIN_COUNT - 1) / 2, bins.length - MEDIAN_BIN_COUNT), 0);
    const baselineMm = median(binMediansMm.slice(start, start + MEDIAN_BIN_COUNT));
    return bin.map((residualMm) => Math.abs(residualMm - baselineMm));
  });
  const noiseMm = STANDARD_DEVIATION_PER_MEDIAN_DEVIATION * median(deviationsMm);
  return deviationsMm.map((deviationMm) => deviationMm <= Math.max(MAX_STANDARD_DEVIATIONS * noiseMm, MIN_OUTLIER_MM));
}

/** Removes spikes and short bursts. Both sides of a lasting step stay, so that the step can be found. */
export function removeOutliers(samples: readonly SweepSample[]): readonly SweepSample[] {
  let inliers = samples;
  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex += 1) {
    const { fitValues } = createSinusoidDesign(inliers.map(({ angleDeg }) => angleDeg));
    const masks = BEAM_KEYS.map((key) => {
      const sinusoid = fitValues(inliers.map((sample) => sample[key]));
      return markInliers(
        samples.map((sample) => sample[key] - evaluateSinusoid(sinusoid, sample.angleDeg)),
        samples,
      );
    });
    inliers = samples.filter((_, index) => masks.every((mask) => mask[index]));
  }
  return inliers;
}
