import { DIAL_ROLES, type DialMethod, type DialSlot, EPSILON_MM, type LengthUnit } from '../domain';
import { dialText } from '../i18n/dials';
import { formatInputText, formatNumber, getDisplayUnit, getUnitLabel } from '../units';

export function getDialName(method: DialMethod, slot: DialSlot): string {
  return dialText.dial[DIAL_ROLES[method][slot]];
}

/** The dial's name within a sentence. */
export function getDialNoun(method: DialMethod, slot: DialSlot): string {
  const name = getDialName(method, slot);
  return method === 'rimFace' ? name.toLowerCase() : name;
}

/** Formats a signed reading without its unit, with one more decimal for a dial finer than the display step. */
export function formatDialReading(valueMm: number, unit: LengthUnit, resolutionMm: number): string {
  const { scale, decimalCount } = getDisplayUnit('length', unit);
  const extraDecimalCount = resolutionMm < scale / 10 ** decimalCount - EPSILON_MM ? 1 : 0;
  return formatNumber(valueMm, 'length', unit, { isSigned: true, extraDecimalCount });
}

/** Formats a sag or a resolution without trailing zeros: "0.001 mm" or "0.5 mil". */
export function formatSetupLength(valueMm: number, unit: LengthUnit): string {
  return `${formatInputText(valueMm, 'length', unit)} ${getUnitLabel('length', unit)}`;
}
