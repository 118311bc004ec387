import { buildAlignmentValues } from '../alignment';
import { DEFAULT_CORRECTION_SETUP } from '../domain';
import { describeMeasurementQuality } from '../i18n/measurementQuality';
import { assessMeasurement, suggestReadingAngle } from './measurementAssessment';

function createMeasurement(values = {}, uncertainty = {}, fields = {}) {
  return {
    values: { ...buildAlignmentValues(() => 0), ...values },
    uncertainty: uncertainty && { ...buildAlignmentValues(() => 0.005), ...uncertainty },
    distances: { instrument: 'laser', sToM: 300, couplingToM: 150, mToFrontFeet: 200, frontToRearFeet: 400 },
    source: { method: 'laserReadings', readings: [340, 0, 20].map((angleDeg) => ({ angleDeg })) },
    correctionCount: 0,
    ...fields,
  };
}

function createSession(measurements) {
  return {
    measurements,
    tolerance: { offsetMm: 0.07, angleMmPer100: 0.07 },
    correctionSetup: DEFAULT_CORRECTION_SETUP,
  };
}

describe('measurement assessment', () => {
  it.each([
    [{}, {}, 'Reliable measurement. Foot values are good to ±0.01 mm.'],
    [{ vOffsetMm: 0.5 }, { rearHMm: 0.08 }, 'Usable measurement. Foot values are only good to ±0.08 mm.'],
    [
      { vOffsetMm: -0.068, hAngle: 0.073 },
      {},
      'Too close to call. The vertical offset and horizontal angularity could be on either side of the limit.',
    ],
    [{}, { vAngle: 0.08 }, 'Uncertain measurement. The ± on the vertical angularity is wider than the tolerance.'],
    [{}, null, 'Accuracy not known. These values were entered without a ±.'],
  ])('words the verdict on values %j with uncertainty %j', (values, uncertainty, expected) => {
    const measurement = createMeasurement(values, uncertainty);
    expect(describeMeasurementQuality(createSession([measurement]), measurement, 'mm')).toEqual([
      { label: 'Quality', value: expected },
    ]);
  });

  it('suggests the far side for a vertical value, and a side position for a horizontal one', () => {
    const [verticalDeg, horizontalDeg] = [{ vOffsetMm: 0.07 }, { hOffsetMm: 0.07 }]
      .map((values) => createMeasurement(values))
      .map((measurement) => suggestReadingAngle(createSession([measurement]), measurement));
    expect(verticalDeg).toBe(180);
    expect(Math.abs(Math.sin((horizontalDeg * Math.PI) / 180))).toBeGreaterThan(0.45);
  });

  it.each([
    [0.035, 0, 'good', []],
    [0.036, 0, 'unconfirmed', [{ key: 'hOffsetMm', spread: 0.036 }]],
    [0.036, 1, 'good', null],
  ])(
    'compares a run %d mm from the last after %d corrections',
    (hOffsetMm, correctionCount, verdict, runDifferences) => {
      const measurement = createMeasurement({ hOffsetMm }, {}, { correctionCount });
      expect(assessMeasurement(createSession([createMeasurement(), measurement]), measurement)).toMatchObject({
        verdict,
        runDifferences,
      });
    },
  );
});
