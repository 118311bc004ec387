import type { Machine } from '../domain';

/** Letters that Unicode does not decompose, and the punctuation that phone keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};

/** Combining accents, soft hyphen, zero-width space and emoji variation selectors. */
const IGNORED_CHARACTERS = /[\u0300-\u036f]|\u00ad|\u200b|\ufe0e|\ufe0f/g;
const SORTED_NUMBER_LENGTH = 10;

/** Splits `text` into words without case or accents. Stored keys depend on it: a change needs a migration. */
export function listSearchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[^ -~]/g, (character) => REPLACEMENTS[character] ?? character)
    .normalize('NFC')
    .split(/[\s\u0000-\u001f]+/)
    .filter((word) => word !== '');
}

export function getSearchText({ name, tag, location, qrValue }: Machine): string {
  return [...new Set(listSearchWords([name, tag, location, qrValue ?? ''].join(' ')))].join(' ');
}

/** A key whose byte order puts "Pump 2" before "pump 10". */
export function getSortKey(name: string): string {
  return listSearchWords(name)
    .join(' ')
    .replace(/\d+/g, (digits) => digits.padStart(SORTED_NUMBER_LENGTH, '0'));
}

/** Composes accents, and reduces white space and control characters to single inner spaces. */
export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u0000-\u001f\u200b]+/g, ' ')
    .trim();
}

/** The form in which a scanned or typed QR value is stored; null when it is blank. */
export function normalizeQrValue(text: string): string | null {
  return normalizeLine(text) || null;
}
