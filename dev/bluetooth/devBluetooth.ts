import { Platform } from 'react-native';

import { nativeAppLifecycle } from '../../Frontend/services/device/appLifecycle';
import type { Clock } from '../../Frontend/services/device/clock';
import type { Simulator, SimulatorChanges } from '../../Frontend/services/simulator/simulator';
import { createFakeBluetooth, type FakeBluetooth } from './fakeBluetooth';

export type { BluetoothControls } from './fakeBluetooth';

const MACHINE_STORAGE_KEY = 'collinear-fake-machine';

/** A real machine stays where it is when the app restarts. */
function persistMachine(simulator: Simulator): void {
  simulator.resetState(JSON.parse(localStorage.getItem(MACHINE_STORAGE_KEY) ?? '{}') as SimulatorChanges);
  window.addEventListener('pagehide', () =>
    localStorage.setItem(MACHINE_STORAGE_KEY, JSON.stringify(simulator.state.getState())),
  );
}

export function createDevBluetooth(clock: Clock): FakeBluetooth {
  const bluetooth = createFakeBluetooth(clock);
  nativeAppLifecycle.subscribeToResume(bluetooth.controls.resumeApp);
  if (Platform.OS === 'web') persistMachine(bluetooth.controls.simulator);
  return bluetooth;
}
