export const diagramText = {
  distances: 'Pump and motor with the distances to measure',
  left: 'Left',
  right: 'Right',
  viewer: 'You stand here',
  toleranceBand: 'Tolerance',
  formatHighlighted: (distanceLabel: string): string => `Pump and motor, highlighting ${distanceLabel}`,
  formatMachine: (instrumentName: string): string => `Pump and motor: ${instrumentName}`,
} as const;
