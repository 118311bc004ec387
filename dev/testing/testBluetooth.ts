import type { BluetoothServices } from '../../Frontend/services/kit/bluetoothServices';
import { type BluetoothControls, createFakeBluetooth } from '../bluetooth/fakeBluetooth';
import { createManualClock, type ManualClock } from './manualClock';

export interface TestBluetooth extends BluetoothServices {
  clock: ManualClock;
  controls: BluetoothControls;
}

const CONNECTION_TIME_MS = 500;

/** The production Bluetooth services over the fake transport, on a manual clock. */
export function createTestBluetooth(seed?: number): TestBluetooth {
  const clock = createManualClock();
  const { services, controls } = createFakeBluetooth(clock, seed);
  return { ...services, clock, controls };
}

export async function connectTestKit(seed?: number): Promise<TestBluetooth> {
  const bluetooth = createTestBluetooth(seed);
  bluetooth.controls.connectKit();
  await bluetooth.clock.advanceTimeAsync(CONNECTION_TIME_MS);
  return bluetooth;
}
