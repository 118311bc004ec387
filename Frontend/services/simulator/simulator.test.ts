import laserVectors from '../../../dev/fixtures/vectors/laser.json';
import { createManualClock } from '../../../dev/testing/manualClock';
import { COLLINEAR_POSE } from '../domain';
import { DEFAULT_MACHINE_MODEL, FREE_SUPPORT } from './machineModel';
import { createSimulatedKitLink } from './simulatedKitLink';
import { createSimulator } from './simulator';

const NO_NOISE = { noiseMm: 0, angleNoiseDeg: 0 };

function createExactSimulator(changes = {}) {
  return createSimulator({ clock: createManualClock(), seed: 1, kit: NO_NOISE, ...changes });
}

test.each(laserVectors)(
  'detector values change with the angle as in reference vector %#',
  ({ distances, readings, expected }) => {
    const simulator = createExactSimulator({ machine: { distances, pose: expected } });
    const differences = readings.map((reading) => {
      simulator.turnShaftTo(reading.angleDeg);
      const { stationary, movable } = simulator.takeSample();
      return [stationary.detectorMm - reading.stationaryDetectorMm, movable.detectorMm - reading.movableDetectorMm];
    });
    // The beams are aimed differently, which adds one constant to each detector.
    expect(differences).toEqual(readings.map(() => differences[0].map((constantMm) => expect.closeTo(constantMm, 3))));
  },
);

test('a move changes one foot pair and leaves the other', () => {
  const simulator = createExactSimulator({ machine: { pose: COLLINEAR_POSE } });
  simulator.changeShims('front', 0.4);
  simulator.moveSideways('rear', -0.2);
  expect(simulator.getTrueValues()).toMatchObject({
    frontVMm: expect.closeTo(0.4, 9),
    rearVMm: expect.closeTo(0, 9),
    vOffsetMm: expect.closeTo(0.75, 9),
    frontHMm: expect.closeTo(0, 9),
    rearHMm: expect.closeTo(-0.2, 9),
  });
});

test('raising the stationary machine leaves the movable one low', () => {
  const simulator = createExactSimulator({ machine: { pose: COLLINEAR_POSE } });
  simulator.changeShims('stationaryFront', 0.3);
  simulator.changeShims('stationaryRear', 0.3);
  expect(simulator.getTrueValues()).toMatchObject({ vOffsetMm: expect.closeTo(-0.3, 9), vAngle: expect.closeTo(0, 9) });
});

test('moves stop at the last shim and at the bolts', () => {
  const supports = { ...DEFAULT_MACHINE_MODEL.supports, rear: { ...FREE_SUPPORT, shimsMm: 0.1, rightRoomMm: 0.2 } };
  const simulator = createExactSimulator({ machine: { pose: COLLINEAR_POSE, supports } });
  simulator.changeShims('rear', -1);
  simulator.moveSideways('rear', 1);
  expect(simulator.getTrueValues()).toMatchObject({
    rearVMm: expect.closeTo(-0.1, 9),
    rearHMm: expect.closeTo(0.2, 9),
  });
});

test('a machine at its cold target is collinear at operating temperature', () => {
  const growth = { front: 0.1, rear: 0.06, stationaryFront: 0.2, stationaryRear: 0.2 };
  const supports = Object.fromEntries(
    Object.entries(growth).map(([support, growthMm]) => [support, { ...FREE_SUPPORT, growthMm }]),
  );
  const simulator = createExactSimulator({
    machine: { supports, pose: { ...COLLINEAR_POSE, vOffsetMm: 0.065, vAngle: 0.01 } },
  });
  expect(simulator.getOperatingPose()).toMatchObject({ vOffsetMm: expect.closeTo(0, 9), vAngle: expect.closeTo(0, 9) });
});

test('loosening a soft foot lifts the shaft by half its gap, until the foot is shimmed', () => {
  const feet = { ...DEFAULT_MACHINE_MODEL.feet, rearLeft: { gapMm: 0.2, isLoose: false } };
  const simulator = createExactSimulator({ machine: { pose: COLLINEAR_POSE, feet } });
  simulator.setFootLoose('rearLeft', true);
  expect(simulator.getTrueValues().rearVMm).toBeCloseTo(0.1, 9);
  simulator.shimFoot('rearLeft', 0.2);
  simulator.setFootLoose('rearLeft', false);
  expect(simulator.getTrueValues().rearVMm).toBeCloseTo(0.1, 9);
});

test('backlash of 1° raises both detectors by bracketHeightMm * Δ² / 2', () => {
  const simulator = createExactSimulator({ machine: { pose: COLLINEAR_POSE }, shaft: { backlashDeg: 2 } });
  const before = simulator.takeSample();
  simulator.turnShaftBy(20);
  const after = simulator.takeSample();
  expect(after.stationary.angleDeg - after.movable.angleDeg).toBeCloseTo(1, 9);
  expect(after.stationary.detectorMm - before.stationary.detectorMm).toBeCloseTo(0.0152, 3);
  expect(after.movable.detectorMm - before.movable.detectorMm).toBeCloseTo(0.0152, 3);
});

test('a beam beyond the detector is flagged on the unit that receives it', () => {
  const simulator = createExactSimulator();
  simulator.shiftBeam('S', 30);
  expect(simulator.takeSample()).toMatchObject({
    stationary: { isOutOfRange: false },
    movable: { isOutOfRange: true },
  });
});

test('the link sends the same 20 samples a second for a seed, and stops without listeners', () => {
  const [firstRun, secondRun] = [1, 1].map((seed) => {
    const clock = createManualClock();
    const samples = [];
    const unsubscribe = createSimulatedKitLink(createSimulator({ clock, seed }), clock).subscribeToSamples((sample) =>
      samples.push(sample),
    );
    clock.advanceTime(1000);
    unsubscribe();
    expect(clock.getTimerCount()).toBe(0);
    return samples;
  });
  expect(firstRun).toHaveLength(20);
  expect(firstRun[0].movable.detectorMm).not.toBe(firstRun[1].movable.detectorMm);
  expect(secondRun).toEqual(firstRun);
});
