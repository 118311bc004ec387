import { createPlxTransport } from '../bluetooth/plxTransport';
import { nativeAppLifecycle } from '../device/appLifecycle';
import type { Clock } from '../device/clock';
import { nativeSystemSettings } from '../device/systemSettings';
import { type BluetoothServices, createBluetoothServices } from './bluetoothServices';

export function createNativeBluetoothServices(clock: Clock): BluetoothServices {
  return createBluetoothServices({
    transport: createPlxTransport(),
    clock,
    lifecycle: nativeAppLifecycle,
    systemSettings: nativeSystemSettings,
  });
}
