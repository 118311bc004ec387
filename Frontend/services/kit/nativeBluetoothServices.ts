import type { Clock } from '../device/clock';
import type { BluetoothServices } from './bluetoothServices';

export function createNativeBluetoothServices(_clock: Clock): BluetoothServices {
  throw new Error('STUB');
}
