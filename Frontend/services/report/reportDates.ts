// A saved report must read the same in every time zone and locale, so these functions do not use `Intl`.

const MS_PER_MINUTE = 60_000;

export function getUtcOffsetMinutes(timeMs: number): number {
  // Subtraction avoids -0, which JSON does not preserve.
  return 0 - Math.round(new Date(timeMs).getTimezoneOffset());
}

/** A date whose UTC fields are the local time at `utcOffsetMinutes`. */
function shiftDate(timeMs: number, utcOffsetMinutes: number): Date {
  return new Date(timeMs + utcOffsetMinutes * MS_PER_MINUTE);
}

/** "7 Jan 2027". */
export function formatReportDate(timeMs: number, utcOffsetMinutes: number): string {
  const [, day, month, year] = shiftDate(timeMs, utcOffsetMinutes).toUTCString().split(' ');
  return `${Number(day)} ${month} ${year}`;
}

/** "14:05". */
function formatTimeOfDay(timeMs: number, utcOffsetMinutes: number): string {
  return shiftDate(timeMs, utcOffsetMinutes).toISOString().slice(11, 16);
}

/** "7 Jan 2027, 14:05". */
export function formatReportDateTime(timeMs: number, utcOffsetMinutes: number): string {
  return `${formatReportDate(timeMs, utcOffsetMinutes)}, ${formatTimeOfDay(timeMs, utcOffsetMinutes)}`;
}

/** "2027-01-07 1405", which sorts by time in a list of files. */
export function formatFileTimestamp(timeMs: number, utcOffsetMinutes: number): string {
  return shiftDate(timeMs, utcOffsetMinutes).toISOString().slice(0, 16).replace('T', ' ').replace(':', '');
}

/** "UTC+05:30". */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  if (utcOffsetMinutes === 0) return 'UTC';
  return `UTC${utcOffsetMinutes > 0 ? '+' : '-'}${formatTimeOfDay(0, Math.abs(utcOffsetMinutes))}`;
}
