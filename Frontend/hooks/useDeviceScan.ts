import { useEffect, useSyncExternalStore } from 'react';

import {
  type BluetoothProblem,
  type DeviceScan,
  findBluetoothProblem,
  type ScanPhase,
  type ScanState,
} from '../services/bluetooth/bluetoothStatus';
import { useServices } from './useServices';

export function useBluetoothProblem(scanPhase: ScanPhase = 'idle'): BluetoothProblem | null {
  const { radio } = useServices().bluetooth;
  return findBluetoothProblem(useSyncExternalStore(radio.subscribeToAvailability, radio.getAvailability), scanPhase);
}

/** Starts `scan` on mounting and whenever `isEnabled` turns true, and stops it afterwards. */
export function useDeviceScan<Device>(
  scan: DeviceScan<Device>,
  isEnabled = true,
): ScanState<Device> & { problem: BluetoothProblem | null } {
  useEffect(() => {
    if (!isEnabled) return undefined;
    scan.startScan();
    return scan.stopScan;
  }, [scan, isEnabled]);
  const state = useSyncExternalStore(scan.subscribeToState, scan.getState);
  return { ...state, problem: useBluetoothProblem(state.phase) };
}
