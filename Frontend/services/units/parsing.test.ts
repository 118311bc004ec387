import fc from 'fast-check';

import { formatInputText, parseInteger, parseQuantity } from '.';

test.each([
  ['300', 'mm', 300],
  [' 300,5\u00a0', 'mm', 300.5],
  ['300.', 'mm', 300],
  ['300 MM', 'mm', 300],
  ['30cm', 'mm', 300],
  ['1,200 m', 'mm', 1200],
  ['1 200', 'mm', 1200],
  ['1,200.5', 'mm', 1200.5],
  ['1.200,5', 'mm', 1200.5],
  ['３００', 'mm', 300],
  ['٣٠٠', 'mm', 300],
  ['12 in', 'mm', 304.8],
  ['12 3/8', 'mil', 314.325],
  ['12-3/8"', 'mil', 314.325],
  ['12⅜”', 'mil', 314.325],
  ['12,375', 'mil', 314.325],
  ['3/4', 'mil', 19.05],
  ['300 mm', 'mil', 300],
])('the distance %p in %p mode is %p mm', (text, unit, expectedMm) => {
  expect(parseQuantity(text, 'distance', unit)).toEqual({ ok: true, value: expect.closeTo(expectedMm, 9) });
});

test.each([
  ['0,07', 'length', 'mm', 0.07],
  ['−.07', 'length', 'mm', -0.07],
  ['- 1,250', 'length', 'mm', -1.25],
  ['+2 thou', 'length', 'mil', 0.0508],
  ['.002"', 'length', 'mil', 0.0508],
  ['0.5', 'angularity', 'mil', 0.05],
  ['0,5 mm/m', 'angularity', 'mm', 0.05],
])('%p as a %s in %p mode is %p', (text, quantity, unit, expected) => {
  expect(parseQuantity(text, quantity, unit)).toEqual({ ok: true, value: expect.closeTo(expected, 9) });
});

test.each([
  ['', 'mm', 'empty'],
  ['-', 'mm', 'empty'],
  ['1,200', 'mm', 'ambiguous'],
  ['1.200 mm', 'mm', 'ambiguous'],
  ['12 3/8', 'mm', 'metricFraction'],
  ['123/8', 'mil', 'invalid'],
  ['1/0', 'mil', 'invalid'],
  ['12 38', 'mil', 'invalid'],
  ['1.2.3', 'mm', 'invalid'],
  ['1e3', 'mm', 'invalid'],
  ['0x10', 'mm', 'invalid'],
  ['Infinity', 'mm', 'invalid'],
])('the distance %p in %p mode is refused as %s', (text, unit, reason) => {
  expect(parseQuantity(text, 'distance', unit)).toMatchObject({ ok: false, reason });
});

test.each(['1480', '1,480', '1.480', '1 480', ' 1480 RPM'])('the speed %p is 1480', (text) => {
  expect(parseInteger(text)).toEqual({ ok: true, value: 1480 });
});

test('unchanged text returns the stored value exactly in either unit', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.5, max: 10_000, noNaN: true }), fc.constantFrom('mm', 'mil'), (valueMm, unit) => {
      const text = formatInputText(valueMm, 'distance', unit);
      expect(parseQuantity(text, 'distance', unit, valueMm)).toEqual({ ok: true, value: valueMm });
    }),
    { seed: 1 },
  );
});

test('no text parses to a non-finite number', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789., /-+e"m⅜') });
  fc.assert(
    fc.property(texts, (text) => {
      const result = parseQuantity(text, 'distance', 'mil');
      expect(!result.ok || Number.isFinite(result.value)).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
