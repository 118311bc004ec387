import { extent, median } from 'simple-statistics';

import { BEAM_KEYS, type BeamKey, countSwings, estimateMeanCovariance, normalizeAngle } from '../alignment';
import type { PairCovariance } from '../domain';
import {
  averageBins,
  type BeamMeans,
  BIN_MS,
  getBinsDuration,
  MAX_WINDOW_MS,
  type SampleBin,
  selectLatestBins,
} from './sampleBins';

const MAX_VALUE_RANGE_MM = 0.01;
export const MAX_REST_RANGE_DEG = 0.5;
/** Fewer bins than this do not cover a window, however they are spread over it. */
const MIN_BIN_COUNT = 6;
/** A displayed value that swings this far and this often is vibrating. A shim, a push or a knock gives fewer swings. */
const VIBRATION_SWING_MM = 0.008;
const VIBRATION_SWING_COUNT = 5;
/** Limits on a resting value's change over the shortest averaging time: absolute, and relative to its range. */
const MAX_RESTING_CHANGE_MM = 0.004;
const MAX_RESTING_CHANGE_RATIO = 0.05;

interface AveragingLevel {
  /** Length of the moving mean that is displayed. */
  averagingMs: number;
  /** Length of the window that becomes the reading. Every moving mean within it must meet the stability rule. */
  windowMs: number;
}

const SHORTEST_LEVEL: AveragingLevel = { averagingMs: 250, windowMs: 1250 };
const LONGEST_LEVEL: AveragingLevel = { averagingMs: 5000, windowMs: MAX_WINDOW_MS };
const AVERAGING_LEVELS = [
  SHORTEST_LEVEL,
  { averagingMs: 1000, windowMs: 4000 },
  { averagingMs: 2500, windowMs: 7000 },
  LONGEST_LEVEL,
];

/**
 * `settling`: the shaft rests and the window is filling. `averaging`: the same for a window that vibration has
 * lengthened. `drifting`: the window is full and a value is moving. `vibrating`: the longest window is not enough.
 */
export type Stability = 'turning' | 'settling' | 'averaging' | 'drifting' | 'vibrating' | 'stable';

export interface StableReading extends BeamMeans {
  covariance: PairCovariance;
}

export interface WindowAnalysis {
  state: Stability;
  /** The moving mean to display. */
  live: BeamMeans;
  /** The mean of the whole window; null unless `state` is `stable`. */
  stableReading: StableReading | null;
  /** How long the shaft has rested, up to about `MAX_WINDOW_MS`. */
  restMs: number;
  /** The rest that a reading needs at the present vibration. */
  windowMs: number;
}

/** The latest bins over which neither unit turned by more than `MAX_REST_RANGE_DEG`. */
function selectRestingBins(bins: readonly SampleBin[]): SampleBin[] {
  const countRestingBins = (differenceFraction: number): number => {
    let minDeg = Infinity;
    let maxDeg = -Infinity;
    const count = [...bins].reverse().findIndex((bin) => {
      const unitAngleDeg = bin.angleDeg + differenceFraction * bin.unitAngleDifferenceDeg;
      minDeg = Math.min(minDeg, unitAngleDeg);
      maxDeg = Math.max(maxDeg, unitAngleDeg);
      return maxDeg - minDeg > MAX_REST_RANGE_DEG;
    });
    return count < 0 ? bins.length : count;
  };
  return bins.slice(-Math.min(countRestingBins(-0.5), countRestingBins(0.5)));
}

/** Every moving mean over `averagingMs` that lies wholly within `bins`. */
function listMovingMeans(bins: readonly SampleBin[], key: BeamKey, averagingMs: number): number[] {
  const meansMm: number[] = [];
  let totalMm = 0;
  let sampleCount = 0;
  let tailIndex = 0;
  for (const bin of bins) {
    totalMm += bin[key] * bin.sampleCount;
    sampleCount += bin.sampleCount;
    for (let tail = bins[tailIndex]; tail && bin.startMs - tail.startMs >= averagingMs; tail = bins[tailIndex]) {
      totalMm -= tail[key] * tail.sampleCount;
      sampleCount -= tail.sampleCount;
      tailIndex += 1;
    }
    if (bin.startMs + BIN_MS - (bins[0]?.startMs ?? 0) >= averagingMs) meansMm.push(totalMm / sampleCount);
  }
  return meansMm;
}

/** Whether a value rests between large changes, as when a machine is pushed to and fro. Vibration never rests. */
function isStepwise(meansMm: number[]): boolean {
  const lag = SHORTEST_LEVEL.averagingMs / BIN_MS;
  const changesMm = meansMm.map((meanMm, index) => Math.abs(meanMm - (meansMm[index - lag] ?? Infinity)));
  const [minMm, maxMm] = extent(meansMm);
  return median(changesMm) < Math.min(MAX_RESTING_CHANGE_MM, MAX_RESTING_CHANGE_RATIO * (maxMm - minMm));
}

function selectAveragingLevel(restingBins: readonly SampleBin[]): AveragingLevel {
  const isFreeOfVibration = (level: AveragingLevel): boolean =>
    BEAM_KEYS.every((key) => {
      const meansMm = listMovingMeans(restingBins, key, level.averagingMs);
      return (
        countSwings(meansMm, VIBRATION_SWING_MM) < VIBRATION_SWING_COUNT ||
        (level === SHORTEST_LEVEL && isStepwise(meansMm))
      );
    });
  return AVERAGING_LEVELS.find(isFreeOfVibration) ?? LONGEST_LEVEL;
}

function assessStability(windowBins: readonly SampleBin[], level: AveragingLevel, restMs: number): Stability {
  if (restMs < level.windowMs || windowBins.length < MIN_BIN_COUNT)
    return level === SHORTEST_LEVEL ? 'settling' : 'averaging';
  const isSteady = BEAM_KEYS.every((key) => {
    const [minMm, maxMm] = extent(listMovingMeans(windowBins, key, level.averagingMs));
    return maxMm - minMm < MAX_VALUE_RANGE_MM;
  });
  if (isSteady) return 'stable';
  return level === LONGEST_LEVEL ? 'vibrating' : 'drifting';
}

function computeMeans(bins: readonly SampleBin[]): BeamMeans {
  const means = averageBins(bins);
  return { ...means, angleDeg: normalizeAngle(means.angleDeg) };
}

/** `bins` must not be empty. */
export function analyzeWindow(bins: readonly SampleBin[]): WindowAnalysis {
  const restingBins = selectRestingBins(bins);
  const restMs = getBinsDuration(restingBins);
  const level = selectAveragingLevel(restingBins);
  const windowBins = selectLatestBins(restingBins, level.windowMs);
  const isTurning = restingBins.length < bins.length && restMs < SHORTEST_LEVEL.averagingMs;
  const state = isTurning ? 'turning' : assessStability(windowBins, level, restMs);
  return {
    state,
    live: computeMeans(selectLatestBins(isTurning ? bins : restingBins, level.averagingMs)),
    stableReading:
      state === 'stable' ? { ...computeMeans(windowBins), covariance: estimateMeanCovariance(windowBins) } : null,
    restMs,
    windowMs: level.windowMs,
  };
}
