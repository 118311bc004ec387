import type { LengthUnit } from '../domain';

/** A displayed value is `stored * factor + offset`. */
export interface LinearUnit {
  label: string;
  /** The unit as users may type it after a number. */
  suffixPattern: RegExp;
  factor: number;
  offset: number;
}

/** Stored in °C; inch users work in °F. */
export const TEMPERATURE_UNITS: Record<LengthUnit, LinearUnit> = {
  mm: { label: '°C', suffixPattern: /[°º]? ?c? *$/i, factor: 1, offset: 0 },
  mil: { label: '°F', suffixPattern: /[°º]? ?f? *$/i, factor: 1.8, offset: 32 },
};

/** Stored in 10⁻⁶/K. */
export const EXPANSION_UNITS: Record<LengthUnit, LinearUnit> = {
  mm: { label: 'ppm/°C', suffixPattern: /ppm(\/°?[ck])? *$/i, factor: 1, offset: 0 },
  mil: { label: 'ppm/°F', suffixPattern: /ppm(\/°?f)? *$/i, factor: 1 / 1.8, offset: 0 },
};

/** Formats to one decimal at most, without the unit label. */
export function formatLinearNumber(storedValue: number, { factor, offset }: LinearUnit): string {
  return String(Number((storedValue * factor + offset).toFixed(1)));
}

export function formatLinearValue(storedValue: number, unit: LinearUnit): string {
  return `${formatLinearNumber(storedValue, unit)} ${unit.label}`;
}
