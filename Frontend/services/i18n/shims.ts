import { type LengthUnit, MAX_SHIMS_PER_FOOT, type ShimChange } from '../domain';
import { formatLimit, getUnitLabel } from '../units';

export const shimText = {
  setsTitle: 'Shim sets',
  setsSummary: 'The sizes in your shim case',
  setLabel: 'Shim set',
  set: { mm: 'Metric', mil: 'Inch' } satisfies Record<LengthUnit, string>,
  setsHint: 'The sizes in your shim case. Advice uses the metric set in mm, and the inch set in mil.',
  restore: 'Reset to standard',
  restoreTitle: 'Reset to the standard sizes?',
  restoreMessage: 'Your changes to this set will be lost.',
  restoreConfirm: 'Reset',
  newSize: 'Another size',
  add: 'Add size',
  duplicateSize: 'This size is already in the set',
  keepOneSize: 'A set needs at least one size. Add another first.',
  none: 'No shims',
  unknownStack: 'Not known',
  stackHint: 'Tap each shim that lies under one foot of this pair. Leave out soft-foot shims.',
  sizesTitle: 'Tap to add',
  forgetStack: 'I do not know',
  presentTitle: 'Shims there now',
  presentHint: 'Optional. With the sizes known, the advice names the shims to take out.',
  usePacks: 'Use these packs',
  useExact: 'Use exact amounts',
  fitted: 'I fitted these shims',
  fittedHint: 'For the report and the next job',
  fittedQuestion: 'Did you fit the listed shims?',
  fittedAsListed: 'Fitted as listed',
  notAsListed: 'Not as listed',
  stackLabel: 'Shim stack',
  changesTitle: 'Shims changed, under each foot',
  stacksTitle: 'Shims left under each foot',
  noChange: 'No change',
  formatTooMany: (maxCount: number): string => `There is room for ${maxCount} at most. Remove one first.`,
  formatTooThin: (size: string): string => `Must be ${size} or more`,
  formatStackTotal: (total: string): string => `Under each foot: ${total.toLowerCase()}`,
  formatSizesTitle: (unitLabel: string): string => `Sizes in ${unitLabel}`,
  formatAdd: (size: string): string => `Add ${size}`,
  formatRemove: (size: string): string => `Remove ${size}`,
  formatTotalOnly: (total: string): string => `${total}, sizes not known`,
  formatEachFoot: (support: string): string => `${support}, each`,
} as const;

/** "1.00 + 0.25 mm", with a further decimal for a size such as 0.025. */
export function describeShims(sizesMm: readonly number[], unit: LengthUnit): string {
  if (sizesMm.length === 0) return shimText.none;
  return `${sizesMm.map((sizeMm) => formatLimit(sizeMm, 'length', unit)).join(' + ')} ${getUnitLabel('length', unit)}`;
}

/** "Take out 0.50 mm", "Put in 0.20 + 0.05 mm", or both. */
export function describeShimChange({ removedMm, removedStackMm, addedMm }: ShimChange, unit: LengthUnit): string[] {
  const steps = [
    removedStackMm > 0 && `Take out all ${describeShims([removedStackMm], unit)}`,
    removedMm.length > 0 && `Take out ${describeShims(removedMm, unit)}`,
    addedMm.length > 0 && `Put in ${describeShims(addedMm, unit)}`,
  ].filter((step) => step !== false);
  return steps.length > 0 ? steps : [shimText.noChange];
}

/** The stack that `change` leaves or, where that is unknown, how to adapt the advice to what is there. */
export function describeShimOutcome({ stackMm, changeMm }: ShimChange, unit: LengthUnit): string | null {
  if (stackMm) return `Leaves ${describeShims(stackMm, unit).toLowerCase()}`;
  if (changeMm < 0) return 'If that is not there, swap a shim for one that is thinner by the same amount.';
  return changeMm > 0 ? `If that makes more than ${MAX_SHIMS_PER_FOOT} shims, swap thin ones for a thick one.` : null;
}
