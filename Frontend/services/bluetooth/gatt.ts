import type { CharacteristicAddress } from './BleTransport';

/** Expands four hexadecimal digits on the Bluetooth base UUID. */
export function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

export const BATTERY_LEVEL: CharacteristicAddress = {
  serviceUuid: expandUuid('180f'),
  characteristicUuid: expandUuid('2a19'),
};

const LOW_BATTERY_PCT = 10;

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct < LOW_BATTERY_PCT;
}

export function decodeBatteryLevel([batteryPct]: Uint8Array): number | null {
  return batteryPct !== undefined && batteryPct <= 100 ? batteryPct : null;
}
