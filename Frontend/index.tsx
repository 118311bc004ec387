import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from './AppRoot';
import type { DeviceServices } from './services/createServices';
import { systemClock } from './services/device/clock';
import { createNativePdfRenderer } from './services/device/pdfRenderer';
import { createNativeShareTarget } from './services/device/shareTarget';
import { createNativeBluetoothServices } from './services/kit/nativeBluetoothServices';
import { createNativeStorageBackends } from './services/storage/nativeStorageBackends';

const storageBackends = createNativeStorageBackends();

const deviceServices: DeviceServices = {
  clock: systemClock,
  bluetooth: createNativeBluetoothServices(systemClock),
  storageBackends,
  pdfRenderer: createNativePdfRenderer(),
  shareTarget: createNativeShareTarget(),
};

function App(): ReactElement {
  return <AppRoot deviceServices={deviceServices} />;
}

registerRootComponent(App);
