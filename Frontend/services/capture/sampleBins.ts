import { computeAngleDifference } from '../alignment';
import type { BacklashState, BeamReading } from '../domain';
import { MAX_SAMPLE_AGE_MS } from '../kit/KitLink';
import type { BeamSample } from './beamSample';

/** Samples are averaged in bins of this length, so that the packet rate changes neither the cost nor the rules. */
export const BIN_MS = 50;
export const MAX_WINDOW_MS = 10_000;

export type BeamMeans = BeamReading & BacklashState;

/** The means of one bin. `angleDeg` continues from the previous bin without wrapping. */
export interface SampleBin extends BeamMeans {
  startMs: number;
  sampleCount: number;
}

export function averageBins(bins: readonly SampleBin[]): BeamMeans {
  const sampleCount = bins.reduce((total, bin) => total + bin.sampleCount, 0);
  const averageField = (key: keyof BeamMeans): number =>
    bins.reduce((total, bin) => total + bin[key] * bin.sampleCount, 0) / sampleCount;
  return {
    angleDeg: averageField('angleDeg'),
    sMm: averageField('sMm'),
    mMm: averageField('mMm'),
    unitAngleDifferenceDeg: averageField('unitAngleDifferenceDeg'),
    backlashShiftMm: averageField('backlashShiftMm'),
  };
}

/** Adds `sample` to `bins` in place. A gap in time empties them first. */
export function addSampleToBins(bins: SampleBin[], sample: BeamSample, previousTimeMs: number): void {
  const elapsedMs = sample.timeMs - previousTimeMs;
  if (elapsedMs >= MAX_SAMPLE_AGE_MS || elapsedMs < -BIN_MS) bins.length = 0;

  const last = bins.at(-1);
  const bin: SampleBin = {
    ...sample,
    angleDeg: last ? last.angleDeg + computeAngleDifference(last.angleDeg, sample.angleDeg) : sample.angleDeg,
    startMs: Math.floor(sample.timeMs / BIN_MS) * BIN_MS,
    sampleCount: 1,
  };
  if (last && bin.startMs <= last.startMs)
    Object.assign(last, averageBins([last, bin]), { sampleCount: last.sampleCount + 1 });
  else bins.push(bin);
  if (bins.length > MAX_WINDOW_MS / BIN_MS) bins.shift();
}

export function getBinsDuration(bins: readonly SampleBin[]): number {
  return (bins.at(-1)?.startMs ?? 0) - (bins[0]?.startMs ?? BIN_MS) + BIN_MS;
}

export function selectLatestBins(bins: readonly SampleBin[], durationMs: number): SampleBin[] {
  const endMs = bins.at(-1)?.startMs ?? 0;
  return bins.filter(({ startMs }) => endMs - startMs < durationMs);
}
