import {
  type CorrectionView,
  findClockPosition,
  isNearClockPosition,
  type LiveFault,
  type LiveMode,
  type MoveDirection,
} from '../alignment';
import type { LengthUnit, Plane } from '../domain';
import { formatNumber } from '../units';
import { alignmentText, getSupportLabel } from './alignment';

export const correctText = {
  mode: { live: 'Live', estimate: 'Estimate', held: 'Not live', computed: 'Computed' } satisfies Record<
    LiveMode,
    string
  >,
  nextPlane: 'Next: horizontal',
  previousPlane: 'Back to vertical',
  tightenReminder: 'Tighten every foot bolt before you re-measure.',
  withinLimit: 'Within limit',
} as const;

export interface Guidance {
  title: string;
  message: string;
  /** The clock position that the user is to turn to. */
  positionDeg?: number;
}

const FAULT_GUIDANCE: Record<Exclude<LiveFault, 'turning'>, Guidance> = {
  stale: { title: 'No live values', message: 'Waiting for the instrument.' },
  outOfRange: { title: 'No live values', message: 'A beam is blocked or off its detector.' },
  backlash: { title: 'Match the units', message: 'Take up the backlash until both are at the same angle.' },
  invalid: { title: 'No live values', message: 'Check both indicators.' },
};

const MOVE_MESSAGES: Record<Plane, string> = {
  vertical: 'Shim the feet, then snug the bolts.',
  horizontal: 'Loosen the bolts and push the feet.',
};

const STOP_MESSAGES: Record<Plane, string> = {
  vertical: 'Stop: the feet need no more shims.',
  horizontal: 'Stop. Tighten the bolts, then re-measure.',
};

function describeTurn({ plane, reading }: CorrectionView): Guidance {
  const angleDeg = reading?.angleDeg ?? 0;
  const { positionDeg, rotationDeg } = findClockPosition(angleDeg, plane);
  const rotation = `${Math.abs(rotationDeg)}° ${rotationDeg > 0 ? 'clockwise' : 'anticlockwise'}`;
  return {
    positionDeg,
    title: `Turn to ${positionDeg / 30 || 12} o’clock`,
    message: isNearClockPosition(angleDeg, plane) ? 'Hold the shaft still here.' : `${rotation} for live values.`,
  };
}

/** What the user is to do next. */
export function describeGuidance(view: CorrectionView, isReferenceLost: boolean): Guidance {
  const { plane, mode, reading, status, isWithinTolerance } = view;
  if (mode === 'live') {
    const title = alignmentText.status[status];
    if (status === 'inconclusive') return { title, message: 'Close enough to stop. Re-measure over a wider arc.' };
    return { title, message: (status === 'ok' ? STOP_MESSAGES : MOVE_MESSAGES)[plane] };
  }
  if (!reading) {
    if (isReferenceLost)
      return { title: 'No live values', message: 'The instrument was moved. Re-measure to get them back.' };
    if (mode === 'held') return { title: 'No live values', message: 'Start them again before you move the motor.' };
    if (isWithinTolerance) return { title: 'No move needed', message: 'This plane measured within tolerance.' };
    return { title: 'Make these moves once', message: 'Then tighten the bolts and re-measure.' };
  }
  if (reading.state === 'unavailable' && reading.reason !== 'turning') return FAULT_GUIDANCE[reading.reason];
  if (mode === 'held' && isWithinTolerance && plane === 'vertical') {
    return { title: 'No more shims', message: 'The vertical is held. Go on with Next.' };
  }
  const turn = describeTurn(view);
  if (mode !== 'estimate') return turn;
  if (isWithinTolerance)
    return { title: 'Stop and check', message: 'The estimate is close. Tighten the bolts and re-measure.' };
  return { ...turn, message: `${turn.message} If it cannot, use the estimate and re-measure.` };
}

const SPOKEN_UNITS: Record<LengthUnit, string> = { mm: 'millimetres', mil: 'mils' };
const SPOKEN_ACTIONS: Record<MoveDirection, string> = {
  up: 'add',
  down: 'remove',
  left: 'left',
  right: 'right',
  none: 'no change',
};

/** The hands-free announcement. Only live values are ever called "in tolerance". */
export function describeSpeech(view: CorrectionView, unit: LengthUnit): string {
  const { mode, moves, status, reading } = view;
  if (status === 'ok') return `${alignmentText.status.ok}. Stop.`;
  if (view.isWithinTolerance && (mode === 'live' || mode === 'estimate')) return 'Stop, and re-measure to check.';
  if (view.isWithinTolerance || mode === 'held' || (mode === 'computed' && reading)) {
    return `${describeGuidance(view, false).title}.`;
  }
  const supports = moves.map(({ support }) => support);
  const sentences = moves.map(({ support, move: { direction, amountMm } }) => {
    const amount = direction === 'none' ? '' : ` ${formatNumber(amountMm, 'length', unit)} ${SPOKEN_UNITS[unit]}`;
    return `${getSupportLabel(support, supports)}, ${SPOKEN_ACTIONS[direction]}${amount}.`;
  });
  return [...(mode === 'live' ? [] : [`${correctText.mode[mode]}.`]), ...sentences].join(' ');
}
