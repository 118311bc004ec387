import type { Machine, Report } from '../../Frontend/services/domain';
import { RECORD_TOPICS } from '../../Frontend/services/storage/database';
import type { Storage } from '../../Frontend/services/storage/openStorage';
import { writeMachines, writeReports } from '../../Frontend/services/storage/recordWriters';
import { createLaserEvent, createTestReport, MISALIGNED_BEAMS } from '../testing/reportFixtures';

interface LibrarySize {
  machineCount: number;
  /** Spread evenly over the machines. */
  reportCount: number;
  /** The number of machines with a photo file. Its `photoBytes` bytes are not an image. */
  photoCount?: number;
  photoBytes?: number;
}

const DUTIES = ['Feed', 'Cooling water', 'Condensate', 'Lube oil', 'Slurry', 'Kühlwasser', 'Transfer'];
const KINDS = ['pump', 'fan', 'compressor', 'blower', 'mixer'];
const LOCATIONS = ['Boiler house', 'Tank farm', 'Paper mill', 'Gießerei', '第二工場', 'Water treatment'];
const OUT_OF_TOLERANCE_PERIOD = 9;
const BATCH_LENGTH = 200;
const DAY_MS = 86_400_000;

/** Machine N, from 1, has the tag `P-N` and the QR value `QR-N`, with N padded to five digits. */
function createNumberedMachine(template: Machine, id: string, index: number): Machine {
  const serialNumber = String(index + 1).padStart(5, '0');
  return {
    ...template,
    id,
    name: `${DUTIES[index % DUTIES.length]} ${KINDS[index % KINDS.length]} ${index + 1}`,
    tag: `P-${serialNumber}`,
    location: LOCATIONS[index % LOCATIONS.length] ?? '',
    qrValue: `QR-${serialNumber}`,
  };
}

/** Fills an empty library, and returns its machines. Every ninth machine is out of tolerance. */
export async function seedLibrary(
  { storage, generateId }: { storage: Storage; generateId: () => string },
  { machineCount, reportCount, photoCount = 0, photoBytes = 300_000 }: LibrarySize,
): Promise<Machine[]> {
  const aligned = createTestReport();
  const misaligned = createTestReport({ events: [createLaserEvent(MISALIGNED_BEAMS)] });
  const machines = Array.from({ length: machineCount }, (_, index) =>
    createNumberedMachine(aligned.machine, generateId(), index),
  );
  for (const [index, machine] of machines.slice(0, photoCount).entries()) {
    machine.photoUri = await storage.media.add(new Uint8Array(photoBytes).fill(index), 'jpg');
  }

  function createNumberedReport(index: number): Report {
    const machineIndex = index % machineCount;
    const { id: machineId, name, tag, location, qrValue } = machines[machineIndex] ?? aligned.machine;
    const { report } = machineIndex % OUT_OF_TOLERANCE_PERIOD === 0 ? misaligned : aligned;
    const startedAt = report.snapshot.session.startedAt - Math.floor(index / machineCount) * DAY_MS;
    const session = { ...report.snapshot.session, id: generateId(), machineId, startedAt };
    const snapshot = { ...report.snapshot, machine: { name, tag, location, qrValue }, session };
    return { ...report, id: generateId(), machineId, sessionId: session.id, snapshot };
  }

  await storage.database.runTransaction(RECORD_TOPICS, async (builder) => {
    for (let offset = 0; offset < machineCount; offset += BATCH_LENGTH) {
      await writeMachines(builder, machines.slice(offset, offset + BATCH_LENGTH));
    }
    for (let offset = 0; offset < reportCount; offset += BATCH_LENGTH) {
      const length = Math.min(BATCH_LENGTH, reportCount - offset);
      await writeReports(
        builder,
        Array.from({ length }, (_, index) => createNumberedReport(offset + index)),
      );
    }
  });
  return machines;
}
