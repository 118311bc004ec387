import type { CouplingKey, LengthUnit } from '../domain';
import type { Movement, Trend, ValueChange } from '../machines/machineHistory';
import { formatQuantity } from '../units';
import { getCouplingQuantity } from './alignment';
import { formatCount } from './counts';

export const historyText = {
  title: 'History',
  emptyTitle: 'No reports yet',
  emptyMessage: 'Each finished job adds its report here.',
  driftTitle: 'This machine keeps drifting',
  previousValue: 'Previous value',
  nextValue: 'Next value',
  unfinished: 'Unfinished job',
  abandoned: 'Abandoned job',
  liveBaseline: 'The earlier job was not re-measured.',
  formatOpenReport: (date: string, status: string): string => `Report of ${date}, ${status}`,
  formatChartLabel: (valueName: string, jobCount: number): string =>
    `${valueName} as found and as left at the last ${jobCount} jobs`,
} as const;

const CHANGE_WORDS: Record<CouplingKey, { subject: string; positive: string; negative: string }> = {
  vOffsetMm: { subject: 'Motor moved', positive: 'up', negative: 'down' },
  hOffsetMm: { subject: 'Motor moved', positive: 'right', negative: 'left' },
  vAngle: { subject: 'Rear tilted', positive: 'up', negative: 'down' },
  hAngle: { subject: 'Rear swung', positive: 'right', negative: 'left' },
};

function describeDirection({ key, change }: ValueChange): string {
  const { subject, positive, negative } = CHANGE_WORDS[key];
  return `${subject} ${change > 0 ? positive : negative}`;
}

/** "Motor moved down 0.21 mm". */
export function describeValueChange(valueChange: ValueChange, unit: LengthUnit): string {
  const amount = formatQuantity(Math.abs(valueChange.change), getCouplingQuantity(valueChange.key), unit);
  return `${describeDirection(valueChange)} ${amount}`;
}

export function describeMovement({ dayCount, changes, isDrift }: Movement): string {
  const period = dayCount === 0 ? 'within a day' : `in ${formatCount(dayCount, 'day')}`;
  if (isDrift) return `Drifted out of tolerance ${period}`;
  return changes.length > 0 ? `Moved ${period}` : `No clear movement ${period}`;
}

export function describeDrift({ count, comparisonCount, commonChange }: NonNullable<Trend['drift']>): string {
  const frequency =
    count === comparisonCount ? `${count} times in a row` : `${count} of the last ${comparisonCount} times`;
  return [
    `Drifted out of tolerance ${frequency}.`,
    commonChange && `Each time the ${describeDirection(commonChange).toLowerCase()} relative to the pump.`,
    'Check the base, soft foot and pipe strain.',
  ]
    .filter(Boolean)
    .join(' ');
}
