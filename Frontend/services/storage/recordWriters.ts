import {
  type AlignmentSession,
  alignmentSessionSchema,
  isSessionOpen,
  type Machine,
  machineSchema,
  type Report,
  reportSchema,
} from '../domain';
import { DuplicateQrValueError } from './errors';
import type { QueryBuilder } from './kysely';
import { listMachineMedia, listReportMedia, replaceMediaReferences } from './mediaReferences';
import { parseRecord } from './tables';
import { getQrKey, getSearchText, getSortKey, normalizeQrValue } from './textKeys';

export async function writeMachine(builder: QueryBuilder, input: Machine): Promise<void> {
  const machine = machineSchema.parse({ ...input, qrValue: normalizeQrValue(input.qrValue ?? '') });
  const columns = {
    qr_key: getQrKey(machine.qrValue),
    demo: Number(machine.demo),
    sort_key: getSortKey(machine.name),
    search_text: getSearchText(machine),
    record: JSON.stringify(machine),
  };
  const qrOwner = await builder
    .selectFrom('machines')
    .select('record')
    .where('qr_key', '=', columns.qr_key)
    .where('id', '!=', machine.id)
    .executeTakeFirst();
  if (qrOwner) throw new DuplicateQrValueError(parseRecord(machineSchema, qrOwner));
  await builder
    .insertInto('machines')
    .values({ id: machine.id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
  await replaceMediaReferences(builder, machine.id, listMachineMedia(machine));
}

export async function writeSession(builder: QueryBuilder, input: AlignmentSession): Promise<void> {
  const session = alignmentSessionSchema.parse(input);
  const columns = {
    is_open: Number(isSessionOpen(session)),
    last_activity_at: session.lastActivityAt,
    record: JSON.stringify(session),
  };
  await builder
    .insertInto('sessions')
    .values({ id: session.id, machine_id: session.machineId, demo: Number(session.demo), ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}

export async function writeReport(builder: QueryBuilder, input: Report): Promise<void> {
  const report = reportSchema.parse(input);
  const columns = {
    created_at: report.createdAt,
    status: report.snapshot.outcome?.asLeft.status ?? null,
    record: JSON.stringify(report),
  };
  await builder
    .insertInto('reports')
    .values({ id: report.id, machine_id: report.machineId, session_id: report.sessionId, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
  await replaceMediaReferences(builder, report.id, listReportMedia(report));
  await builder.deleteFrom('sessions').where('id', '=', report.sessionId).execute();
}
