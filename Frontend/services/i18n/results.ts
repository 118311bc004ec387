import type { AlignmentStatus, Plane } from '../domain';

export const resultsText = {
  advice: {
    ok: 'The feet need no further move.',
    warn: 'Within twice the tolerance. Correct it before start-up.',
    fail: 'Correct it before start-up.',
    inconclusive: 'The measurement is too uncertain to pass. Measure again.',
  } satisfies Record<AlignmentStatus, string>,
  runsDisagree: 'The last two runs disagree. Measure again.',
  moveTitle: { vertical: 'Shims', horizontal: 'Side moves' } satisfies Record<Plane, string>,
  noMoveNeeded: 'In tolerance: leave the feet as they are.',
  outdatedTitle: 'Measured before correcting',
  outdatedMessage: 'If you have moved the motor since, re-measure.',
  deviationTitle: 'Deviation from the cold target',
  correct: 'Correct',
  repeat: 'Measure again',
  remeasure: 'Re-measure',
  distances: 'Distances',
  formatLimit: (limit: string): string => `limit ${limit}`,
  formatViewNote: (view: string): string => `${view}, exaggerated`,
} as const;
