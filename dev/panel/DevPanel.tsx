import type { BluetoothControls } from '../bluetooth/devBluetooth';

// STUB
export function DevPanel(_props: { controls: BluetoothControls }): null {
  return null;
}
