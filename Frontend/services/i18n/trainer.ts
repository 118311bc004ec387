import type { Foot, Support } from '../domain';

export const trainerText = {
  label: 'Simulated machine',
  shaft: 'Turn the simulated shaft',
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
  motor: 'Motor',
  pump: 'Pump',
  loosen: 'Loosen bolt',
  tighten: 'Tighten bolt',
  noShimsLeft: 'No shims left there',
  boltBound: 'The feet are against their bolts',
  obstructed: 'The brackets touch an obstruction',
  formatTurn: (angleDeg: number): string =>
    `Turn ${Math.abs(angleDeg)}° ${angleDeg > 0 ? 'clockwise' : 'anticlockwise'}`,
  formatClockPosition: (hour: number): string => `To ${hour} o’clock`,
  formatTurnTo: (hour: number): string => `Turn the shaft to ${hour} o’clock`,
  formatStep: (amount: string): string => `Step ${amount}`,
  formatStepSize: (amount: string): string => `Change step size, now ${amount}`,
  formatMachineChoice: (machine: string): string => `Change machine, now ${machine}`,
  formatMove: (support: string, action: string): string => `${support} feet: ${action.toLowerCase()}`,
  formatFootAction: (action: string, foot: string): string => `${action}, ${foot}`,
  formatFeeler: (amount: string): string => `Feeler gauge: ${amount}`,
  formatFitShim: (amount: string): string => `Fit ${amount}`,
} as const;
