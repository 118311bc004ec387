import { machineSchema } from '../domain';
import { loadKysely, type QueryBuilder, selectValues } from './kysely';
import type { MachineFilter, MachineSummary, PageRequest } from './repositories';
import { parseRecord } from './tables';
import { listSearchWords } from './textKeys';

/** Filters within the index `machines_by_name`, stops at the end of the page, and reads only that page's rows. */
export async function listMachines(
  builder: QueryBuilder,
  filter: MachineFilter,
  page: PageRequest,
): Promise<MachineSummary[]> {
  const { sql } = loadKysely();
  let query = builder.selectFrom('machines').select(['record', 'last_status', 'last_basis', 'last_aligned_at']);
  if (filter.kind !== 'all') query = query.where('demo', '=', Number(filter.kind === 'demo'));
  if (filter.isOutOfToleranceOnly) query = query.where('last_status', 'in', ['warn', 'fail']);
  const [longestWord, ...otherWords] = listSearchWords(filter.searchText).sort(
    (first, second) => second.length - first.length,
  );
  // The longest word rejects most rows before the slower subquery runs.
  if (longestWord) query = query.where(sql<boolean>`instr(search_text, ${longestWord})`);
  if (otherWords.length > 0) {
    query = query.where(
      sql<boolean>`not exists (select 1 from ${selectValues(otherWords)} where not instr(search_text, value))`,
    );
  }
  const rows = await query.orderBy('sort_key').orderBy('id').limit(page.limit).offset(page.offset).execute();
  return rows.map((row) => {
    const { id, name, tag, location, photoUri, demo } = parseRecord(machineSchema, row);
    const lastResult = { lastStatus: row.last_status, lastBasis: row.last_basis, lastAlignedAt: row.last_aligned_at };
    return { id, name, tag, location, photoUri, demo, ...lastResult };
  });
}
