export { BEAM_KEYS, type BeamKey, computeAlignment, computeBacklashShift, isBacklashTakenUp } from './beamFit';
export { addCovariances, createJointCovariance } from './covariance';
export * from './laserSource';
export { areReadingsConsistent, createReadingsSource, estimateMeanCovariance } from './readingsFit';
export {
  evaluateSinusoid,
  fitSinusoidPair,
  type PairObservation,
  SingularFitError,
  type SinusoidPairFit,
} from './sinusoidFit';
export { propagateUncertainty } from './uncertainty';
export * from './angleRules';
export * from './quality';
export { countSwings } from './series';
export { computeSweepAlignment, createSweepSource, inspectTrace, type SweepAlignment } from './sweepFit';
