import { checkDialValidity, createDialModel } from '../alignment';
import {
  buildDialPair,
  CLOCK_POSITIONS,
  type ClockReadings,
  COUPLING_KEYS,
  type CouplingValues,
  DIAL_SLOTS,
  type DialPair,
  type DialSlot,
  type DialSource,
  EPSILON_MM,
  type LengthUnit,
  listClockReadings,
  type Measurement,
} from '../domain';
import { alignmentText, describeCouplingValue } from '../i18n/alignment';
import { dialReportText, dialText, typedText } from '../i18n/dials';
import type { ReportSection, ReportTable } from '../report/reportSection';
import { formatDistance, getUnitLabel, roundToDisplay } from '../units';
import { formatDialReading, formatSetupLength, getDialName } from './dialFormatting';
import { type DialMeasurement, isDialMeasurement } from './dialMeasurement';
import { describeDialContact } from './dialSetup';

/** A heading, and for each dial a reading in mm or a text. */
export type DialRow = readonly [heading: string, getCell: (slot: DialSlot) => number | string];

/** A table with one column for each dial. */
export function tabulateDials(
  { method, setup }: Pick<DialSource, 'method' | 'setup'>,
  unit: LengthUnit,
  rows: readonly DialRow[],
): ReportTable {
  const formatCell = (cell: number | string): string =>
    typeof cell === 'string' ? cell : formatDialReading(cell, unit, setup.resolutionMm);
  const getHeading = (slot: DialSlot): string =>
    dialText.formatColumn(getDialName(method, slot), getUnitLabel('length', unit));
  return {
    columns: [dialText.readingColumn, ...DIAL_SLOTS.map(getHeading)],
    rows: rows.map(([heading, getCell]) => [heading, ...DIAL_SLOTS.map(getCell).map(formatCell)]),
  };
}

export function listReadingRows(readings: DialPair<ClockReadings>): DialRow[] {
  return CLOCK_POSITIONS.map((position) => [
    dialText.position[position],
    (slot) => readings[slot][position] ?? dialReportText.notRead,
  ]);
}

/** What the dials will read with the machine at `pose`, after zeroing both with the first dial at 12 o'clock. */
export function tabulateExpectedReadings(
  { source, distances }: DialMeasurement,
  pose: CouplingValues,
  unit: LengthUnit,
): ReportTable {
  return tabulateDials(source, unit, listReadingRows(createDialModel(source, distances).predictZeroedReadings(pose)));
}

function describeDialSource(source: DialSource, unit: LengthUnit): ReportSection {
  const { method, setup, readings } = source;
  const validities = buildDialPair((slot) => checkDialValidity(readings[slot], setup.resolutionMm));
  const describeValidity = (slot: DialSlot): string => {
    const validity = validities[slot];
    if (!validity) return dialReportText.validityUnchecked;
    return dialReportText.formatValidity(validity.isValid, formatSetupLength(validity.residualMm, unit));
  };
  const getSagReading = (slot: DialSlot): number | string => {
    const sagMm = setup.sagMm[slot];
    return sagMm === null ? dialReportText.sagNotEntered : -sagMm;
  };
  // Readings estimated between two divisions are printed with the decimal that was typed.
  const hasFineReadings = DIAL_SLOTS.flatMap((slot) => listClockReadings(readings[slot])).some(
    ({ valueMm }) => Math.abs(valueMm - roundToDisplay(valueMm, 'length', unit)) > EPSILON_MM,
  );
  return {
    title: alignmentText.instrument[method],
    table: tabulateDials({ method, setup: hasFineReadings ? { ...setup, resolutionMm: EPSILON_MM } : setup }, unit, [
      ...listReadingRows(readings),
      [dialText.sag, getSagReading],
      [dialReportText.validityLabel, describeValidity],
    ]),
    rows: [
      ...DIAL_SLOTS.map((slot) => ({
        label: getDialName(method, slot),
        value: dialReportText.formatContact(describeDialContact(method, slot, setup)),
      })),
      { label: dialText.mountingTitle, value: dialText.mounting[setup.mounting] },
      { label: dialText.resolution, value: formatSetupLength(setup.resolutionMm, unit) },
      { label: dialReportText.inputLabel, value: dialReportText.input[setup.input] },
    ],
    notes: [
      ...(DIAL_SLOTS.some((slot) => validities[slot]?.isValid === false) ? [dialReportText.invalidNote] : []),
      dialReportText.conventionNote,
    ],
  };
}

/** The report's section on a dial measurement or on typed results. */
export function describeManualMeasurement(measurement: Measurement, unit: LengthUnit): ReportSection {
  if (isDialMeasurement(measurement)) return describeDialSource(measurement.source, unit);
  const { source, values } = measurement;
  const gapDiameterMm = source.method === 'typed' && source.gapDiameterMm;
  return {
    title: alignmentText.instrument.typed,
    rows: [
      ...COUPLING_KEYS.map((key) => ({
        label: alignmentText.couplingValue[key],
        value: describeCouplingValue(key, values[key], unit),
      })),
      ...(gapDiameterMm ? [{ label: typedText.gapDiameter, value: formatDistance(gapDiameterMm, unit) }] : []),
    ],
    notes: [dialReportText.typedNote],
  };
}
