import { type AlignmentSession, alignmentSessionSchema, type Machine, machineSchema, type Report } from '../../domain';
import { type QueryBuilder, selectValues } from '../kysely';
import { parseRecord } from '../tables';
import { normalizeQrValue } from '../textKeys';
import type { RecordKind } from './backupFormat';

/** `machineName` is the name in the backup. In every case the device's record stays as it is. */
export type MergeConflict = { machineName: string } & (
  | { kind: 'machineDiffers' }
  | { kind: 'reportDiffers' | 'sessionDiffers'; startedAt: number }
  /** The backup has the report of a session that is unfinished on the device. Both are kept. */
  | { kind: 'sessionFinished'; startedAt: number }
  /** The machine is added without its QR value. */
  | { kind: 'qrValueTaken'; qrValue: string; ownerName: string }
);

export interface MergeSummary {
  addedCounts: Record<RecordKind, number>;
  /** Records that the device has already. */
  unchangedCount: number;
  conflicts: MergeConflict[];
}

/** Decides, part by part, which records of a backup the device lacks. Parts come in `RECORD_KINDS` order. */
interface MergePlanner {
  summary: MergeSummary;
  planMachines: (machines: readonly Machine[]) => Promise<Machine[]>;
  /** `displacedSessions` are the device's unfinished sessions whose ids the new reports take. */
  planReports: (reports: readonly Report[]) => Promise<{ reports: Report[]; displacedSessions: AlignmentSession[] }>;
  planSessions: (sessions: readonly AlignmentSession[]) => Promise<AlignmentSession[]>;
}

export function createMergePlanner(builder: QueryBuilder): MergePlanner {
  const summary: MergeSummary = {
    addedCounts: { machines: 0, reports: 0, sessions: 0 },
    unchangedCount: 0,
    conflicts: [],
  };
  const machineNamesById = new Map<string, string>();
  const ownerNamesByQrValue = new Map<string | null, string>();

  function describeSession({ machineId, startedAt }: AlignmentSession): { machineName: string; startedAt: number } {
    return { machineName: machineNamesById.get(machineId) ?? '', startedAt };
  }

  async function selectNewRecords<Value extends { id: string }>(
    kind: RecordKind,
    records: readonly Value[],
    describeConflict: (record: Value) => MergeConflict,
  ): Promise<Value[]> {
    const ids = records.map((record) => record.id);
    const rows = await builder.selectFrom(kind).select(['id', 'record']).where('id', 'in', selectValues(ids)).execute();
    const storedJsonById = new Map(rows.map((row) => [row.id, row.record]));
    return records.filter((record) => {
      // Both texts are serialised from the same schema's output, so their keys are in the same order.
      const storedJson = storedJsonById.get(record.id);
      if (storedJson === undefined) summary.addedCounts[kind] += 1;
      else if (storedJson === JSON.stringify(record)) summary.unchangedCount += 1;
      else summary.conflicts.push(describeConflict(record));
      return storedJson === undefined;
    });
  }

  function claimQrValue(machine: Machine): Machine {
    const { name, qrValue } = machine;
    if (qrValue === null) return machine;
    const ownerName = ownerNamesByQrValue.get(qrValue);
    if (ownerName === undefined) {
      ownerNamesByQrValue.set(qrValue, name);
      return machine;
    }
    summary.conflicts.push({ kind: 'qrValueTaken', machineName: name, qrValue, ownerName });
    return { ...machine, qrValue: null };
  }

  return {
    summary,
    async planMachines(machines) {
      for (const { id, name } of machines) machineNamesById.set(id, name);
      const newMachines = await selectNewRecords(
        'machines',
        machines.map((machine) => ({ ...machine, qrValue: normalizeQrValue(machine.qrValue ?? '') })),
        ({ name }) => ({ kind: 'machineDiffers', machineName: name }),
      );
      const qrOwners = await builder
        .selectFrom('machines')
        .select(['qr_value', 'record'])
        .where('qr_value', 'in', selectValues(newMachines.flatMap((machine) => machine.qrValue ?? [])))
        .execute();
      for (const row of qrOwners) ownerNamesByQrValue.set(row.qr_value, parseRecord(machineSchema, row).name);
      return newMachines.map(claimQrValue);
    },
    async planReports(allReports) {
      const reports = await selectNewRecords('reports', allReports, ({ snapshot }) => ({
        kind: 'reportDiffers',
        ...describeSession(snapshot.session),
      }));
      const rows = await builder
        .selectFrom('sessions')
        .select('record')
        .where('id', 'in', selectValues(reports.map((report) => report.sessionId)))
        .execute();
      const displacedSessions = rows.map((row) => parseRecord(alignmentSessionSchema, row));
      for (const session of displacedSessions)
        summary.conflicts.push({ kind: 'sessionFinished', ...describeSession(session) });
      return { reports, displacedSessions };
    },
    async planSessions(sessions) {
      const rows = await builder
        .selectFrom('reports')
        .select('session_id')
        .where('session_id', 'in', selectValues(sessions.map((session) => session.id)))
        .execute();
      const finishedIds = new Set(rows.map((row) => row.session_id));
      summary.unchangedCount += finishedIds.size;
      const unfinished = sessions.filter((session) => !finishedIds.has(session.id));
      return selectNewRecords('sessions', unfinished, (session) => ({
        kind: 'sessionDiffers',
        ...describeSession(session),
      }));
    },
  };
}
