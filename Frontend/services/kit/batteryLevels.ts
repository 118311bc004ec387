import { isBatteryLow } from '../bluetooth/gatt';
import { type KitState, UNIT_ROLES, type UnitRole } from './KitLink';

export interface BatteryLevel {
  role: UnitRole;
  batteryPct: number;
  isLow: boolean;
}

/** The levels of the connected units; any other unit's is out of date. */
export function listBatteryLevels({ units }: KitState): BatteryLevel[] {
  return UNIT_ROLES.flatMap((role) => {
    const unit = units[role];
    if (unit?.phase !== 'connected' || unit.batteryPct === null) return [];
    return [{ role, batteryPct: unit.batteryPct, isLow: isBatteryLow(unit.batteryPct) }];
  });
}
