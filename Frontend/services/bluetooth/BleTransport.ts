import type { Unsubscribe } from '../device/clock';

export type RadioState = 'pending' | 'on' | 'off' | 'unauthorized' | 'unsupported';

/** `blocked`: the system shows no further dialog, so only its settings can grant the permission. */
export type PermissionState = 'granted' | 'denied' | 'blocked';

export type BluetoothFailure =
  | 'cancelled'
  | 'timeout'
  | 'unsupported'
  | 'unauthorized'
  | 'radioOff'
  | 'locationOff'
  | 'scanFailed'
  | 'connectionFailed'
  | 'pairingRefused'
  | 'incompatibleDevice'
  | 'unknown';

export class BluetoothError extends Error {
  readonly failure: BluetoothFailure;

  constructor(failure: BluetoothFailure, cause?: unknown) {
    super(`Bluetooth operation failed with failure = ${failure}`, { cause });
    this.name = 'BluetoothError';
    this.failure = failure;
  }
}

export function getFailure(error: unknown): BluetoothFailure {
  return error instanceof BluetoothError ? error.failure : 'unknown';
}

export interface Advertisement {
  /** Opaque: a MAC address on Android, and a generated UUID on iOS. */
  deviceId: string;
  name: string | null;
  rssiDbm: number | null;
  /** Keyed by lower-case 128-bit service UUID. */
  serviceData: Record<string, Uint8Array>;
}

/** UUIDs are lower-case and 128 bits long. */
export interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

export interface Observer<Value> {
  onValue: (value: Value) => void;
  onError: (error: BluetoothError) => void;
}

/** The phone's Bluetooth LE central, without any policy. Every rejection is a `BluetoothError`. */
export interface BleTransport {
  /** Never shows a dialog. */
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<PermissionState>;
  /** Also reports the current state, asynchronously. */
  subscribeToRadioState: (listener: (state: RadioState) => void) => Unsubscribe;
  /** An empty `serviceUuids` scans without a filter. A running scan must be stopped first. */
  startScan: (serviceUuids: readonly string[], observer: Observer<Advertisement>) => void;
  /** Never rejects. */
  stopScan: () => Promise<void>;
  connectDevice: (deviceId: string, timeoutMs: number) => Promise<void>;
  /** Also cancels a pending connection. Never rejects. */
  disconnectDevice: (deviceId: string) => Promise<void>;
  /** Reports link loss, requested disconnections and, on Android, failed connection attempts alike. */
  subscribeToDisconnection: (deviceId: string, listener: () => void) => Unsubscribe;
  discoverServices: (deviceId: string) => Promise<void>;
  /** Asks for a short connection interval. Never rejects. */
  requestHighPriority: (deviceId: string) => Promise<void>;
  readCharacteristic: (deviceId: string, address: CharacteristicAddress) => Promise<Uint8Array>;
  readDescriptor: (deviceId: string, address: CharacteristicAddress, descriptorUuid: string) => Promise<Uint8Array>;
  /** Writes without response. */
  writeCharacteristic: (deviceId: string, address: CharacteristicAddress, bytes: Uint8Array) => Promise<void>;
  /** Unsubscribing only requests cancellation: further values, and then a `cancelled` error, may follow. */
  monitorCharacteristic: (
    deviceId: string,
    address: CharacteristicAddress,
    observer: Observer<Uint8Array>,
  ) => Unsubscribe;
}
