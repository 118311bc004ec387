import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { resolveTolerance } from '../alignment';
import type { Clock } from '../device/clock';
import {
  type AlignmentSession,
  correctionSetupSchema,
  isSessionOpen,
  type Machine,
  replaceMachineDistances,
  type Report,
  SESSION_TIMEOUT_MS,
} from '../domain';
import { createReport } from '../report/createReport';
import type { Repositories } from '../storage/repositories';
import { createSession } from './createSession';
import { type LiveProgress, reduceSession, type SessionEvent } from './sessionReducer';

export interface ActiveSession {
  session: AlignmentSession;
  machine: Machine;
}

/** Holds the session on screen. Its state changes only after the change is saved. */
export interface SessionStore {
  state: StoreApi<{ active: ActiveSession | null }>;
  /** Creates a session and abandons the machine's other open sessions. */
  startSession: (machineId: string) => Promise<AlignmentSession>;
  /** Makes a stored session the active one. Returns null when it does not exist. */
  openSession: (sessionId: string) => Promise<ActiveSession | null>;
  dispatchEvent: (sessionId: string, event: SessionEvent) => Promise<void>;
  /** Ends the session and creates its report; a second call returns the same report. */
  finishSession: (sessionId: string, progress?: LiveProgress) => Promise<Report>;
  /** Open sessions, after abandoning those inactive for longer than `SESSION_TIMEOUT_MS`. */
  listResumableSessions: Repositories['sessions']['listOpen'];
}

interface SessionStoreDependencies {
  storage: Pick<Repositories, 'machines' | 'sessions' | 'reports' | 'settings'>;
  clock: Clock;
  generateId: () => string;
}

/** `machine` with the changes from `previous` to `session` that it remembers; undefined when there are none. */
function getMachineUpdate(
  machine: Machine,
  previous: AlignmentSession,
  session: AlignmentSession,
): Machine | undefined {
  let updated = machine;
  if (session.distances && session.distances !== previous.distances)
    updated = replaceMachineDistances(updated, session.distances);
  if (session.correctionSetup !== previous.correctionSetup)
    updated = { ...updated, correctionSetup: session.correctionSetup };
  return updated === machine
    ? undefined
    : { ...updated, updatedAt: Math.max(machine.updatedAt, session.lastActivityAt) };
}

function serializeSetup({ correctionSetup }: Pick<Machine, 'correctionSetup'>): string {
  return JSON.stringify(correctionSetupSchema.parse(correctionSetup));
}

export function createSessionStore({ storage, clock, generateId }: SessionStoreDependencies): SessionStore {
  const state = createStore<{ active: ActiveSession | null }>(() => ({ active: null }));
  const mutex = new Mutex();

  /** Abandons `session` as of its last activity, and passes the moves that it recorded on to its machine. */
  async function abandonSession(session: AlignmentSession): Promise<AlignmentSession> {
    const abandoned = reduceSession(session, { type: 'abandoned' }, session.lastActivityAt);
    const stored = await storage.machines.findById(session.machineId);
    // A restore or a new demo scenario may have given the machine another setup since.
    const hasSessionSetup = stored && serializeSetup(stored) === serializeSetup(session);
    const machine = hasSessionSetup ? getMachineUpdate(stored, session, abandoned) : undefined;
    await storage.sessions.save(abandoned, { machine });
    if (stored) publishSession({ session: abandoned, machine: machine ?? stored });
    return abandoned;
  }

  async function abandonSessionIfExpired(session: AlignmentSession): Promise<AlignmentSession> {
    const isExpired = isSessionOpen(session) && clock.getTimeMs() - session.lastActivityAt > SESSION_TIMEOUT_MS;
    return isExpired ? abandonSession(session) : session;
  }

  /** Reads a session. While it is open, it follows the machine's current speed and tolerance. */
  async function readSession(sessionId: string): Promise<ActiveSession | null> {
    const stored = await storage.sessions.findById(sessionId);
    const machine = stored && (await storage.machines.findById(stored.machineId));
    if (!stored || !machine) return null;
    const session = await abandonSessionIfExpired(stored);
    if (!isSessionOpen(session)) return { session, machine };
    const tolerance = resolveTolerance(machine, storage.settings.getSettings().tolerances);
    return { session: { ...session, rpm: machine.rpm, tolerance }, machine };
  }

  async function requireSession(sessionId: string): Promise<ActiveSession> {
    const found = await readSession(sessionId);
    if (!found) throw new Error(`No session has sessionId = ${sessionId}`);
    return found;
  }

  function getActiveSession(sessionId: string): ActiveSession | null {
    const { active } = state.getState();
    return active?.session.id === sessionId ? active : null;
  }

  function publishSession(updated: ActiveSession): void {
    if (getActiveSession(updated.session.id)) state.setState({ active: updated });
  }

  return {
    state,
    startSession: (machineId) =>
      mutex.runExclusive(async () => {
        for (const previous of (await storage.sessions.listUnfinished(machineId)).filter(isSessionOpen)) {
          await abandonSession(previous);
        }
        const machine = await storage.machines.findById(machineId);
        if (!machine) throw new Error(`No machine has machineId = ${machineId}`);
        const session = createSession(generateId(), machine, storage.settings.getSettings(), clock.getTimeMs());
        await storage.sessions.save(session);
        return session;
      }),
    openSession: (sessionId) =>
      mutex.runExclusive(async () => {
        const active = await readSession(sessionId);
        state.setState({ active });
        return active;
      }),
    dispatchEvent: (sessionId, event) =>
      mutex.runExclusive(async () => {
        const current = getActiveSession(sessionId) ?? (await requireSession(sessionId));
        if (!isSessionOpen(await abandonSessionIfExpired(current.session))) return;
        const session = reduceSession(current.session, event, clock.getTimeMs());
        if (session === current.session) return;
        const machine = getMachineUpdate(current.machine, current.session, session);
        await storage.sessions.save(session, { machine });
        publishSession({ session, machine: machine ?? current.machine });
      }),
    finishSession: (sessionId, progress) =>
      mutex.runExclusive(async () => {
        const existingReport = await storage.reports.findBySessionId(sessionId);
        if (existingReport) return existingReport;
        const { session: unfinished, machine } = await requireSession(sessionId);
        const session = reduceSession(unfinished, { type: 'finished', progress }, clock.getTimeMs());
        const report = createReport(generateId(), session, machine, storage.settings.getSettings());
        await storage.sessions.save(session, { report, machine: getMachineUpdate(machine, unfinished, session) });
        publishSession({ session, machine });
        return report;
      }),
    listResumableSessions: (demo) =>
      mutex.runExclusive(async () => {
        const resumable = [];
        for (const entry of await storage.sessions.listOpen(demo)) {
          if (isSessionOpen(await abandonSessionIfExpired(entry.session))) resumable.push(entry);
        }
        return resumable;
      }),
  };
}
