import { DEFAULT_TOLERANCE_ROWS } from '../domain';
import { createToleranceTableSchema, formatToleranceTable, hasLooserLimitAtHigherSpeed } from './toleranceTableForm';

function parseEditedTable(rowIndex, texts, unit = 'mm') {
  const table = formatToleranceTable(DEFAULT_TOLERANCE_ROWS, unit);
  Object.assign(table.rows[rowIndex], texts);
  return createToleranceTableSchema(unit).safeParse(table);
}

test.each(['mm', 'mil'])('saving an unedited table in %s changes no value', (unit) => {
  expect(parseEditedTable(0, {}, unit).data.rows).toEqual(DEFAULT_TOLERANCE_ROWS);
});

test('typed values are converted, and the rows sorted by speed', () => {
  const { rows } = parseEditedTable(0, { rpmMax: '3,600', offsetMm: ' 2,5', angleMmPer100: '0.5' }, 'mil').data;
  expect(rows.map((row) => row.rpmMax)).toEqual([2000, 3000, 3600, 4000, null]);
  expect(rows[2]).toMatchObject({ offsetMm: expect.closeTo(0.0635, 9), angleMmPer100: expect.closeTo(0.05, 9) });
});

test.each([
  ['rpmMax', '', 'Enter a value'],
  ['rpmMax', '1000', 'Another row has this speed'],
  ['rpmMax', '12.5', 'Enter a whole number'],
  ['offsetMm', '0', 'Must be more than 0'],
  ['offsetMm', '10', 'Must be 1 mm or less'],
  ['angleMmPer100', '', 'Enter a value'],
])('%s = %j gives "%s" at that field', (key, text, message) => {
  expect(parseEditedTable(1, { [key]: text }).error.issues).toMatchObject([{ path: ['rows', 1, key], message }]);
});

test('a limit that grows with speed is detected', () => {
  expect(hasLooserLimitAtHigherSpeed(DEFAULT_TOLERANCE_ROWS)).toBe(false);
  expect(hasLooserLimitAtHigherSpeed(parseEditedTable(2, { offsetMm: '0.7' }).data.rows)).toBe(true);
});
