import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../Frontend/hooks/useServices';
import type { Services } from '../Frontend/services/createServices';
import { createMachine, type Machine } from '../Frontend/services/domain';
import type { BluetoothControls } from './bluetooth/devBluetooth';
import type { DevClock } from './devClock';
import type { StorageFaults } from './storage/browserStorage';

interface StandInControls {
  clock: DevClock;
  bluetooth: BluetoothControls;
  storageFaults?: StorageFaults;
}

interface Scripting extends StandInControls {
  services: Services;
  navigate: (href: string) => void;
  /** Stores the sample plant and returns its machine ids by tag. */
  loadSampleData: () => Promise<Record<string, string>>;
  /** Stores a machine and returns its id. */
  seedMachine: (fields: Partial<Machine>) => Promise<string>;
}

declare global {
  interface Window {
    collinear: Scripting;
  }
}

/** Publishes `window.collinear`, through which tests and benchmarks drive the stand-ins. */
export function ScriptingInterface({ clock, bluetooth, storageFaults }: StandInControls): null {
  const services = useServices();
  useEffect(() => {
    window.collinear = {
      services,
      clock,
      bluetooth,
      storageFaults,
      navigate: (href) => router.navigate(href),
      loadSampleData: async () => (await import('./sampleData/loadSampleData')).loadSampleData(services),
      async seedMachine(fields) {
        const createdAt = services.clock.getTimeMs();
        const machine = createMachine({
          id: services.generateId(),
          name: 'Feed pump 2',
          demo: false,
          createdAt,
          ...fields,
        });
        await services.storage.machines.save(machine);
        return machine.id;
      },
    };
  }, [services, clock, bluetooth, storageFaults]);
  return null;
}
