import {
  addSpikes,
  addStep,
  createRandomKit,
  createUniformSource,
  recordSweep,
} from '../../../../dev/bench/accuracy/sweepSimulation';
import { computeLargestError } from '../../../../dev/testing/alignmentError';
import { laserSweepSourceSchema } from '../../domain';
import { DEFAULT_MACHINE_MODEL } from '../../simulator/machineModel';
import { computeSweepAlignment, createSweepSource, evaluateLaserSource, SingularFitError } from '..';

const { distances } = DEFAULT_MACHINE_MODEL;
const SEEDS = [11, 222, 3333, 44_444, 555_555];

/** Calls `checkResult` with the result for each seed, and the largest error of its eight values. */
function forEachSweep(
  { rotationsDeg = [90], kit = {}, shaft = {}, periodMs, disturbSamples = (samples) => samples },
  checkResult,
) {
  for (const seed of SEEDS) {
    const drawUniform = createUniformSource(seed);
    const testKit = createRandomKit(drawUniform, kit, periodMs);
    testKit.simulator.applyChanges({ shaft });
    const result = computeSweepAlignment(disturbSamples(recordSweep(testKit, rotationsDeg), drawUniform), distances);
    const trueValues = testKit.simulator.getTrueValues();
    checkResult(result, computeLargestError(result.values, trueValues));
  }
}

function replaceSampleRange(samples, fields) {
  return samples.map((sample, index) => (index >= 60 && index < 100 ? { ...sample, ...fields } : sample));
}

describe('computeSweepAlignment', () => {
  it.each([
    ['a clean sweep', {}, []],
    ['a sweep without noise', { kit: { noiseMm: 0, angleNoiseDeg: 0 } }, []],
    ['more than one turn', { rotationsDeg: [-500] }, []],
    ['a pause', { rotationsDeg: [45, 0, 45] }, []],
    ['a reversal', { rotationsDeg: [-20, 90, -90] }, ['reversal']],
    ['spikes at 200 Hz', { periodMs: 5, disturbSamples: addSpikes }, ['outliers']],
    ['0.1 mm of vibration', { rotationsDeg: [180], kit: { vibrationPeakToPeakMm: 0.1, vibrationHz: 0.7 } }, []],
    [
      'backlash that only the beams show',
      { rotationsDeg: [90, -60], disturbSamples: (samples) => addStep(samples, 0.5, { sMm: -0.03, mMm: 0.03 }) },
      ['backlash', 'reversal'],
    ],
    [
      'a stretch out of range',
      { disturbSamples: (samples) => replaceSampleRange(samples, { sMm: 15, isOutOfRange: true }) },
      ['gap'],
    ],
    ['a stretch without values', { disturbSamples: (samples) => replaceSampleRange(samples, { mMm: NaN }) }, ['gap']],
    ['lost packets', { disturbSamples: (samples) => [...samples.slice(0, 60), ...samples.slice(100)] }, ['gap']],
  ])('measures through %s', (_, options, expectedWarnings) => {
    forEachSweep(options, ({ values, uncertainty, warnings }, errorMm) => {
      expect(warnings).toEqual(expectedWarnings);
      expect(Object.keys(uncertainty)).toEqual(Object.keys(values));
      expect(errorMm).toBeLessThan(0.015);
    });
  });

  it.each([
    ['of 0.02 mm', (samples) => addStep(samples, 0.5, { sMm: 0.02 })],
    ['that moves both beams', (samples) => addStep(samples, 0.4, { sMm: 0.05, mMm: 0.05 })],
    ['among spikes', (samples, drawUniform) => addSpikes(addStep(samples, 0.3, { mMm: -0.05 }), drawUniform)],
    ['that happens twice', (samples) => addStep(addStep(samples, 0.3, { sMm: 0.05 }), 0.6, { sMm: 0.05 })],
    ['during a gap', (samples) => replaceSampleRange(addStep(samples, 0.4, { sMm: 0.05 }), { isOutOfRange: true })],
    ['as large as a re-aimed laser', (samples) => addStep(samples, 0.7, { mMm: 3 })],
  ])('flags a slip %s', (_, disturbSamples) => {
    forEachSweep({ disturbSamples }, ({ warnings }) => expect(warnings).toContain('bracketSlip'));
  });

  it.each([
    ['at the start', { shaft: { backlashDeg: 4 } }],
    ['at a reversal', { rotationsDeg: [90, -90], shaft: { backlashDeg: 4 } }],
    [
      'between unmatched brackets',
      { rotationsDeg: [90, -60], shaft: { backlashDeg: 1 }, kit: { mountingErrorDeg: 0.8 } },
    ],
  ])('leaves out backlash %s, and covers the effect of the remaining angle', (_, options) => {
    forEachSweep(options, ({ uncertainty, warnings }, errorMm) => {
      expect(warnings[0]).toBe('backlash');
      expect(errorMm).toBeLessThan(Math.max(...Object.values(uncertainty)));
    });
  });

  it.each([
    [
      'a disturbance too long to be an outlier',
      (samples) => addStep(addStep(samples, 0.4, { sMm: 0.2 }), 0.55, { sMm: -0.2 }),
    ],
    [
      'a drift of 0.04 mm',
      (samples) => samples.map((sample, index) => ({ ...sample, mMm: sample.mMm + 0.0002 * index })),
    ],
    ['a step of 0.009 mm', (samples) => addStep(samples, 0.3, { sMm: 0.009 })],
  ])('flags %s, or widens the interval to cover it', (_, disturbSamples) => {
    forEachSweep({ disturbSamples }, ({ uncertainty, warnings }, errorMm) => {
      expect(warnings.includes('bracketSlip') || errorMm < Math.max(...Object.values(uncertainty))).toBe(true);
    });
  });

  it.each([
    ['spans 30°', { rotationsDeg: [30] }],
    [
      'has no samples between its ends',
      { disturbSamples: (samples) => [...samples.slice(0, 30), ...samples.slice(170)] },
    ],
  ])('flags a sweep that %s', (_, options) => {
    forEachSweep(options, ({ warnings }) => expect(warnings).toContain('shortArc'));
  });

  it('throws SingularFitError without samples or without rotation', () => {
    const restingSamples = recordSweep(createRandomKit(createUniformSource(1)), [0]);
    expect(() => computeSweepAlignment([], distances)).toThrow(SingularFitError);
    expect(() => computeSweepAlignment(restingSamples, distances)).toThrow(SingularFitError);
  });

  it('gives the same result from the stored source, for other distances too', () => {
    const samples = recordSweep(createRandomKit(createUniformSource(1)), [90]);
    const storedSource = laserSweepSourceSchema.parse(JSON.parse(JSON.stringify(createSweepSource(samples))));
    const otherDistances = { ...distances, sToM: 420, couplingToM: 60 };
    expect(computeSweepAlignment(samples, otherDistances)).toMatchObject(
      evaluateLaserSource(storedSource, otherDistances),
    );
  });
});
