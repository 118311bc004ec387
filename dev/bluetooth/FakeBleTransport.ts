import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type BleTransport,
  BluetoothError,
  type BluetoothFailure,
  type PermissionState,
  type RadioState,
} from '../../Frontend/services/bluetooth/BleTransport';
import type { Clock, Unsubscribe } from '../../Frontend/services/device/clock';
import type { FakePeripheral } from './fakePeripheral';

export interface PhoneState {
  radio: RadioState;
  /** The answer to a permission request. */
  permission: PermissionState;
  isLocationOff: boolean;
}

export const DEFAULT_PHONE_STATE: PhoneState = { radio: 'on', permission: 'granted', isLocationOff: false };

export interface TransportActivity {
  /** Permission checks and requests, which precede any other use of Bluetooth. */
  permissionCallCount: number;
  scanStartCount: number;
  connectCount: number;
  /** Scans, connections, monitors and disconnection listeners that are open now. */
  openResourceCount: number;
  /** Uses that a phone would punish, such as overlapping scans. */
  violations: string[];
}

export interface FakeBleTransport extends BleTransport {
  phone: StoreApi<PhoneState>;
  getActivity: () => TransportActivity;
}

const CONNECT_DURATION_MS = 40;
const ADVERTISING_PERIOD_MS = 100;
const MAX_SCAN_STARTS = 5;
const SCAN_START_WINDOW_MS = 30_000;

/** Behaves as react-native-ble-plx does on Android, the stricter platform. */
export function createFakeBleTransport(clock: Clock, peripherals: readonly FakePeripheral[]): FakeBleTransport {
  const phone = createStore(() => DEFAULT_PHONE_STATE);
  const counts = { permissionCallCount: 0, scanStartCount: 0, connectCount: 0 };
  const violations = new Set<string>();
  const subscriptions = new Set<Unsubscribe>();
  const pendingConnections = new Map<string, (failure: BluetoothFailure) => void>();
  let scanStartTimesMs: number[] = [];
  let stopAdvertising: Unsubscribe | null = null;

  function getPeripheral(deviceId: string): FakePeripheral {
    const peripheral = peripherals.find(({ advertisement }) => advertisement.deviceId === deviceId);
    if (!peripheral) throw new Error(`No fake peripheral has deviceId = ${deviceId}`);
    return peripheral;
  }

  function getPhoneFailure(): BluetoothFailure | null {
    const { radio, permission } = phone.getState();
    if (permission !== 'granted') return 'unauthorized';
    return radio === 'on' ? null : 'radioOff';
  }

  function trackSubscription(unsubscribe: Unsubscribe): Unsubscribe {
    subscriptions.add(unsubscribe);
    return () => {
      if (subscriptions.delete(unsubscribe)) unsubscribe();
    };
  }

  async function requestPermission(): Promise<PermissionState> {
    counts.permissionCallCount += 1;
    return phone.getState().permission;
  }

  function connectDevice(deviceId: string, timeoutMs: number): Promise<void> {
    const peripheral = getPeripheral(deviceId);
    counts.connectCount += 1;
    if (stopAdvertising) violations.add('connectDevice during a scan');
    if (pendingConnections.size > 0) violations.add('overlapping connectDevice calls');
    if (peripheral.isConnected()) violations.add('connectDevice on a connected device');

    return new Promise((resolve, reject) => {
      const startMs = clock.getTimeMs();
      function settleAttempt(failure: BluetoothFailure | null): void {
        stopPolling();
        pendingConnections.delete(deviceId);
        if (failure) reject(new BluetoothError(failure));
        else resolve();
        // A failed attempt also emits a disconnection event.
        peripheral.setConnected(failure === null);
      }
      const stopPolling = clock.scheduleInterval(() => {
        const { isAbsent, isStalled, failedConnectCount, callbackDelayMs } = peripheral.faults.getState();
        const elapsedMs = clock.getTimeMs() - startMs;
        const failure = getPhoneFailure() ?? (elapsedMs >= timeoutMs ? 'cancelled' : null);
        if (failure) return settleAttempt(failure);
        if (isAbsent || isStalled || elapsedMs < callbackDelayMs) return;
        if (failedConnectCount > 0) peripheral.faults.setState({ failedConnectCount: failedConnectCount - 1 });
        settleAttempt(failedConnectCount > 0 ? 'connectionFailed' : null);
      }, CONNECT_DURATION_MS);
      pendingConnections.set(deviceId, settleAttempt);
    });
  }

  async function disconnectDevice(deviceId: string): Promise<void> {
    pendingConnections.get(deviceId)?.('cancelled');
    const peripheral = getPeripheral(deviceId);
    if (peripheral.isConnected()) peripheral.setConnected(false);
  }

  phone.subscribe(() => {
    if (getPhoneFailure()) peripherals.forEach(({ advertisement }) => void disconnectDevice(advertisement.deviceId));
  });

  return {
    phone,
    getActivity: () => ({
      ...counts,
      openResourceCount:
        subscriptions.size +
        pendingConnections.size +
        peripherals.filter((peripheral) => peripheral.isConnected()).length +
        (stopAdvertising ? 1 : 0),
      violations: [...violations],
    }),
    requestPermission,
    hasPermission: async () => (await requestPermission()) === 'granted',
    subscribeToRadioState(listener) {
      void Promise.resolve().then(() => listener(phone.getState().radio));
      return phone.subscribe(({ radio }, previous) => {
        if (radio !== previous.radio) listener(radio);
      });
    },
    startScan(serviceUuids, { onValue, onError }) {
      if (stopAdvertising) violations.add('overlapping startScan calls');
      counts.scanStartCount += 1;
      const timeMs = clock.getTimeMs();
      scanStartTimesMs = [...scanStartTimesMs.filter((startMs) => timeMs - startMs < SCAN_START_WINDOW_MS), timeMs];
      if (scanStartTimesMs.length > MAX_SCAN_STARTS) violations.add('more than 5 startScan calls in 30 s');
      stopAdvertising = clock.scheduleInterval(() => {
        const failure = getPhoneFailure() ?? (phone.getState().isLocationOff ? 'locationOff' : null);
        if (failure) return onError(new BluetoothError(failure));
        for (const { advertisement, faults, isConnected } of peripherals) {
          const isMatch = serviceUuids.length === 0 || serviceUuids.some((uuid) => uuid in advertisement.serviceData);
          const { isAbsent, isStalled } = faults.getState();
          if (isMatch && !isAbsent && !isStalled && !isConnected()) onValue(advertisement);
        }
      }, ADVERTISING_PERIOD_MS);
    },
    async stopScan() {
      stopAdvertising?.();
      stopAdvertising = null;
    },
    connectDevice,
    disconnectDevice,
    subscribeToDisconnection: (deviceId, listener) =>
      trackSubscription(getPeripheral(deviceId).subscribeToDisconnection(listener)),
    discoverServices: (deviceId) => getPeripheral(deviceId).discoverServices(),
    requestHighPriority: async () => undefined,
    readCharacteristic: (deviceId, address) => getPeripheral(deviceId).readAttribute(address.characteristicUuid),
    readDescriptor: (deviceId, _address, descriptorUuid) => getPeripheral(deviceId).readAttribute(descriptorUuid),
    writeCharacteristic: (deviceId, address, bytes) =>
      getPeripheral(deviceId).writeAttribute(address.characteristicUuid, bytes),
    monitorCharacteristic: (deviceId, address, observer) =>
      trackSubscription(getPeripheral(deviceId).monitorAttribute(address.characteristicUuid, observer)),
  };
}
