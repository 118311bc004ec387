import reverseDialVectors from '../../../../dev/fixtures/vectors/reverse-dial.json';
import rimFaceVectors from '../../../../dev/fixtures/vectors/rim-face.json';
import { computeLargestError } from '../../../../dev/testing/alignmentError';
import { MM_PER_INCH, MM_PER_MIL } from '../../domain';
import { computeReverseDialAlignment, computeRimFaceAlignment, SingularFitError } from '..';

const VECTOR_TOLERANCE = 0.002;
const DISTANCES = { sToM: 300, couplingToM: 60, mToFrontFeet: 200, frontToRearFeet: 400 };
const FLAT_DIAL = { topMm: 0, rightMm: 0, bottomMm: 0, leftMm: 0 };
const STATIONARY_DIAL = { topMm: 0, rightMm: 0.1, bottomMm: 0.4, leftMm: 0.3, sagMm: 0.14 };
const MOVABLE_DIAL = { topMm: 0, rightMm: -0.9, bottomMm: -2.1, leftMm: -1.2, sagMm: 0.08 };

describe('computeReverseDialAlignment', () => {
  const dials = { stationaryDial: STATIONARY_DIAL, movableDial: MOVABLE_DIAL };
  const expected = computeReverseDialAlignment(dials, DISTANCES);

  it.each(reverseDialVectors)('meets vector %#', (vector) => {
    const values = computeReverseDialAlignment(vector.dials, vector.distances);
    expect(Object.keys(values).sort()).toEqual(Object.keys(vector.expected).sort());
    expect(computeLargestError(values, vector.expected)).toBeLessThan(VECTOR_TOLERANCE);
  });

  it.each(['topMm', 'rightMm', 'bottomMm', 'leftMm'])('gives the same values without %s', (omittedKey) => {
    const threeReadings = {
      stationaryDial: { ...STATIONARY_DIAL, [omittedKey]: null },
      movableDial: { ...MOVABLE_DIAL, [omittedKey]: undefined },
    };
    expect(computeLargestError(computeReverseDialAlignment(threeReadings, DISTANCES), expected)).toBeLessThan(1e-9);
  });

  it('gives the same values when the top reading is not zero', () => {
    const stationaryDial = { topMm: 5, rightMm: 5.1, bottomMm: 5.4, leftMm: 5.3, sagMm: 0.14 };
    const values = computeReverseDialAlignment({ ...dials, stationaryDial }, DISTANCES);
    expect(computeLargestError(values, expected)).toBeLessThan(1e-9);
  });

  it('corrects a bottom reading of 0.160 in with 0.008 in of sag to 0.168 in (Bloch, p. 186)', () => {
    const bottomMm = 0.16 * MM_PER_INCH;
    const movableDial = { topMm: 0, rightMm: bottomMm / 2, bottomMm, leftMm: bottomMm / 2, sagMm: 0.008 * MM_PER_INCH };
    const values = computeReverseDialAlignment({ stationaryDial: FLAT_DIAL, movableDial }, DISTANCES);
    const positionMm = values.vOffsetMm + (values.vAngle / 100) * DISTANCES.couplingToM;
    expect((-2 * positionMm) / MM_PER_INCH).toBeCloseTo(0.168, 9);
    expect(values.rearHMm).toBeCloseTo(0, 9);
  });

  it('removes 2.7 mil at the front feet and adds 6.6 mil at the rear (Bloch, p. 203)', () => {
    const createDial = (bottomMil) => ({
      topMm: 0,
      rightMm: (bottomMil / 2) * MM_PER_MIL,
      bottomMm: bottomMil * MM_PER_MIL,
    });
    const values = computeReverseDialAlignment(
      { stationaryDial: createDial(24), movableDial: createDial(-14) },
      {
        sToM: 14 * MM_PER_INCH,
        couplingToM: 7 * MM_PER_INCH,
        mToFrontFeet: 12 * MM_PER_INCH,
        frontToRearFeet: 26 * MM_PER_INCH,
      },
    );
    expect(values.frontVMm / MM_PER_MIL).toBeCloseTo(2.7, 1);
    expect(values.rearVMm / MM_PER_MIL).toBeCloseTo(-6.6, 1);
  });

  it('rejects two readings, and a reading that is not finite', () => {
    const createComputation = (movableDial) => () => computeReverseDialAlignment({ ...dials, movableDial }, DISTANCES);
    expect(createComputation({ topMm: 0, bottomMm: 1 })).toThrow(SingularFitError);
    expect(createComputation({ ...MOVABLE_DIAL, leftMm: NaN })).toThrow('position = left');
  });
});

describe('computeRimFaceAlignment', () => {
  it.each(rimFaceVectors)('meets vector %#', ({ dials, distances, expected }) => {
    expect(computeLargestError(computeRimFaceAlignment(dials, distances), expected)).toBeLessThan(VECTOR_TOLERANCE);
  });

  it('raises the rear feet 0.072 in for a gap 0.012 in wider at the top (Carrier 17/19EX manual)', () => {
    const faceDial = { topMm: 0, rightMm: 0.006 * MM_PER_INCH, bottomMm: 0.012 * MM_PER_INCH };
    const values = computeRimFaceAlignment(
      { rimDial: FLAT_DIAL, faceDial, faceDiameterMm: 5 * MM_PER_INCH },
      { ...DISTANCES, frontToRearFeet: 30 * MM_PER_INCH },
    );
    expect((values.frontVMm - values.rearVMm) / MM_PER_INCH).toBeCloseTo(0.072, 9);
  });

  it('rejects a face diameter of zero', () => {
    const dials = { rimDial: FLAT_DIAL, faceDial: FLAT_DIAL, faceDiameterMm: 0 };
    expect(() => computeRimFaceAlignment(dials, DISTANCES)).toThrow('faceDiameterMm = 0');
  });
});
