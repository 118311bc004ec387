import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '../device/appLifecycle';
import type { Unsubscribe } from '../device/clock';
import type { BleTransport, PermissionState, RadioState } from './BleTransport';
import type { BluetoothAvailability } from './bluetoothStatus';

/** Combines the permission and the radio's state. It calls the transport only once it is activated. */
export interface Radio {
  getAvailability: () => BluetoothAvailability;
  subscribeToAvailability: (listener: () => void) => Unsubscribe;
  /** Shows the system's permission dialog where needed. */
  requestAccess: () => Promise<void>;
  /** Activates the radio only if the permission was granted before. */
  restoreAccess: () => Promise<void>;
}

const AVAILABILITIES: Record<RadioState, BluetoothAvailability> = {
  pending: 'pending',
  on: 'ready',
  off: 'off',
  unauthorized: 'blocked',
  unsupported: 'unsupported',
};

export function createRadio(transport: BleTransport, lifecycle: AppLifecycle): Radio {
  const availability = createStore<BluetoothAvailability>(() => 'inactive');
  let unsubscribeFromRadio: Unsubscribe | null = null;
  let pendingRequest: Promise<void> | null = null;

  // Android's radio state ignores permissions, so it is observed only while they are granted.
  function applyPermission(permission: PermissionState): void {
    if (permission !== 'granted') {
      unsubscribeFromRadio?.();
      unsubscribeFromRadio = null;
      availability.setState(permission);
    } else if (!unsubscribeFromRadio) {
      availability.setState('pending');
      unsubscribeFromRadio = transport.subscribeToRadioState((state) => availability.setState(AVAILABILITIES[state]));
    }
  }

  async function restoreAccess(): Promise<void> {
    if (await transport.hasPermission()) applyPermission('granted');
    else if (!pendingRequest && availability.getState() !== 'blocked') applyPermission('denied');
  }

  // The user may be returning from the system settings.
  lifecycle.subscribeToResume(() => {
    if (availability.getState() !== 'inactive') void restoreAccess();
  });

  return {
    getAvailability: availability.getState,
    subscribeToAvailability: availability.subscribe,
    // Android answers a request with a denial while the dialog of another is open.
    requestAccess: () =>
      (pendingRequest ??= transport
        .requestPermission()
        .then(applyPermission, () => applyPermission('denied'))
        .finally(() => (pendingRequest = null))),
    restoreAccess,
  };
}
