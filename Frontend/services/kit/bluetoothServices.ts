import type { KitLink } from './KitLink';

export interface BluetoothServices {
  kitLink: KitLink;
}
