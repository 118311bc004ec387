import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Advertisement, BluetoothError, type Observer } from '../../Frontend/services/bluetooth/BleTransport';
import { BATTERY_LEVEL } from '../../Frontend/services/bluetooth/gatt';
import type { Clock, Unsubscribe } from '../../Frontend/services/device/clock';
import { createEmitter } from '../../Frontend/services/utils/emitter';

export interface DeviceFaults {
  /** Switched off or out of reach: the link drops at once, and the device cannot be found. */
  isAbsent: boolean;
  /** Nothing gets through, and the phone reports no link loss. */
  isStalled: boolean;
  /** Connection attempts that will fail, as with Android's GATT error 133. */
  failedConnectCount: number;
  refusesPairing: boolean;
  /** Delays every response, notification and event. Their order is kept. */
  callbackDelayMs: number;
  /** Shares of the notifications, from 0 to 1. */
  lossRatio: number;
  duplicateRatio: number;
  malformedRatio: number;
  batteryPct: number;
  /** Something blocks the beam that lands on this measuring unit. */
  isOutOfRange: boolean;
}

export const NO_FAULTS: DeviceFaults = {
  isAbsent: false,
  isStalled: false,
  failedConnectCount: 0,
  refusesPairing: false,
  callbackDelayMs: 0,
  lossRatio: 0,
  duplicateRatio: 0,
  malformedRatio: 0,
  batteryPct: 80,
  isOutOfRange: false,
};

/** The part of a fake device that its firmware would implement. Attributes are identified by UUID. */
export interface FakeFirmware {
  advertisement: Advertisement;
  readAttribute: (uuid: string) => Uint8Array | null;
  writeAttribute?: (uuid: string, bytes: Uint8Array) => void;
  /** Runs from each connection until the returned function is called. */
  startNotifying: () => Unsubscribe;
}

/** A device and its radio link, with the link's faults. */
export interface FakePeripheral {
  advertisement: Advertisement;
  faults: StoreApi<DeviceFaults>;
  isConnected: () => boolean;
  setConnected: (isConnected: boolean) => void;
  subscribeToDisconnection: (listener: () => void) => Unsubscribe;
  discoverServices: () => Promise<void>;
  readAttribute: (uuid: string) => Promise<Uint8Array>;
  writeAttribute: (uuid: string, bytes: Uint8Array) => Promise<void>;
  monitorAttribute: (uuid: string, observer: Observer<Uint8Array>) => Unsubscribe;
  sendNotification: (uuid: string, bytes: Uint8Array) => void;
}

export interface FakeEnvironment {
  clock: Clock;
  /** Seeded, and uniform in [0, 1). */
  drawRandom: () => number;
}

export function createFakePeripheral({ clock, drawRandom }: FakeEnvironment, firmware: FakeFirmware): FakePeripheral {
  const faults = createStore(() => NO_FAULTS);
  const disconnections = createEmitter();
  const monitors = new Map<Observer<Uint8Array>, string>();
  const delayedCallbacks: { dueMs: number; callback: () => void }[] = [];
  let linkState: 'disconnected' | 'connected' | 'discovered' = 'disconnected';
  let stopNotifying: Unsubscribe | null = null;

  function runDueCallbacks(): void {
    while (delayedCallbacks[0] && delayedCallbacks[0].dueMs <= clock.getTimeMs()) {
      delayedCallbacks[0].callback();
      delayedCallbacks.shift();
    }
    if (delayedCallbacks[0]) clock.scheduleTimeout(runDueCallbacks, delayedCallbacks[0].dueMs - clock.getTimeMs());
  }

  function deliverCallback(callback: () => void): void {
    const { callbackDelayMs } = faults.getState();
    if (delayedCallbacks.length === 0) {
      if (callbackDelayMs === 0) return callback();
      clock.scheduleTimeout(runDueCallbacks, callbackDelayMs);
    }
    delayedCallbacks.push({ dueMs: clock.getTimeMs() + callbackDelayMs, callback });
  }

  async function answerRequest<Result>(computeResult: () => Result): Promise<Result> {
    if (linkState === 'disconnected') throw new BluetoothError('connectionFailed');
    const result = computeResult();
    return new Promise((resolve) => {
      if (!faults.getState().isStalled) deliverCallback(() => resolve(result));
    });
  }

  function getAccessError(): BluetoothError | null {
    if (linkState !== 'discovered') return new BluetoothError('connectionFailed');
    return faults.getState().refusesPairing ? new BluetoothError('pairingRefused') : null;
  }

  function accessAttribute<Result>(computeResult: () => Result): Promise<Result> {
    const error = getAccessError();
    return error ? Promise.reject(error) : answerRequest(computeResult);
  }

  function setConnected(isConnected: boolean): void {
    stopNotifying?.();
    linkState = isConnected ? 'connected' : 'disconnected';
    stopNotifying = isConnected ? firmware.startNotifying() : null;
    if (isConnected) return;
    const observers = [...monitors.keys()];
    monitors.clear();
    deliverCallback(() => {
      observers.forEach(({ onError }) => onError(new BluetoothError('connectionFailed')));
      disconnections.emit();
    });
  }

  faults.subscribe(({ isAbsent }) => {
    if (isAbsent && linkState !== 'disconnected') setConnected(false);
  });

  return {
    advertisement: firmware.advertisement,
    faults,
    isConnected: () => linkState !== 'disconnected',
    setConnected,
    subscribeToDisconnection: disconnections.subscribe,
    discoverServices: () => answerRequest(() => void (linkState = 'discovered')),
    readAttribute: (uuid) =>
      accessAttribute(() => {
        if (uuid === BATTERY_LEVEL.characteristicUuid) return Uint8Array.of(faults.getState().batteryPct);
        const bytes = firmware.readAttribute(uuid);
        if (!bytes) throw new BluetoothError('incompatibleDevice');
        return bytes;
      }),
    writeAttribute: (uuid, bytes) => accessAttribute(() => firmware.writeAttribute?.(uuid, bytes)),
    monitorAttribute(uuid, observer) {
      const error = getAccessError();
      if (error) void Promise.resolve(error).then(observer.onError);
      else monitors.set(observer, uuid);
      return () => {
        if (monitors.delete(observer)) deliverCallback(() => observer.onError(new BluetoothError('cancelled')));
      };
    },
    sendNotification(uuid, bytes) {
      const { isStalled, lossRatio, duplicateRatio, malformedRatio } = faults.getState();
      if (isStalled || drawRandom() < lossRatio) return;
      const sentBytes = drawRandom() < malformedRatio ? bytes.slice(0, Math.floor(drawRandom() * bytes.length)) : bytes;
      const isDuplicated = drawRandom() < duplicateRatio;
      monitors.forEach((monitoredUuid, { onValue }) => {
        if (monitoredUuid !== uuid) return;
        deliverCallback(() => onValue(sentBytes));
        if (isDuplicated) deliverCallback(() => onValue(sentBytes));
      });
    },
  };
}
