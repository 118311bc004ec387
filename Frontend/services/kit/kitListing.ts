import type { ScanState } from '../bluetooth/bluetoothStatus';
import type { BluetoothKitState, BluetoothUnitStatus } from './bluetoothKitLink';
import { UNIT_ROLES } from './KitLink';
import { type DiscoveredUnit, KIT_PROFILES } from './kitProfile';

export interface ListedUnit extends DiscoveredUnit {
  status?: BluetoothUnitStatus;
}

export interface ListedKit {
  key: string;
  kitNumber: number;
  modelName: string;
  units: ListedUnit[];
}

export type ScanNotice = 'noUnits' | 'missingUnit' | 'onlyStationaryUnits' | 'onlyMovableUnits' | 'severalKits';

/**
 * Groups the discovered and the selected units by kit; a connected unit does not advertise, so no scan finds it.
 * Once a kit is connected, only that kit is listed.
 */
export function listKits(discoveredUnits: readonly DiscoveredUnit[], state: BluetoothKitState): ListedKit[] {
  const unitsById = new Map<string, ListedUnit>(discoveredUnits.map((unit) => [unit.deviceId, unit]));
  for (const status of Object.values(state.units)) {
    if (status) unitsById.set(status.deviceId, { rssiDbm: null, ...status, ...unitsById.get(status.deviceId), status });
  }
  const kits = new Map<string, ListedKit>();
  for (const unit of unitsById.values()) {
    const { modelId, kitNumber } = unit;
    const key = `${modelId}-${kitNumber}`;
    const units = [...(kits.get(key)?.units ?? []), unit];
    units.sort((first, second) => UNIT_ROLES.indexOf(first.role) - UNIT_ROLES.indexOf(second.role));
    kits.set(key, { key, kitNumber, modelName: KIT_PROFILES[modelId].model.name, units });
  }
  const isSelected = ({ units }: ListedKit): boolean => units.some(({ status }) => status);
  return [...kits.values()].filter((kit) => state.phase !== 'connected' || isSelected(kit));
}

/** Judges only the units that are known to be in range, and so not a stored kit that is absent. */
export function findScanNotice(scan: ScanState<DiscoveredUnit>, state: BluetoothKitState): ScanNotice | null {
  if (state.phase === 'connected') return null;
  const isInRange = ({ deviceId, status }: ListedUnit): boolean =>
    status?.phase === 'connected' || scan.devices.some((device) => device.deviceId === deviceId);
  const kits = listKits(scan.devices, state).filter((kit) => kit.units.some(isInRange));
  const units = kits.flatMap((kit) => kit.units).filter(isInRange);
  if (units.length < 2) {
    if (scan.phase !== 'finished') return null;
    return units.length === 0 ? 'noUnits' : 'missingUnit';
  }
  if (units.every(({ role }) => role === 'S')) return 'onlyStationaryUnits';
  if (units.every(({ role }) => role === 'M')) return 'onlyMovableUnits';
  return kits.length > 1 ? 'severalKits' : null;
}
