import { createStore, type StoreApi } from 'zustand/vanilla';

import { DIAL_ROLES, DIAL_SLOTS, type DialMethod } from '../../Frontend/services/domain';
import { type SimulatedDial, traceDial } from '../../Frontend/services/simulator/dialTracing';
import type { Simulator } from '../../Frontend/services/simulator/simulator';
import { createFakeIndicator, type FakeIndicator, type IndicatorSettings } from './fakeIndicator';
import type { DeviceFaults, FakeEnvironment } from './fakePeripheral';

/** 0 is the stationary or rim dial, and 1 the movable or face dial. */
export type IndicatorIndex = 0 | 1;

interface DialMounting {
  method: DialMethod;
  overrides: readonly Partial<SimulatedDial>[];
}

export interface FakeIndicatorPair {
  devices: readonly [FakeIndicator, FakeIndicator];
  mounting: StoreApi<DialMounting>;
  mountDials: (method: DialMethod, overrides?: DialMounting['overrides']) => void;
  pressPlunger: (index: IndicatorIndex) => void;
  pressButton: (index: IndicatorIndex) => void;
  setZero: (index: IndicatorIndex) => void;
  configure: (index: IndicatorIndex, changes: Partial<IndicatorSettings>) => void;
  setFaults: (index: IndicatorIndex, changes: Partial<DeviceFaults>) => void;
}

/** Two indicators with the same name, on the simulator's machine. */
export function createFakeIndicatorPair(environment: FakeEnvironment, simulator: Simulator): FakeIndicatorPair {
  const mounting = createStore<DialMounting>(() => ({ method: 'reverseDial', overrides: [] }));

  function createDevice(index: IndicatorIndex): FakeIndicator {
    return createFakeIndicator(environment, `fake-indicator-${index}`, () => {
      const { method, overrides } = mounting.getState();
      const dial = { role: DIAL_ROLES[method][DIAL_SLOTS[index]], ...overrides[index] };
      return traceDial(simulator.state.getState(), dial);
    });
  }

  const devices = [createDevice(0), createDevice(1)] as const;
  return {
    devices,
    mounting,
    mountDials: (method, overrides = []) => mounting.setState({ method, overrides }),
    pressPlunger: (index) => devices[index].pressPlunger(),
    pressButton: (index) => devices[index].pressButton(),
    setZero: (index) => devices[index].setZero(),
    configure: (index, changes) => devices[index].settings.setState(changes),
    setFaults: (index, changes) => devices[index].faults.setState(changes),
  };
}
