import {
  type AlignmentSession,
  isSessionOpen,
  type Machine,
  machineSchema,
  type Report,
  type SessionOutcome,
} from '../domain';
import { computeSessionOutcome } from '../session/sessionResults';
import { DuplicateQrValueError } from './errors';
import { type QueryBuilder, selectValues, upsertRows } from './kysely';
import { listMachineMedia, listReportMedia, replaceMediaReferences } from './mediaReferences';
import { parseRecord, type ResultColumns } from './tables';
import { getSearchText, getSortKey, normalizeQrValue } from './textKeys';

/** Writes validated machines whose QR values are normalised and unique. */
export async function writeMachines(builder: QueryBuilder, machines: readonly Machine[]): Promise<void> {
  const rows = machines.map((machine) => ({
    id: machine.id,
    qr_value: machine.qrValue,
    lowercase_qr_value: machine.qrValue?.toLowerCase() ?? null,
    demo: Number(machine.demo),
    sort_key: getSortKey(machine.name),
    search_text: getSearchText(machine),
    record: JSON.stringify(machine),
  }));
  await upsertRows(builder, 'machines', rows);
  const owners = machines.map((machine) => ({ id: machine.id, mediaUris: listMachineMedia(machine) }));
  await replaceMediaReferences(builder, owners);
}

/** Validates and writes one machine. */
export async function saveMachine(builder: QueryBuilder, input: Machine): Promise<void> {
  const machine = machineSchema.parse({ ...input, qrValue: normalizeQrValue(input.qrValue ?? '') });
  const qrOwner = await builder
    .selectFrom('machines')
    .select('record')
    .where('qr_value', '=', machine.qrValue)
    .where('id', '!=', machine.id)
    .executeTakeFirst();
  if (qrOwner) throw new DuplicateQrValueError(parseRecord(machineSchema, qrOwner));
  await writeMachines(builder, [machine]);
}

function getResultColumns(session: AlignmentSession, outcome: SessionOutcome | null): ResultColumns {
  return {
    started_at: session.startedAt,
    status: outcome?.asLeft.status ?? null,
    basis: outcome?.asLeftBasis ?? null,
    aligned_at: session.measurements.at(-1)?.takenAt ?? null,
  };
}

/** Writes validated sessions with a single statement. */
export function writeSessions(builder: QueryBuilder, sessions: readonly AlignmentSession[]): Promise<void> {
  const rows = sessions.map((session) => ({
    id: session.id,
    machine_id: session.machineId,
    demo: Number(session.demo),
    is_open: Number(isSessionOpen(session)),
    last_activity_at: session.lastActivityAt,
    ...getResultColumns(session, session.state === 'abandoned' ? computeSessionOutcome(session) : null),
    record: JSON.stringify(session),
  }));
  return upsertRows(builder, 'sessions', rows);
}

/** Writes validated reports, and removes the session rows that their snapshots replace. */
export async function writeReports(builder: QueryBuilder, reports: readonly Report[]): Promise<void> {
  const rows = reports.map((report) => {
    const { session, outcome } = report.snapshot;
    return {
      id: report.id,
      machine_id: report.machineId,
      session_id: report.sessionId,
      ...getResultColumns(session, outcome),
      record: JSON.stringify(report),
    };
  });
  await upsertRows(builder, 'reports', rows);
  const owners = reports.map((report) => ({ id: report.id, mediaUris: listReportMedia(report) }));
  await replaceMediaReferences(builder, owners);
  const sessionIds = reports.map((report) => report.sessionId);
  await builder.deleteFrom('sessions').where('id', 'in', selectValues(sessionIds)).execute();
}
