import { DEFAULT_TOLERANCE_ROWS } from '../domain';
import {
  buildAlignmentValues,
  computeFootMove,
  computeTwoPlaneValues,
  gradeAlignment,
  gradeValue,
  resolveTolerance,
} from '.';

const TOLERANCE = { offsetMm: 0.07, angleMmPer100: 0.07 };

function createValues(values) {
  return buildAlignmentValues((key) => values[key] ?? 0);
}

test('an off-centre coupling gives the offset traced in 3D, which does not pass', () => {
  const distances = { sToM: 300, couplingToM: 60, mToFrontFeet: 200, frontToRearFeet: 400 };
  const values = computeTwoPlaneValues(
    { verticalMm: 0.155, horizontalMm: 0 },
    { verticalMm: 0.005, horizontalMm: 0 },
    distances,
  );
  expect([values.vOffsetMm, values.frontVMm, values.rearVMm]).toEqual(
    [0.125, 0.255, 0.455].map((value) => expect.closeTo(value, 9)),
  );
  expect(gradeAlignment({ values, uncertainty: null }, TOLERANCE).status).toBe('warn');
});

test.each([0, -300, NaN])('sToM = %p throws instead of giving NaN or reversed values', (sToM) => {
  const position = { verticalMm: 0.1, horizontalMm: 0 };
  const distances = { sToM, couplingToM: 60, mToFrontFeet: 200, frontToRearFeet: 400 };
  expect(() => computeTwoPlaneValues(position, position, distances)).toThrow(RangeError);
});

test.each([
  [1, 0.13, 'table'],
  [1000, 0.13, 'table'],
  [1001, 0.1, 'table'],
  [4000, 0.05, 'table'],
  [4001, 0.03, 'table'],
  [null, 0.07, 'defaultRpm'],
])('rpm = %p has an offset tolerance of %p mm', (rpm, offsetMm, source) => {
  const reversedRows = [...DEFAULT_TOLERANCE_ROWS].reverse();
  expect(resolveTolerance({ rpm, toleranceOverride: null }, reversedRows)).toMatchObject({ offsetMm, source });
});

test("a machine's override replaces the table", () => {
  const toleranceOverride = { offsetMm: 0.02, angleMmPer100: 0.01 };
  expect(resolveTolerance({ rpm: 900, toleranceOverride }, DEFAULT_TOLERANCE_ROWS)).toEqual({
    ...toleranceOverride,
    source: 'machine',
  });
});

test.each([
  [0.07 + 1e-9, 0, 'ok', false],
  [-0.0701, 0, 'warn', false],
  [0.14, 0, 'warn', false],
  [-0.1401, 0, 'fail', false],
  [0.06, 0.02, 'ok', true],
  [0.08, 0.02, 'warn', true],
  [0.01, 0.08, 'inconclusive', true],
  [0.5, 0.08, 'fail', false],
  [NaN, 0, 'inconclusive', false],
])('%p ± %p against 0.07 is %s', (deviation, halfWidth, status, straddlesLimit) => {
  expect(gradeValue(deviation, 0.07, halfWidth)).toEqual({ status, straddlesLimit });
});

test('the worst coupling value sets the status, and foot values do not', () => {
  const getStatus = (values) => gradeAlignment({ values: createValues(values), uncertainty: null }, TOLERANCE).status;
  expect(getStatus({ rearVMm: 0.5 })).toBe('ok');
  expect(getStatus({ vOffsetMm: 0.1, hAngle: -0.2 })).toBe('fail');
});

test('grading uses the deviation from the target', () => {
  const target = createValues({ vOffsetMm: 0.2 });
  expect(gradeAlignment({ values: target, uncertainty: null }, TOLERANCE, target).status).toBe('ok');
  expect(gradeAlignment({ values: createValues({}), uncertainty: null }, TOLERANCE, target)).toMatchObject({
    status: 'fail',
    deviation: { vOffsetMm: -0.2 },
  });
});

test.each([
  [0.3, 'vertical', 'down'],
  [-0.3, 'vertical', 'up'],
  [0.3, 'horizontal', 'left'],
  [-0.3, 'horizontal', 'right'],
  [-0.004, 'vertical', 'none'],
])('a foot at %p mm in the %s plane moves %s', (deviationMm, plane, direction) => {
  expect(computeFootMove(deviationMm, plane, 'mm').direction).toBe(direction);
});
