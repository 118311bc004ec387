import fc from 'fast-check';

import {
  type CorrectionPlan,
  createReadingsSource,
  evaluateLaserSource,
  getPlaneLine,
  isLineInTolerance,
  planCorrection,
  type SupportMove,
} from '../../Frontend/services/alignment';
import { createSampleWindow, type SampleWindow } from '../../Frontend/services/capture/sampleWindow';
import {
  type AlignmentSession,
  type CorrectionSetup,
  createMachine,
  DEFAULT_CORRECTION_SETUP,
  DEFAULT_SETTINGS,
  type LengthUnit,
  type Measurement,
  MM_PER_MIL,
  PLANES,
} from '../../Frontend/services/domain';
import { describeFootMove } from '../../Frontend/services/i18n/alignment';
import { createPlanRequest } from '../../Frontend/services/session/correctionPlan';
import { createSession } from '../../Frontend/services/session/createSession';
import { reduceSession, type SessionEvent } from '../../Frontend/services/session/sessionReducer';
import type { MachineModel } from '../../Frontend/services/simulator/machineModel';
import { createTestKit, type TestKit } from './testKit';

const RECORD_ID = '00000000-0000-4000-8000-000000000001';
const SETTLE_MS = 1400;
const UNIFORM_STEP_COUNT = 1_000_000;

/** `fc.double` favours tiny magnitudes, which would make nearly every machine aligned. */
export function createUniformArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.nat(UNIFORM_STEP_COUNT).map((step) => min + ((max - min) * step) / UNIFORM_STEP_COUNT);
}

export const randomMachineArbitrary: fc.Arbitrary<Pick<MachineModel, 'distances' | 'pose'>> = fc.record({
  distances: fc
    .record({
      sToM: createUniformArbitrary(120, 900),
      couplingFraction: createUniformArbitrary(0.1, 0.9),
      mToFrontFeet: createUniformArbitrary(80, 600),
      frontToRearFeet: createUniformArbitrary(150, 1500),
    })
    .filter(({ sToM, mToFrontFeet, frontToRearFeet }) => mToFrontFeet + frontToRearFeet <= 6 * sToM)
    .map(({ couplingFraction, ...distances }) => ({ ...distances, couplingToM: couplingFraction * distances.sToM })),
  pose: fc.record({
    vOffsetMm: createUniformArbitrary(-0.8, 0.8),
    vAngle: createUniformArbitrary(-0.15, 0.15),
    hOffsetMm: createUniformArbitrary(-0.8, 0.8),
    hAngle: createUniformArbitrary(-0.15, 0.15),
  }),
});

interface CorrectionJobOptions {
  machine?: Partial<MachineModel>;
  setup?: Partial<CorrectionSetup>;
  noiseMm?: number;
  seed?: number;
  unit?: LengthUnit;
  rpm?: number;
}

export interface CorrectionJob extends TestKit {
  sampleWindow: SampleWindow;
  getSession: () => AlignmentSession;
  getMeasurement: () => Measurement;
  dispatchEvent: (event: SessionEvent) => void;
  /** Lets the sample window fill. */
  waitUntilSettled: () => void;
  /** Measures, or re-measures, through the sample window. */
  takeMeasurement: (anglesDeg?: number[]) => void;
  getPlan: () => CorrectionPlan;
  /** Makes `moves` on the simulator by parsing their wording, as a technician would read it. */
  applyWordedMoves: (moves: readonly SupportMove[]) => void;
  /** Whether the simulator's true pose at operating temperature is in tolerance. */
  isTrulyAligned: () => boolean;
}

/** A laser session on the simulator, driven through the real reducer without screens or storage. */
export function createCorrectionJob({
  machine,
  setup,
  noiseMm = 0,
  seed,
  unit = 'mm',
  rpm = 3000,
}: CorrectionJobOptions = {}): CorrectionJob {
  const kit = createTestKit({ seed, machine, kit: noiseMm > 0 ? { noiseMm } : { noiseMm, angleNoiseDeg: 0 } });
  const { clock, simulator } = kit;
  const sampleWindow = createSampleWindow(kit);
  sampleWindow.subscribe(() => undefined);
  const settings = { ...DEFAULT_SETTINGS, lengthUnit: unit };
  const { distances } = simulator.state.getState().machine;
  const correctionSetup = { ...DEFAULT_CORRECTION_SETUP, ...setup };
  const record = createMachine({
    id: RECORD_ID,
    name: 'Pump',
    demo: true,
    createdAt: 0,
    rpm,
    distances,
    correctionSetup,
  });
  let session: AlignmentSession = {
    ...createSession(RECORD_ID, record, settings, clock.getTimeMs()),
    state: 'measuring',
  };

  function dispatchEvent(event: SessionEvent): void {
    session = reduceSession(session, event, clock.getTimeMs());
  }

  function getMeasurement(): Measurement {
    const measurement = session.measurements.at(-1);
    if (!measurement) throw new Error('getMeasurement requires an earlier takeMeasurement');
    return measurement;
  }

  return {
    ...kit,
    sampleWindow,
    dispatchEvent,
    getMeasurement,
    getSession: () => session,
    waitUntilSettled: () => clock.advanceTime(SETTLE_MS),
    takeMeasurement(anglesDeg = [0, 90, 180]) {
      dispatchEvent({ type: 'measurementRequested' });
      const readings = anglesDeg.map((angleDeg, index) => {
        simulator.turnShaftTo(angleDeg);
        clock.advanceTime(SETTLE_MS);
        const { stableReading, state } = sampleWindow.getSnapshot();
        if (!stableReading) throw new Error(`The window at angleDeg = ${angleDeg} has state = ${state}`);
        return { ...stableReading, index: index + 1, takenAt: clock.getTimeMs() };
      });
      const source = createReadingsSource(readings);
      dispatchEvent({ type: 'measurementCompleted', source, estimate: evaluateLaserSource(source, distances) });
    },
    getPlan: () => planCorrection(createPlanRequest(session, getMeasurement(), settings)),
    applyWordedMoves(moves) {
      for (const { support, move } of moves) {
        const [, verb, amount, unitLabel, side] =
          /^(Add|Remove|Move) ([\d.]+) (mm|mil) ?(\w*)$/.exec(describeFootMove(move, unit)) ?? [];
        const amountMm = Number(amount) * (unitLabel === 'mil' ? MM_PER_MIL : 1);
        if (verb === 'Move') simulator.moveSideways(support, side === 'left' ? -amountMm : amountMm);
        else if (verb) simulator.changeShims(support, verb === 'Remove' ? -amountMm : amountMm);
      }
    },
    isTrulyAligned: () =>
      PLANES.every((plane) => isLineInTolerance(getPlaneLine(simulator.getOperatingPose(), plane), session.tolerance)),
  };
}
