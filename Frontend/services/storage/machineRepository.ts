import { type Machine, machineSchema } from '../domain';
import type { Database } from './database';
import { listMachines } from './machineSearch';
import { saveMachine } from './recordWriters';
import type { MachineRepository } from './repositories';
import { parseRecord } from './tables';
import { normalizeQrValue } from './textKeys';

export function createMachineRepository(database: Database): MachineRepository {
  async function selectMachines(
    column: 'id' | 'qr_value' | 'lowercase_qr_value',
    value: string | null,
  ): Promise<Machine[]> {
    const rows = await database.runExclusive((builder) =>
      builder.selectFrom('machines').select('record').where(column, '=', value).execute(),
    );
    return rows.map((row) => parseRecord(machineSchema, row));
  }

  return {
    list: (filter, page) => database.runExclusive((builder) => listMachines(builder, filter, page)),
    findById: async (id) => (await selectMachines('id', id))[0] ?? null,
    findByQrValue: async (qrValue) => (await selectMachines('qr_value', normalizeQrValue(qrValue)))[0] ?? null,
    listByQrValueIgnoringCase: (qrValue) =>
      selectMachines('lowercase_qr_value', normalizeQrValue(qrValue)?.toLowerCase() ?? null),
    save: (machine) => database.runTransaction(['machines', 'sessions'], (builder) => saveMachine(builder, machine)),
    remove: (id) => database.removeRecord('machines', id),
  };
}
