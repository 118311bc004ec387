import { createCorrectionJob } from '../../../../dev/testing/correctionJob';
import { checkMove } from '../../session/correctionPlan';
import { gradeMeasurement } from '../../session/sessionResults';
import { DEFAULT_MACHINE_MODEL } from '../../simulator/machineModel';

const POSE = { vOffsetMm: 0.2, vAngle: 0.14, hOffsetMm: -0.15, hAngle: -0.13 };
const getUnchangedMoves = (movesMm) => movesMm;

/** Corrects with each plane's `[front, rear]` moves transformed, then re-measures and returns the diagnosis. */
function diagnoseCorrection({
  vertical = getUnchangedMoves,
  horizontal = getUnchangedMoves,
  trueDistances = {},
  confirmedPlanes = [],
  seed = 1,
  anglesDeg = undefined,
}) {
  const job = createCorrectionJob({ machine: { pose: POSE }, noiseMm: 0.002, seed });
  job.simulator.applyChanges({ machine: { distances: { ...DEFAULT_MACHINE_MODEL.distances, ...trueDistances } } });
  job.takeMeasurement(anglesDeg);
  const plan = job.getPlan();
  job.dispatchEvent({ type: 'correctionStarted' });
  job.dispatchEvent({
    type: 'correctionDataChanged',
    log: { prediction: { correctionCount: 1, goalPose: plan.goalPose, confirmedPlanes } },
  });
  const shimsMm = vertical(plan.vertical.moves.map(({ moveMm }) => moveMm));
  const pushesMm = horizontal(plan.horizontal.moves.map(({ moveMm }) => moveMm));
  ['front', 'rear'].forEach((support, index) => {
    job.simulator.changeShims(support, shimsMm[index]);
    job.simulator.moveSideways(support, pushesMm[index]);
  });
  job.takeMeasurement(anglesDeg);
  return checkMove(job.getSession(), job.getMeasurement(), gradeMeasurement(job.getSession(), job.getMeasurement()));
}

test('a correct move raises nothing, even on a 40° arc', () => {
  for (let seed = 1; seed <= 40; seed += 1) expect(diagnoseCorrection({ seed, anglesDeg: [0, 20, 40] })).toBeNull();
});

test.each([
  [
    'both feet reversed',
    { horizontal: ([front, rear]) => [-front, -rear] },
    { cause: 'wrongWay', plane: 'horizontal' },
  ],
  ['one pair reversed', { vertical: ([front, rear]) => [front, -rear] }, { cause: 'wrongWay', plane: 'vertical' }],
  ['front and rear swapped', { vertical: ([front, rear]) => [rear, front] }, { cause: 'swapped' }],
  ['nothing moved', { horizontal: () => [0, 0] }, { cause: 'incomplete' }],
  ['one pair forgotten', { vertical: ([front]) => [front, 0] }, { cause: 'incomplete' }],
  ['the bolts stopped the rear feet', { horizontal: ([front, rear]) => [front, rear * 0.7] }, { cause: 'incomplete' }],
  ['both pairs stopped half-way', { vertical: ([front, rear]) => [front / 2, rear / 2] }, { cause: 'incomplete' }],
  ['a foot sprang 0.1 mm', { vertical: ([front, rear]) => [front + 0.1, rear] }, { cause: 'softFoot' }],
  [
    'a shift after live values were green',
    { vertical: ([front, rear]) => [front, rear + 0.3], confirmedPlanes: ['vertical'] },
    { cause: 'softFoot' },
  ],
  [
    'a wrong foot spacing',
    { trueDistances: { frontToRearFeet: 640 } },
    { cause: 'distance', distanceKey: 'frontToRearFeet' },
  ],
  [
    'a wrong distance to the front feet',
    { trueDistances: { mToFrontFeet: 420 } },
    { cause: 'distance', distanceKey: 'mToFrontFeet' },
  ],
  ['a wrong distance between the units', { trueDistances: { sToM: 480 } }, { cause: 'distance', distanceKey: 'sToM' }],
])('%s', (_name, options, expected) => {
  expect(diagnoseCorrection(options)).toMatchObject(expected);
});
