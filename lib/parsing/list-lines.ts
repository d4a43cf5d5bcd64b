import { normalizeDigits } from './decimal';
import { hasWords } from './names';

export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** The byte order mark, zero-width space and bidirectional controls that chat apps insert. */
const INVISIBLE_CHARACTERS = /[\ufeff\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
const FULL_WIDTH_PUNCTUATION = /[（）＋，－．：；]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
/** A quoted CSV cell. Tabs replace its quotes, to keep its boundary distinct from a decimal comma. */
const QUOTED_CELL = /(?:^|[,;\t]) ?"((?:[^"]|"")*)"(?= ?(?:$|[,;\t]))/g;

/** A dash directly before a number is left in place, because it could be a sign. */
const BULLET = /^(?:[•·▪◦‣●>|,;]\s*|[-–—]\s*(?=[^\s\d.,]))+/;
/** "1. ", "1) ", "(1) ", "1.Alex" and keycap emoji, but not "1.5", and not "18." alone. */
const NUMBERING = /^[#(]?\d{1,3}[.):](?:\s+(?=\S)|(?=[^\s\d]))|^(?:\d\ufe0f?\u20e3)+\s*/;

export type ListLine = { lineNumber: number; text: string };

function normalizeLine(line: string): string {
  return normalizeDigits(line)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(FULL_WIDTH_PUNCTUATION, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[、،]/g, ',')
    .replace(/[\u2010-\u2012]/g, '-')
    .replace(/[^\S\t]/g, ' ')
    .replace(QUOTED_CELL, (_, cell: string) => `\t${cell.replace(/""/g, '"')}\t`)
    .replace(/\*/g, '')
    .trim()
    .replace(BULLET, '')
    .replace(NUMBERING, '');
}

/** Splits pasted text into lines without list markers or quoting. Omits lines that have no letter or digit. */
export function splitListLines(text: string): ListLine[] {
  return text
    .split(LINE_BREAK)
    .flatMap((line, index) => (hasWords(line) ? [{ lineNumber: index + 1, text: normalizeLine(line) }] : []));
}
