export * from './clockPositions';
export * from './dialAlignment';
export * from './dialModel';
export * from './validity';
