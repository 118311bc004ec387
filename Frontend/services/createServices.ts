import { randomUUID } from 'expo-crypto';

import type { Clock } from './device/clock';
import type { PdfRenderer } from './device/pdfRenderer';
import type { ShareTarget } from './device/shareTarget';
import type { BluetoothServices } from './kit/bluetoothServices';
import { createSessionStore, type SessionStore } from './session/sessionStore';
import { createDemoService, type DemoService } from './simulator/demoService';
import { openStorage, type Storage, type StorageBackends } from './storage/openStorage';

/** What an entry supplies: the phone's facilities, or their stand-ins. */
export interface DeviceServices {
  clock: Clock;
  bluetooth: BluetoothServices;
  storageBackends: StorageBackends;
  pdfRenderer: PdfRenderer;
  shareTarget: ShareTarget;
}

export interface Services extends DeviceServices {
  generateId: () => string;
  storage: Storage;
  sessionStore: SessionStore;
  demo: DemoService;
}

export async function createServices(device: DeviceServices): Promise<Services> {
  const { clock } = device;
  const generateId = randomUUID;
  const storage = await openStorage({ backends: device.storageBackends, generateId });
  return {
    ...device,
    generateId,
    storage,
    sessionStore: createSessionStore({ storage, clock, generateId }),
    demo: createDemoService({ drafts: storage.drafts, clock }),
  };
}
