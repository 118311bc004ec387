import type { AlignmentSession, Machine, Report, Settings } from '../domain';
import { computeSessionOutcome } from '../session/sessionResults';
import { getUtcOffsetMinutes } from './reportDates';

/** Creates the unsigned report of a finished `session`, with a snapshot of everything that it states. */
export function createReport(id: string, session: AlignmentSession, machine: Machine, settings: Settings): Report {
  const { name, tag, location, qrValue } = machine;
  return {
    id,
    machineId: machine.id,
    sessionId: session.id,
    createdAt: session.lastActivityAt,
    updatedAt: session.lastActivityAt,
    notes: settings.defaultNotes,
    pictureUri: machine.photoUri,
    signatureSvg: null,
    signedAt: null,
    technicianLabel: settings.technicianLabel,
    snapshot: {
      machine: { name, tag, location, qrValue },
      session,
      outcome: computeSessionOutcome(session),
      lengthUnit: settings.lengthUnit,
      company: settings.company,
      utcOffsetMinutes: getUtcOffsetMinutes(session.lastActivityAt),
    },
  };
}
