import { type Machine, machineSchema } from '../domain';
import { type Database, RECORD_TOPICS } from './database';
import { writeMachine } from './recordWriters';
import type { MachineRepository } from './repositories';
import { parseRecord } from './tables';
import { getQrKey, listSearchWords } from './textKeys';

export function createMachineRepository(database: Database): MachineRepository {
  async function findMachine(column: 'id' | 'qr_key', value: string | null): Promise<Machine | null> {
    const row = await database.runExclusive((builder) =>
      builder.selectFrom('machines').select('record').where(column, '=', value).executeTakeFirst(),
    );
    return row ? parseRecord(machineSchema, row) : null;
  }

  return {
    async list(filter, page) {
      const rows = await database.runExclusive((builder) => {
        let query = builder.selectFrom('machines').select(['record', 'last_status', 'last_aligned_at']);
        if (filter.kind !== 'all') query = query.where('demo', '=', Number(filter.kind === 'demo'));
        if (filter.isOutOfToleranceOnly) query = query.where('last_status', 'in', ['warn', 'fail']);
        for (const word of listSearchWords(filter.searchText)) {
          query = query.where(({ eb, fn, val }) => eb(fn('instr', ['search_text', val(word)]), '>', 0));
        }
        return query.orderBy('sort_key').orderBy('id').limit(page.limit).offset(page.offset).execute();
      });
      return rows.map((row) => {
        const { id, name, tag, location, photoUri, demo } = parseRecord(machineSchema, row);
        return {
          id,
          name,
          tag,
          location,
          photoUri,
          demo,
          lastStatus: row.last_status,
          lastAlignedAt: row.last_aligned_at,
        };
      });
    },
    findById: (id) => findMachine('id', id),
    findByQrValue: (qrValue) => findMachine('qr_key', getQrKey(qrValue)),
    save: (machine) => database.runTransaction(['machines', 'sessions'], (builder) => writeMachine(builder, machine)),
    async remove(id) {
      await database.runTransaction(RECORD_TOPICS, (builder) =>
        builder.deleteFrom('machines').where('id', '=', id).execute(),
      );
    },
  };
}
