export * from './limitTracking';
export * from './lockedFeet';
export * from './moveCheck';
export * from './planner';
export { replaceShims } from './shimChanges';
export { selectShimPack, sortShims, sumShims } from './shimPacks';
export * from './softFoot';
export * from './supports';
export * from './targets';
