import { type Instrument, type Machine, replaceMachineDistances } from '../domain';
import type { MachineFields, MachineFormKey } from './machineForm';

function removeMachineDistances(machine: Machine, instrument: Instrument): Machine {
  if (instrument === 'laser') return { ...machine, distances: null };
  return { ...machine, otherDistances: machine.otherDistances.filter((entry) => entry.instrument !== instrument) };
}

/** Copies the `changedKeys` of `fields` to `machine`. Everything else keeps its stored value. */
export function applyMachineFields(
  machine: Machine,
  fields: MachineFields,
  changedKeys: readonly MachineFormKey[],
  instrument: Instrument,
): Machine {
  return changedKeys.reduce((updated, key) => {
    if (key !== 'distances') return { ...updated, [key]: fields[key] };
    return fields.distances
      ? replaceMachineDistances(updated, fields.distances)
      : removeMachineDistances(updated, instrument);
  }, machine);
}
