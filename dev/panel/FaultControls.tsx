import { type ReactElement, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { Button } from '../../Frontend/components/ui/Button';
import { Row } from '../../Frontend/components/ui/Flex';
import { SwitchRow } from '../../Frontend/components/ui/ListRow';
import { PanelList } from '../../Frontend/components/ui/Panel';
import { SegmentedControl } from '../../Frontend/components/ui/SegmentedControl';
import { DIAL_METHODS } from '../../Frontend/services/domain';
import { UNIT_ROLES, type UnitRole } from '../../Frontend/services/kit/KitLink';
import type { PhoneState } from '../bluetooth/FakeBleTransport';
import type { BluetoothControls } from '../bluetooth/fakeBluetooth';
import type { IndicatorSettings } from '../bluetooth/fakeIndicator';
import type { IndicatorIndex } from '../bluetooth/fakeIndicatorPair';
import type { DeviceFaults } from '../bluetooth/fakePeripheral';
import { listOptions } from './options';

/** Switched on, the store's `key` has `value`; switched off, its initial value. */
type Toggle<State> = { [Key in keyof State]: [title: string, key: Key, value: State[Key]] }[keyof State];

const LINK_TOGGLES: Toggle<DeviceFaults>[] = [
  ['Dropped', 'isAbsent', true],
  ['Silent stall', 'isStalled', true],
  ['Next 3 connects fail', 'failedConnectCount', 3],
  ['Pairing refused', 'refusesPairing', true],
  ['Callbacks 1.5 s late', 'callbackDelayMs', 1500],
  ['Low battery', 'batteryPct', 7],
];

const UNIT_TOGGLES: Toggle<DeviceFaults>[] = [
  ...LINK_TOGGLES,
  ['Beam blocked', 'isOutOfRange', true],
  ['20% of packets lost', 'lossRatio', 0.2],
  ['20% of packets duplicated', 'duplicateRatio', 0.2],
  ['20% of packets malformed', 'malformedRatio', 0.2],
];

const INDICATOR_TOGGLES: Toggle<IndicatorSettings>[] = [
  ['Counts in reverse', 'isReversed', true],
  ['Displays inches', 'displayUnit', 'inch'],
  ['Minimum mode', 'mode', 'minimum'],
  ['Maximum mode', 'mode', 'maximum'],
  ['TIR mode', 'mode', 'tir'],
  ['Invalid value', 'isInvalid', true],
];

const PHONE_TOGGLES: Toggle<PhoneState>[] = [
  ['Bluetooth off', 'radio', 'off'],
  ['No Bluetooth hardware', 'radio', 'unsupported'],
  ['Permission denied once', 'permission', 'denied'],
  ['Permission denied permanently', 'permission', 'blocked'],
  ['Location off', 'isLocationOff', true],
];

const INDICATOR_OPTIONS = [
  { value: 0, label: 'Stationary or rim dial' },
  { value: 1, label: 'Movable or face dial' },
] as const;

interface ControlsProps {
  controls: BluetoothControls;
}

function ToggleList<State>({ store, toggles }: { store: StoreApi<State>; toggles: Toggle<State>[] }): ReactElement {
  const state = useStore(store);
  return (
    <PanelList>
      {toggles.map(([title, key, value]) => (
        <SwitchRow
          key={title}
          title={title}
          isChecked={state[key] === value}
          onChange={(isChecked) =>
            store.setState({ ...state, [key]: isChecked ? value : store.getInitialState()[key] })
          }
        />
      ))}
    </PanelList>
  );
}

function SecondKitSwitch({ controls, role }: ControlsProps & { role: UnitRole }): ReactElement {
  const { isAbsent } = useStore(controls.units[`${role}2`].faults);
  return (
    <SwitchRow
      title={`${role} unit of a second kit in range`}
      isChecked={!isAbsent}
      onChange={(isChecked) => controls.setFaults(`${role}2`, { isAbsent: !isChecked })}
    />
  );
}

export function KitControls({ controls }: ControlsProps): ReactElement {
  const [role, setRole] = useState<UnitRole>('M');
  const [rateHz, setRateHz] = useState(controls.getPacketRate);

  function changeRate(nextRateHz: number): void {
    controls.setPacketRate(nextRateHz);
    setRateHz(nextRateHz);
  }

  return (
    <>
      <SegmentedControl label="Unit" options={listOptions(UNIT_ROLES, ' unit')} value={role} onChange={setRole} />
      <ToggleList store={controls.units[role].faults} toggles={UNIT_TOGGLES} />
      <Row isWrapping>
        <Button isFlexible label="Aim 6.5 mm out" onPress={() => controls.simulator.shiftBeam(role, 6.5)} />
        <Button isFlexible label="Aim 6.5 mm in" onPress={() => controls.simulator.shiftBeam(role, -6.5)} />
      </Row>
      <PanelList>
        {UNIT_ROLES.map((secondRole) => (
          <SecondKitSwitch key={secondRole} controls={controls} role={secondRole} />
        ))}
      </PanelList>
      <SegmentedControl
        label="Packet rate"
        options={listOptions([20, 200], ' Hz')}
        value={rateHz}
        onChange={changeRate}
      />
      <Button label="Clear all faults" onPress={controls.clearFaults} />
    </>
  );
}

export function IndicatorControls({ controls: { indicators } }: ControlsProps): ReactElement {
  const [index, setIndex] = useState<IndicatorIndex>(0);
  const { method } = useStore(indicators.mounting);
  const indicator = indicators.devices[index];
  return (
    <>
      <SegmentedControl
        label="Mounting"
        options={listOptions(DIAL_METHODS)}
        value={method}
        onChange={indicators.mountDials}
      />
      <SegmentedControl label="Indicator" options={INDICATOR_OPTIONS} value={index} onChange={setIndex} />
      <Row isWrapping>
        <Button isFlexible label="Press plunger" onPress={indicator.pressPlunger} />
        <Button isFlexible label="Press button" onPress={indicator.pressButton} />
        <Button isFlexible label="Zero" onPress={indicator.setZero} />
      </Row>
      <ToggleList store={indicator.settings} toggles={INDICATOR_TOGGLES} />
      <ToggleList store={indicator.faults} toggles={LINK_TOGGLES} />
    </>
  );
}

export function PhoneControls({ controls }: ControlsProps): ReactElement {
  return <ToggleList store={controls.phone} toggles={PHONE_TOGGLES} />;
}
