export const distancesText = {
  formatCouplingOutside: (spanLabel: string): string => `Must be less than ${spanLabel}`,
  formatBeyondKitRange: (maxDistance: string): string => `This kit measures across ${maxDistance} at most`,
  diagramLabel: 'Side view of the pump and motor, with the distances to measure',
  hint: 'Measure along the shafts, between the centres of the rods and bolts.',
  dialHint: 'Measure along the shafts, from the plunger tips and the centres of the bolts.',
  typedHint: 'Measure along the shafts, to the centres of the bolts.',
  changedTitle: 'Why did the distances change?',
  changedMessage: 'This job already has a result that used the earlier distances.',
  changedTypo: 'Mistyped: recalculate',
  changedRemount: 'Remounted: measure again',
} as const;
