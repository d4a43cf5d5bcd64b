/** Code points of zero in the full-width, Arabic-Indic, Persian, Devanagari, Bengali and Thai digit blocks. */
const ZERO_CODE_POINTS = [0xff10, 0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

/** Converts the digits of regional keypads to ASCII. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\u0e59\uff10-\uff19]/g, (character) => {
    if (character === ARABIC_DECIMAL_SEPARATOR) return '.';
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Parses an unsigned number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalized = normalizeDigits(text).trim().replace(',', '.');
  return /^(\d+(\.\d*)?|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}

export function hasAtMostOneDecimal(value: number): boolean {
  return Math.round(value * 10) / 10 === value;
}
