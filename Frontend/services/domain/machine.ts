import { z } from 'zod';

import { correctionSetupSchema, DEFAULT_CORRECTION_SETUP } from './correction';
import { distancesSchema, type Instrument, type InstrumentDistances, instrumentDistancesSchema } from './distances';
import { idSchema, MAX_NAME_LENGTH, mediaUriSchema, notesSchema, timestampSchema } from './primitives';
import { rpmSchema, toleranceSchema } from './tolerance';

export const MAX_QR_VALUE_LENGTH = 500;

export const DEMO_SCENARIOS = ['basic', 'tightSpace', 'softFoot', 'hotPump', 'boltBound'] as const;
export type DemoScenario = (typeof DEMO_SCENARIOS)[number];

export const machineSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  tag: z.string().max(MAX_NAME_LENGTH),
  location: z.string().max(MAX_NAME_LENGTH),
  rpm: rpmSchema.nullable(),
  qrValue: z.string().min(1).max(MAX_QR_VALUE_LENGTH).nullable(),
  photoUri: mediaUriSchema.nullable(),
  notes: notesSchema,
  /** Distances of the laser kit. */
  distances: distancesSchema.nullable(),
  /** Distances of the other instruments, at most one entry each. */
  otherDistances: z.array(instrumentDistancesSchema),
  toleranceOverride: toleranceSchema.nullable(),
  correctionSetup: correctionSetupSchema,
  demo: z.boolean(),
  /** The simulated condition of a demo machine; null simulates `basic`. */
  demoScenario: z.enum(DEMO_SCENARIOS).nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Machine = z.infer<typeof machineSchema>;

export function createMachine(fields: Pick<Machine, 'id' | 'name' | 'demo' | 'createdAt'> & Partial<Machine>): Machine {
  return {
    tag: '',
    location: '',
    rpm: null,
    qrValue: null,
    photoUri: null,
    notes: '',
    distances: null,
    otherDistances: [],
    toleranceOverride: null,
    correctionSetup: DEFAULT_CORRECTION_SETUP,
    demoScenario: null,
    updatedAt: fields.createdAt,
    ...fields,
  };
}

export function getMachineDistances(machine: Machine, instrument: Instrument): InstrumentDistances | null {
  if (instrument === 'laser') return machine.distances && { instrument, ...machine.distances };
  return machine.otherDistances.find((entry) => entry.instrument === instrument) ?? null;
}

export function replaceMachineDistances(machine: Machine, distances: InstrumentDistances): Machine {
  if (distances.instrument === 'laser') return { ...machine, distances: distancesSchema.parse(distances) };
  const otherEntries = machine.otherDistances.filter((entry) => entry.instrument !== distances.instrument);
  return { ...machine, otherDistances: [...otherEntries, distances] };
}
