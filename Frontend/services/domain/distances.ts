import { z } from 'zod';

import { lengthUnitSchema } from './primitives';

export const MAX_DISTANCE_MM = 10_000;

export const INSTRUMENTS = ['laser', 'reverseDial', 'rimFace', 'typed'] as const;
export const instrumentSchema = z.enum(INSTRUMENTS);
export type Instrument = z.infer<typeof instrumentSchema>;

export const distanceSchema = z.number().positive().max(MAX_DISTANCE_MM);

/** Axial distances in mm for the methods that measure in two planes, S and M. */
export const distancesSchema = z.object({
  sToM: distanceSchema,
  couplingToM: distanceSchema,
  mToFrontFeet: distanceSchema,
  frontToRearFeet: distanceSchema,
});
export type Distances = z.infer<typeof distancesSchema>;

/** The distances in mm that one instrument needs. */
export const instrumentDistancesSchema = z.discriminatedUnion('instrument', [
  distancesSchema.extend({ instrument: z.literal('laser') }),
  distancesSchema.extend({ instrument: z.literal('reverseDial') }),
  distancesSchema.omit({ sToM: true }).extend({ instrument: z.literal('rimFace'), faceDiameter: distanceSchema }),
  z.object({ instrument: z.literal('typed'), couplingToFrontFeet: distanceSchema, frontToRearFeet: distanceSchema }),
]);
export type InstrumentDistances = z.infer<typeof instrumentDistancesSchema>;

/** The keys of `InstrumentDistances` for each instrument, in the order of entry. */
export const DISTANCE_KEYS = {
  laser: ['sToM', 'couplingToM', 'mToFrontFeet', 'frontToRearFeet'],
  reverseDial: ['sToM', 'couplingToM', 'mToFrontFeet', 'frontToRearFeet'],
  rimFace: ['faceDiameter', 'couplingToM', 'mToFrontFeet', 'frontToRearFeet'],
  typed: ['couplingToFrontFeet', 'frontToRearFeet'],
} as const satisfies Record<Instrument, readonly string[]>;
export type DistanceKey = (typeof DISTANCE_KEYS)[Instrument][number];

export function listDistances(distances: InstrumentDistances): { key: DistanceKey; valueMm: number }[] {
  const valuesByKey: Partial<Record<DistanceKey, number>> = distances;
  return DISTANCE_KEYS[distances.instrument].flatMap((key) => {
    const valueMm = valuesByKey[key];
    return valueMm === undefined ? [] : [{ key, valueMm }];
  });
}

export function areDistancesEqual(first: InstrumentDistances, second: InstrumentDistances): boolean {
  const secondEntries = listDistances(second);
  return (
    first.instrument === second.instrument &&
    listDistances(first).every(({ valueMm }, index) => valueMm === secondEntries[index]?.valueMm)
  );
}

/** Typed distances by `DistanceKey`, with the unit that they were typed in. */
export const distanceEntrySchema = z.object({ unit: lengthUnitSchema, texts: z.record(z.string(), z.string()) });
export type DistanceEntry = z.infer<typeof distanceEntrySchema>;
