import { z } from 'zod';

import { distanceSchema, type InstrumentDistances } from './distances';
import { lengthUnitSchema } from './primitives';
import { couplingValuesSchema } from './result';

export const DIAL_METHODS = ['reverseDial', 'rimFace'] as const;
export type DialMethod = (typeof DIAL_METHODS)[number];
export type DialDistances = Extract<InstrumentDistances, { instrument: DialMethod }>;

/** Each dial method has two dials; `DIAL_ROLES` names them. */
export const DIAL_SLOTS = ['first', 'second'] as const;
export type DialSlot = (typeof DIAL_SLOTS)[number];
export type DialPair<Value> = Record<DialSlot, Value>;

export const DIAL_ROLES = {
  reverseDial: { first: 'stationaryDial', second: 'movableDial' },
  rimFace: { first: 'rimDial', second: 'faceDial' },
} as const satisfies Record<DialMethod, DialPair<string>>;
export type DialRole = (typeof DIAL_ROLES)[DialMethod][DialSlot];

export function buildDialPair<Value>(getValue: (slot: DialSlot) => Value): DialPair<Value> {
  return { first: getValue('first'), second: getValue('second') };
}

/** 12, 3, 6 and 9 o'clock, seen from behind the movable machine. */
export const CLOCK_POSITIONS = ['top', 'right', 'bottom', 'left'] as const;
export type ClockPosition = (typeof CLOCK_POSITIONS)[number];
export type ClockFace<Value> = Record<ClockPosition, Value>;

export function buildClockFace<Value>(getValue: (position: ClockPosition) => Value): ClockFace<Value> {
  return { top: getValue('top'), right: getValue('right'), bottom: getValue('bottom'), left: getValue('left') };
}

const dialSlotSchema = z.enum(DIAL_SLOTS);
const clockPositionSchema = z.enum(CLOCK_POSITIONS);

const MIN_DIAL_READING_COUNT = 3;

/** One dial's readings in mm by that dial's own position; null where none was taken. Pushed in is positive. */
const clockReadingsSchema = z.record(clockPositionSchema, z.number().nullable());
export type ClockReadings = z.infer<typeof clockReadingsSchema>;

export function listClockReadings(readings: ClockReadings): { position: ClockPosition; valueMm: number }[] {
  return CLOCK_POSITIONS.flatMap((position) => {
    const valueMm = readings[position];
    return valueMm === null ? [] : [{ position, valueMm }];
  });
}

export function hasEnoughReadings(readings: ClockReadings): boolean {
  return listClockReadings(readings).length >= MIN_DIAL_READING_COUNT;
}

const dialSetupSchema = z.object({
  /** `opposite`: the second dial is 180° from the first. */
  mounting: z.enum(['together', 'opposite']),
  /** The hub face that the face dial touches; `near` is the one nearer the stationary machine. */
  faceSide: z.enum(['near', 'far']),
  resolutionMm: z.number().positive(),
  /** How much sag lowers the bottom reading; null when not entered. Only a face dial's can be negative. */
  sagMm: z.record(dialSlotSchema, z.number().nullable()),
  input: z.enum(['keyboard', 'indicators']),
});
export type DialSetup = z.infer<typeof dialSetupSchema>;

export const DEFAULT_DIAL_MOUNTING = { mounting: 'together', faceSide: 'near' } as const satisfies Partial<DialSetup>;

const dialSourceSchema = z.object({
  method: z.enum(DIAL_METHODS),
  setup: dialSetupSchema,
  readings: z.record(
    dialSlotSchema,
    clockReadingsSchema.refine(hasEnoughReadings, { error: `Expected ${MIN_DIAL_READING_COUNT} or more readings` }),
  ),
});
export type DialSource = z.infer<typeof dialSourceSchema>;

const typedSourceSchema = z.object({
  method: z.literal('typed'),
  values: couplingValuesSchema,
  /** The diameter across which angularity was typed as a gap; null when it was typed as a slope. */
  gapDiameterMm: distanceSchema.nullish(),
});
export type TypedSource = z.infer<typeof typedSourceSchema>;

export const manualSourceSchemas = [dialSourceSchema, typedSourceSchema] as const;
export type ManualSource = DialSource | TypedSource;

const dialEntrySchema = z.object({
  method: z.enum(DIAL_METHODS),
  /** The unit of `texts`, which a later change of the unit setting leaves alone. */
  unit: lengthUnitSchema,
  setup: dialSetupSchema,
  texts: z.record(dialSlotSchema, z.record(clockPositionSchema, z.string())),
  /** Values captured from Bluetooth indicators; they replace `texts` while `setup.input` is `indicators`. */
  captures: z.record(dialSlotSchema, clockReadingsSchema),
});
export type DialEntry = z.infer<typeof dialEntrySchema>;

/** A magnitude as typed, with the direction that the user chose in words. */
const directedTextSchema = z.object({ text: z.string(), direction: z.enum(['positive', 'negative']).nullable() });
export type DirectedText = z.infer<typeof directedTextSchema>;

const typedEntrySchema = z.object({
  method: z.literal('typed'),
  /** The unit of the texts, which a later change of the unit setting leaves alone. */
  unit: lengthUnitSchema,
  values: z.record(couplingValuesSchema.keyof(), directedTextSchema),
  angularityForm: z.enum(['slope', 'gap']),
  gapDiameterText: z.string(),
});
export type TypedEntry = z.infer<typeof typedEntrySchema>;

/** Dial readings or typed results that are being entered; saved with the session on every change. */
export const manualEntrySchema = z.discriminatedUnion('method', [dialEntrySchema, typedEntrySchema]);
export type ManualEntry = z.infer<typeof manualEntrySchema>;
