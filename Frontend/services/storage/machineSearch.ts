import { machineSchema } from '../domain';
import type { QueryBuilder } from './kysely';
import type { MachineFilter, MachineSummary, PageRequest } from './repositories';
import { parseRecord } from './tables';
import { listSearchWords } from './textKeys';

export async function listMachines(
  builder: QueryBuilder,
  filter: MachineFilter,
  page: PageRequest,
): Promise<MachineSummary[]> {
  let query = builder.selectFrom('machines').select(['record', 'last_status', 'last_basis', 'last_aligned_at']);
  if (filter.kind !== 'all') query = query.where('demo', '=', Number(filter.kind === 'demo'));
  if (filter.isOutOfToleranceOnly) query = query.where('last_status', 'in', ['warn', 'fail']);
  for (const word of listSearchWords(filter.searchText)) {
    query = query.where(({ eb, fn, val }) => eb(fn('instr', ['search_text', val(word)]), '>', 0));
  }
  const rows = await query.orderBy('sort_key').orderBy('id').limit(page.limit).offset(page.offset).execute();
  return rows.map((row) => {
    const { id, name, tag, location, photoUri, demo } = parseRecord(machineSchema, row);
    const lastResult = { lastStatus: row.last_status, lastBasis: row.last_basis, lastAlignedAt: row.last_aligned_at };
    return { id, name, tag, location, photoUri, demo, ...lastResult };
  });
}
