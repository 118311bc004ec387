import { array, assert, double, pre, property, record } from 'fast-check';

import { reportSchema, SIGNATURE_SIZE } from '../domain';
import { appendPoint, buildSignaturePath, meetsMinimumSignatureSize } from './signature';

const createStroke = (...points) => points.map(([x, y]) => ({ x, y }));

test('an empty pad and an accidental touch are not signatures', () => {
  expect(meetsMinimumSignatureSize([])).toBe(false);
  expect(meetsMinimumSignatureSize([createStroke([50, 50], [55, 58])])).toBe(false);
  expect(meetsMinimumSignatureSize([createStroke([50, 50], [90, 50])])).toBe(true);
});

test('only the last stroke grows, and a resting finger adds no point', () => {
  const strokes = [createStroke([0, 0]), createStroke([10, 10])];
  expect(appendPoint(strokes, { x: 10.5, y: 10 })).toBe(strokes);
  expect(appendPoint(strokes, { x: 20, y: 10 })).toEqual([strokes[0], createStroke([10, 10], [20, 10])]);
});

test('a signature is centred and keeps its proportions', () => {
  expect(buildSignaturePath([createStroke([100, 100], [468, 468])])).toBe('M208 8L392 192');
});

test('any strokes, also beyond the pad, give storable path data within the signature size', () => {
  const coordinate = double({ min: -2000, max: 2000, noNaN: true });
  const stroke = array(record({ x: coordinate, y: coordinate }), { minLength: 1 });
  assert(
    property(array(stroke, { minLength: 1 }), (strokes) => {
      pre(meetsMinimumSignatureSize(strokes));
      const path = reportSchema.shape.signatureSvg.parse(buildSignaturePath(strokes));
      path.match(/-?[\d.]+/g).forEach((text, index) => {
        expect(Number(text)).toBeGreaterThan(0);
        expect(Number(text)).toBeLessThan(index % 2 === 0 ? SIGNATURE_SIZE.width : SIGNATURE_SIZE.height);
      });
    }),
    { seed: 1 },
  );
});

test.each(['M', '10 10', 'L10 10', 'M10 10L20', 'M10 10Q1 2 3', 'M1..2 3', 'M1 2Z3', 'M1 2"/><script>'])(
  'the malformed path %s cannot be stored or restored',
  (pathData) => expect(reportSchema.shape.signatureSvg.safeParse(pathData).success).toBe(false),
);
