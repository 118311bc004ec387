export * from './supports';
export * from './targets';
