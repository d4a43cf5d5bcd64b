// Each check returns the message for a line that cannot be read with certainty, or null.
import { trimTrailingSeparators, type LineParts } from './line-parts';
import { hasWords } from './names';
import { matchTeeName } from './tee-names';

const HEADING_PATTERNS = [
  /\b(team|group|match|flight|week|division)$/i,
  /^(pair|game|round|hole|day|four-?ball|total|par|slope|players?)$/i,
  /^(first |1st )?tee([ -](off|time))?( at)?$/i,
  /^(mon|tues|wednes|thurs|fri|satur|sun)day$/i,
];
const PLACEHOLDER_NAME = /^(player|guest|golfer|visitor|member)( #?\d+)?$/i;
/** A cell such as "John 2", then a tab, or a comma or semicolon and a number with a decimal point. */
const NUMBERED_NAME_CELL = /^\D*[^\d\s,;] \d+(\t[+\-−]?[\d.,]+|[,;] ?[+\-−]?\d+\.\d)$/;

function checkHeading({ name, numberText, suffix }: LineParts): string | null {
  if (suffix.trimStart().startsWith('%')) return `Not a player: ${numberText}% is a percentage, not an index`;
  if (HEADING_PATTERNS.some((pattern) => pattern.test(name)))
    return 'This looks like a heading, not a player';
  const hasIndexShape = /^\d*([.,]\d)?$/.test(numberText);
  return hasIndexShape
    ? null
    : `Not a player: ${numberText} isn’t an index, which has at most one decimal place`;
}

function checkSign({ prefix, numberText, suffix }: LineParts): string | null {
  const hasDashAgainstName = /[^\s,;:|=([][-–—]$/.test(prefix);
  const hasDashAndNoName = /^[-–—]\s+$/.test(prefix);
  if (hasDashAgainstName || hasDashAndNoName) {
    return `The dash could be a sign. Write ${numberText}, or +${numberText} for a plus handicap`;
  }
  const hasTrailingSign = suffix.startsWith('+') || /^[\s)]*[+\-−–]\s*$/.test(suffix);
  return hasTrailingSign ? `Put any sign before the index, as in +${numberText}` : null;
}

/** Accepts "田中18.4", because some scripts use no spaces, but not "P1" or "£20". */
function checkSpacing({ prefix, numberText }: LineParts): string | null {
  const isAttached = /[^\s,;:|=([+\-−–—]$/.test(prefix);
  const isDecimalAfterWord = numberText.includes('.') && hasWords(prefix.slice(-1));
  return isAttached && !isDecimalAfterWord
    ? 'No clear index. Put a space between the name and the index'
    : null;
}

function checkOtherNumbers({ name, prefix, numberText }: LineParts): string | null {
  const hasNumberInName = /\b\d+\b|\d\.\d/.test(name);
  // "Guest 1,5" could be Guest with 1.5, or Guest 1 with 5.
  const isAmbiguous = PLACEHOLDER_NAME.test(name)
    ? !hasNumberInName && prefix.endsWith(`${name} `) && numberText.includes(',')
    : hasNumberInName && !NUMBERED_NAME_CELL.test(prefix + numberText);
  return isAmbiguous ? 'More than one number could be the index. Keep only the Handicap Index' : null;
}

function checkTee({ prefix, suffix, teeName }: LineParts, teeNames: string[]): string | null {
  if (teeName !== null) return null;
  if (hasWords(suffix)) {
    const teeText = trimTrailingSeparators(suffix.replace(/^[\s,;|)\-–]+/, ''));
    return `“${teeText}” isn’t a tee on this course. Write the name, the index, then the tee`;
  }

  const [, ...laterCells] = prefix.split(/[\t,;|]/);
  const teeCell = laterCells.find((cell) => matchTeeName(cell, teeNames) !== null);
  return teeCell ? `“${teeCell.trim()}” could be a name or a tee. Put a tee after the index` : null;
}

export function findLineError(parts: LineParts, teeNames: string[]): string | null {
  return (
    checkHeading(parts) ??
    checkSign(parts) ??
    checkSpacing(parts) ??
    checkOtherNumbers(parts) ??
    checkTee(parts, teeNames)
  );
}
