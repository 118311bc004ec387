import { randomLcg } from 'd3-random';
import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '../../Frontend/services/device/clock';
import type { SettingsPage } from '../../Frontend/services/device/systemSettings';
import type { CouplingValues } from '../../Frontend/services/domain';
import { type BluetoothServices, createBluetoothServices } from '../../Frontend/services/kit/bluetoothServices';
import type { UnitRole } from '../../Frontend/services/kit/KitLink';
import { createSimulator, type Simulator } from '../../Frontend/services/simulator/simulator';
import { createEmitter } from '../../Frontend/services/utils/emitter';
import {
  createFakeBleTransport,
  DEFAULT_PHONE_STATE,
  type PhoneState,
  type TransportActivity,
} from './FakeBleTransport';
import { createFakeIndicatorPair, type FakeIndicatorPair } from './fakeIndicatorPair';
import { createFakeKit, type FakeKit } from './fakeKit';
import { type DeviceFaults, type FakePeripheral, NO_FAULTS } from './fakePeripheral';
import { createScriptedKitLink, type ScriptedKitLink } from './ScriptedKitLink';

/** `S2` and `M2` form a second kit on another machine, and start out absent. */
export type FakeUnitName = UnitRole | `${UnitRole}2`;

export interface BluetoothControls extends Omit<FakeKit, 'units'>, Pick<ScriptedKitLink, 'setScriptedReading'> {
  /** The machine that the fake kit and indicators are mounted on. */
  simulator: Simulator;
  phone: StoreApi<PhoneState>;
  units: Record<FakeUnitName, FakePeripheral>;
  indicators: FakeIndicatorPair;
  setPose: (pose: CouplingValues) => void;
  setAngle: (angleDeg: number) => void;
  setPhoneState: (changes: Partial<PhoneState>) => void;
  setFaults: (unitName: FakeUnitName, changes: Partial<DeviceFaults>) => void;
  clearFaults: () => void;
  /** Starts connecting both units, without the Connect kit screen. */
  connectKit: () => void;
  /** Reports a return to the foreground. */
  resumeApp: () => void;
  getActivity: () => TransportActivity & { openedSettingsPages: readonly SettingsPage[] };
}

export interface FakeBluetooth {
  services: BluetoothServices;
  controls: BluetoothControls;
}

/** What the user would change on each page of the system settings. */
const SETTINGS_CHANGES: Record<SettingsPage, Partial<PhoneState>> = {
  app: { permission: 'granted', radio: 'on' },
  bluetooth: { radio: 'on' },
  location: { isLocationOff: false },
};

/** The production Bluetooth services over `FakeBleTransport`. It needs neither a browser nor React Native. */
export function createFakeBluetooth(clock: Clock, seed = 1): FakeBluetooth {
  const environment = { clock, drawRandom: randomLcg(seed) };
  const simulator = createSimulator({ clock, seed });
  const kit = createFakeKit(environment, { simulator, modelId: 'C30', kitNumber: 1042, rssiDbm: -52 });
  const secondKit = createFakeKit(environment, {
    simulator: createSimulator({ clock, seed: seed + 1 }),
    modelId: 'C20',
    kitNumber: 2117,
    rssiDbm: -86,
  });
  const indicators = createFakeIndicatorPair(environment, simulator);
  const units = { ...kit.units, S2: secondKit.units.S, M2: secondKit.units.M };
  const transport = createFakeBleTransport(clock, [...Object.values(units), ...indicators.devices]);
  const resumeEvents = createEmitter();
  const openedSettingsPages: SettingsPage[] = [];

  function clearFaults(): void {
    transport.phone.setState(DEFAULT_PHONE_STATE);
    [units.S, units.M, ...indicators.devices].forEach(({ faults }) => faults.setState(NO_FAULTS));
    [units.S2, units.M2].forEach(({ faults }) => faults.setState({ ...NO_FAULTS, isAbsent: true }));
  }

  async function openPage(page: SettingsPage): Promise<void> {
    openedSettingsPages.push(page);
    transport.phone.setState(SETTINGS_CHANGES[page]);
    resumeEvents.emit();
  }

  clearFaults();
  const lifecycle = { subscribeToResume: resumeEvents.subscribe };
  const services = createBluetoothServices({ transport, clock, lifecycle, systemSettings: { openPage } });
  const kitLink = createScriptedKitLink(services.kitLink, clock);
  return {
    services: { ...services, kitLink },
    controls: {
      ...kit,
      simulator,
      phone: transport.phone,
      units,
      indicators,
      setPose: (pose) => simulator.applyChanges({ machine: { pose } }),
      setAngle: simulator.turnShaftTo,
      setPhoneState: (changes) => transport.phone.setState(changes),
      setFaults: (unitName, changes) => units[unitName].faults.setState(changes),
      clearFaults,
      setScriptedReading: kitLink.setScriptedReading,
      connectKit() {
        [kit.units.S.identity, kit.units.M.identity].forEach(kitLink.connectUnit);
        void services.radio.requestAccess();
      },
      resumeApp: resumeEvents.emit,
      getActivity: () => ({ ...transport.getActivity(), openedSettingsPages }),
    },
  };
}
