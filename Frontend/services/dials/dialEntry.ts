import { checkDialValidity, type DialValidity } from '../alignment';
import {
  type AlignmentSession,
  buildClockFace,
  buildDialPair,
  CLOCK_POSITIONS,
  type ClockFace,
  type ClockPosition,
  type ClockReadings,
  DIAL_SLOTS,
  type DialEntry,
  type DialMethod,
  type DialPair,
  type DialSetup,
  type DialSlot,
  type DialSource,
  hasEnoughReadings,
  type LengthUnit,
  listClockReadings,
} from '../domain';
import { dialText } from '../i18n/dials';
import { formatDialReading } from './dialFormatting';
import { getInitialDialSetup } from './dialSetup';
import { isBlankText, validateReading } from './readingInput';

const MAX_READING_MM = 50;
/** Whole-number readings that differ by this much are more likely divisions of the dial than millimetres. */
const MIN_DIVISION_SWING_MM = 3;

const NO_READINGS: Pick<DialEntry, 'texts' | 'captures'> = {
  texts: buildDialPair(() => buildClockFace(() => '')),
  captures: buildDialPair(() => buildClockFace(() => null)),
};

function createDialEntry(session: AlignmentSession, method: DialMethod, unit: LengthUnit): DialEntry {
  return { method, unit, setup: getInitialDialSetup(session, method, unit), ...NO_READINGS };
}

export function hasTypedReadings({ texts }: DialEntry): boolean {
  return DIAL_SLOTS.some((slot) => CLOCK_POSITIONS.some((position) => !isBlankText(texts[slot][position])));
}

/** The session's entry in progress, or a new one. Typed readings keep the unit in which they were typed. */
export function restoreDialEntry(session: AlignmentSession, method: DialMethod, unit: LengthUnit): DialEntry {
  const entry = session.manualEntry;
  if (entry?.method !== method) return createDialEntry(session, method, unit);
  return hasTypedReadings(entry) ? entry : { ...entry, unit };
}

export function clearDialReadings(entry: DialEntry, unit: LengthUnit): DialEntry {
  return { ...entry, unit, ...NO_READINGS };
}

export function setReadingText(entry: DialEntry, slot: DialSlot, position: ClockPosition, text: string): DialEntry {
  return { ...entry, texts: { ...entry.texts, [slot]: { ...entry.texts[slot], [position]: text } } };
}

/** A change of `mounting` or `input` discards the captures, whose positions and assignment depend on them. */
export function changeDialSetup(entry: DialEntry, changes: Partial<DialSetup>): DialEntry {
  const setup = { ...entry.setup, ...changes };
  const keepsCaptures = setup.mounting === entry.setup.mounting && setup.input === entry.setup.input;
  return { ...entry, setup, captures: keepsCaptures ? entry.captures : NO_READINGS.captures };
}

export interface DialValidation {
  readings: ClockReadings;
  errors: ClockFace<string | undefined>;
  hasErrors: boolean;
  /** Null unless all four readings are present. */
  validity: DialValidity | null;
}

function validateDial({ setup, texts, captures, unit }: DialEntry, slot: DialSlot): DialValidation {
  const inputs = buildClockFace((position): { value?: number | null; error?: string } => {
    if (setup.input === 'indicators') return { value: captures[slot][position] };
    const text = texts[slot][position];
    return isBlankText(text) ? {} : validateReading(text, 'length', unit, MAX_READING_MM);
  });
  const readings = buildClockFace((position) => inputs[position].value ?? null);
  return {
    readings,
    errors: buildClockFace((position) => inputs[position].error),
    hasErrors: CLOCK_POSITIONS.some((position) => inputs[position].error !== undefined),
    validity: checkDialValidity(readings, setup.resolutionMm),
  };
}

export interface DialEntryValidation {
  dials: DialPair<DialValidation>;
  /** Null while an input has an error, or a dial has too few readings. */
  source: DialSource | null;
}

export function validateDialEntry(entry: DialEntry): DialEntryValidation {
  const dials = buildDialPair((slot) => validateDial(entry, slot));
  const isComplete = DIAL_SLOTS.every((slot) => !dials[slot].hasErrors && hasEnoughReadings(dials[slot].readings));
  const readings = buildDialPair((slot) => dials[slot].readings);
  return { dials, source: isComplete ? { method: entry.method, setup: entry.setup, readings } : null };
}

/** Whether a dial typed in mm reads like a count of divisions: "12" for 0.12 mm. */
export function hasDivisionCounts({ setup, readings }: DialSource, unit: LengthUnit): boolean {
  if (unit !== 'mm' || setup.input !== 'keyboard') return false;
  return DIAL_SLOTS.some((slot) => {
    const values = listClockReadings(readings[slot]).map(({ valueMm }) => valueMm);
    return values.every(Number.isInteger) && Math.max(...values) - Math.min(...values) >= MIN_DIVISION_SWING_MM;
  });
}

/** The two sums of a failed validity check, and its likely cause. */
export function describeValidityFailure(validity: DialValidity, { method, unit, setup }: DialEntry): string {
  const formatSum = (sumMm: number): string => formatDialReading(sumMm, unit, setup.resolutionMm);
  const sums = dialText.formatSums(formatSum(validity.verticalSumMm), formatSum(validity.horizontalSumMm));
  // A captured value cannot have a mistyped sign.
  const suspects = setup.input === 'keyboard' ? validity.suspectPositions : [];
  const positions = suspects.map((position) => dialText.position[position]);
  return `${sums} ${positions.length > 0 ? dialText.formatSuspects(positions) : dialText.invalidCauses[method]}`;
}
