import { z } from 'zod';

export const MAX_RPM = 100_000;
export const rpmSchema = z.int().positive().max(MAX_RPM);

export const toleranceSchema = z.object({
  offsetMm: z.number().positive(),
  angleMmPer100: z.number().positive(),
});
export type Tolerance = z.infer<typeof toleranceSchema>;

/** `rpmMax` is null in the row for all higher speeds. */
export const toleranceRowSchema = toleranceSchema.extend({ id: z.string(), rpmMax: rpmSchema.nullable() });
export type ToleranceRow = z.infer<typeof toleranceRowSchema>;

export const appliedToleranceSchema = toleranceSchema.extend({
  /** `defaultRpm`: the machine has no speed, so the row for `DEFAULT_RPM` applies. */
  source: z.enum(['table', 'defaultRpm', 'machine']),
});
export type AppliedTolerance = z.infer<typeof appliedToleranceSchema>;

export const DEFAULT_RPM = 3000;

export const DEFAULT_TOLERANCE_ROWS: readonly ToleranceRow[] = [
  { id: 'rpm-1000', rpmMax: 1000, offsetMm: 0.13, angleMmPer100: 0.1 },
  { id: 'rpm-2000', rpmMax: 2000, offsetMm: 0.1, angleMmPer100: 0.08 },
  { id: 'rpm-3000', rpmMax: 3000, offsetMm: 0.07, angleMmPer100: 0.07 },
  { id: 'rpm-4000', rpmMax: 4000, offsetMm: 0.05, angleMmPer100: 0.06 },
  { id: 'rpm-above', rpmMax: null, offsetMm: 0.03, angleMmPer100: 0.05 },
];
