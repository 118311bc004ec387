import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDialModel, listPositionsFrom, type LiveSource } from '../alignment';
import type { Unsubscribe } from '../device/clock';
import { buildClockFace, type ClockPosition, DIAL_SLOTS, type DialPair, type DialSlot, type Plane } from '../domain';
import type { DialMeasurement } from './dialMeasurement';
import {
  createIndicatorMonitor,
  type IndicatorDependencies,
  type IndicatorDisturbance,
  type IndicatorMonitor,
  matchesValues,
} from './indicatorMonitor';

/** How closely the values repeat when the shaft is turned back to a position by eye. */
const REPEAT_TOLERANCE_MM = 0.02;

export const PLANE_POSITIONS = {
  vertical: ['top', 'bottom'],
  horizontal: ['right', 'left'],
} as const satisfies Record<Plane, readonly ClockPosition[]>;

/** A change of the values that a move of the machine may not explain. */
export type ReferenceAnomaly =
  | IndicatorDisturbance
  /** The values are those last seen at `matchedPosition`. */
  | { kind: 'turned'; matchedPosition: ClockPosition }
  /** A value changed while it was not followed at this position. */
  | { kind: 'changed'; slot: DialSlot; changeMm: number };

interface IndicatorLiveState {
  /** The position of the first dial as the user stated it; null while live values are off. */
  position: ClockPosition | null;
  /** Withholds live values until the user answers it. */
  anomaly: ReferenceAnomaly | null;
}

/** Live values from two indicators, relative to the zeros that they had during a measurement. */
export interface IndicatorLive {
  measurement: DialMeasurement;
  state: StoreApi<IndicatorLiveState>;
  monitor: IndicatorMonitor;
  source: LiveSource;
  startMonitoring: () => Unsubscribe;
  /** Starts live values at `position`, with an anomaly unless the indicators read what they last did there. */
  startLiveValues: (position: ClockPosition) => void;
  stopLiveValues: () => void;
  /** The user states that only the machine moved. */
  dismissAnomaly: () => void;
}

export function createIndicatorLive(dependencies: IndicatorDependencies, measurement: DialMeasurement): IndicatorLive {
  const model = createDialModel(measurement.source, measurement.distances);
  const monitor = createIndicatorMonitor(dependencies, measurement.source.method);
  const state = createStore<IndicatorLiveState>(() => ({ position: null, anomaly: null }));
  const knownValues = buildClockFace((position) => model.predictValues(measurement.values, position));
  /** A zeroing seen while live values were off. */
  let unexplainedZero: IndicatorDisturbance | null = null;

  function findKnownPosition(values: DialPair<number>, start: ClockPosition = 'top'): ClockPosition | undefined {
    return listPositionsFrom(start).find((position) =>
      matchesValues(values, knownValues[position], REPEAT_TOLERANCE_MM),
    );
  }

  function findTurn(values: DialPair<number>, position: ClockPosition): ReferenceAnomaly | null {
    const matchedPosition = findKnownPosition(values, position);
    return matchedPosition && matchedPosition !== position ? { kind: 'turned', matchedPosition } : null;
  }

  function checkReference(values: DialPair<number>, position: ClockPosition): ReferenceAnomaly | null {
    const changes = DIAL_SLOTS.map((slot) => ({ slot, changeMm: Math.abs(values[slot] - knownValues[position][slot]) }))
      .filter(({ changeMm }) => changeMm > REPEAT_TOLERANCE_MM)
      .sort((first, second) => second.changeMm - first.changeMm);
    if (!changes[0]) return null;
    const zeroed = changes.find(({ slot }) => values[slot] === 0);
    return (
      findTurn(values, position) ??
      (zeroed ? { kind: 'zeroed', slot: zeroed.slot } : { kind: 'changed', ...changes[0] })
    );
  }

  function trackValues(): void {
    const { position, anomaly } = state.getState();
    const { values, isSteady } = monitor.state.getState();
    if (!position || !values || !isSteady) return;
    if (anomaly) {
      // Values that are back at the last known ones leave nothing to explain.
      if (!checkReference(values, position)) state.setState({ anomaly: null });
      return;
    }
    const turn = findTurn(values, position);
    if (turn) state.setState({ anomaly: turn });
    else knownValues[position] = values;
  }

  return {
    measurement,
    state,
    monitor,
    source: {
      getReading() {
        const { position, anomaly } = state.getState();
        const { values, readings, hasZeroJump } = monitor.state.getState();
        if (position && !anomaly && values && !hasZeroJump)
          return { state: 'ready', ...model.projectValues(values, position) };
        const isSilent = DIAL_SLOTS.some((slot) => ['stale', 'disconnected'].includes(readings[slot].status));
        return { state: 'unavailable', reason: isSilent ? 'stale' : 'invalid' };
      },
      subscribe: (listener) => monitor.state.subscribe(listener),
    },
    startMonitoring() {
      const unsubscribe = monitor.state.subscribe(trackValues);
      const stopMonitoring = monitor.startMonitoring((disturbance, { values }) => {
        const { position, anomaly } = state.getState();
        if (position && (!anomaly || disturbance.kind === 'zeroed')) state.setState({ anomaly: disturbance });
        if (!position && disturbance.kind === 'zeroed' && !(values && findKnownPosition(values))) {
          unexplainedZero = disturbance;
        }
      });
      return () => {
        unsubscribe();
        stopMonitoring();
      };
    },
    startLiveValues(position) {
      const { values } = monitor.takeSnapshot();
      if (values) state.setState({ position, anomaly: unexplainedZero ?? checkReference(values, position) });
    },
    stopLiveValues: () => state.setState({ position: null, anomaly: null }),
    dismissAnomaly() {
      const { position } = state.getState();
      const { values } = monitor.takeSnapshot();
      if (position && values) knownValues[position] = values;
      unexplainedZero = null;
      state.setState({ anomaly: null });
    },
  };
}
