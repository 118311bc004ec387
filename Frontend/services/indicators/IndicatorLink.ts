import type { ConnectionStatus, DeviceScan } from '../bluetooth/bluetoothStatus';
import type { Unsubscribe } from '../device/clock';
import type { DialRole } from '../domain';

/** Age of the last answered poll from which a value must be neither captured nor shown as live. */
export const MAX_REPLY_AGE_MS = 1000;

export interface DiscoveredIndicator {
  deviceId: string;
  /** The advertised name, numbered from the second indicator of that name: `SY289`, `SY289 (2)`. */
  label: string;
  rssiDbm: number | null;
}

export interface IndicatorStatus extends ConnectionStatus {
  deviceId: string;
  label: string;
  batteryPct: number | null;
  slot: DialRole | null;
}

export interface IndicatorLinkState {
  /** The indicators passed to `connectIndicator`, including those that failed to connect. */
  indicators: readonly IndicatorStatus[];
}

/** In the three modes, the instrument's value is not the plunger's position. */
export type IndicatorProblem =
  'unassigned' | 'disconnected' | 'stale' | 'invalidValue' | 'minimumMode' | 'maximumMode' | 'tirMode';

export type IndicatorReading =
  /** `valueMm` rises as the plunger is pushed in; its zero is arbitrary. `resolutionMm` is null when not reported. */
  { status: 'live'; valueMm: number; resolutionMm: number | null } | { status: IndicatorProblem };

/** Sylvac Bluetooth dial indicators. Assignments survive reconnection, but not a restart of the app. */
export interface IndicatorLink {
  scan: DeviceScan<DiscoveredIndicator>;
  /** Returns the same object until the state changes. */
  getState: () => IndicatorLinkState;
  subscribeToState: (listener: () => void) => Unsubscribe;
  connectIndicator: (indicator: Pick<DiscoveredIndicator, 'deviceId' | 'label'>) => void;
  disconnectIndicator: (deviceId: string) => void;
  /** Starts another reconnection period for every `lost` indicator. */
  reconnect: () => void;
  /** Gives `slot` to the next indicator whose plunger is pressed and released, and takes its counting direction from that. */
  startAssignment: (slot: DialRole) => void;
  cancelAssignment: () => void;
  clearAssignments: () => void;
  /** Checks freshness at the time of the call. Returns the same object while the reading is unchanged. */
  getReading: (slot: DialRole) => IndicatorReading;
  /** Calls `listener` on every value, poll reply (four a second) and expiry. */
  subscribeToReadings: (listener: () => void) => Unsubscribe;
  /** Reports a press of the data button of an assigned indicator. */
  subscribeToButton: (listener: (slot: DialRole) => void) => Unsubscribe;
}
