import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '../Frontend/AppRoot';
import type { DeviceServices } from '../Frontend/services/createServices';
import { createNativePdfRenderer } from '../Frontend/services/device/pdfRenderer';
import { createNativeShareTarget } from '../Frontend/services/device/shareTarget';
import { createNativeStorageBackends } from '../Frontend/services/storage/nativeStorageBackends';
import { createDevBluetooth } from './bluetooth/devBluetooth';
import { prepareQrDecoder } from './camera/qrDecoder';
import { createDevClock } from './devClock';
import { handleInterruptedPlayback } from './interruptedPlayback';
import { DevPanel } from './panel/DevPanel';
import { createBrowserPdfRenderer } from './report/browserPdfRenderer';
import { createBrowserShareTarget } from './report/browserShareTarget';
import { ScriptingInterface } from './ScriptingInterface';
import { createBrowserStorage } from './storage/browserStorage';

const isBrowser = Platform.OS === 'web';
const clock = createDevClock();
const devBluetooth = createDevBluetooth(clock);
const browserStorage = isBrowser ? createBrowserStorage() : null;

const deviceServices: DeviceServices = {
  clock,
  bluetooth: devBluetooth.services,
  storageBackends: browserStorage?.backends ?? createNativeStorageBackends(),
  pdfRenderer: isBrowser ? createBrowserPdfRenderer() : createNativePdfRenderer(),
  shareTarget: isBrowser ? createBrowserShareTarget() : createNativeShareTarget(),
};

if (isBrowser) {
  prepareQrDecoder();
  handleInterruptedPlayback();
}

function DevApp(): ReactElement {
  return (
    <AppRoot deviceServices={deviceServices}>
      <DevPanel controls={devBluetooth.controls} />
      <ScriptingInterface clock={clock} bluetooth={devBluetooth.controls} storageFaults={browserStorage?.faults} />
    </AppRoot>
  );
}

registerRootComponent(DevApp);
