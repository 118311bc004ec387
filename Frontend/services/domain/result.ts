import { z } from 'zod';

export const PLANES = ['vertical', 'horizontal'] as const;
export const planeSchema = z.enum(PLANES);
export type Plane = z.infer<typeof planeSchema>;

/**
 * Position of the movable shaft at the coupling centre, seen from behind the movable machine.
 * Offsets are positive when it is high or to the right. Angularity, in mm/100 mm, is positive when it
 * rises or runs right toward its rear feet.
 */
export const couplingValuesSchema = z.object({
  vOffsetMm: z.number(),
  vAngle: z.number(),
  hOffsetMm: z.number(),
  hAngle: z.number(),
});
export type CouplingValues = z.infer<typeof couplingValuesSchema>;
export type CouplingKey = keyof CouplingValues;
export const COUPLING_KEYS = couplingValuesSchema.keyof().options;
export const COLLINEAR_POSE: CouplingValues = { vOffsetMm: 0, vAngle: 0, hOffsetMm: 0, hAngle: 0 };

/** Foot values are positions; the correction is their opposite. */
export const alignmentValuesSchema = couplingValuesSchema.extend({
  frontVMm: z.number(),
  rearVMm: z.number(),
  frontHMm: z.number(),
  rearHMm: z.number(),
});
export type AlignmentValues = z.infer<typeof alignmentValuesSchema>;
export type AlignmentKey = keyof AlignmentValues;
export const ALIGNMENT_KEYS = alignmentValuesSchema.keyof().options;

export const PLANE_KEYS = {
  vertical: { offset: 'vOffsetMm', angle: 'vAngle', front: 'frontVMm', rear: 'rearVMm' },
  horizontal: { offset: 'hOffsetMm', angle: 'hAngle', front: 'frontHMm', rear: 'rearHMm' },
} as const satisfies Record<Plane, Record<string, AlignmentKey>>;

export const alignmentStatusSchema = z.enum(['ok', 'inconclusive', 'warn', 'fail']);
export type AlignmentStatus = z.infer<typeof alignmentStatusSchema>;

const valueGradeSchema = z.object({
  status: alignmentStatusSchema,
  /** The 95% interval of the deviation includes the tolerance limit. */
  straddlesLimit: z.boolean(),
});
export type ValueGrade = z.infer<typeof valueGradeSchema>;

/** A graded alignment. Every measurement method and the live values end in this type. */
export const alignmentResultSchema = z.object({
  measured: alignmentValuesSchema,
  /** Half-widths of the 95% intervals; null where the method gives none. */
  uncertainty: alignmentValuesSchema.nullable(),
  /** Cold target; null when the shafts are to be collinear. */
  target: alignmentValuesSchema.nullable(),
  /** `measured - target`. Grades and corrections use these values. */
  deviation: alignmentValuesSchema,
  grades: z.record(couplingValuesSchema.keyof(), valueGradeSchema),
  status: alignmentStatusSchema,
});
export type AlignmentResult = z.infer<typeof alignmentResultSchema>;
