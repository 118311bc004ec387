import { MIN_SPACING_DEG, MIN_SPAN_DEG, normalizeAngle, roundAngle } from '../alignment';
import { type CaptureBlocker, getSectorArc, MAX_UNIT_DIFFERENCE_DEG } from '../capture/captureRules';
import { type CaptureContext, type CaptureTask, findCaptureBlocker, type Refusal } from '../capture/captureTasks';
import type { WindowSnapshot, WindowState } from '../capture/sampleWindow';
import { MIN_READING_COUNT } from '../domain';

/** Rotation between readings below which the screen suggests turning further. */
const RECOMMENDED_SPACING_DEG = 45;

/** "40.0°", from 0.0° to 359.9°. */
export function formatShaftAngle(angleDeg: number): string {
  return `${normalizeAngle(roundAngle(angleDeg)).toFixed(1)}°`;
}

export const measureText = {
  windowState: {
    disconnected: 'Paused until both units are connected.',
    stale: 'Waiting for values from both units.',
    outOfRange: 'Paused: check the laser beams.',
    turning: 'Stop turning and let go of the shaft.',
    settling: 'Hold still while the values settle.',
    averaging: 'Averaging out vibration. Hold still.',
    drifting: 'The values are still changing. Let go of the shaft and brackets.',
    vibrating: 'Too much vibration. Lower the units on their rods, or stop the machine nearby.',
    stable: 'Steady.',
  } satisfies Record<WindowState, string>,
  steadyAtStart: 'Steady. Start with the backlash taken up in the direction you will turn.',
  steadyAtNarrowAngle: 'Steady. A wider turn is more accurate.',
  sweepTurning: 'Turn as far as you can, then let go.',
  sweepReady: 'Finish, or turn further.',
  refused: 'No result: see the reason above.',
  refusal: {
    bracketSlip: {
      title: 'A bracket slipped',
      message:
        'A beam shifted while you measured, so the result would be wrong. Tighten both brackets, then measure again.',
    },
    readingsDisagree: {
      title: 'The readings do not agree',
      message: 'Something moved between them. Tighten both brackets and the foot bolts, then measure again.',
    },
    narrowSpread: {
      title: 'The angles are too close together',
      message: 'Measure again with a wider spread. In a sweep, turn slowly and keep both beams on their detectors.',
    },
  } satisfies Record<Refusal, { title: string; message: string }>,
  method: 'Method',
  threeReadings: '3 readings',
  sweep: 'Sweep',
  startSweep: 'Start sweep',
  finishSweep: 'Finish sweep',
  measureAgain: 'Measure again',
  startOver: 'Start over',
  startOverTitle: 'Discard these readings?',
  startOverMessage: 'The measurement starts again from the beginning.',
  handsFree: 'Hands-free',
  handsFreeHint: 'Auto readings, spoken moves',
  shaftAngle: 'Shaft angle',
  beam: { sMm: 'S beam', mMm: 'M beam' },
  noValue: '—',
  viewpoint: 'Seen from behind the motor',
  sectorLegend: {
    reading: 'Blue: take the reading here',
    sweepStart: 'Blue: the arc swept',
    sweepEnd: 'Blue: the arc swept',
  } satisfies Record<CaptureTask, string>,
  averagingProgress: 'Averaging',
  formatTakeReading: (index: number): string => `Take reading ${index}`,
  formatReadingTaken: (index: number, angleDeg: number): string =>
    `Reading ${index} taken at ${formatShaftAngle(angleDeg)}`,
  formatSuggestion: (angleDeg: number): string => `Turn to ${angleDeg}°, or as near as the shaft goes.`,
  formatSweepProgress: (arcDeg: number): string => `Swept ${Math.floor(arcDeg)}°.`,
  dialLabel: 'Position of the units on the shaft, seen from behind the motor',
} as const;

function describeBlocker(blocker: CaptureBlocker): string {
  switch (blocker.reason) {
    case 'spacing':
      return `Turn ${MIN_SPACING_DEG}° or more from reading ${blocker.readingIndex}. A quarter turn is best.`;
    case 'span': {
      const direction = blocker.remainingDeg > 0 ? 'clockwise' : 'anticlockwise';
      return `Turn ${Math.abs(blocker.remainingDeg)}° or more ${direction}, to span ${MIN_SPAN_DEG}°.`;
    }
    case 'sweepArc':
      return `${measureText.formatSweepProgress(blocker.arcDeg)} Turn the shaft slowly one way, through ${MIN_SPAN_DEG}° or more.`;
    case 'unitsApart':
      return `The units are ${formatShaftAngle(blocker.differenceDeg)} apart. Turn one bracket on its shaft until they are within ${MAX_UNIT_DIFFERENCE_DEG}°.`;
    case 'backlash':
      return `Backlash: units ${formatShaftAngle(blocker.differenceDeg)} apart. Ease one shaft round to make that ${formatShaftAngle(blocker.referenceDeg)}.`;
    default:
      return measureText.windowState[blocker.reason];
  }
}

export function getCaptureLabel({ task, readings }: CaptureContext): string {
  if (task === 'reading') return measureText.formatTakeReading(readings.length + 1);
  return task === 'sweepStart' ? measureText.startSweep : measureText.finishSweep;
}

/** The line above the capture button: why it is disabled, or that it is ready. */
export function describeCaptureState(context: CaptureContext, snapshot: WindowSnapshot): string {
  const { task, readings, trace } = context;
  const blocker = findCaptureBlocker(context, snapshot);
  if (task === 'sweepEnd' && (!blocker || blocker.reason === 'turning')) {
    return `${measureText.formatSweepProgress(getSectorArc(trace.getSweptSector()))} ${blocker ? measureText.sweepTurning : measureText.sweepReady}`;
  }
  if (blocker) return describeBlocker(blocker);
  if (readings.length === 0) return measureText.steadyAtStart;
  const isNarrow =
    readings.length < MIN_READING_COUNT &&
    Math.round(Math.abs(trace.getRotationDeg())) < RECOMMENDED_SPACING_DEG * readings.length;
  return isNarrow ? measureText.steadyAtNarrowAngle : measureText.windowState.stable;
}
