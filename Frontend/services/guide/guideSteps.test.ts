import { computeFootMove } from '../alignment';
import { FEET } from '../domain';
import { getGuideStep, GUIDE_STEP_IDS } from './guideSteps';
import { CAMERA_MOVE_S, computeSceneState, getStepDuration } from './timeline';

function sampleValues(stepId) {
  const step = getGuideStep(stepId);
  return Array.from(
    { length: getStepDuration(step) * 10 + 1 },
    (_, index) => computeSceneState(step, index / 10).values,
  );
}

test.each(GUIDE_STEP_IDS)('step %s is a pure function of time that changes the scene', (stepId) => {
  const step = getGuideStep(stepId);
  const first = structuredClone(computeSceneState(step, 0));
  const last = computeSceneState(step, getStepDuration(step));
  expect(last.values).not.toEqual(first.values);
  expect(computeSceneState(step, 0)).toEqual(first);
  expect(computeSceneState(step, 1000)).toEqual(last);
});

test('every tween ends within its cue, so that a still image shows the finished action', () => {
  for (const { tweens, durationS } of GUIDE_STEP_IDS.flatMap((stepId) => getGuideStep(stepId).cues)) {
    for (const [startS, endS] of tweens) {
      expect(endS).toBeGreaterThan(startS);
      expect(endS).toBeLessThan(durationS);
    }
  }
});

test('the guard is off only while the machine is locked out, and the kit is on only while the guard is off', () => {
  const samples = GUIDE_STEP_IDS.flatMap(sampleValues);
  expect(samples.filter(({ guard, lock, isolatorOff }) => guard < 1 && (lock < 1 || isolatorOff < 1))).toEqual([]);
  expect(samples.filter(({ guard, brackets }) => guard > 0 && brackets > 0)).toEqual([]);
});

test.each(['measure', 'tighten'])('in step %s the shafts turn one way, through 180° of readings', (stepId) => {
  const samples = sampleValues(stepId);
  const anglesDeg = samples.map(({ shaftAngleDeg }) => Math.round(shaftAngleDeg * 1000));
  expect(anglesDeg).toEqual([...anglesDeg].sort((first, second) => first - second));
  const readingAnglesDeg = [1, 2, 3].map(
    (count) => samples.find(({ readingCount }) => readingCount === count).shaftAngleDeg,
  );
  expect(readingAnglesDeg).toEqual([-90, 0, 90]);
});

test('the motor never rises into a bolt head, and a shim moves only while its foot is clear', () => {
  for (const values of sampleValues('shim')) {
    for (const pair of ['front', 'rear']) {
      expect(values[`${pair}LeftBoltMm`]).toBeGreaterThanOrEqual(values[`${pair}VMm`]);
      const isShimMoving = values[`${pair}Shim`] % 1 !== 0;
      expect(isShimMoving && values[`${pair}VMm`] <= values[`${pair}ShimMm`]).toBe(false);
    }
  }
});

test('the bolts are tightened crosswise', () => {
  const samples = sampleValues('tighten');
  const findTightenedSampleIndex = (foot) => samples.findIndex((values) => values[`${foot}BoltMm`] === 0);
  const order = [...FEET].sort((first, second) => findTightenedSampleIndex(first) - findTightenedSampleIndex(second));
  expect(order).toEqual(['frontLeft', 'rearRight', 'frontRight', 'rearLeft']);
});

test.each([
  {
    stepId: 'shim',
    plane: 'vertical',
    unit: 'mm',
    frontMm: 0.3,
    rearMm: -0.5,
    expectedLabels: ['Remove 0.30 mm', 'Add 0.50 mm'],
    expectedCaptions: [
      'Front feet: remove 0.30 mm of shims from each foot.',
      'Rear feet: add 0.50 mm of shims under each foot.',
    ],
  },
  {
    stepId: 'shim',
    plane: 'vertical',
    unit: 'mil',
    frontMm: 0.0001,
    rearMm: 0.254,
    expectedLabels: ['No change', 'Remove 10.0 mil'],
    expectedCaptions: ['Front feet: no change.', 'Rear feet: remove 10.0 mil of shims from each foot.'],
  },
  {
    stepId: 'moveSideways',
    plane: 'horizontal',
    unit: 'mm',
    frontMm: 0.12,
    rearMm: -0.4,
    expectedLabels: ['0.12 mm left', '0.40 mm right'],
    expectedCaptions: [
      'Front feet: move 0.12 mm left. Push with the jack screw on the right.',
      'Rear feet: move 0.40 mm right. Push with the jack screw on the left.',
    ],
  },
])('step $stepId states the job’s moves: $expectedLabels', ({ stepId, plane, unit, frontMm, rearMm, ...expected }) => {
  const moves = { front: computeFootMove(frontMm, plane, unit), rear: computeFootMove(rearMm, plane, unit) };
  const step = getGuideStep(stepId, { moves, unit });
  expect(computeSceneState(step, CAMERA_MOVE_S).labels.slice(0, 2)).toMatchObject([
    { heading: 'Front feet', text: expected.expectedLabels[0] },
    { heading: 'Rear feet', text: expected.expectedLabels[1] },
  ]);
  expect(step.cues.map(({ caption }) => caption)).toEqual(expect.arrayContaining(expected.expectedCaptions));
});
