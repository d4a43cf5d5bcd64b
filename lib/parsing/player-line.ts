import { MAX_PLAYER_NAME_LENGTH } from '../../constants/limits';
import { INVALID_INDEX_MESSAGE, joinIndexText, parseHandicapIndex } from './handicap-index';
import { hasWords } from './names';
import { matchTeeName } from './tee-names';

export type ParsedPlayer = { name: string; handicapIndex: number; teeName: string | null };
export type ParsedLine = { player: ParsedPlayer } | { message: string };

/** A line cut around the number that is taken as the index. */
type LineParts = { prefix: string; numberText: string; suffix: string };

/** Includes times and dates, so that "9:30" is rejected whole instead of being read as 30. */
const NUMBER = /\d+(?:[.,:/]\d+)*|(?<=^|[\s(+\-−,;])\.\d+/g;
/** In "Player 1,18.4" the comma separates two cells, because the number after it has a decimal point. */
const COMMA_BESIDE_DECIMAL = /,(?=\d+\.\d)|(?<=\.\d),/g;
/** A row number or a tee time before a name, as in the first column of a start sheet. */
const LEADING_COLUMN = /^#?(?:\d{1,3}|\d{1,2}[:.]\d{2})[\s,;|\-–—]+(?=[^\s\d,;|+\-−–—(])/;
/** A plus or a true minus may be followed by a space. A dash is a sign only when it touches the number. */
const SIGN = /(?:(?:[+−]|\b(?:plus|minus)) ?\(?|[-–—])$/i;
const INDEX_LABEL = /[\s,;|([](?:handicap index|handicap|index|hcp|hcap|h\.?i|whs|off)\.?$/i;
const SEPARATOR_CHARACTERS = ' \t,;:|=([-–—';
const STANDALONE_NUMBER = /\b\d+\b|\d\.\d/;
const NUMBERED_PLACEHOLDER = /^(?:player|guest|golfer|visitor|member) #?\d+$/i;
/** A cell such as "John 2", followed by a separate cell with a decimal index. */
const NUMBERED_NAME_CELL = /^\D*[^\d\s,;] \d+[\t,;] ?[+\-−]?\d+\.\d$/;
const HEADING =
  /^(?:team|group|match|pair|flight|game|round|hole|week|day|four-?ball|total|par|slope|players?|(?:first |1st )?tee(?:[ -](?:off|time))?(?: at)?|(?:mon|tues|wednes|thurs|fri|satur|sun)day)$/i;

function trimTrailingSeparators(text: string): string {
  let endIndex = text.length;
  while (endIndex > 0 && SEPARATOR_CHARACTERS.includes(text[endIndex - 1])) endIndex -= 1;
  return text.slice(0, endIndex);
}

/** The index is the last number, unless a tee with a number in its name, such as "54", follows it. */
function splitAtIndex(line: string, teeNames: string[]): LineParts | undefined {
  const candidates = [...line.matchAll(NUMBER)].slice(-3).map((match) => ({
    prefix: line.slice(0, match.index),
    numberText: match[0],
    suffix: line.slice(match.index + match[0].length),
  }));
  return candidates.find(({ suffix }) => matchTeeName(suffix, teeNames) !== null) ?? candidates.pop();
}

function extractName(unsignedPrefix: string): string {
  const withoutLabel = trimTrailingSeparators(unsignedPrefix).replace(INDEX_LABEL, '');
  return trimTrailingSeparators(withoutLabel)
    .replace(LEADING_COLUMN, '')
    .replace(/[\s;|]+/g, ' ')
    .normalize('NFC');
}

/** Returns why the characters around the number leave its value in doubt, or null. */
function findAmbiguity({ prefix, numberText, suffix }: LineParts): string | null {
  if (/[^\s,;:|=([][-–—]$|^[-–—]\s+$/.test(prefix)) {
    return `The dash could be a sign. Write ${numberText}, or +${numberText} for a plus handicap`;
  }
  if ((/^\s*[+\-−–%]/.test(suffix) && !hasWords(suffix)) || suffix.startsWith('+')) {
    return `Put any sign before the index, as in +${numberText}`;
  }
  const isAttached = /[^\s,;:|=([+\-−–—]$/.test(prefix);
  const isDecimalAfterWord = numberText.includes('.') && hasWords(prefix.slice(-1));
  return isAttached && !isDecimalAfterWord
    ? 'No clear index. Put a space between the name and the index'
    : null;
}

/** `line` must come from `splitListLines`. */
export function parsePlayerLine(line: string, teeNames: string[]): ParsedLine {
  const parts = splitAtIndex(line.replace(COMMA_BESIDE_DECIMAL, '\t'), teeNames);
  if (!parts) return { message: 'No index on this line, so it’s not a player' };

  const { prefix, numberText, suffix } = parts;
  const name = extractName(prefix.replace(SIGN, ''));
  if (HEADING.test(name)) return { message: 'This looks like a heading, not a player' };
  if (!/^\d*(?:[.,]\d)?$/.test(numberText)) {
    return { message: `Not a player: ${numberText} isn’t an index, which has at most one decimal place` };
  }

  const ambiguity = findAmbiguity(parts);
  if (ambiguity) return { message: ambiguity };
  const isNumberedName = NUMBERED_PLACEHOLDER.test(name) || NUMBERED_NAME_CELL.test(prefix + numberText);
  if (STANDALONE_NUMBER.test(name) && !isNumberedName) {
    return { message: 'More than one number could be the index. Keep only the Handicap Index' };
  }

  const handicapIndex = parseHandicapIndex(
    joinIndexText({ isPlus: SIGN.test(prefix), magnitudeText: numberText }),
  );
  if (handicapIndex === null) return { message: INVALID_INDEX_MESSAGE };

  const teeName = matchTeeName(suffix, teeNames);
  if (teeName === null && hasWords(suffix)) {
    return {
      message: `“${trimTrailingSeparators(suffix.replace(/^[\s,;|)\-–]+/, ''))}” isn’t a tee on this course`,
    };
  }
  if (name.length > MAX_PLAYER_NAME_LENGTH) {
    return { message: `The name is over ${MAX_PLAYER_NAME_LENGTH} characters` };
  }
  return { player: { name, handicapIndex, teeName } };
}
