import type { Foot, Plane, Support } from '../domain';

export const trainerText = {
  label: 'Simulated machine',
  shaft: 'Your hands: turn the simulated shaft',
  move: {
    vertical: 'Your hands: shim the simulated feet',
    horizontal: 'Your hands: push the simulated feet',
  } satisfies Record<Plane, string>,
  sweep: 'Turn slowly',
  support: {
    front: 'Front',
    rear: 'Rear',
    stationaryFront: 'Pump front',
    stationaryRear: 'Pump rear',
  } satisfies Record<Support, string>,
  foot: {
    frontLeft: 'front left',
    frontRight: 'front right',
    rearLeft: 'rear left',
    rearRight: 'rear right',
  } satisfies Record<Foot, string>,
  loosen: 'Loosen bolt',
  tighten: 'Tighten bolt',
  blocked: { vertical: 'No shims left there', horizontal: 'The feet are against their bolts' } satisfies Record<
    Plane,
    string
  >,
  obstructed: 'The brackets touch an obstruction',
  formatTurn: (angleDeg: number): string =>
    `Turn ${Math.abs(angleDeg)}° ${angleDeg > 0 ? 'clockwise' : 'anticlockwise'}`,
  formatClockPosition: (hour: number): string => `To ${hour}`,
  formatTurnTo: (hour: number): string => `Turn the shaft to ${hour} o’clock`,
  formatStep: (amount: string): string => `Step\n${amount}`,
  formatStepSize: (amount: string): string => `Change step size, now ${amount}`,
  formatFootCaption: (foot: string): string => `Your hands: at the ${foot} foot`,
  formatMove: (support: string, action: string): string => `${support} feet: ${action.toLowerCase()}`,
  formatFootAction: (action: string, foot: string): string => `${action}, ${foot}`,
  formatFeeler: (amount: string): string => `Feeler gauge: ${amount}`,
  formatFitShim: (amount: string): string => `Fit ${amount}`,
} as const;
