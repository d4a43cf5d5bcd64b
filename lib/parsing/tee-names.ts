import { getNameKey, splitWords } from './names';

const FILLER_WORDS = new Set(['off', 'from', 'on', 'the', 'tee', 'tees']);

function getSignificantWords(text: string): string[] {
  return splitWords(text).filter((word) => !FILLER_WORDS.has(word));
}

/** Accepts "red (w)", "Red W" and "off the yellows". Returns null unless exactly one tee matches. */
export function matchTeeName(text: string, teeNames: string[]): string | null {
  const unpaddedKey = getNameKey(text.replace(/^[\s,;|]+/, ''));
  const exactMatch = teeNames.find((teeName) => getNameKey(teeName) === unpaddedKey);
  if (exactMatch) return exactMatch;

  const looseKey = getSignificantWords(text).join('');
  const looseMatches = teeNames.filter((teeName) => {
    const teeKey = getSignificantWords(teeName).join('');
    return teeKey !== '' && (looseKey === teeKey || looseKey === `${teeKey}s`);
  });
  return looseMatches.length === 1 ? looseMatches[0] : null;
}

/** Returns the tees that a writer may mean by `teeName`: for "Red", both "Red" and "Red (W)". */
export function findCandidateTees<T extends { name: string }>(teeName: string, tees: T[]): T[] {
  const words = getSignificantWords(teeName);
  return tees.filter((tee) => {
    const teeWords = getSignificantWords(tee.name);
    return tee.name === teeName || (words.length > 0 && words.every((word) => teeWords.includes(word)));
  });
}
