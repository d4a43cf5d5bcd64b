import type { HoleCount } from '@/lib/handicap';

/** A tee's stroke indexes while they are edited: in hole order, with null for a hole that has none yet. */
export type StrokeIndexEntries = (number | null)[];

function countEntries(entries: StrokeIndexEntries): number {
  return entries.filter((entry) => entry !== null).length;
}

/** True if the entries were made for the other hole count, so that Save would drop them. */
export function hasWrongHoleCount(entries: StrokeIndexEntries, holes: HoleCount): boolean {
  return countEntries(entries) > 0 && entries.length !== holes;
}

export function findDuplicateEntries(entries: StrokeIndexEntries): number[] {
  const values = entries.filter((entry) => entry !== null);
  return [...new Set(values.filter((value, index) => values.indexOf(value) !== index))];
}

/** Returns null when the entries are complete and unique, or all empty. */
export function getEntriesError(entries: StrokeIndexEntries): string | null {
  const [duplicate] = findDuplicateEntries(entries);
  if (duplicate !== undefined) return `Stroke index ${duplicate} is used more than once`;

  const missingCount = entries.length - countEntries(entries);
  if (missingCount === 0 || missingCount === entries.length) return null;
  return missingCount === 1
    ? `Hole ${entries.indexOf(null) + 1} has no stroke index`
    : `${missingCount} holes have no stroke index`;
}

/** Returns the next empty hole, wrapping round. On a full card, returns the following hole. */
export function findNextHoleIndex(entries: StrokeIndexEntries, holeIndex: number): number {
  const nextEmptyIndex = entries.indexOf(null, holeIndex + 1);
  if (nextEmptyIndex >= 0) return nextEmptyIndex;
  return entries.includes(null) ? entries.indexOf(null) : Math.min(holeIndex + 1, entries.length - 1);
}

export function describeEntries(entries: StrokeIndexEntries, holes: HoleCount): string {
  const entryCount = countEntries(entries);
  if (entryCount === 0) return 'Optional';
  if (entries.length !== holes) return `Doesn’t fit ${holes} holes`;
  return entryCount === holes ? `${holes} holes set` : `${entryCount} of ${holes} holes set`;
}
