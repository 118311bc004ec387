import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock, Unsubscribe } from '../device/clock';
import { buildDialPair, DIAL_ROLES, DIAL_SLOTS, type DialMethod, type DialPair, type DialSlot } from '../domain';
import type { IndicatorLink, IndicatorReading } from '../indicators/IndicatorLink';

/** A value is steady once it has stayed within `STEADY_BAND_MM` for `STEADY_DURATION_MS`. */
export const STEADY_BAND_MM = 0.01;
const STEADY_DURATION_MS = 1000;
/** The flicker of an indicator at rest. */
const REST_BAND_MM = 0.003;
/** Longer than two updates of the other indicator, so that a turn of the shaft has shown on both. */
const ZERO_DWELL_MS = 600;
const MIN_SHIFT_MM = 0.1;

export interface IndicatorSnapshot {
  readings: DialPair<IndicatorReading>;
  /** Null unless both readings are live. */
  values: DialPair<number> | null;
  isSteady: boolean;
  /** A value has just jumped to exactly 0, and will count as `zeroed` if it stays. */
  hasZeroJump: boolean;
}

/**
 * Evidence that an indicator's zero changed. `zeroed`: it jumped to exactly 0 and stayed. `changedOffline`:
 * it returned from an outage with another value. `shifted`: it came to rest elsewhere, and the other did not.
 */
export interface IndicatorDisturbance {
  kind: 'zeroed' | 'changedOffline' | 'shifted';
  slot: DialSlot;
}

type DisturbanceListener = (disturbance: IndicatorDisturbance, snapshot: IndicatorSnapshot) => void;

export interface IndicatorMonitor {
  state: StoreApi<IndicatorSnapshot>;
  /** Reads the link now, so that a value which has just expired is not used. */
  takeSnapshot: () => IndicatorSnapshot;
  startMonitoring: (onDisturbance: DisturbanceListener) => Unsubscribe;
}

export interface IndicatorDependencies {
  link: Pick<IndicatorLink, 'getReading' | 'subscribeToReadings'>;
  clock: Clock;
}

interface TrackedValue {
  isSteady: boolean;
  hasZeroJump: boolean;
  disturbanceKind?: IndicatorDisturbance['kind'];
}

function createValueTracker(): (reading: IndicatorReading, timeMs: number) => TrackedValue {
  let previousMm: number | undefined;
  let band: { minMm: number; maxMm: number; startMs: number } | undefined;
  let zeroJumpMs: number | undefined;
  let wasOffline = false;

  return (reading, timeMs) => {
    if (reading.status !== 'live') {
      wasOffline = true;
      band = undefined;
      return { isSteady: false, hasZeroJump: false };
    }
    const { valueMm } = reading;
    const hasJumped = previousMm !== undefined && Math.abs(valueMm - previousMm) > STEADY_BAND_MM;
    let disturbanceKind: TrackedValue['disturbanceKind'] = hasJumped && wasOffline ? 'changedOffline' : undefined;
    if (hasJumped && valueMm === 0) zeroJumpMs = timeMs;
    if (Math.abs(valueMm) > REST_BAND_MM) zeroJumpMs = undefined;
    if (zeroJumpMs !== undefined && timeMs - zeroJumpMs >= ZERO_DWELL_MS) {
      disturbanceKind = 'zeroed';
      zeroJumpMs = undefined;
    }
    previousMm = valueMm;
    wasOffline = false;

    band &&= { ...band, minMm: Math.min(band.minMm, valueMm), maxMm: Math.max(band.maxMm, valueMm) };
    if (!band || band.maxMm - band.minMm >= STEADY_BAND_MM) band = { minMm: valueMm, maxMm: valueMm, startMs: timeMs };
    return {
      isSteady: timeMs - band.startMs >= STEADY_DURATION_MS,
      hasZeroJump: zeroJumpMs !== undefined,
      disturbanceKind,
    };
  };
}

function findShiftedSlot(previous: DialPair<number>, current: DialPair<number>): DialSlot | undefined {
  const changesMm = buildDialPair((slot) => Math.abs(current[slot] - previous[slot]));
  const isOneAtRest = Math.min(changesMm.first, changesMm.second) <= REST_BAND_MM;
  return isOneAtRest ? DIAL_SLOTS.find((slot) => changesMm[slot] >= MIN_SHIFT_MM) : undefined;
}

/** Follows the two indicators of `method`: their values, their steadiness, and changes of their zero. */
export function createIndicatorMonitor({ link, clock }: IndicatorDependencies, method: DialMethod): IndicatorMonitor {
  const trackers = buildDialPair(createValueTracker);
  const readLink = (): DialPair<IndicatorReading> => buildDialPair((slot) => link.getReading(DIAL_ROLES[method][slot]));
  const state = createStore<IndicatorSnapshot>(() => ({
    readings: readLink(),
    values: null,
    isSteady: false,
    hasZeroJump: false,
  }));
  let reportDisturbance: DisturbanceListener | undefined;
  let steadyValues: DialPair<number> | null = null;

  function takeSnapshot(): IndicatorSnapshot {
    const readings = readLink();
    const { first, second } = readings;
    const tracked = buildDialPair((slot) => trackers[slot](readings[slot], clock.getTimeMs()));
    const areLive = first.status === 'live' && second.status === 'live';
    const values = areLive ? { first: first.valueMm, second: second.valueMm } : null;
    const isSteady = tracked.first.isSteady && tracked.second.isSteady;
    const shiftedSlot = isSteady && steadyValues && values && findShiftedSlot(steadyValues, values);
    if (isSteady) steadyValues = values;

    const snapshot = {
      readings,
      values,
      isSteady,
      hasZeroJump: tracked.first.hasZeroJump || tracked.second.hasZeroJump,
    };
    // Disturbances come first, so that no subscriber uses the values that caused one.
    for (const slot of DIAL_SLOTS) {
      const kind = tracked[slot].disturbanceKind ?? (slot === shiftedSlot && 'shifted');
      if (kind) reportDisturbance?.({ kind, slot }, snapshot);
    }
    state.setState(snapshot);
    return snapshot;
  }

  return {
    state,
    takeSnapshot,
    startMonitoring(onDisturbance) {
      reportDisturbance = onDisturbance;
      takeSnapshot();
      return link.subscribeToReadings(takeSnapshot);
    },
  };
}

/** Whether both values are within `toleranceMm` of `expected`. */
export function matchesValues(
  values: DialPair<number>,
  expected: DialPair<number>,
  toleranceMm = REST_BAND_MM,
): boolean {
  return DIAL_SLOTS.every((slot) => Math.abs(values[slot] - expected[slot]) <= toleranceMm);
}
