import { MM_PER_INCH } from '../../domain';
import { describeGap } from '../../i18n/alignment';
import { computeFootMove, computeSupportGrowth, computeTargetValues, convertAngularityToGap, projectToFeet } from '..';

const FEET = { frontMm: 350, rearMm: 750 };

test('a stationary machine that grows more than the movable one needs the movable one set high', () => {
  const growthMm = { stationaryFront: 0.2, stationaryRear: 0.2, front: 0.1, rear: 0.06 };
  expect(computeTargetValues({ target: { kind: 'growth', growthMm }, stationaryDistances: null }, FEET)).toMatchObject({
    vOffsetMm: expect.closeTo(0.065, 9),
    vAngle: expect.closeTo(0.01, 9),
    frontVMm: expect.closeTo(0.1, 9),
    rearVMm: expect.closeTo(0.14, 9),
    hOffsetMm: 0,
    hAngle: 0,
  });
});

test('a stationary machine that rises only at its far end points its shaft down at the coupling', () => {
  const target = { kind: 'growth', growthMm: { stationaryFront: 0, stationaryRear: 0.4, front: 0, rear: 0 } };
  const values = computeTargetValues(
    { target, stationaryDistances: { couplingToFrontFeet: 200, frontToRearFeet: 400 } },
    FEET,
  );
  expect(values).toMatchObject({ vOffsetMm: expect.closeTo(-0.2, 9), vAngle: expect.closeTo(-0.1, 9) });
});

test('published growth (thermoinspect.ca): 26 in of cast iron grows 0.038 in over 250 °F', () => {
  const riseKelvin = 250 / 1.8;
  const spec = {
    expansionPpmPerK: 5.9 * 1.8,
    heightMm: 26 * MM_PER_INCH,
    coldCelsius: 0,
    frontHotCelsius: riseKelvin,
    rearHotCelsius: riseKelvin,
  };
  expect(
    computeSupportGrowth({ kind: 'temperature', movable: spec, stationary: spec }).front / MM_PER_INCH,
  ).toBeCloseTo(0.038, 3);
});

test('published gap (Carrier 17/19EX): 0.012 in wider at the top of 5 in raises rear feet 30 in away by 0.072 in', () => {
  const vAngle = -0.24;
  expect(convertAngularityToGap(vAngle, 5 * MM_PER_INCH) / MM_PER_INCH).toBeCloseTo(-0.012, 9);
  expect(describeGap('vAngle', vAngle, 5 * MM_PER_INCH, 'mil')).toBe('Gap open at the top by 12.0 mil');
  const values = projectToFeet(
    { vOffsetMm: 0, vAngle, hOffsetMm: 0, hAngle: 0 },
    { frontMm: 300, rearMm: 300 + 30 * MM_PER_INCH },
  );
  expect(computeFootMove(values.rearVMm - values.frontVMm, 'vertical', 'mil')).toEqual({
    direction: 'up',
    amountMm: expect.closeTo(0.072 * MM_PER_INCH, 9),
  });
});
