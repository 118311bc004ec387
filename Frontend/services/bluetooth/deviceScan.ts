import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../device/clock';
import type { Advertisement } from './BleTransport';
import type { DeviceScan, ScanPhase, ScanState } from './bluetoothStatus';
import type { Central } from './central';
import type { ScanRequest } from './scanner';

const SIGNAL_UPDATE_PERIOD_MS = 1000;

/** `parseAdvertisement` returns null for a device of another kind. */
export function createDeviceScan<Device>(
  { scanner, radio, clock, lifecycle }: Central,
  serviceUuids: readonly string[],
  parseAdvertisement: (advertisement: Advertisement) => Device | null,
): DeviceScan<Device> {
  const state = createStore<ScanState<Device>>(() => ({ phase: 'idle', devices: [] }));
  const devicesById = new Map<string, Device>();
  let cancelDelayedUpdate: Unsubscribe | null = null;

  function publishState(phase: ScanPhase): void {
    cancelDelayedUpdate?.();
    cancelDelayedUpdate = null;
    state.setState({ phase, devices: [...devicesById.values()] });
  }

  const request: ScanRequest = {
    serviceUuids,
    onAdvertisement(advertisement) {
      const device = parseAdvertisement(advertisement);
      if (!device) return;
      const isKnown = devicesById.has(advertisement.deviceId);
      devicesById.set(advertisement.deviceId, device);
      if (isKnown)
        cancelDelayedUpdate ??= clock.scheduleTimeout(() => publishState('scanning'), SIGNAL_UPDATE_PERIOD_MS);
      else publishState('scanning');
    },
    hasFoundDevice: (deviceId) => devicesById.has(deviceId),
    onEnd: publishState,
  };

  function startScan(): void {
    devicesById.clear();
    scanner.startScan(request);
    publishState('scanning');
    void radio.requestAccess();
  }

  // No event reports that Location was switched on.
  lifecycle.subscribeToResume(() => {
    if (state.getState().phase === 'locationOff') startScan();
  });

  return {
    getState: state.getState,
    subscribeToState: state.subscribe,
    startScan,
    stopScan() {
      scanner.stopScan(request);
      publishState('idle');
    },
  };
}
