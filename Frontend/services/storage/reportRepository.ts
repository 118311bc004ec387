import { type Report, reportSchema } from '../domain';
import { type Database, RECORD_TOPICS } from './database';
import { writeReports } from './recordWriters';
import type { ReportRepository } from './repositories';
import { parseRecord } from './tables';

export function createReportRepository(database: Database): ReportRepository {
  async function findReport(column: 'id' | 'session_id', value: string): Promise<Report | null> {
    const row = await database.runExclusive((builder) =>
      builder.selectFrom('reports').select('record').where(column, '=', value).executeTakeFirst(),
    );
    return row ? parseRecord(reportSchema, row) : null;
  }

  return {
    findById: (id) => findReport('id', id),
    findBySessionId: (sessionId) => findReport('session_id', sessionId),
    async listByMachine(machineId, page) {
      const rows = await database.runExclusive((builder) =>
        builder
          .selectFrom('reports')
          .select('record')
          .where('machine_id', '=', machineId)
          .orderBy('started_at', 'desc')
          .orderBy('id', 'desc')
          .limit(page.limit)
          .offset(page.offset)
          .execute(),
      );
      return rows.map((row) => parseRecord(reportSchema, row));
    },
    async countByMachine(machineId) {
      const row = await database.runExclusive((builder) =>
        builder
          .selectFrom('reports')
          .select(({ fn }) => fn.countAll<number>().as('report_count'))
          .where('machine_id', '=', machineId)
          .executeTakeFirstOrThrow(),
      );
      return row.report_count;
    },
    save: (report) =>
      database.runTransaction(RECORD_TOPICS, (builder) => writeReports(builder, [reportSchema.parse(report)])),
    remove: (id) => database.removeRecord('reports', id),
  };
}
