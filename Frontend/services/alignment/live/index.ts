export * from './correctionView';
export * from './liveReading';
export * from './poseTracker';
