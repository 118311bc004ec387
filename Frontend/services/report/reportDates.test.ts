import { formatFileTimestamp, formatReportDateTime, formatUtcOffset, getUtcOffsetMinutes } from './reportDates';

const TIME_MS = Date.UTC(2026, 11, 31, 22, 5);

test.each([
  [0, '31 Dec 2026, 22:05', '2026-12-31 2205', 'UTC'],
  [345, '1 Jan 2027, 03:50', '2027-01-01 0350', 'UTC+05:45'],
  [-210, '31 Dec 2026, 18:35', '2026-12-31 1835', 'UTC-03:30'],
])('utcOffsetMinutes = %d', (offset, dateTime, fileTimestamp, offsetText) => {
  expect(formatReportDateTime(TIME_MS, offset)).toBe(dateTime);
  expect(formatFileTimestamp(TIME_MS, offset)).toBe(fileTimestamp);
  expect(formatUtcOffset(offset)).toBe(offsetText);
});

test.each([
  [-60, 60],
  [0, 0],
])('getTimezoneOffset() = %d is a UTC offset of %d', (timezoneOffset, expected) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(timezoneOffset);
  expect(getUtcOffsetMinutes(TIME_MS)).toBe(expected);
});
