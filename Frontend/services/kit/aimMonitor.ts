import { createStore } from 'zustand/vanilla';

import { computeAngleDifference, toRadians } from '../alignment/angles';
import type { AimStatus, KitSample } from './KitLink';

/** A beam within this distance of its earlier position, at the same shaft angle, has not moved. */
const POSITION_TOLERANCE_MM = 0.02;
const ANGLE_TOLERANCE_DEG = 0.5;
/** A hand at the edge of a beam distorts the samples just before and after an interruption. */
const SETTLING_TIME_MS = 400;
/** An arm that crosses the beam while it turns the shaft interrupts it for less time than re-aiming takes. */
const MAX_CROSSING_TIME_MS = 2000;
/** Misalignment up to which a beam's travel during such a turn is put down to the turn. */
const MAX_AMPLITUDE_MM = 2;
/** Moving the machine moves both beams, so one beam that travels this far alone was re-aimed. */
const MIN_SINGLE_BEAM_SHIFT_MM = 0.5;
/** A suspended app keeps its connections, but misses whatever is done to the units meanwhile. */
const MAX_UNOBSERVED_TIME_MS = 20_000;

export interface AimMonitor extends Omit<AimStatus, 'subscribeToRawSamples'> {
  /** Returns whether `sample` can be combined with the samples before it. */
  checkSample: (sample: KitSample) => boolean;
  /** A unit was out of contact, and may have been taken off its bracket meanwhile. */
  reportInterruption: () => void;
}

function compareSamples(
  from: KitSample,
  to: KitSample,
): { rotationDeg: number; minShiftMm: number; maxShiftMm: number } {
  const stationaryShiftMm = Math.abs(to.stationary.detectorMm - from.stationary.detectorMm);
  const movableShiftMm = Math.abs(to.movable.detectorMm - from.movable.detectorMm);
  return {
    rotationDeg: Math.abs(computeAngleDifference(from.stationary.angleDeg, to.stationary.angleDeg)),
    minShiftMm: Math.min(stationaryShiftMm, movableShiftMm),
    maxShiftMm: Math.max(stationaryShiftMm, movableShiftMm),
  };
}

function isContinuation(before: KitSample, after: KitSample): boolean {
  const { rotationDeg, maxShiftMm } = compareSamples(before, after);
  if (rotationDeg > ANGLE_TOLERANCE_DEG && after.timeMs - before.timeMs > MAX_CROSSING_TIME_MS) return false;
  return maxShiftMm <= POSITION_TOLERANCE_MM + MAX_AMPLITUDE_MM * Math.min(toRadians(rotationDeg), 1);
}

export function createAimMonitor(): AimMonitor {
  const unconfirmedStore = createStore<boolean>(() => false);
  /** The accepted samples of the last `SETTLING_TIME_MS`, oldest first. */
  let recentSamples: KitSample[] = [];
  /** The last sample at which the shaft turned or both beams moved. */
  let restSample: KitSample | null = null;
  let isInterrupted = false;
  let mismatchStartMs: number | null = null;
  let adjustmentCount = 0;

  function reportInterruption(): void {
    isInterrupted = recentSamples.length > 0;
    mismatchStartMs = null;
  }

  function hasSingleBeamShifted(sample: KitSample): boolean {
    const { rotationDeg, minShiftMm, maxShiftMm } = compareSamples((restSample ??= sample), sample);
    if (rotationDeg <= ANGLE_TOLERANCE_DEG && minShiftMm <= POSITION_TOLERANCE_MM) {
      return maxShiftMm > MIN_SINGLE_BEAM_SHIFT_MM;
    }
    restSample = sample;
    return false;
  }

  return {
    isAimUnconfirmed: unconfirmedStore.getState,
    subscribeToAimStatus: unconfirmedStore.subscribe,
    reportInterruption,
    confirmAim() {
      recentSamples = [];
      restSample = null;
      reportInterruption();
      unconfirmedStore.setState(false);
    },
    startAdjustment() {
      adjustmentCount += 1;
      reportInterruption();
      return () => void (adjustmentCount -= 1);
    },
    checkSample(sample) {
      if (unconfirmedStore.getState()) return false;
      if (adjustmentCount > 0 || sample.stationary.isOutOfRange || sample.movable.isOutOfRange) {
        reportInterruption();
        return false;
      }
      isInterrupted ||= sample.timeMs - (recentSamples.at(-1) ?? sample).timeMs > MAX_UNOBSERVED_TIME_MS;
      const isMismatch = isInterrupted
        ? !recentSamples.some((before) => isContinuation(before, sample))
        : hasSingleBeamShifted(sample);
      if (isMismatch) {
        mismatchStartMs ??= sample.timeMs;
        if (Math.abs(sample.timeMs - mismatchStartMs) >= SETTLING_TIME_MS) unconfirmedStore.setState(true);
        return false;
      }
      isInterrupted = false;
      mismatchStartMs = null;
      recentSamples.push(sample);
      while (recentSamples[0] && Math.abs(sample.timeMs - recentSamples[0].timeMs) > SETTLING_TIME_MS)
        recentSamples.shift();
      return true;
    },
  };
}
