import type { Unsubscribe } from '../device/clock';
import { BluetoothError, type BluetoothFailure, type CharacteristicAddress, getFailure } from './BleTransport';
import type { Central } from './central';

const CONNECT_TIMEOUT_MS = 5000;
/** Ends an attempt for which the library never calls back. */
const CONNECT_WATCHDOG_MS = CONNECT_TIMEOUT_MS + 2000;
const DISCONNECT_TIMEOUT_MS = 1000;
const DISCOVERY_TIMEOUT_MS = 10_000;
/** Covers the system's pairing dialog, which times out after 30 s. */
const STREAM_START_TIMEOUT_MS = 35_000;

/** One connection to a device. Once it has ended, its promises reject and its listeners are no longer called. */
export interface GattSession {
  readCharacteristic: (address: CharacteristicAddress) => Promise<Uint8Array>;
  readDescriptor: (address: CharacteristicAddress, descriptorUuid: string) => Promise<Uint8Array>;
  writeCharacteristic: (address: CharacteristicAddress, bytes: Uint8Array) => Promise<void>;
  monitorCharacteristic: (address: CharacteristicAddress, listener: (bytes: Uint8Array) => void) => void;
  /** Runs `task` periodically, skipping a period while it is pending. A rejection ends the session. */
  scheduleTask: (task: () => Promise<void>, periodMs: number) => void;
}

export interface GattSessionOptions {
  deviceId: string;
  /** Runs after service discovery. */
  startStream: (session: GattSession) => Promise<void>;
  onStarted: () => void;
  onFailure: (failure: BluetoothFailure) => void;
}

export interface GattSessionHandle {
  /** False while the connection attempt is queued or pending. */
  isConnected: () => boolean;
  /** Ends the session without calling `onFailure`. */
  close: () => void;
}

/** Queues one connection attempt. */
export function openGattSession(
  { transport, clock, scanner, connectionQueue }: Central,
  { deviceId, startStream, onStarted, onFailure }: GattSessionOptions,
): GattSessionHandle {
  const cleanups = new Set<Unsubscribe>();
  let isOpen = true;
  let isConnectRequested = false;
  let isConnected = false;

  function closeSession(): void {
    if (!isOpen) return;
    isOpen = false;
    cleanups.forEach((cleanup) => cleanup());
    if (!isConnectRequested) return;
    // The next attempt must not mistake the event of this disconnection for its own.
    const disconnection = transport.disconnectDevice(deviceId);
    void connectionQueue.runExclusive(
      () =>
        new Promise<void>((resolve) => {
          const cancelTimeout = clock.scheduleTimeout(resolve, DISCONNECT_TIMEOUT_MS);
          void disconnection.then(cancelTimeout).then(resolve);
        }),
    );
  }

  function failSession(error: unknown): void {
    if (!isOpen) return;
    closeSession();
    onFailure(getFailure(error));
  }

  /** Rejects as soon as the session ends, whether or not the library ever settles the operation. */
  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const cancelOperation = (): void => reject(new BluetoothError('cancelled'));
      if (!isOpen) return cancelOperation();
      cleanups.add(cancelOperation);
      void operation()
        .then(resolve, reject)
        .finally(() => cleanups.delete(cancelOperation));
    });
  }

  function startWatchdog(delayMs: number): Unsubscribe {
    const cancelTimeout = clock.scheduleTimeout(() => failSession(new BluetoothError('timeout')), delayMs);
    cleanups.add(cancelTimeout);
    return cancelTimeout;
  }

  async function connectDevice(): Promise<void> {
    isConnectRequested = true;
    // Before `isConnected`, the event belongs to an earlier connection, or to a failure that the rejection describes better.
    cleanups.add(
      transport.subscribeToDisconnection(deviceId, () => {
        if (isConnected) failSession(new BluetoothError('connectionFailed'));
      }),
    );
    const cancelWatchdog = startWatchdog(CONNECT_WATCHDOG_MS);
    await runOperation(() => transport.connectDevice(deviceId, CONNECT_TIMEOUT_MS));
    cancelWatchdog();
    isConnected = true;
  }

  const session: GattSession = {
    readCharacteristic: (address) => runOperation(() => transport.readCharacteristic(deviceId, address)),
    readDescriptor: (address, uuid) => runOperation(() => transport.readDescriptor(deviceId, address, uuid)),
    writeCharacteristic: (address, bytes) =>
      runOperation(() => transport.writeCharacteristic(deviceId, address, bytes)),
    monitorCharacteristic(address, listener) {
      const onValue = (bytes: Uint8Array): void => {
        if (isOpen) listener(bytes);
      };
      if (isOpen) cleanups.add(transport.monitorCharacteristic(deviceId, address, { onValue, onError: failSession }));
    },
    scheduleTask(task, periodMs) {
      let pendingRun: Promise<void> | null = null;
      const runTask = (): void => {
        pendingRun ??= task().then(() => void (pendingRun = null), failSession);
      };
      if (isOpen) cleanups.add(clock.scheduleInterval(runTask, periodMs));
    },
  };

  async function setUpDevice(): Promise<void> {
    const cancelWatchdog = startWatchdog(DISCOVERY_TIMEOUT_MS);
    await runOperation(() => transport.discoverServices(deviceId));
    await runOperation(() => transport.requestHighPriority(deviceId));
    cancelWatchdog();
    await runOperation(() => startStream(session).finally(startWatchdog(STREAM_START_TIMEOUT_MS)));
    if (isOpen) onStarted();
  }

  connectionQueue
    .runExclusive(() => runOperation(() => scanner.runWithScanPaused(() => runOperation(connectDevice))))
    .then(() => runOperation(setUpDevice))
    .catch(failSession);

  return { isConnected: () => isConnected, close: closeSession };
}
