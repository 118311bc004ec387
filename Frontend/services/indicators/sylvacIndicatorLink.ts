import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Advertisement } from '../bluetooth/BleTransport';
import type { Central } from '../bluetooth/central';
import { createDeviceConnection, type DeviceConnection } from '../bluetooth/deviceConnection';
import { createDeviceScan } from '../bluetooth/deviceScan';
import type { Unsubscribe } from '../device/clock';
import type { DialRole } from '../domain';
import { createEmitter } from '../utils/emitter';
import {
  type DiscoveredIndicator,
  type IndicatorLink,
  type IndicatorLinkState,
  type IndicatorReading,
  MAX_REPLY_AGE_MS,
} from './IndicatorLink';
import { type InstrumentState, startIndicatorStream } from './indicatorStream';
import { type CountingDirection, createPressDetector } from './plungerPress';
import { isSylvacName } from './sylvacCodec';

interface Indicator {
  deviceId: string;
  label: string;
  connection: DeviceConnection;
  instrument: InstrumentState;
  slot: DialRole | null;
  direction: CountingDirection;
  cancelExpiry?: Unsubscribe;
}

/** Returns a parser that gives each indicator a label of its own, which later scans keep. */
function createAdvertisementParser(): (advertisement: Advertisement) => DiscoveredIndicator | null {
  const deviceIdsByName = new Map<string, Set<string>>();
  return function parseAdvertisement({ deviceId, name, rssiDbm }) {
    if (!isSylvacName(name)) return null;
    const deviceIds = (deviceIdsByName.get(name) ?? new Set<string>()).add(deviceId);
    deviceIdsByName.set(name, deviceIds);
    const index = [...deviceIds].indexOf(deviceId);
    return { deviceId, label: index === 0 ? name : `${name} (${index + 1})`, rssiDbm };
  };
}

export function createSylvacIndicatorLink(central: Central): IndicatorLink {
  const { clock, radio } = central;
  const indicators = new Map<string, Indicator>();
  const lastReadings = new Map<DialRole, IndicatorReading>();
  const state = createStore<IndicatorLinkState>(() => ({ indicators: [] }));
  const readingChanges = createEmitter();
  const buttonPresses = createEmitter<DialRole>();
  let assignment: { slot: DialRole; detectPress: ReturnType<typeof createPressDetector> } | null = null;

  function publishState(): void {
    state.setState({
      indicators: [...indicators.values()].map(({ deviceId, label, slot, connection, instrument }) => ({
        ...connection.getStatus(),
        deviceId,
        label,
        slot,
        batteryPct: instrument.batteryPct ?? null,
      })),
    });
    readingChanges.emit();
  }

  function getTimeToExpiryMs({ confirmedAtMs = -Infinity }: InstrumentState): number {
    return MAX_REPLY_AGE_MS - Math.abs(clock.getTimeMs() - confirmedAtMs);
  }

  function computeReading({ connection, instrument }: Indicator, direction: CountingDirection): IndicatorReading {
    const { valueMm, mode = 'normal', resolutionMm = null } = instrument;
    if (connection.getStatus().phase !== 'connected') return { status: 'disconnected' };
    if (getTimeToExpiryMs(instrument) <= 0) return { status: 'stale' };
    if (mode !== 'normal') return { status: `${mode}Mode` };
    if (typeof valueMm !== 'number') return { status: 'invalidValue' };
    return { status: 'live', valueMm: direction * valueMm, resolutionMm };
  }

  function findIndicator(slot: DialRole): Indicator | undefined {
    return [...indicators.values()].find((indicator) => indicator.slot === slot);
  }

  function updateAssignment(indicator: Indicator): void {
    const reading = computeReading(indicator, 1);
    if (!assignment || reading.status !== 'live') return;
    const press = assignment.detectPress(indicator.deviceId, reading.valueMm, clock.getTimeMs());
    if (!press) return;
    const replaced = findIndicator(assignment.slot);
    if (replaced) replaced.slot = null;
    indicator.slot = assignment.slot;
    indicator.direction = press.direction;
    cancelAssignment();
  }

  function cancelAssignment(): void {
    assignment = null;
    publishState();
  }

  function applyChanges(indicator: Indicator, changes: InstrumentState, reportFreshData: () => void): void {
    Object.assign(indicator.instrument, changes);
    const freshTimeMs = getTimeToExpiryMs(changes);
    if (freshTimeMs > 0) {
      indicator.cancelExpiry?.();
      indicator.cancelExpiry = clock.scheduleTimeout(() => readingChanges.emit(), freshTimeMs + 1);
      reportFreshData();
    }
    updateAssignment(indicator);
    if ('batteryPct' in changes) publishState();
    else readingChanges.emit();
  }

  function addIndicator(deviceId: string, label: string): Indicator {
    const connection = createDeviceConnection(central, {
      deviceId,
      onStatusChange: publishState,
      startStream(session, reportFreshData) {
        // The plunger may have moved unseen. The mode is kept until the instrument reports another.
        indicator.instrument.valueMm = undefined;
        return startIndicatorStream(session, clock, {
          onChange: (changes) => applyChanges(indicator, changes, reportFreshData),
          onButtonPress() {
            if (indicator.slot && getTimeToExpiryMs(indicator.instrument) > 0) buttonPresses.emit(indicator.slot);
          },
        });
      },
    });
    const indicator: Indicator = { deviceId, label, connection, instrument: {}, slot: null, direction: 1 };
    indicators.set(deviceId, indicator);
    return indicator;
  }

  return {
    scan: createDeviceScan(central, [], createAdvertisementParser()),
    getState: state.getState,
    subscribeToState: state.subscribe,
    subscribeToReadings: readingChanges.subscribe,
    subscribeToButton: buttonPresses.subscribe,
    connectIndicator: ({ deviceId, label }) =>
      (indicators.get(deviceId) ?? addIndicator(deviceId, label)).connection.connect(),
    disconnectIndicator(deviceId) {
      const indicator = indicators.get(deviceId);
      indicator?.connection.close();
      indicator?.cancelExpiry?.();
      indicators.delete(deviceId);
      publishState();
    },
    reconnect() {
      indicators.forEach(({ connection }) => connection.connect());
      void radio.requestAccess();
    },
    startAssignment(slot) {
      assignment = { slot, detectPress: createPressDetector() };
      indicators.forEach(updateAssignment);
      publishState();
    },
    cancelAssignment,
    clearAssignments() {
      indicators.forEach((indicator) => (indicator.slot = null));
      cancelAssignment();
    },
    getReading(slot) {
      const indicator = findIndicator(slot);
      const reading: IndicatorReading = indicator
        ? computeReading(indicator, indicator.direction)
        : { status: 'unassigned' };
      const lastReading = lastReadings.get(slot);
      if (lastReading && shallow(lastReading, reading)) return lastReading;
      lastReadings.set(slot, reading);
      return reading;
    },
  };
}
