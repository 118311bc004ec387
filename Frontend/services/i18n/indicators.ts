import type { IndicatorProblem } from '../indicators/IndicatorLink';

function formatModeProblem(mode: string): (dial: string) => string {
  return (dial) => `The ${dial} is in ${mode} mode. Switch it to normal measuring.`;
}

export const indicatorText = {
  connectTitle: 'Connect two indicators',
  connectHint: 'Turn on Bluetooth on both Sylvac indicators, then tap each one.',
  searching: 'Searching for indicators…',
  noneFoundTitle: 'No indicators found',
  oneFoundTitle: 'Only one indicator found',
  noneFoundMessage:
    'Wake them, check that their Bluetooth sign blinks, and disconnect them from any other device. You can also type the readings.',
  searchAgain: 'Search again',
  assignAgain: 'Change indicators',
  reconnectForLive: 'Connect indicators for live values',
  noValue: 'No value',
  captured: 'Reading taken',
  captureHint: 'Or press the data button on an indicator.',
  settling: 'Hold the shafts still.',
  unsteady: 'The readings were still changing. Try again.',
  zeroHint: 'Do not zero the indicators between positions.',
  captureAnyway: 'They are turned: take reading',
  unturnedTitle: 'Were the shafts turned?',
  disturbedTitle: 'Was an indicator zeroed or remounted?',
  restartCaptures: 'Yes: start again',
  keepCaptures: 'No: continue',
  onlyMachineMoved: 'Only the machine moved',
  remeasure: 'Zeroed or remounted: measure again',
  stopLive: 'Stop live values',
  stop: 'Stop',
  problem: {
    unassigned: (dial) => `The ${dial} is not assigned.`,
    disconnected: (dial) => `The ${dial} is not connected.`,
    stale: (dial) => `The ${dial} is not answering. Move closer, or wake it.`,
    invalidValue: (dial) => `The ${dial} has no valid value. Check its display and its plunger.`,
    minimumMode: formatModeProblem('minimum'),
    maximumMode: formatModeProblem('maximum'),
    tirMode: formatModeProblem('TIR'),
  } satisfies Record<IndicatorProblem, (dial: string) => string>,
  disturbance: {
    zeroed: (dial: string): string => `The ${dial} jumped to exactly 0.`,
    changedOffline: (dial: string): string => `The ${dial} came back with a different value.`,
    shifted: (dial: string): string => `The ${dial} changed while the other one stood still.`,
  },
  formatPressPlunger: (dial: string): string => `Press the plunger of the ${dial}`,
  formatPositionQuestion: (dial: string): string => `Position of the ${dial}, seen from behind the motor`,
  formatAssignHint: (contact: string): string =>
    `That is the one ${contact}. Push its plunger in by about 1 mm (40 mil), then let it back onto the hub.`,
  formatRefusal: (reason: string): string => `No reading taken. ${reason}`,
  formatCaptureAt: (position: string): string => `Take reading at ${position}`,
  formatSameReadings: (position: string): string => `Both indicators read what they did at ${position}.`,
  formatLiveHint: (dial: string): string =>
    `For live values, turn the shafts and say where the ${dial} is, seen from behind the motor.`,
  formatStartLive: (hour: string): string => `Go live at ${hour}`,
  formatLiveAt: (position: string): string => `Live at ${position}. Do not turn the shafts.`,
  formatChanged: (dial: string, amount: string, position: string): string =>
    `The ${dial} is ${amount} from its last reading at ${position}.`,
  formatTurnTo: (dial: string, position: string): string => `Turn the ${dial} to ${position} for live values.`,
  formatLiveCondition: (dial: string, position: string): string =>
    `Live values hold only with the ${dial} at ${position}, and neither indicator zeroed or remounted.`,
} as const;
