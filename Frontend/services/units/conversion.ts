import { type LengthUnit, MM_PER_INCH, MM_PER_MIL } from '../domain';

/** `length`: offsets, shims and readings (stored in mm). `distance`: tape measurements (mm). `angularity`: mm/100 mm. */
export type Quantity = 'length' | 'distance' | 'angularity';

export interface DisplayUnit {
  label: string;
  /** Storage units in one display unit. */
  scale: number;
  decimalCount: number;
}

const DISPLAY_UNITS: Record<Quantity, Record<LengthUnit, DisplayUnit>> = {
  length: {
    mm: { label: 'mm', scale: 1, decimalCount: 2 },
    mil: { label: 'mil', scale: MM_PER_MIL, decimalCount: 1 },
  },
  distance: {
    mm: { label: 'mm', scale: 1, decimalCount: 1 },
    mil: { label: 'in', scale: MM_PER_INCH, decimalCount: 3 },
  },
  angularity: {
    mm: { label: 'mm/100 mm', scale: 1, decimalCount: 2 },
    mil: { label: 'mil/in', scale: 0.1, decimalCount: 1 },
  },
};

export function getDisplayUnit(quantity: Quantity, unit: LengthUnit): DisplayUnit {
  return DISPLAY_UNITS[quantity][unit];
}

export function getUnitLabel(quantity: Quantity, unit: LengthUnit): string {
  return getDisplayUnit(quantity, unit).label;
}
