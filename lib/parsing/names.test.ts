import { createSearch } from './names';

const searchNames = createSearch(
  ["Woburn (Duke's)", 'Château d’Humières', 'St. Andrews (Old)', 'Søllerød', '霞ヶ関'],
  (name) => name,
);

it.each([
  ['case', 'WOBURN', "Woburn (Duke's)"],
  ['punctuation', 'dukes', "Woburn (Duke's)"],
  ['accents', 'chateau dhumieres', 'Château d’Humières'],
  ['letters with a stroke', 'sollerod', 'Søllerød'],
  ['word order', 'old andrews', 'St. Andrews (Old)'],
  ['script', '霞', '霞ヶ関'],
])('matches regardless of %s', (_, query, expected) => {
  expect(searchNames(query)).toEqual([expected]);
});
