import reverseDialVectors from '../../../dev/fixtures/vectors/reverse-dial.json';
import rimFaceVectors from '../../../dev/fixtures/vectors/rim-face.json';
import { traceDial, traceSagTest } from './dialTracing';
import { DEFAULT_MACHINE_MODEL } from './machineModel';
import { DEFAULT_SHAFT_MODEL } from './shaftModel';

describe('traceDial', () => {
  // Opposite readings are compared, because their difference does not depend on the radius of the hub.
  it.each([...reverseDialVectors, ...rimFaceVectors])(
    'reproduces the readings of vector %#',
    ({ dials, distances, expected }) => {
      const { faceDiameterMm, ...readingsByRole } = dials;
      const machine = { ...DEFAULT_MACHINE_MODEL, distances, pose: expected };
      for (const [role, { topMm, rightMm, bottomMm, leftMm, sagMm }] of Object.entries(readingsByRole)) {
        const dial = { role, faceDiameterMm, droopSlope: sagMm / (2 * distances.sToM) };
        const traceAtAngle = (angleDeg) => traceDial({ machine, shaft: { ...DEFAULT_SHAFT_MODEL, angleDeg } }, dial);
        expect(traceAtAngle(180) - traceAtAngle(0)).toBeCloseTo(bottomMm - topMm, 4);
        expect(traceAtAngle(90) - traceAtAngle(270)).toBeCloseTo(rightMm - leftMm, 4);
      }
    },
  );
});

describe('traceSagTest', () => {
  it.each([
    [{ role: 'stationaryDial' }, -0.06],
    [{ role: 'rimDial', mountingAngleDeg: 180 }, -0.06],
    [{ role: 'faceDial', faceSide: 'near' }, -0.02],
    [{ role: 'faceDial', faceSide: 'far' }, 0.02],
  ])('reads %j as %d', (dial, expectedMm) => {
    expect(traceSagTest({ machine: DEFAULT_MACHINE_MODEL, shaft: DEFAULT_SHAFT_MODEL }, dial)).toBeCloseTo(
      expectedMm,
      5,
    );
  });
});
