import type { ConnectionPhase } from '../bluetooth/bluetoothStatus';
import type { Unsubscribe } from '../device/clock';

export const UNIT_ROLES = ['S', 'M'] as const;
export type UnitRole = (typeof UNIT_ROLES)[number];

export interface UnitSample {
  /** 0 at 12 o'clock, clockwise as seen from behind the movable machine. */
  angleDeg: number;
  /** The unit's own detector; positive when the beam lands farther from the shaft. */
  detectorMm: number;
  isOutOfRange: boolean;
}

/** One sample of each unit, taken at the same time. */
export interface KitSample {
  /** When the samples were taken, on the app's `Clock`. It is a lower bound, so a delayed sample counts as stale. */
  timeMs: number;
  stationary: UnitSample;
  movable: UnitSample;
}

export interface UnitModel {
  name: string;
  /** The detector reads from `-detectorHalfRangeMm` to `+detectorHalfRangeMm`. */
  detectorHalfRangeMm: number;
  bracketHeightMm: number;
  maxDistanceMm: number;
}

export type { ConnectionPhase };

export interface UnitStatus {
  role: UnitRole;
  deviceId: string;
  model: UnitModel;
  batteryPct: number | null;
  phase: ConnectionPhase;
}

export interface KitState {
  /** `connected` only while both units deliver samples. */
  phase: ConnectionPhase;
  units: Record<UnitRole, UnitStatus | null>;
  /** Time at which `reconnecting` becomes `lost`. */
  reconnectDeadlineMs: number | null;
}

/** Age from which a sample must be neither captured nor shown as live. */
export const MAX_SAMPLE_AGE_MS = 500;

/**
 * Re-aiming a laser or remounting a unit invalidates earlier readings. Only the user knows whether that happened,
 * so once the samples suggest it, the aim stays unconfirmed until `confirmAim`.
 */
export interface AimStatus {
  isAimUnconfirmed: () => boolean;
  subscribeToAimStatus: (listener: () => void) => Unsubscribe;
  /** Accepts the beams' present positions. */
  confirmAim: () => void;
  /** Treats the beams as interrupted until the returned function is called. */
  startAdjustment: () => Unsubscribe;
  /** Samples as measured, for showing the beams' positions. Readings must not be taken from them. */
  subscribeToRawSamples: (listener: (sample: KitSample) => void) => Unsubscribe;
}

/** A source of paired samples: the Bluetooth kit, or the simulator in Demo mode. */
export interface KitLink {
  /** Returns the same object until the state changes. */
  getState: () => KitState;
  subscribeToState: (listener: () => void) => Unsubscribe;
  subscribeToSamples: (listener: (sample: KitSample) => void) => Unsubscribe;
  /** Starts another reconnection period after `lost`. */
  reconnect: () => void;
  /**
   * While the aim is being adjusted or unconfirmed, `subscribeToSamples` reports both beams as out of range.
   * Absent in Demo mode, whose lasers cannot be re-aimed.
   */
  aim?: AimStatus;
}
