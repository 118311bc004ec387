import { alignmentSessionSchema, isSessionOpen, machineSchema, reportSchema } from '../domain';
import { hasMeasuredData } from '../session/sessionResults';
import { type Database, RECORD_TOPICS } from './database';
import { saveMachine, writeReports, writeSessions } from './recordWriters';
import type { ReportRepository, SessionRepository } from './repositories';
import { parseRecord } from './tables';

export function createSessionRepository(database: Database, reports: ReportRepository): SessionRepository {
  return {
    async findById(id) {
      const row = await database.runExclusive((builder) =>
        builder.selectFrom('sessions').select('record').where('id', '=', id).executeTakeFirst(),
      );
      if (row) return parseRecord(alignmentSessionSchema, row);
      return (await reports.findBySessionId(id))?.snapshot.session ?? null;
    },
    async listOpen(demo) {
      const rows = await database.runExclusive((builder) =>
        builder
          .selectFrom('sessions')
          .innerJoin('machines', 'machines.id', 'sessions.machine_id')
          .select(['sessions.record', 'machines.record as machine_record'])
          .where('is_open', '=', 1)
          .where('sessions.demo', '=', Number(demo))
          .orderBy('last_activity_at', 'desc')
          .execute(),
      );
      return rows.map((row) => ({
        session: parseRecord(alignmentSessionSchema, row),
        machineName: parseRecord(machineSchema, { record: row.machine_record }).name,
      }));
    },
    async listUnfinished(machineId) {
      const rows = await database.runExclusive((builder) =>
        builder
          .selectFrom('sessions')
          .select('record')
          .where('machine_id', '=', machineId)
          .orderBy('last_activity_at', 'desc')
          .execute(),
      );
      return rows
        .map((row) => parseRecord(alignmentSessionSchema, row))
        .filter((session) => isSessionOpen(session) || (session.state === 'abandoned' && hasMeasuredData(session)));
    },
    async save(session, { machine, report } = {}) {
      if (!machine && !report && isSessionOpen(session)) {
        await database.runExclusive((builder) => writeSessions(builder, [alignmentSessionSchema.parse(session)]));
        database.publishChanges(['sessions']);
        return;
      }
      await database.runTransaction(report ? RECORD_TOPICS : ['machines', 'sessions'], async (builder) => {
        if (machine) await saveMachine(builder, machine);
        await writeSessions(builder, [alignmentSessionSchema.parse(session)]);
        if (report) await writeReports(builder, [reportSchema.parse(report)]);
      });
    },
  };
}
