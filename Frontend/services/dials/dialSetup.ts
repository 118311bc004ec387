import {
  type AlignmentSession,
  areDistancesEqual,
  DEFAULT_DIAL_MOUNTING,
  DIAL_ROLES,
  DIAL_SLOTS,
  type DialMethod,
  type DialRole,
  type DialSetup,
  type DialSlot,
  type DirectedText,
  type LengthUnit,
  MM_PER_MIL,
} from '../domain';
import type { QuantityValidation } from '../forms/quantitySchema';
import { dialText } from '../i18n/dials';
import { formatInputText } from '../units';
import { formatSetupLength } from './dialFormatting';
import { isBlankText, validateDirectedText, validateReading } from './readingInput';

/** The smallest divisions on offer; the first of each unit is the default. */
const RESOLUTIONS_MM = {
  mm: [0.01, 0.002, 0.001],
  mil: [MM_PER_MIL, 0.5 * MM_PER_MIL, 0.1 * MM_PER_MIL],
} as const satisfies Record<LengthUnit, readonly number[]>;

const MAX_SAG_MM = 2;
const NO_SAG = { first: null, second: null };

/** The resolutions of `unit`, and `selectedMm` if it was chosen in the other unit. */
export function listResolutions(unit: LengthUnit, selectedMm: number): number[] {
  return [...new Set([...RESOLUTIONS_MM[unit], selectedMm])];
}

/** Whether the session's last measurement had its present method and distances, and so the same bracket spans. */
export function hasMeasuredSpans({ measurements, distances }: AlignmentSession): boolean {
  const measured = measurements.at(-1)?.distances;
  return Boolean(measured && distances && areDistancesEqual(measured, distances));
}

/** The setup of the session's last measurement by `method`, or the default one. A new span needs a new sag. */
export function getInitialDialSetup(session: AlignmentSession, method: DialMethod, unit: LengthUnit): DialSetup {
  const source = session.measurements.at(-1)?.source;
  if (source?.method === method) {
    const sagMm = hasMeasuredSpans(session) ? source.setup.sagMm : NO_SAG;
    // Remounted indicators may have changed places; choosing them again starts a new assignment.
    return { ...source.setup, sagMm, input: session.isReferenceLost ? 'keyboard' : source.setup.input };
  }
  return {
    ...DEFAULT_DIAL_MOUNTING,
    resolutionMm: RESOLUTIONS_MM[unit][0],
    sagMm: NO_SAG,
    input: 'keyboard',
  };
}

/** Whether a dial on a rim has no sag entered. Face sag is often too small to read, so it is optional. */
export function isSagMissing(method: DialMethod, { sagMm }: DialSetup): boolean {
  return DIAL_SLOTS.some((slot) => sagMm[slot] === null && DIAL_ROLES[method][slot] !== 'faceDial');
}

/** The input for `sagMm`; its direction is that of the sag test's reading, which is `-sagMm`. */
export function formatSagInput(sagMm: number | null, unit: LengthUnit): DirectedText {
  const text = formatInputText(sagMm && Math.abs(sagMm), 'length', unit);
  if (!sagMm) return { text, direction: null };
  return { text, direction: sagMm > 0 ? 'negative' : 'positive' };
}

/** Parses a sag test's reading into `sagMm`; blank gives null. On a rim it is always minus, so either sign is accepted. */
export function validateSag(input: DirectedText, role: DialRole, unit: LengthUnit): QuantityValidation | null {
  if (isBlankText(input.text)) return null;
  const reading = validateReading(input.text, 'length', unit, MAX_SAG_MM);
  if (reading.error !== undefined) return reading;
  const isStatedMinus = reading.value <= 0 && input.direction !== 'positive';
  if (role !== 'faceDial' || isStatedMinus) return { value: Math.abs(reading.value) };
  const { value, error } = validateDirectedText(input, 'length', unit, MAX_SAG_MM);
  return error === undefined ? { value: 0 - value } : { error };
}

/** Where the dial in `slot` touches, including the option that sets the sign of a face reading. */
export function describeDialContact(method: DialMethod, slot: DialSlot, setup: DialSetup): string {
  const role = DIAL_ROLES[method][slot];
  return role === 'faceDial' ? dialText.faceContact[setup.faceSide] : dialText.contact[role];
}

/** Every option that enters the result, in one line. */
export function summarizeDialSetup(method: DialMethod, setup: DialSetup, unit: LengthUnit): string {
  const sags = DIAL_SLOTS.map((slot) => formatSetupLength(Math.abs(setup.sagMm[slot] ?? 0), unit));
  return [
    dialText.formatMounting(dialText.mounting[setup.mounting]),
    ...(method === 'rimFace' ? [dialText.formatFaceSide(dialText.faceSide[setup.faceSide])] : []),
    isSagMissing(method, setup) ? dialText.sagMissing : dialText.formatSag(sags),
    dialText.formatDivision(formatSetupLength(setup.resolutionMm, unit)),
  ].join(' · ');
}
