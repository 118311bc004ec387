import type { Instrument } from '../domain';

const DIAL_HINT = 'Measure along the shafts, from the plunger tips and the centres of the bolts.';

export const distancesText = {
  formatCouplingOutside: (spanLabel: string): string => `Must be less than ${spanLabel}`,
  formatBeyondKitRange: (maxDistance: string): string => `This kit measures across ${maxDistance} at most`,
  hint: {
    laser: 'Measure along the shafts, between the centres of the rods and bolts.',
    reverseDial: DIAL_HINT,
    rimFace: DIAL_HINT,
    typed: 'Measure along the shafts, to the centres of the bolts.',
  } satisfies Record<Instrument, string>,
  changedTitle: 'Why did the distances change?',
  changedMessage: 'This job already has readings taken with the earlier distances.',
  changedTypo: 'Mistyped: recalculate',
  changedRemount: 'Remounted: measure again',
} as const;
