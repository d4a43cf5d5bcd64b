/** Latin letters that NFD does not decompose. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Two names are the same when their keys are equal. */
export function getNameKey(name: string): string {
  return name.normalize('NFD').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Splits text into lower-case words without accents or punctuation. */
export function splitWords(text: string): string[] {
  return getNameKey(text)
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[æœøßłđı]/g, (letter) => LETTER_EQUIVALENTS[letter])
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}

export function hasWords(text: string): boolean {
  return splitWords(text).length > 0;
}

/** Returns a search function that keeps the items whose text contains every word of the query. */
export function createSearch<T>(items: readonly T[], getText: (item: T) => string): (query: string) => T[] {
  const searchKeys = items.map((item) => splitWords(getText(item)).join(''));
  return (query) => {
    const queryWords = splitWords(query);
    return items.filter((_, index) => queryWords.every((word) => searchKeys[index].includes(word)));
  };
}
