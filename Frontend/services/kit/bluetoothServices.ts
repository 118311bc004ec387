import { type CentralDependencies, createCentral } from '../bluetooth/central';
import type { Radio } from '../bluetooth/radio';
import type { SystemSettings } from '../device/systemSettings';
import type { IndicatorLink } from '../indicators/IndicatorLink';
import { createSylvacIndicatorLink } from '../indicators/sylvacIndicatorLink';
import { type BluetoothKitLink, createBluetoothKitLink } from './bluetoothKitLink';

export interface BluetoothServices {
  radio: Radio;
  kitLink: BluetoothKitLink;
  indicatorLink: IndicatorLink;
  systemSettings: SystemSettings;
}

/** Makes no call to the transport. */
export function createBluetoothServices({
  systemSettings,
  ...dependencies
}: CentralDependencies & Pick<BluetoothServices, 'systemSettings'>): BluetoothServices {
  const central = createCentral(dependencies);
  return {
    radio: central.radio,
    kitLink: createBluetoothKitLink(central),
    indicatorLink: createSylvacIndicatorLink(central),
    systemSettings,
  };
}
