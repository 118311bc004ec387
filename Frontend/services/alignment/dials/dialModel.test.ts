import { randomLcg, randomUniform } from 'd3-random';
import { quantile } from 'simple-statistics';

import { computeLargestError } from '../../../../dev/testing/alignmentError';
import { createManualClock } from '../../../../dev/testing/manualClock';
import { measureSimulatedDials } from '../../../../dev/testing/simulatedDials';
import { mountSimulatedDials, readZeroedDial } from '../../dials/demoDials';
import { ALIGNMENT_KEYS, buildClockFace, buildDialPair, CLOCK_POSITIONS, DIAL_SLOTS } from '../../domain';
import { toBeamReading } from '../../kit/beamReading';
import { createSimulator } from '../../simulator/simulator';
import { CLOCK_ANGLES_DEG, computeAlignment, createDialModel, evaluateManualSource, projectPose } from '..';

const TOLERANCE_MM = 0.002;
// One position cannot cancel the second-order terms: here 0.0018 mm from offset times slope on the face, and
// up to 0.0012 mm from the hub's curvature.
const SINGLE_POSITION_TOLERANCE_MM = 0.003;
const MACHINE_COUNT = 100;
const FACE_DIAMETER_MM = 200;
const MOUNTINGS = [
  ['reverseDial', 'together', 'near'],
  ['reverseDial', 'opposite', 'near'],
  ['rimFace', 'together', 'near'],
  ['rimFace', 'together', 'far'],
  ['rimFace', 'opposite', 'near'],
  ['rimFace', 'opposite', 'far'],
];

function createRandomSimulators(count) {
  const drawUniform = randomUniform.source(randomLcg(8));
  const drawNumber = (min, max) => drawUniform(min, max)();
  const drawDistances = () => {
    const sToM = drawNumber(120, 900);
    const distances = {
      sToM,
      couplingToM: sToM * drawNumber(0.1, 0.9),
      mToFrontFeet: drawNumber(80, 600),
      frontToRearFeet: drawNumber(150, 1500),
    };
    return distances.mToFrontFeet + distances.frontToRearFeet <= 6 * sToM ? distances : drawDistances();
  };
  return Array.from({ length: count }, () => {
    const distances = drawDistances();
    const pose = {
      vOffsetMm: drawNumber(-0.8, 0.8),
      vAngle: drawNumber(-0.15, 0.15),
      hOffsetMm: drawNumber(-0.8, 0.8),
      hAngle: drawNumber(-0.15, 0.15),
    };
    return createSimulator({
      clock: createManualClock(),
      seed: 1,
      machine: { distances, pose },
      kit: { noiseMm: 0, angleNoiseDeg: 0 },
    });
  });
}

function measureDials(simulator, instrument, options = {}) {
  const state = simulator.state.getState();
  const distances = { ...state.machine.distances, instrument, faceDiameter: FACE_DIAMETER_MM };
  return { distances, source: measureSimulatedDials(state, distances, options) };
}

function roundSource(source, zeroMm) {
  const { resolutionMm, sagMm } = source.setup;
  const roundValue = (valueMm) => Math.round(valueMm / resolutionMm) * resolutionMm;
  return {
    ...source,
    setup: { ...source.setup, sagMm: buildDialPair((slot) => roundValue(sagMm[slot])) },
    readings: buildDialPair((slot) =>
      buildClockFace((position) => roundValue(source.readings[slot][position] + zeroMm[slot])),
    ),
  };
}

describe.each(MOUNTINGS)('%s, dials %s, face side %s, against the 3D geometry', (instrument, mounting, faceSide) => {
  const options = { mounting, faceSide };

  it('recovers the true values of random machines from sagging brackets', () => {
    const errors = createRandomSimulators(MACHINE_COUNT).map((simulator) => {
      const { source, distances } = measureDials(simulator, instrument, options);
      return computeLargestError(evaluateManualSource(source, distances).values, simulator.getTrueValues());
    });
    expect(Math.max(...errors)).toBeLessThan(TOLERANCE_MM);
  });

  it.each(DIAL_SLOTS)('is wrong when the sag of the %s dial is left out', (slot) => {
    const [simulator] = createRandomSimulators(1);
    const { source, distances } = measureDials(simulator, instrument, options);
    const setup = { ...source.setup, sagMm: { ...source.setup.sagMm, [slot]: null } };
    const { values } = evaluateManualSource({ ...source, setup }, distances);
    expect(computeLargestError(values, simulator.getTrueValues())).toBeGreaterThan(10 * TOLERANCE_MM);
  });

  it('predicts the readings at a cold target', () => {
    const [simulator] = createRandomSimulators(1);
    const { source, distances } = measureDials(simulator, instrument, options);
    const pose = { vOffsetMm: 0.065, vAngle: 0.01, hOffsetMm: -0.03, hAngle: 0.02 };
    const predicted = createDialModel(source, distances).predictZeroedReadings(pose);
    simulator.applyChanges({ machine: { pose } });
    const { readings } = measureDials(simulator, instrument, options).source;
    expect(predicted).toEqual(
      buildDialPair((slot) => buildClockFace((position) => expect.closeTo(readings[slot][position], 3))),
    );
  });

  it.each(CLOCK_POSITIONS)('follows a move in both planes with the shaft at the %s', (position) => {
    const simulator = createSimulator({ clock: createManualClock(), seed: 1 });
    const { source, distances } = measureDials(simulator, instrument, options);
    const measuredPose = simulator.getTrueValues();
    simulator.changeShims('rear', 0.4);
    simulator.moveSideways('front', -0.3);
    simulator.turnShaftTo(CLOCK_ANGLES_DEG[position]);
    const dials = mountSimulatedDials(distances, options);
    const values = buildDialPair((slot) => readZeroedDial(simulator.state.getState(), dials[slot], measuredPose));

    const { angleDeg, line } = createDialModel(source, distances).projectValues(values, position);
    const expected = projectPose(simulator.getTrueValues(), angleDeg);
    expect(Math.abs(line.offsetMm - expected.offsetMm)).toBeLessThan(SINGLE_POSITION_TOLERANCE_MM);
    expect(Math.abs(line.angularity - expected.angularity)).toBeLessThan(TOLERANCE_MM);
  });
});

describe('evaluateManualSource', () => {
  it('gives one simulated machine the same corrections by laser, reverse dial and rim and face', () => {
    for (const simulator of createRandomSimulators(MACHINE_COUNT)) {
      const readings = [0, 90, 180].map((angleDeg) => {
        simulator.turnShaftTo(angleDeg);
        return toBeamReading(simulator.takeSample());
      });
      const laserValues = computeAlignment(readings, simulator.state.getState().machine.distances);
      for (const instrument of ['reverseDial', 'rimFace']) {
        const { source, distances } = measureDials(simulator, instrument);
        expect(computeLargestError(evaluateManualSource(source, distances).values, laserValues)).toBeLessThan(
          TOLERANCE_MM,
        );
      }
    }
  });

  it.each(['reverseDial', 'rimFace'])(
    'covers 95% of the errors of rounded %s readings, at under 1.5 times the width needed',
    (instrument) => {
      const drawRandom = randomLcg(3);
      const errorRatios = createRandomSimulators(500).flatMap((simulator) => {
        const { source, distances } = measureDials(simulator, instrument);
        const zeroMm = buildDialPair(() => drawRandom());
        const { values, uncertainty } = evaluateManualSource(roundSource(source, zeroMm), distances);
        return ALIGNMENT_KEYS.map((key) => Math.abs(values[key] - simulator.getTrueValues()[key]) / uncertainty[key]);
      });
      const widthRatio = 1 / quantile(errorRatios, 0.95);
      expect(widthRatio).toBeGreaterThan(1);
      expect(widthRatio).toBeLessThan(1.5);
    },
  );

  it('scales the ± with the resolution', () => {
    const simulator = createSimulator({ clock: createManualClock(), seed: 1 });
    const getHalfWidth = (resolutionMm) => {
      const { source, distances } = measureDials(simulator, 'reverseDial', { resolutionMm });
      return evaluateManualSource(source, distances).uncertainty.rearVMm;
    };
    expect(getHalfWidth(0.05) / getHalfWidth(0.025)).toBeCloseTo(2, 2);
  });

  it.each(CLOCK_POSITIONS)('widens the ± to cover a misread %s reading', (position) => {
    const [simulator] = createRandomSimulators(1);
    const { source, distances } = measureDials(simulator, 'reverseDial');
    source.readings.second[position] += 0.2;
    const { values, uncertainty } = evaluateManualSource(source, distances);
    const uncoveredKeys = ALIGNMENT_KEYS.filter(
      (key) => Math.abs(values[key] - simulator.getTrueValues()[key]) > uncertainty[key],
    );
    expect(uncoveredKeys).toEqual([]);
  });

  it('projects typed results to the feet, without a ±', () => {
    const source = { method: 'typed', values: { vOffsetMm: 0.125, vAngle: 0.05, hOffsetMm: -0.1, hAngle: 0 } };
    const distances = { instrument: 'typed', couplingToFrontFeet: 350, frontToRearFeet: 400 };
    expect(evaluateManualSource(source, distances)).toMatchObject({
      values: { frontVMm: expect.closeTo(0.3, 9), rearVMm: expect.closeTo(0.5, 9), frontHMm: -0.1, rearHMm: -0.1 },
      uncertainty: null,
    });
  });

  it('rejects the distances of another instrument', () => {
    const { source, distances } = measureDials(createRandomSimulators(1)[0], 'rimFace');
    expect(() => evaluateManualSource(source, { ...distances, instrument: 'reverseDial' })).toThrow(RangeError);
  });
});
