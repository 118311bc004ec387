import type { Unsubscribe } from '../device/clock';
import type { BluetoothFailure } from './BleTransport';

/** `inactive`: nothing has needed Bluetooth yet. `denied` can be requested again; `blocked` needs the system settings. */
export type BluetoothAvailability = 'inactive' | 'pending' | 'ready' | 'off' | 'denied' | 'blocked' | 'unsupported';

/** `scanning` includes waiting for the radio, and pauses for connection attempts. */
export type ScanPhase = 'idle' | 'scanning' | 'finished' | 'locationOff' | 'failed';

export interface ScanState<Device> {
  phase: ScanPhase;
  /** In order of discovery. The list outlasts its scan. */
  devices: readonly Device[];
}

/** `reconnecting`: the device dropped or went silent. `lost`: automatic reconnection has timed out. */
export type ConnectionPhase = 'disconnected' | 'connecting' | 'connected' | 'reconnecting' | 'lost';

export interface ConnectionStatus {
  phase: ConnectionPhase;
  /** Why `connecting` ended in `disconnected`. */
  failure: BluetoothFailure | null;
  /** Time at which `reconnecting` becomes `lost`. */
  reconnectDeadlineMs: number | null;
}

/** The search for one kind of device. */
export interface DeviceScan<Device> {
  /** Returns the same object until the state changes. */
  getState: () => ScanState<Device>;
  subscribeToState: (listener: () => void) => Unsubscribe;
  /** Requests the permission, and scans for 20 s once the radio is on. */
  startScan: () => void;
  stopScan: () => void;
}

/** What stands between the user and any Bluetooth device. */
export type BluetoothProblem = 'off' | 'denied' | 'blocked' | 'unsupported' | 'locationOff' | 'scanFailed';

export function findBluetoothProblem(
  availability: BluetoothAvailability,
  scanPhase: ScanPhase,
): BluetoothProblem | null {
  if (availability === 'inactive' || availability === 'pending') return null;
  if (availability !== 'ready') return availability;
  if (scanPhase === 'locationOff') return 'locationOff';
  return scanPhase === 'failed' ? 'scanFailed' : null;
}
