import { createReadingsSource, evaluateLaserSource } from '../../Frontend/services/alignment';
import type { Services } from '../../Frontend/services/createServices';
import type { Clock } from '../../Frontend/services/device/clock';
import {
  type AlignmentSession,
  type CouplingValues,
  createMachine,
  type Distances,
  type Machine,
} from '../../Frontend/services/domain';
import { toBeamReading } from '../../Frontend/services/kit/beamReading';
import { MS_PER_DAY } from '../../Frontend/services/machines/machineHistory';
import { createReport } from '../../Frontend/services/report/createReport';
import { createSession } from '../../Frontend/services/session/createSession';
import { reduceSession, type SessionEvent } from '../../Frontend/services/session/sessionReducer';
import { createSimulator } from '../../Frontend/services/simulator/simulator';
import { SAMPLE_PLANT, type SampleJob } from './samplePlant';

type SampleServices = Pick<Services, 'storage' | 'clock' | 'generateId'>;
type MeasurementEvent = Extract<SessionEvent, { type: 'measurementCompleted' }>;

const READING_ANGLES_DEG = [270, 0, 90];
const EVENT_INTERVAL_MS = 8 * 60_000;
const MACHINE_AGE_DAYS = 400;

function measurePose(pose: CouplingValues, distances: Distances, clock: Clock, takenAt: number): MeasurementEvent {
  const simulator = createSimulator({ clock, seed: 1, machine: { pose, distances }, kit: { noiseMm: 0 } });
  const readings = READING_ANGLES_DEG.map((angleDeg, index) => {
    simulator.turnShaftTo(angleDeg);
    return { ...toBeamReading(simulator.takeSample()), index: index + 1, takenAt };
  });
  const source = createReadingsSource(readings);
  return { type: 'measurementCompleted', source, estimate: evaluateLaserSource(source, distances) };
}

function runJob(machine: Machine, job: SampleJob, { storage, clock, generateId }: SampleServices): AlignmentSession {
  const { distances } = machine;
  if (!distances) throw new Error(`The sample machine with tag = ${machine.tag} has jobs but no distances`);
  const settings = { ...storage.settings.getSettings(), instrument: 'laser' } as const;
  let session = createSession(generateId(), machine, settings, clock.getTimeMs() - job.ageDays * MS_PER_DAY);
  const getNextTimeMs = (): number => session.lastActivityAt + EVENT_INTERVAL_MS;
  const dispatchEvent = (event: SessionEvent): void => {
    session = reduceSession(session, event, getNextTimeMs());
  };

  dispatchEvent({ type: 'lockoutConfirmed' });
  dispatchEvent({ type: 'distancesConfirmed', distances: { instrument: 'laser', ...distances } });
  dispatchEvent(measurePose(job.asFound, distances, clock, getNextTimeMs()));
  if (job.asLeft) {
    dispatchEvent({ type: 'correctionStarted' });
    if (job.ending !== 'live') dispatchEvent({ type: 'measurementRequested' });
    const measurement = measurePose(job.asLeft, distances, clock, getNextTimeMs());
    dispatchEvent(
      job.ending === 'live' ? { type: 'liveValuesRecorded', values: measurement.estimate.values } : measurement,
    );
  }
  dispatchEvent({ type: job.ending === 'abandoned' ? 'abandoned' : 'finished' });
  return session;
}

/** Adds the machines of the sample plant that are not stored yet. Returns the id of each machine by its tag. */
export async function loadSampleData(services: SampleServices): Promise<Record<string, string>> {
  const { storage, clock, generateId } = services;
  const idsByTag: Record<string, string> = {};
  for (const [index, { fields, jobs }] of SAMPLE_PLANT.entries()) {
    const id = `5a3b1e${index.toString(16).padStart(2, '0')}-0000-4000-8000-000000000000`;
    idsByTag[fields.tag] = id;
    if (await storage.machines.findById(id)) continue;
    const machine = createMachine({
      id,
      demo: false,
      createdAt: clock.getTimeMs() - MACHINE_AGE_DAYS * MS_PER_DAY,
      ...fields,
    });
    await storage.machines.save(machine);
    for (const job of jobs) {
      const session = runJob(machine, job, services);
      const report =
        session.state === 'done'
          ? createReport(generateId(), session, machine, storage.settings.getSettings())
          : undefined;
      await storage.sessions.save(session, { report });
    }
  }
  return idsByTag;
}
