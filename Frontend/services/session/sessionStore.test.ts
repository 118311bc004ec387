import { randomUUID } from 'node:crypto';

import { createManualClock } from '../../../dev/testing/manualClock';
import { openTestStorage } from '../../../dev/testing/testStorage';
import { projectToFeet } from '../alignment';
import { createMachine, SESSION_TIMEOUT_MS } from '../domain';
import { createSessionStore } from './sessionStore';

const DISTANCES = { instrument: 'typed', couplingToFrontFeet: 350, frontToRearFeet: 400 };

function createValues(vOffsetMm) {
  return projectToFeet({ vOffsetMm, vAngle: 0.01, hOffsetMm: 0, hAngle: 0 }, { frontMm: 350, rearMm: 750 });
}

function createMeasurementEvent(vOffsetMm) {
  const values = createValues(vOffsetMm);
  return { type: 'measurementCompleted', source: { method: 'typed', values }, estimate: { values, uncertainty: null } };
}

async function startMeasuring() {
  const clock = createManualClock();
  const { storage, controls } = await openTestStorage();
  const machine = createMachine({ id: randomUUID(), name: 'Pump', demo: false, createdAt: clock.getTimeMs() });
  await storage.machines.save(machine);
  await storage.settings.updateSettings({ instrument: 'typed' });
  const store = createSessionStore({ storage, clock, generateId: randomUUID });
  const { id: sessionId } = await store.startSession(machine.id);
  await store.openSession(sessionId);
  const dispatchEvents = (...events) =>
    Promise.all(
      events.map((event) => store.dispatchEvent(sessionId, typeof event === 'string' ? { type: event } : event)),
    );
  await dispatchEvents('lockoutConfirmed', { type: 'distancesConfirmed', distances: DISTANCES });
  const getSession = () => store.state.getState().active.session;
  return { clock, storage, controls, store, machine, sessionId, dispatchEvents, getSession };
}

test.each([
  ['unchanged', [], 0.5, 0.5],
  ['unchanged', ['measurementRequested', createMeasurementEvent(0.51)], 0.51, 0.51],
  ['unverified', ['correctionStarted'], 0.5, 0.5],
  ['live', ['correctionStarted', { type: 'liveValuesRecorded', values: createValues(0.02) }], 0.5, 0.02],
  ['remeasured', ['correctionStarted', 'measurementRequested', createMeasurementEvent(0.01)], 0.5, 0.01],
  ['remeasured', ['measurementRequested', createMeasurementEvent(0.01), 'moveDeclared'], 0.5, 0.01],
  [
    'remeasured',
    [0.2, 0.03].flatMap((offsetMm) => ['correctionStarted', 'measurementRequested', createMeasurementEvent(offsetMm)]),
    0.5,
    0.03,
  ],
])('the as-left basis is %s in event sequence %#', async (asLeftBasis, events, asFoundMm, asLeftMm) => {
  const { store, sessionId, dispatchEvents } = await startMeasuring();
  await dispatchEvents(createMeasurementEvent(0.5), ...events);
  expect((await store.finishSession(sessionId)).snapshot.outcome).toMatchObject({
    asLeftBasis,
    asFound: { measured: { vOffsetMm: asFoundMm } },
    asLeft: { measured: { vOffsetMm: asLeftMm } },
  });
});

test('a report without a measurement has no outcome', async () => {
  const { store, sessionId } = await startMeasuring();
  expect((await store.finishSession(sessionId)).snapshot.outcome).toBeNull();
});

test('doubled events and a doubled Finish create one record each', async () => {
  const { store, storage, machine, sessionId, dispatchEvents, getSession } = await startMeasuring();
  await dispatchEvents(
    createMeasurementEvent(0.5),
    createMeasurementEvent(0.5),
    'correctionStarted',
    'correctionStarted',
  );
  const [first, second] = await Promise.all([store.finishSession(sessionId), store.finishSession(sessionId)]);
  expect(getSession()).toMatchObject({ measurements: { length: 1 }, correctionCount: 1, state: 'done' });
  expect(second.id).toBe(first.id);
  expect(await storage.reports.countByMachine(machine.id)).toBe(1);
});

test('confirmed distances are stored on the machine and prefill its next session', async () => {
  const { store, storage, machine, sessionId } = await startMeasuring();
  expect((await store.startSession(machine.id)).distances).toEqual(DISTANCES);
  expect((await storage.sessions.listOpen(false)).map(({ session }) => session.id)).not.toContain(sessionId);
});

test('a failed save rejects and leaves the session unchanged', async () => {
  const { controls, dispatchEvents, getSession } = await startMeasuring();
  controls.setDiskFull(true);
  await expect(dispatchEvents(createMeasurementEvent(0.5))).rejects.toThrow();
  expect(getSession().state).toBe('measuring');
  controls.setDiskFull(false);
  await dispatchEvents(createMeasurementEvent(0.5));
  expect(getSession().state).toBe('results');
});

test('a session is abandoned 24 h after its last activity, and keeps its measurements and their date', async () => {
  const { clock, store, sessionId, dispatchEvents } = await startMeasuring();
  clock.skipTime(SESSION_TIMEOUT_MS);
  await dispatchEvents(createMeasurementEvent(0.5));
  const measuredAt = clock.getTimeMs();
  clock.skipTime(SESSION_TIMEOUT_MS);
  expect(await store.listResumableSessions(false)).toHaveLength(1);
  clock.skipTime(1);
  expect(await store.listResumableSessions(false)).toEqual([]);
  expect(await store.finishSession(sessionId)).toMatchObject({
    createdAt: measuredAt,
    snapshot: { outcome: { asFound: { status: 'fail' } } },
  });
});

test("an open session follows a change of the machine's speed", async () => {
  const { store, storage, machine, sessionId } = await startMeasuring();
  await storage.machines.save({ ...machine, rpm: 900 });
  expect((await store.openSession(sessionId)).session.tolerance).toMatchObject({ offsetMm: 0.13, source: 'table' });
});

test.each([
  ['a new session', () => undefined],
  ['the timeout', ({ clock, store }) => (clock.skipTime(SESSION_TIMEOUT_MS + 1), store.listResumableSessions(false))],
])('confirmed shims reach the next session when %s abandons theirs', async (_name, abandonSession) => {
  const context = await startMeasuring();
  const change = { support: 'front', changeMm: -0.5, removedMm: [0.5], removedStackMm: 0, addedMm: [], stackMm: [2] };
  await context.dispatchEvents(createMeasurementEvent(0.5), 'correctionStarted', {
    type: 'correctionDataChanged',
    setup: { shimStacksMm: { front: [2, 0.5] } },
    log: { pendingShimChanges: [change] },
  });
  await abandonSession(context);
  expect((await context.store.startSession(context.machine.id)).correctionSetup.shimStacksMm).toEqual({ front: [2] });
});

test('abandoning a session keeps a setup that the machine got elsewhere', async () => {
  const { store, storage, machine, dispatchEvents } = await startMeasuring();
  await dispatchEvents(createMeasurementEvent(0.5), 'correctionStarted', {
    type: 'correctionDataChanged',
    setup: { usesShimPacks: true },
  });
  await storage.machines.save(machine);
  expect((await store.startSession(machine.id)).correctionSetup).toEqual(machine.correctionSetup);
});

test('a change to the correction log alone does not touch the setup or the machine', async () => {
  const { clock, storage, machine, dispatchEvents, getSession } = await startMeasuring();
  const { correctionSetup } = getSession();
  clock.skipTime(1000);
  await dispatchEvents({ type: 'correctionDataChanged', log: { trackedPose: null } });
  expect(getSession().correctionSetup).toBe(correctionSetup);
  expect((await storage.machines.findById(machine.id)).updatedAt).toBe(machine.updatedAt);
});
