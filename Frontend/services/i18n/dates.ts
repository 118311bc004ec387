// Constructing a DateTimeFormat is slow, so each is created on first use and reused.
let dateFormat: Intl.DateTimeFormat | undefined;
let dateTimeFormat: Intl.DateTimeFormat | undefined;

const DATE_OPTIONS: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'short', day: 'numeric' };

/** Formats in the device's locale, with the month as a word so that day and month cannot be confused. */
export function formatDate(timeMs: number): string {
  dateFormat ??= new Intl.DateTimeFormat(undefined, DATE_OPTIONS);
  return dateFormat.format(timeMs);
}

export function formatDateTime(timeMs: number): string {
  dateTimeFormat ??= new Intl.DateTimeFormat(undefined, { ...DATE_OPTIONS, hour: '2-digit', minute: '2-digit' });
  return dateTimeFormat.format(timeMs);
}
