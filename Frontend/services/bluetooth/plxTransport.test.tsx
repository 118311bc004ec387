import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import { BleAndroidErrorCode, BleATTErrorCode, BleErrorCode, BleManager } from 'react-native-ble-plx';

import { encodeKitPacket } from '../../../dev/bluetooth/kitEncoding';
import { createManualClock } from '../../../dev/testing/manualClock';
import { createNativeBluetoothServices } from '../kit/nativeBluetoothServices';
import { createPlxTransport } from './plxTransport';

// The library's JavaScript runs unchanged; only its native module is replaced.
jest.mock('react-native-ble-plx', () => {
  const eventNames = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'];
  jest.requireActual('react-native').NativeModules.BlePlx = Object.fromEntries(eventNames.map((name) => [name, name]));
  return jest.requireActual('react-native-ble-plx');
});

const nativeModule = jest.requireActual('react-native').NativeModules.BlePlx;
const DEVICE = { id: 'D4:36:39:00:00:01' };
const UNIT = { deviceId: DEVICE.id, role: 'S', modelId: 'C30', kitNumber: 7 };
const ADDRESS = { serviceUuid: 'service', characteristicUuid: 'characteristic' };

/** Both platforms reject with a JSON message. */
function createNativeError(codes) {
  return new Error(JSON.stringify({ attErrorCode: null, iosErrorCode: null, androidErrorCode: null, ...codes }));
}

let monitors;

beforeEach(() => {
  monitors = new Map();
  const implementations = {
    addListener: () => undefined,
    removeListeners: () => undefined,
    createClient: () => undefined,
    destroyClient: async () => undefined,
    state: async () => 'PoweredOn',
    startDeviceScan: () => undefined,
    stopDeviceScan: () => undefined,
    isDeviceConnected: async () => false,
    connectToDevice: async () => DEVICE,
    cancelDeviceConnection: () => Promise.reject(createNativeError({ errorCode: BleErrorCode.DeviceNotConnected })),
    discoverAllServicesAndCharacteristicsForDevice: async () => DEVICE,
    servicesForDevice: async () => [],
    requestConnectionPriorityForDevice: async () => DEVICE,
    readCharacteristicForDevice: async () => ({ value: 'AAAAAA==' }),
    readDescriptorForDevice: async () => ({ value: null }),
    writeCharacteristicForDevice: async () => ({}),
    monitorCharacteristicForDevice: (_deviceId, _serviceUuid, _characteristicUuid, transactionId) =>
      new Promise((_resolve, reject) => monitors.set(transactionId, reject)),
    cancelTransaction: async (transactionId) =>
      monitors.get(transactionId)(createNativeError({ errorCode: BleErrorCode.OperationCancelled })),
  };
  Object.entries(implementations).forEach(([name, implementation]) => (nativeModule[name] = jest.fn(implementation)));
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});

afterEach(async () => {
  await new BleManager().destroy();
});

describe('createPlxTransport', () => {
  test('constructs the manager once, on first use', async () => {
    createNativeBluetoothServices(createManualClock());
    const transport = createPlxTransport();
    await transport.hasPermission();
    expect(nativeModule.createClient).not.toHaveBeenCalled();

    const states = [];
    nativeModule.state.mockResolvedValue('Unknown');
    transport.subscribeToRadioState((state) => states.push(state));
    await createManualClock().advanceTimeAsync(0);
    ['Resetting', 'Unauthorized', 'Unsupported', 'PoweredOff', 'PoweredOn'].forEach((state) =>
      DeviceEventEmitter.emit('StateChangeEvent', state),
    );
    await transport.stopScan();
    expect(states).toEqual(['pending', 'pending', 'unauthorized', 'unsupported', 'off', 'on']);
    expect(nativeModule.createClient).toHaveBeenCalledTimes(1);
  });

  test.each([
    [30, { ACCESS_FINE_LOCATION: 'granted' }, 'granted'],
    [30, { ACCESS_FINE_LOCATION: 'denied' }, 'denied'],
    [31, { BLUETOOTH_SCAN: 'granted', BLUETOOTH_CONNECT: 'granted' }, 'granted'],
    [31, { BLUETOOTH_SCAN: 'granted', BLUETOOTH_CONNECT: 'denied' }, 'denied'],
    [36, { BLUETOOTH_SCAN: 'never_ask_again', BLUETOOTH_CONNECT: 'denied' }, 'blocked'],
  ])(
    'on Android API %d maps the answers %j to %s, and on iOS requests nothing',
    async (apiLevel, answers, expected) => {
      const results = Object.fromEntries(
        Object.entries(answers).map(([name, answer]) => [`android.permission.${name}`, answer]),
      );
      const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
      const request = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue(results).mockClear();
      const isAndroid = Platform.OS === 'android';
      expect(await createPlxTransport().requestPermission()).toBe(isAndroid ? expected : 'granted');
      expect(request.mock.calls).toEqual(isAndroid ? [[Object.keys(results)]] : []);
      version.mockRestore();
    },
  );

  test.each([
    ['OperationCancelled', {}, 'cancelled'],
    ['OperationTimedOut', {}, 'timeout'],
    ['BluetoothUnsupported', {}, 'unsupported'],
    ['BluetoothUnauthorized', {}, 'unauthorized'],
    ['BluetoothPoweredOff', {}, 'radioOff'],
    ['BluetoothInUnknownState', {}, 'radioOff'],
    ['BluetoothResetting', {}, 'radioOff'],
    ['DeviceConnectionFailed', {}, 'connectionFailed'],
    ['DeviceDisconnected', { androidErrorCode: 133 }, 'connectionFailed'],
    ['DeviceDisconnected', { attErrorCode: 8 }, 'connectionFailed'],
    ['DeviceAlreadyConnected', {}, 'connectionFailed'],
    ['DeviceNotFound', {}, 'connectionFailed'],
    ['DeviceNotConnected', {}, 'connectionFailed'],
    ['ServicesDiscoveryFailed', {}, 'connectionFailed'],
    ['CharacteristicNotifyChangeFailed', {}, 'connectionFailed'],
    ['ServiceNotFound', {}, 'incompatibleDevice'],
    ['CharacteristicNotFound', {}, 'incompatibleDevice'],
    ['DescriptorNotFound', {}, 'incompatibleDevice'],
    ['ScanStartFailed', {}, 'scanFailed'],
    ['LocationServicesDisabled', {}, 'locationOff'],
    ['CharacteristicReadFailed', { attErrorCode: BleATTErrorCode.InsufficientAuthentication }, 'pairingRefused'],
    ['CharacteristicNotifyChangeFailed', { attErrorCode: BleATTErrorCode.InsufficientEncryption }, 'pairingRefused'],
    ['CharacteristicReadFailed', { androidErrorCode: BleAndroidErrorCode.AuthFail }, 'pairingRefused'],
    ['DeviceConnectionFailed', { iosErrorCode: 14 }, 'pairingRefused'],
    ['UnknownError', {}, 'unknown'],
  ])('maps %s with %j to %s', async (codeName, platformCodes, failure) => {
    expect(BleErrorCode).toHaveProperty(codeName);
    nativeModule.connectToDevice.mockRejectedValue(
      createNativeError({ errorCode: BleErrorCode[codeName], ...platformCodes }),
    );
    await expect(createPlxTransport().connectDevice(DEVICE.id, 5000)).rejects.toMatchObject({ failure });
    expect(nativeModule.connectToDevice).toHaveBeenCalledWith(DEVICE.id, { timeout: 5000 });
  });

  test('scans with an array and options, and reports a failure that arrives in the listener', async () => {
    const transport = createPlxTransport();
    const observer = { onValue: jest.fn(), onError: jest.fn() };
    transport.startScan([], observer);
    expect(nativeModule.startDeviceScan).toHaveBeenCalledWith([], { scanMode: 2, allowDuplicates: true });

    const device = { ...DEVICE, name: null, localName: null, rssi: -60, serviceData: null };
    DeviceEventEmitter.emit('ScanEvent', [null, device]);
    DeviceEventEmitter.emit('ScanEvent', [null, { ...device, localName: 'SY', serviceData: { '180A': 'AQI=' } }]);
    DeviceEventEmitter.emit('ScanEvent', [
      createNativeError({ errorCode: BleErrorCode.ScanStartFailed }).message,
      null,
    ]);
    await transport.stopScan();
    const serviceData = { '0000180a-0000-1000-8000-00805f9b34fb': Uint8Array.of(1, 2) };
    expect(observer.onValue.mock.calls.flat()).toEqual([
      { deviceId: DEVICE.id, name: null, rssiDbm: -60, serviceData: {} },
      { deviceId: DEVICE.id, name: 'SY', rssiDbm: -60, serviceData },
    ]);
    expect(observer.onError.mock.calls.flat()).toMatchObject([{ failure: 'scanFailed' }]);
    expect(DeviceEventEmitter.listenerCount('ScanEvent')).toBe(0);
  });

  test('reads a null value as no bytes, and writes without response', async () => {
    const transport = createPlxTransport();
    expect(await transport.readDescriptor(DEVICE.id, ADDRESS, 'descriptor')).toHaveLength(0);
    await transport.writeCharacteristic(DEVICE.id, ADDRESS, Uint8Array.of(0x3f, 0x0d));
    const expectedArguments = [DEVICE.id, 'service', 'characteristic', 'Pw0=', false, expect.any(String)];
    expect(nativeModule.writeCharacteristicForDevice).toHaveBeenCalledWith(...expectedArguments);
  });
});

describe('the kit link over the library', () => {
  async function connectUnit() {
    const clock = createManualClock(0);
    const { kitLink } = createNativeBluetoothServices(clock);
    nativeModule.readCharacteristicForDevice.mockImplementation(async () => ({
      value: Buffer.from(Uint32Array.of(clock.getTimeMs()).buffer).toString('base64'),
    }));
    // The library's promise chains settle between the ticks of this timer.
    clock.scheduleInterval(() => undefined, 10);
    kitLink.restoreUnits([UNIT]);
    await clock.advanceTimeAsync(600);

    function sendPacket(transactionId = [...monitors.keys()].at(-1)) {
      const unitTimeMs = clock.getTimeMs();
      const bytes = encodeKitPacket({
        ...UNIT,
        sequenceNumber: unitTimeMs,
        unitTimeMs,
        angleDeg: 0,
        detectorMm: 0,
        batteryPct: 50,
      });
      DeviceEventEmitter.emit('ReadEvent', [null, { value: Buffer.from(bytes).toString('base64') }, transactionId]);
    }
    return { clock, kitLink, sendPacket, getPhase: () => kitLink.getState().units.S.phase };
  }

  const emitDisconnection = () => DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);
  const failMonitor = () =>
    [...monitors.values()][0](createNativeError({ errorCode: BleErrorCode.DeviceDisconnected }));

  test('retries GATT error 133 once, although the failed attempt also emits a disconnection', async () => {
    nativeModule.connectToDevice.mockImplementationOnce(async () => {
      emitDisconnection();
      throw createNativeError({ errorCode: BleErrorCode.DeviceDisconnected, androidErrorCode: 133 });
    });
    nativeModule.requestConnectionPriorityForDevice.mockRejectedValue(new Error('not JSON'));
    const { sendPacket, getPhase } = await connectUnit();
    expect(getPhase()).toBe('connecting');
    sendPacket();
    expect(getPhase()).toBe('connected');
    expect(nativeModule.connectToDevice).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['the monitor error first', [failMonitor, emitDisconnection]],
    ['the disconnection event first', [emitDisconnection, failMonitor]],
  ])('after link loss with %s, discovers and monitors again, once', async (_order, callbacks) => {
    const { clock, sendPacket, getPhase } = await connectUnit();
    sendPacket();
    for (const callback of callbacks) {
      callback();
      await clock.advanceTimeAsync(10);
    }
    await clock.advanceTimeAsync(600);
    sendPacket([...monitors.keys()][0]);
    expect(getPhase()).toBe('reconnecting');
    sendPacket();
    expect(getPhase()).toBe('connected');
    expect(nativeModule.discoverAllServicesAndCharacteristicsForDevice).toHaveBeenCalledTimes(2);
    expect(monitors.size).toBe(2);
  });

  test('removes the monitor before disconnecting, ignores later callbacks, and keeps the manager', async () => {
    const { clock, kitLink, sendPacket } = await connectUnit();
    kitLink.disconnect();
    const state = kitLink.getState();
    sendPacket();
    emitDisconnection();
    await clock.advanceTimeAsync(2000);
    const getCallOrder = (name) => nativeModule[name].mock.invocationCallOrder[0];
    expect(getCallOrder('cancelTransaction')).toBeLessThan(getCallOrder('cancelDeviceConnection'));
    expect(kitLink.getState()).toBe(state);
    expect(nativeModule.connectToDevice).toHaveBeenCalledTimes(1);
    expect(nativeModule.destroyClient).not.toHaveBeenCalled();
    expect(['ReadEvent', 'DisconnectionEvent'].map((name) => DeviceEventEmitter.listenerCount(name))).toEqual([0, 0]);
  });
});
