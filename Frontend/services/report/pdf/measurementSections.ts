import { describeManualMeasurement } from '../../dials/readingTables';
import { COUPLING_KEYS, type LengthUnit, type Measurement, type Reading, type ReportSnapshot } from '../../domain';
import { alignmentText, describeSign, getCouplingQuantity } from '../../i18n/alignment';
import { formatShaftAngle } from '../../i18n/measure';
import { describeMeasurementQuality } from '../../i18n/measurementQuality';
import { pdfText } from '../../i18n/reportPdf';
import { findAsFoundMeasurement } from '../../session/sessionResults';
import { formatNumber, getUnitLabel } from '../../units';
import { describeDistances } from '../jobDescription';
import { formatReportDateTime } from '../reportDates';
import type { ReportSection, ReportTable } from '../reportSection';

function describeReadings(readings: readonly Reading[], unit: LengthUnit): ReportTable {
  const beamColumns = ['S', 'M'].map((role) => pdfText.formatBeamColumn(role, getUnitLabel('length', unit)));
  return {
    columns: [pdfText.reading, pdfText.angle, ...beamColumns],
    rows: readings.map(({ index, angleDeg, sMm, mMm }) => [
      String(index),
      formatShaftAngle(angleDeg),
      ...[sMm, mMm].map((valueMm) => formatNumber(valueMm, 'length', unit, { extraDecimalCount: 1, isSigned: true })),
    ]),
  };
}

/** What the instrument gave. `title` is the name of the method. */
function describeMethod(measurement: Measurement, unit: LengthUnit): ReportSection {
  const { source } = measurement;
  switch (source.method) {
    case 'laserReadings':
      return {
        title: pdfText.formatLaserReadings(source.readings.length),
        table: describeReadings(source.readings, unit),
        notes: [pdfText.readingsNote],
      };
    case 'laserSweep':
      return {
        title: pdfText.laserSweep,
        rows: [
          { label: pdfText.arc, value: `${Math.round(source.arcDeg)}°` },
          { label: pdfText.sampleCount, value: String(source.sampleCount) },
        ],
      };
    default:
      return describeManualMeasurement(measurement, unit);
  }
}

function describeMeasurement(title: string, measurement: Measurement, snapshot: ReportSnapshot): ReportSection {
  const { session, lengthUnit, utcOffsetMinutes } = snapshot;
  const method = describeMethod(measurement, lengthUnit);
  const rows = [
    { label: pdfText.method, value: method.title },
    { label: pdfText.takenAt, value: formatReportDateTime(measurement.takenAt, utcOffsetMinutes) },
    ...describeDistances(measurement.distances, lengthUnit),
    ...(method.rows ?? []),
    ...describeMeasurementQuality(session, measurement, lengthUnit),
  ];
  return { ...method, title, rows };
}

/** The measurements behind the as-found and as-left values, each with its own distances. */
export function describeMeasurements(snapshot: ReportSnapshot): ReportSection[] {
  const { session, outcome, lengthUnit } = snapshot;
  const asFound = findAsFoundMeasurement(session);
  const last = session.measurements.at(-1);
  if (!asFound || !last) {
    return session.distances
      ? [{ title: pdfText.distancesTitle, rows: describeDistances(session.distances, lengthUnit) }]
      : [];
  }
  const lastTitle = outcome?.asLeftBasis === 'remeasured' ? pdfText.asLeftMeasurement : pdfText.lastMeasurement;
  return [
    describeMeasurement(pdfText.asFoundMeasurement, asFound, snapshot),
    ...(last === asFound ? [] : [describeMeasurement(lastTitle, last, snapshot)]),
  ];
}

/** Every measurement in order. Returns null when `describeMeasurements` already covers them all. */
export function describeMeasurementHistory({
  session,
  lengthUnit,
  utcOffsetMinutes,
}: ReportSnapshot): ReportSection | null {
  const { measurements } = session;
  const described = [findAsFoundMeasurement(session), measurements.at(-1)];
  if (measurements.every((measurement) => described.includes(measurement))) return null;
  const rows = measurements.map(({ correctionCount, takenAt, values }, index) => {
    const stage = correctionCount === 0 ? alignmentText.asFound : pdfText.formatCorrectionStage(correctionCount);
    return [
      measurements[index - 1]?.correctionCount === correctionCount ? pdfText.formatRepeat(stage) : stage,
      formatReportDateTime(takenAt, utcOffsetMinutes),
      ...COUPLING_KEYS.map((key) => {
        const magnitude = formatNumber(Math.abs(values[key]), getCouplingQuantity(key), lengthUnit);
        return `${magnitude} ${describeSign(key, values[key], lengthUnit).toLowerCase()}`;
      }),
    ];
  });
  return {
    title: pdfText.historyTitle,
    table: { columns: ['', pdfText.takenAt, ...COUPLING_KEYS.map((key) => alignmentText.couplingValue[key])], rows },
    notes: [pdfText.formatHistoryNote(getUnitLabel('length', lengthUnit), getUnitLabel('angularity', lengthUnit))],
  };
}
