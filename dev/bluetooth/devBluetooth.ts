import type { Clock } from '../../Frontend/services/device/clock';
import type { BluetoothServices } from '../../Frontend/services/kit/bluetoothServices';
import { createSimulatedKitLink } from '../../Frontend/services/simulator/simulatedKitLink';
import { createSimulator, type Simulator } from '../../Frontend/services/simulator/simulator';

export interface BluetoothControls {
  simulator: Simulator;
}

// STUB
export function createDevBluetooth(clock: Clock): { services: BluetoothServices; controls: BluetoothControls } {
  const simulator = createSimulator({ clock, seed: 1 });
  return { services: { kitLink: createSimulatedKitLink(simulator, clock) }, controls: { simulator } };
}
