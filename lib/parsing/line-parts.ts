import { matchTeeName } from './tee-names';

/** A line cut around the number that is taken as the index. */
export type LineParts = {
  prefix: string;
  numberText: string;
  suffix: string;
  name: string;
  isPlus: boolean;
  /** The tee that `suffix` names, if any. */
  teeName: string | null;
};

/** Includes times and dates, so that "9:30" is rejected whole instead of being read as 30. */
const NUMBER = /\d+(?:[.,:/]\d+)*|(?<=^|[\s(+\-−,;])\.\d+/g;
/** In "Player 1,18.4" the comma separates two cells, because the number beside it has a decimal point. */
const COMMA_BESIDE_DECIMAL = /,(?=\d+\.\d)|(?<=\.\d),/g;
/** A row number or a tee time before a name, as in the first column of a start sheet. */
const LEADING_COLUMN = /^#?(?:\d{1,3}|\d{1,2}[:.]\d{2})[\s,;|\-–—]+(?=[^\s\d,;|+\-−–—(])/;
/** A plus or a true minus may be followed by a space. A dash is a sign only when it touches the number. */
const SIGN = /(?:(?:[+−]|\b(?:plus|minus)) ?\(?|[-–—])$/i;
const INDEX_LABEL = /[\s,;|([](?:handicap index|handicap|index|hcp|hcap|h\.?i|whs|off)\.?$/i;
const SEPARATOR_CHARACTERS = ' \t,;:|=([-–—→';
/** The index, and up to two numbers in a tee's name. */
const MAX_CANDIDATE_COUNT = 3;

export function trimTrailingSeparators(text: string): string {
  let endIndex = text.length;
  while (endIndex > 0 && SEPARATOR_CHARACTERS.includes(text[endIndex - 1])) endIndex -= 1;
  return text.slice(0, endIndex);
}

function extractName(prefix: string): string {
  const withoutLabel = trimTrailingSeparators(prefix.replace(SIGN, '')).replace(INDEX_LABEL, '');
  return trimTrailingSeparators(withoutLabel)
    .replace(LEADING_COLUMN, '')
    .replace(/[\s;|]+/g, ' ')
    .normalize('NFC');
}

/**
 * The index is the last number, unless a tee with a number in its name, such as "54", follows it.
 * Returns null for a line with no number.
 */
export function splitPlayerLine(line: string, teeNames: string[]): LineParts | null {
  const text = line.replace(COMMA_BESIDE_DECIMAL, '\t');
  const candidates = [...text.matchAll(NUMBER)].slice(-MAX_CANDIDATE_COUNT).map((match) => {
    const [numberText] = match;
    const prefix = text.slice(0, match.index);
    const suffix = text.slice(match.index + numberText.length);
    return {
      prefix,
      numberText,
      suffix,
      name: extractName(prefix),
      isPlus: SIGN.test(prefix),
      teeName: matchTeeName(suffix, teeNames),
    };
  });
  return candidates.find((parts) => parts.teeName !== null) ?? candidates.pop() ?? null;
}
