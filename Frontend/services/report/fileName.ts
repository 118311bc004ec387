/** At 4 UTF-8 bytes per code point, one part leaves room for the rest within the 255-byte limit of a file name. */
const MAX_PART_LENGTH = 48;

/** Joins `parts` into a readable file name. Of each part it keeps letters, digits and hyphens, in any script. */
export function buildFileName(parts: readonly string[], extension: string): string {
  const safeParts = parts.map((part) => {
    const words = part.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu) ?? [];
    return [...words.join(' ')].slice(0, MAX_PART_LENGTH).join('').trim();
  });
  return `${safeParts.filter(Boolean).join(' - ')}.${extension}`;
}
