export * from './clockPositions';
export * from './validity';
