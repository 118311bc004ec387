import { type ReactElement, useState } from 'react';

import { SegmentedControl } from '../../Frontend/components/ui/SegmentedControl';
import type { BluetoothControls } from '../bluetooth/fakeBluetooth';
import { DataControls } from './DataControls';
import { IndicatorControls, KitControls, PhoneControls } from './FaultControls';
import { MachineControls } from './MachineControls';
import { listOptions } from './options';

const TABS = ['Machine', 'Kit', 'Dials', 'Phone', 'Data'] as const;

export default function DevPanelContent({ controls }: { controls: BluetoothControls }): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]>('Machine');
  return (
    <>
      <SegmentedControl label="Controls" options={listOptions(TABS)} value={tab} onChange={setTab} />
      {tab === 'Machine' && <MachineControls simulator={controls.simulator} />}
      {tab === 'Kit' && <KitControls controls={controls} />}
      {tab === 'Dials' && <IndicatorControls controls={controls} />}
      {tab === 'Data' && <DataControls />}
      {tab === 'Phone' && <PhoneControls controls={controls} />}
    </>
  );
}
