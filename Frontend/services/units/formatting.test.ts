import fc from 'fast-check';

import {
  formatDistance,
  formatInputText,
  formatLength,
  formatLimit,
  formatNumber,
  formatQuantity,
  formatUncertainty,
} from '.';

test.each([
  [0.125, 'mm', '0.13 mm'],
  [0.125 - 1e-9, 'mm', '0.13 mm'],
  [-0.125 + 1e-9, 'mm', '-0.13 mm'],
  [0.12499, 'mm', '0.12 mm'],
  [1.005, 'mm', '1.01 mm'],
  [-0.004, 'mm', '0.00 mm'],
  [-0, 'mm', '0.00 mm'],
  [1234.5, 'mm', '1234.50 mm'],
  [0.3, 'mil', '11.8 mil'],
  [0.0254 * 2.45, 'mil', '2.5 mil'],
  [-0.001, 'mil', '0.0 mil'],
])('formatLength(%p, %p) returns %p', (valueMm, unit, expected) => {
  expect(formatLength(valueMm, unit)).toBe(expected);
});

test('distances and angularity use inches in mil mode', () => {
  expect(formatDistance(300, 'mm')).toBe('300 mm');
  expect(formatDistance(12.375 * 25.4, 'mil')).toBe('12.375 in');
  expect(formatQuantity(0.05, 'angularity', 'mm')).toBe('0.05 mm/100 mm');
  expect(formatQuantity(0.05, 'angularity', 'mil')).toBe('0.5 mil/in');
});

test('a value over its limit gets the decimals that show it', () => {
  expect(formatLength(0.072, 'mm', { limit: 0.07 })).toBe('0.072 mm');
  expect(formatLength(0.0702, 'mm', { limit: 0.07 })).toBe('0.0702 mm');
  expect(formatLength(0.07 + 1e-9, 'mm', { limit: 0.07 })).toBe('0.07 mm');
  expect(formatLength(0.08, 'mm', { limit: 0.07 })).toBe('0.08 mm');
});

test('the displayed value exceeds the displayed limit exactly when the value exceeds the limit', () => {
  const limits = fc.constantFrom(0.03, 0.05, 0.07, 0.075, 0.1, 0.13);
  const excesses = fc.integer({ min: -100, max: 100 }).filter((step) => Math.abs(step) > 3);
  fc.assert(
    fc.property(limits, excesses, fc.constantFrom('mm', 'mil'), (limit, step, unit) => {
      const displayed = Number(formatNumber(limit + step / 10_000, 'length', unit, { limit }));
      expect(displayed > Number(formatLimit(limit, 'length', unit))).toBe(step > 0);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('an uncertainty is rounded up and never displays as zero', () => {
  expect(formatUncertainty(0.0001, 'length', 'mm')).toBe('±0.01');
  expect(formatUncertainty(0.02, 'length', 'mm')).toBe('±0.02');
  expect(formatUncertainty(0.021, 'length', 'mm')).toBe('±0.03');
});

test('input text has no trailing zeros', () => {
  expect(formatInputText(0.1, 'length', 'mm')).toBe('0.1');
  expect(formatInputText(null, 'length', 'mm')).toBe('');
});
