import vectors from '../../../../dev/fixtures/vectors/laser.json';
import { ALIGNMENT_KEYS, MM_PER_INCH } from '../../domain';
import { toBeamReading } from '../../kit/beamReading';
import { formatLength } from '../../units';
import { computeAlignment, computeBacklashShift, evaluateBeamFit } from './beamFit';
import { areReadingsConsistent, fitReadings } from './readingsFit';
import { SingularFitError } from './sinusoidFit';
import { computeCoverageFactor } from './uncertainty';

const DISTANCES = { sToM: 300, couplingToM: 150, mToFrontFeet: 200, frontToRearFeet: 400 };

function createReadings(anglesDeg, sVerticalMm = 0.2, mVerticalMm = 0.05, fields = {}) {
  return anglesDeg.map((angleDeg) => {
    const cosine = Math.cos((angleDeg * Math.PI) / 180);
    return { angleDeg, sMm: 1.3 + sVerticalMm * cosine, mMm: -0.7 + mVerticalMm * cosine, ...fields };
  });
}

function computeUncertainty(readings) {
  return evaluateBeamFit(fitReadings(readings), DISTANCES).uncertainty;
}

describe('computeAlignment', () => {
  it.each(vectors)('meets traced vector %# from its raw detector values', ({ readings, distances, expected }) => {
    const beamReadings = readings.map(({ angleDeg, stationaryDetectorMm, movableDetectorMm }) =>
      toBeamReading({
        stationary: { angleDeg, detectorMm: stationaryDetectorMm },
        movable: { angleDeg, detectorMm: movableDetectorMm },
      }),
    );
    const values = computeAlignment(beamReadings, distances);
    for (const key of ALIGNMENT_KEYS) expect(Math.abs(values[key] - expected[key])).toBeLessThan(0.002);
  });

  it('meets the case in Bloch, Machinery Component Maintenance and Repair, p. 203', () => {
    const [sToM, couplingToM, mToFrontFeet, frontToRearFeet] = [14, 7, 12, 26].map((inches) => inches * MM_PER_INCH);
    const readings = createReadings([0, 90, 180], 0.007 * MM_PER_INCH, 0.012 * MM_PER_INCH);
    const values = computeAlignment(readings, { sToM, couplingToM, mToFrontFeet, frontToRearFeet });
    expect([values.frontVMm, values.rearVMm].map((valueMm) => formatLength(valueMm, 'mil'))).toEqual([
      '2.7 mil',
      '-6.6 mil',
    ]);
  });

  it('shows 0.13, 0.30 and 0.50 mm from every start angle, in both directions', () => {
    for (let startDeg = 0; startDeg < 360; startDeg += 0.5) {
      for (const stepDeg of [20, -20]) {
        const values = computeAlignment(
          createReadings([0, 1, 2].map((index) => startDeg + index * stepDeg)),
          DISTANCES,
        );
        const texts = [values.vOffsetMm, values.frontVMm, values.rearVMm, values.rearHMm].map((valueMm) =>
          formatLength(valueMm, 'mm'),
        );
        expect(texts).toEqual(['0.13 mm', '0.30 mm', '0.50 mm', '0.00 mm']);
      }
    }
  });

  it.each([[[]], [[0, 90]], [[10, 10, 10]], [[0, 90, 360]], [[0, 0.5, 1]], [[0, 0, 90, 90]]])(
    'throws SingularFitError for angles %j',
    (anglesDeg) => expect(() => computeAlignment(createReadings(anglesDeg), DISTANCES)).toThrow(SingularFitError),
  );

  it('accepts a determinant just above 1e-6', () => {
    expect(computeAlignment(createReadings([0, 0.7, 1.4]), DISTANCES).vOffsetMm).toBeCloseTo(0.125, 2);
  });

  it('rejects a value that is not finite', () => {
    expect(() => computeAlignment(createReadings([0, 90, 180], NaN), DISTANCES)).toThrow(RangeError);
  });
});

describe('uncertainty of readings', () => {
  it.each([
    [4, 2.776],
    [6, 2.447],
    [10, 2.228],
    [Infinity, 1.96],
  ])('uses the tabulated t quantile for %d degrees of freedom', (degreesOfFreedom, expected) => {
    expect(computeCoverageFactor(degreesOfFreedom)).toBeCloseTo(expected, 2);
  });

  it('propagates independent scatter', () => {
    // At 0°, 90° and 180° the vertical coefficient is (r1 - r3) / 2, and the rear foot value is 3s - 2m.
    const covariance = { first: 1e-6, second: 1e-6, cross: 0 };
    const { rearVMm } = computeUncertainty(createReadings([0, 90, 180], 0.2, 0.05, { covariance }));
    expect(rearVMm).toBeCloseTo(2.447 * 0.001 * Math.sqrt(13 / 2), 4);
  });

  it('gives no angularity error for scatter that is common to both beams', () => {
    const covariance = { first: 1e-6, second: 1e-6, cross: 1e-6 };
    const uncertainty = computeUncertainty(createReadings([0, 90, 180], 0.2, 0.05, { covariance }));
    expect(uncertainty.vAngle).toBeCloseTo(0, 8);
    expect(uncertainty.rearVMm).toBeCloseTo(2.447 * 0.001 * Math.SQRT1_2, 5);
  });

  it('covers the error that an angle between the units causes in one reading', () => {
    const readings = createReadings([-20, 0, 20]);
    const shiftMm = computeBacklashShift(0.5, 100);
    readings[1] = {
      ...readings[1],
      sMm: readings[1].sMm - shiftMm,
      mMm: readings[1].mMm + shiftMm,
      backlashShiftMm: shiftMm,
    };
    const errorMm = Math.abs(computeAlignment(readings, DISTANCES).rearVMm - 0.5);
    expect(errorMm).toBeGreaterThan(0.3);
    expect(computeUncertainty(readings).rearVMm).toBeGreaterThan(errorMm);
  });

  it('ignores an angle between the units that is the same in every reading', () => {
    expect(computeUncertainty(createReadings([0, 20, 40], 0.2, 0.05, { backlashShiftMm: 0.015 })).rearVMm).toBeCloseTo(
      0,
      6,
    );
  });

  it('widens when four readings disagree a little, and rejects them when they disagree a lot', () => {
    const readings = createReadings([0, 90, 180, 270]);
    readings[2].sMm += 0.02;
    expect(areReadingsConsistent(readings)).toBe(true);
    expect(computeUncertainty(readings).rearVMm).toBeGreaterThan(0.03);
    readings[2].sMm += 0.03;
    expect(areReadingsConsistent(readings)).toBe(false);
  });
});
