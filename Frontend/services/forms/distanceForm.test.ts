import { formatDistanceTexts, restoreDistanceTexts, validateDistances } from './distanceForm';

const TEXTS = { sToM: '300', couplingToM: '150', mToFrontFeet: '200', frontToRearFeet: '400' };
const DISTANCES = { instrument: 'laser', sToM: 300, couplingToM: 150, mToFrontFeet: 200, frontToRearFeet: 400 };

test.each([
  ['sToM', '', 'Enter a value'],
  ['mToFrontFeet', '0', 'Must be more than 0'],
  ['mToFrontFeet', '-5', 'Must be more than 0'],
  ['frontToRearFeet', '10000.1', 'Must be 10000 mm or less'],
  ['frontToRearFeet', '1,200', 'The separator could mean thousands or decimals. Type 1200 or 1.2.'],
  ['couplingToM', '300', 'Must be less than S unit to M unit'],
])('%s = %p is refused with %p', (key, text, message) => {
  expect(validateDistances({ ...TEXTS, [key]: text }, 'laser', 'mm', null)).toMatchObject({
    distances: null,
    errors: { [key]: message },
  });
});

test('the largest distance that the message states is accepted in either unit', () => {
  expect(validateDistances({ ...TEXTS, sToM: '10000' }, 'laser', 'mm', null).values.sToM).toBe(10_000);
  expect(validateDistances({ sToM: '394' }, 'laser', 'mil', null).errors.sToM).toBe('Must be 393.701 in or less');
  expect(validateDistances({ sToM: '393.701' }, 'laser', 'mil', null).values.sToM).toBe(10_000);
});

test('confirming stored distances in inches changes none of them', () => {
  expect(validateDistances(formatDistanceTexts(DISTANCES, 'mil'), 'laser', 'mil', DISTANCES).distances).toEqual(
    DISTANCES,
  );
});

test('unconfirmed text keeps its meaning after a change of unit', () => {
  const texts = restoreDistanceTexts({ unit: 'mm', texts: TEXTS }, 'mil');
  expect(validateDistances(texts, 'laser', 'mil', null).distances).toEqual(DISTANCES);
});
