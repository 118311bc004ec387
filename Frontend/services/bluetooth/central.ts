import { Mutex } from 'async-mutex';

import type { AppLifecycle } from '../device/appLifecycle';
import type { Clock } from '../device/clock';
import type { BleTransport } from './BleTransport';
import { createRadio, type Radio } from './radio';
import { createScanner, type Scanner } from './scanner';

export interface CentralDependencies {
  transport: BleTransport;
  clock: Clock;
  lifecycle: AppLifecycle;
}

/** What all links share, because the phone has one radio. */
export interface Central extends CentralDependencies {
  radio: Radio;
  scanner: Scanner;
  /** Android serialises connection attempts, so each gets the radio, and its whole timeout, in turn. */
  connectionQueue: Mutex;
}

export function createCentral({ transport, clock, lifecycle }: CentralDependencies): Central {
  const radio = createRadio(transport, lifecycle);
  const scanner = createScanner(transport, radio, clock);
  return { transport, clock, lifecycle, radio, scanner, connectionQueue: new Mutex() };
}
