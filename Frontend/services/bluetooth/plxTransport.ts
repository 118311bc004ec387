import { fromByteArray, toByteArray } from 'base64-js';
import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import { BleManager, ConnectionPriority, type Device, fullUUID, ScanMode, type State } from 'react-native-ble-plx';

import { ignoreRejection } from '../utils/promises';
import type { Advertisement, BleTransport, RadioState } from './BleTransport';
import { mapBleError } from './mapBleError';

const ANDROID_12_API_LEVEL = 31;

const RADIO_STATES: Record<State, RadioState> = {
  Unknown: 'pending',
  Resetting: 'pending',
  Unsupported: 'unsupported',
  Unauthorized: 'unauthorized',
  PoweredOff: 'off',
  PoweredOn: 'on',
};

/** Empty on iOS, which asks when the manager is constructed and reports a refusal as a radio state. */
function listRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

function toAdvertisement({ id, localName, name, rssi, serviceData }: Device): Advertisement {
  const entries = Object.entries(serviceData ?? {}).map(
    ([uuid, value]) => [fullUUID(uuid), toByteArray(value)] as const,
  );
  return { deviceId: id, name: localName ?? name, rssiDbm: rssi, serviceData: Object.fromEntries(entries) };
}

function decodeValue({ value }: { value: string | null }): Uint8Array {
  return toByteArray(value ?? '');
}

/** The only module that imports react-native-ble-plx. The manager is constructed on first use, because iOS then asks for permission. */
export function createPlxTransport(): BleTransport {
  let manager: BleManager | undefined;
  const getManager = (): BleManager => (manager ??= new BleManager());

  async function callManager<Result>(operation: (manager: BleManager) => Promise<Result>): Promise<Result> {
    try {
      return await operation(getManager());
    } catch (error) {
      throw mapBleError(error);
    }
  }

  async function callManagerIgnoringFailure(operation: (manager: BleManager) => Promise<unknown>): Promise<void> {
    await callManager(operation).catch(ignoreRejection);
  }

  return {
    async hasPermission() {
      const results = await Promise.all(listRuntimePermissions().map((name) => PermissionsAndroid.check(name)));
      return results.every(Boolean);
    },
    async requestPermission() {
      const permissions = listRuntimePermissions();
      if (permissions.length === 0) return 'granted';
      const resultsByName = await PermissionsAndroid.requestMultiple(permissions);
      const results = permissions.map((name) => resultsByName[name]);
      if (results.includes('never_ask_again')) return 'blocked';
      return results.every((result) => result === 'granted') ? 'granted' : 'denied';
    },
    subscribeToRadioState(listener) {
      const subscription = getManager().onStateChange((state) => listener(RADIO_STATES[state]), true);
      return () => subscription.remove();
    },
    startScan(serviceUuids, { onValue, onError }) {
      const options = { scanMode: ScanMode.LowLatency, allowDuplicates: true };
      callManager((ble) =>
        ble.startDeviceScan([...serviceUuids], options, (error, device) => {
          if (error) onError(mapBleError(error));
          else if (device) onValue(toAdvertisement(device));
        }),
      ).catch(onError);
    },
    stopScan: () => callManagerIgnoringFailure((ble) => ble.stopDeviceScan()),
    async connectDevice(deviceId, timeoutMs) {
      await callManager((ble) => ble.connectToDevice(deviceId, { timeout: timeoutMs }));
    },
    disconnectDevice: (deviceId) => callManagerIgnoringFailure((ble) => ble.cancelDeviceConnection(deviceId)),
    subscribeToDisconnection(deviceId, listener) {
      const subscription = getManager().onDeviceDisconnected(deviceId, () => listener());
      return () => subscription.remove();
    },
    async discoverServices(deviceId) {
      await callManager((ble) => ble.discoverAllServicesAndCharacteristicsForDevice(deviceId));
    },
    requestHighPriority: (deviceId) =>
      callManagerIgnoringFailure((ble) => ble.requestConnectionPriorityForDevice(deviceId, ConnectionPriority.High)),
    readCharacteristic: (deviceId, { serviceUuid, characteristicUuid }) =>
      callManager((ble) =>
        ble.readCharacteristicForDevice(deviceId, serviceUuid, characteristicUuid).then(decodeValue),
      ),
    readDescriptor: (deviceId, { serviceUuid, characteristicUuid }, descriptorUuid) =>
      callManager((ble) =>
        ble.readDescriptorForDevice(deviceId, serviceUuid, characteristicUuid, descriptorUuid).then(decodeValue),
      ),
    async writeCharacteristic(deviceId, { serviceUuid, characteristicUuid }, bytes) {
      await callManager((ble) =>
        ble.writeCharacteristicWithoutResponseForDevice(
          deviceId,
          serviceUuid,
          characteristicUuid,
          fromByteArray(bytes),
        ),
      );
    },
    monitorCharacteristic(deviceId, { serviceUuid, characteristicUuid }, { onValue, onError }) {
      const subscription = getManager().monitorCharacteristicForDevice(
        deviceId,
        serviceUuid,
        characteristicUuid,
        (error, characteristic) => {
          if (error) onError(mapBleError(error));
          else if (characteristic) onValue(decodeValue(characteristic));
        },
      );
      return () => subscription.remove();
    },
  };
}
