import { z } from 'zod';

import { distanceSchema } from './distances';
import { FEET, SUPPORTS } from './feet';
import { type CouplingValues, couplingValuesSchema, planeSchema } from './result';
import { shimChangeSchema, shimStackSchema } from './shims';

const supportSchema = z.enum(SUPPORTS);
const footSchema = z.enum(FEET);
const clearanceSchema = z.number().nonnegative();

const thermalSpecSchema = z.object({
  /** Linear expansion coefficient in 10⁻⁶/K. */
  expansionPpmPerK: z.number().positive(),
  /** From the underside of the feet to the shaft centre. */
  heightMm: distanceSchema,
  coldCelsius: z.number(),
  frontHotCelsius: z.number(),
  rearHotCelsius: z.number(),
});
export type ThermalSpec = z.infer<typeof thermalSpecSchema>;

const targetSpecSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('coupling'), values: couplingValuesSchema }),
  z.object({ kind: z.literal('growth'), growthMm: z.record(supportSchema, z.number()) }),
  z.object({ kind: z.literal('temperature'), movable: thermalSpecSchema, stationary: thermalSpecSchema }),
]);
export type TargetSpec = z.infer<typeof targetSpecSchema>;

const stationaryDistancesSchema = z.object({ couplingToFrontFeet: distanceSchema, frontToRearFeet: distanceSchema });
export type StationaryDistances = z.infer<typeof stationaryDistancesSchema>;

/** How far a foot pair can go down, left and right; null is unlimited. */
const supportLimitsSchema = z.object({
  shimsMm: clearanceSchema.nullable(),
  leftRoomMm: clearanceSchema.nullable(),
  rightRoomMm: clearanceSchema.nullable(),
});
export type SupportLimits = z.infer<typeof supportLimitsSchema>;
export const LIMIT_KEYS = supportLimitsSchema.keyof().options;

const moveLimitsSchema = z.record(supportSchema, supportLimitsSchema);
export type MoveLimits = z.infer<typeof moveLimitsSchema>;

/** Optional correction inputs. A session starts with the machine's, and writes every change back. */
export const correctionSetupSchema = z.object({
  target: targetSpecSchema.nullable(),
  couplingDiameterMm: distanceSchema.nullable(),
  stationaryDistances: stationaryDistancesSchema.nullable(),
  softFootLimitMm: z.number().positive(),
  /** Updated after each move, so that they describe the machine as it stands. */
  limits: moveLimitsSchema,
  /** Vertical moves are restricted to what the shim set can make. */
  usesShimPacks: z.boolean(),
  /** The shims under both feet of a pair, where known. Their sum is the pair's `limits.shimsMm`. */
  shimStacksMm: z.partialRecord(supportSchema, shimStackSchema),
  /** Further shims under single feet, which stay there when the pair's stack changes. */
  softFootShimsMm: z.partialRecord(footSchema, shimStackSchema),
});
export type CorrectionSetup = z.infer<typeof correctionSetupSchema>;

const UNLIMITED: SupportLimits = { shimsMm: null, leftRoomMm: null, rightRoomMm: null };

export const DEFAULT_CORRECTION_SETUP: CorrectionSetup = {
  target: null,
  couplingDiameterMm: null,
  stationaryDistances: null,
  softFootLimitMm: 0.05,
  limits: { front: UNLIMITED, rear: UNLIMITED, stationaryFront: UNLIMITED, stationaryRear: UNLIMITED },
  usesShimPacks: false,
  shimStacksMm: {},
  softFootShimsMm: {},
};

export const PRE_CHECKS = ['cleanFeet', 'runout', 'pipeStrain', 'couplingGap'] as const;
export type PreCheck = (typeof PRE_CHECKS)[number];

/** The two foot pairs that move in one plane; the other two are locked. */
const supportPairSchema = z
  .tuple([supportSchema, supportSchema])
  .refine(([first, second]) => first !== second, { error: 'movedSupports needs two different supports' });
export type SupportPair = z.infer<typeof supportPairSchema>;

const footValuesSchema = z.partialRecord(footSchema, clearanceSchema);
export type FootValues = z.infer<typeof footValuesSchema>;

/** What live correction knows of the pose. `unobserved`: the plane may have moved away from its clock position. */
const trackedPoseSchema = z.object({
  pose: couplingValuesSchema,
  basis: z.record(planeSchema, z.enum(['measured', 'live', 'unobserved'])),
});
export type TrackedPose = z.infer<typeof trackedPoseSchema>;

export function createUnobservedPose(pose: CouplingValues): TrackedPose {
  return { pose, basis: { vertical: 'unobserved', horizontal: 'unobserved' } };
}

const movePredictionSchema = z.object({
  /** The correction that the prediction belongs to. */
  correctionCount: z.int().positive(),
  /** The pose that the advised moves lead to. */
  goalPose: couplingValuesSchema,
  /** The planes whose last live values were in tolerance. */
  confirmedPlanes: z.array(planeSchema),
});
export type MovePrediction = z.infer<typeof movePredictionSchema>;

/** The inputs from which a re-measure updated the limits. Clearances stop at 0, so the update cannot be inverted. */
export const limitUpdateSchema = z.object({
  setup: correctionSetupSchema.pick({ limits: true, shimStacksMm: true, stationaryDistances: true }),
  log: z.object({
    movedSupports: z.record(planeSchema, supportPairSchema),
    pendingShimChanges: z.array(shimChangeSchema),
    originPose: couplingValuesSchema.nullable(),
  }),
  updatedLimits: moveLimitsSchema,
});

/** What was checked and changed during one session. */
export const correctionLogSchema = z.object({
  completedPreChecks: z.array(z.enum(PRE_CHECKS)),
  /** Lift of each loosened foot, estimated from the kit. */
  footLiftsMm: footValuesSchema,
  /** Gap under each loosened foot, from a feeler gauge. */
  footGapsMm: footValuesSchema,
  softFootFixes: z.array(z.object({ foot: footSchema, gapMm: clearanceSchema, addedMm: shimStackSchema })),
  movedSupports: z.record(planeSchema, supportPairSchema),
  /** The limits before moves changed them; null while they equal the setup's. */
  statedLimits: moveLimitsSchema.nullable(),
  /** Shim changes that the user confirmed, and that the setup includes. */
  shimChanges: z.array(shimChangeSchema),
  /** Shim changes that the user confirmed in the correction in progress; the setup does not include them yet. */
  pendingShimChanges: z.array(shimChangeSchema),
  /** The pose at which the limits were entered during a correction; null means the last measurement's. */
  originPose: couplingValuesSchema.nullable(),
  trackedPose: trackedPoseSchema.nullable(),
  prediction: movePredictionSchema.nullable(),
  /** Null unless the last measurement updated the limits. */
  limitUpdate: limitUpdateSchema.nullable(),
});
export type CorrectionLog = z.infer<typeof correctionLogSchema>;

export const EMPTY_CORRECTION_LOG: CorrectionLog = {
  completedPreChecks: [],
  footLiftsMm: {},
  footGapsMm: {},
  softFootFixes: [],
  movedSupports: { vertical: ['front', 'rear'], horizontal: ['front', 'rear'] },
  statedLimits: null,
  shimChanges: [],
  pendingShimChanges: [],
  originPose: null,
  trackedPose: null,
  prediction: null,
  limitUpdate: null,
};
