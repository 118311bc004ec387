import type { AlignmentStatus, Plane } from '../domain';

export const resultsText = {
  advice: {
    ok: 'The feet need no further move.',
    warn: 'Within twice the tolerance. Correct it before start-up.',
    fail: 'Correct it before start-up.',
    inconclusive: 'Measure again.',
  } satisfies Record<AlignmentStatus, string>,
  moveTitle: { vertical: 'Shims', horizontal: 'Side moves' } satisfies Record<Plane, string>,
  outdatedTitle: 'Measured before correcting',
  outdatedMessage: 'Re-measure if the motor has moved.',
  cancelCorrection: 'I did not move the machine',
  deviationTitle: 'Deviation from the cold target',
  correct: 'Correct',
  remeasure: 'Re-measure',
  distances: 'Distances',
  formatLimit: (limit: string): string => `limit ${limit}`,
  formatViewNote: (view: string): string => `${view}, exaggerated`,
} as const;
