import type { RunDifference } from '../alignment';
import { assessMeasurement, type MeasurementAssessment } from '../capture/measurementAssessment';
import type { AlignmentSession, CouplingKey, Instrument, LengthUnit, Measurement, SweepWarning } from '../domain';
import type { ReportRow } from '../report/reportSection';
import { formatQuantity, formatUncertainty, getUnitLabel } from '../units';
import { alignmentText, getCouplingQuantity } from './alignment';

const VALUE_NAMES: Record<CouplingKey, string> = {
  vOffsetMm: 'vertical offset',
  vAngle: 'vertical angularity',
  hOffsetMm: 'horizontal offset',
  hAngle: 'horizontal angularity',
};

const MECHANICAL_CAUSES = [
  'A loose or bumped bracket',
  'Coupling backlash: always turn the same way',
  'Loose foot bolts or worn bearings',
];
const STICKING_PLUNGER = 'A sticking plunger, or dirt on the hub';

export const qualityText = {
  verdict: {
    good: 'Reliable measurement',
    rough: 'Usable measurement',
    unconfirmed: 'Unconfirmed measurement',
    tooClose: alignmentText.tooCloseToCall,
    tooUncertain: 'Uncertain measurement',
    sagMissing: 'Sag not allowed for',
    validityFailed: 'Readings do not add up',
    unrated: 'Accuracy not known',
  } satisfies Record<MeasurementAssessment['verdict'], string>,
  sweepWarning: {
    bracketSlip: 'A bracket slipped.',
    shortArc: 'The arc was too short.',
    backlash: 'Values affected by backlash were left out.',
    reversal: 'The shaft was turned both ways.',
    gap: 'Part of the turn gave no values.',
    outliers: 'Disturbed values were left out.',
  } satisfies Record<SweepWarning, string>,
  likelyCauses: {
    laser: [...MECHANICAL_CAUSES, 'Vibration, or hot air in the beams', 'A short turn: use 90° or more'],
    reverseDial: [...MECHANICAL_CAUSES, STICKING_PLUNGER],
    rimFace: [...MECHANICAL_CAUSES, STICKING_PLUNGER, 'Axial float: hold the shafts against one stop'],
    typed: ['A mistyped value or direction', ...MECHANICAL_CAUSES],
  } satisfies Record<Instrument, string[]>,
  likelyCausesTitle: 'Likely causes',
  repeats: 'The result repeats',
  repeatsDetail: 'The last two runs agree within half the tolerance.',
  doesNotRepeat: 'The result does not repeat',
  declareMove: 'I moved the machine',
  addReading: 'Add a reading',
  widerSweep: 'A slower sweep through a wider arc narrows the ±.',
  qualityLabel: 'Quality',
  repeatabilityLabel: 'Repeatability',
  sweepNotesLabel: 'Sweep',
  formatAddReading: (angleDeg: number): string => `Add a reading at ${angleDeg}°`,
} as const;

function joinNames(names: readonly string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

/** One sentence that gives the reason for the verdict. */
export function explainVerdict(
  { verdict, undecidedKeys, footHalfWidthMm }: MeasurementAssessment,
  unit: LengthUnit,
): string {
  const names = joinNames(undecidedKeys.map((key) => VALUE_NAMES[key]));
  const footHalfWidth = `${formatUncertainty(footHalfWidthMm, 'length', unit)} ${getUnitLabel('length', unit)}`;
  switch (verdict) {
    case 'good':
      return `Foot values are good to ${footHalfWidth}.`;
    case 'rough':
      return `Foot values are only good to ${footHalfWidth}.`;
    case 'unconfirmed':
      return 'The run before it gave a different result.';
    case 'tooClose':
      return `The ${names} could be on either side of the limit.`;
    case 'tooUncertain':
      return `The ± on the ${names} is wider than the tolerance.`;
    case 'sagMissing':
      return 'No bracket sag was entered, so the vertical values can be out by more than their ±.';
    case 'validityFailed':
      return 'The dial readings failed the validity check.';
    case 'unrated':
      return 'These values were entered without a ±.';
  }
}

export function describeRunDifferences([worst]: readonly RunDifference[], unit: LengthUnit): string {
  if (!worst) return qualityText.repeatsDetail;
  const spread = formatQuantity(worst.spread, getCouplingQuantity(worst.key), unit);
  return `The last two runs differ by more than half the tolerance, most in ${VALUE_NAMES[worst.key]}: ${spread}.`;
}

/** Empty unless `measurement` is a sweep with warnings. */
export function describeSweepWarnings({ source }: Measurement): string {
  return source.method === 'laserSweep'
    ? source.warnings.map((warning) => qualityText.sweepWarning[warning]).join(' ')
    : '';
}

/** The report's rows on one of `session.measurements`. */
export function describeMeasurementQuality(
  session: AlignmentSession,
  measurement: Measurement,
  unit: LengthUnit,
): ReportRow[] {
  const assessment = assessMeasurement(session, measurement);
  const { verdict, runDifferences } = assessment;
  return [
    { label: qualityText.qualityLabel, value: `${qualityText.verdict[verdict]}. ${explainVerdict(assessment, unit)}` },
    {
      label: qualityText.repeatabilityLabel,
      value: runDifferences ? describeRunDifferences(runDifferences, unit) : '',
    },
    { label: qualityText.sweepNotesLabel, value: describeSweepWarnings(measurement) },
  ].filter(({ value }) => value !== '');
}
