import type { ReactElement } from 'react';
import { create } from 'zustand';

import { Button } from '../../Frontend/components/ui/Button';
import { SwitchRow } from '../../Frontend/components/ui/ListRow';
import { PanelList } from '../../Frontend/components/ui/Panel';
import { useDialog } from '../../Frontend/components/ui/useDialog';
import { useServices } from '../../Frontend/hooks/useServices';
import { loadSampleData } from '../sampleData/loadSampleData';

/** Outlasts the panel, as the fault does. */
const useIsDiskFull = create<boolean>(() => false);

export function DataControls(): ReactElement {
  const services = useServices();
  const { showMessage } = useDialog();
  const isDiskFull = useIsDiskFull();
  const { storageFaults } = window.collinear;

  async function loadSamplePlant(): Promise<void> {
    const machineCount = Object.keys(await loadSampleData(services)).length;
    await showMessage('Sample plant loaded', `Its ${machineCount} machines are in the machine library.`);
  }

  function setDiskFull(isFull: boolean): void {
    storageFaults?.setDiskFull(isFull);
    useIsDiskFull.setState(isFull);
  }

  return (
    <>
      <Button label="Load sample plant" onPress={loadSamplePlant} />
      {storageFaults && (
        <PanelList>
          <SwitchRow title="Disk full" isChecked={isDiskFull} onChange={setDiskFull} />
        </PanelList>
      )}
    </>
  );
}
