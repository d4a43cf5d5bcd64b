import { groupItems } from '@/lib/collections';
import { allocateStrokes, splitStrokes, type HoleCount } from '@/lib/handicap';
import { capitalize, joinParts } from '@/lib/text/labels';

import type { ReportRow } from './report';

const NUMBER_WORDS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

export type StrokeRow = { id: string; name: string; strokesByHole: number[] };

/** The rows that share one set of stroke indexes. */
export type StrokeCard = { teeNames: string[]; strokeIndexes: number[]; rows: StrokeRow[] };

/** Omits rows whose tee has no stroke indexes. */
export function buildStrokeCards(rows: ReportRow[]): StrokeCard[] {
  const entries = rows.flatMap(({ id, name, strokeCount, cardTee: { name: teeName, strokeIndexes } }) =>
    strokeIndexes
      ? [
          {
            teeName,
            strokeIndexes,
            row: { id, name, strokesByHole: allocateStrokes(strokeCount, strokeIndexes) },
          },
        ]
      : [],
  );

  return [...groupItems(entries, (entry) => entry.strokeIndexes.join()).values()].map((cardEntries) => ({
    teeNames: [...new Set(cardEntries.map((entry) => entry.teeName))],
    strokeIndexes: cardEntries[0].strokeIndexes,
    rows: cardEntries.map((entry) => entry.row),
  }));
}

function formatStrokes(magnitude: number, isGivenBack: boolean): string {
  const strokes = `${NUMBER_WORDS[magnitude] ?? magnitude} ${magnitude === 1 ? 'stroke' : 'strokes'}`;
  return isGivenBack ? `gives ${strokes} back` : strokes;
}

/** `extraHolesText` names the holes that take one stroke more than the rest. */
function describeAllocation(strokeCount: number, holeCount: number, extraHolesText: string): string {
  const isGivenBack = strokeCount < 0;
  const { strokesPerHole, extraHoleCount } = splitStrokes(strokeCount, holeCount);
  if (strokesPerHole === 0) return capitalize(`${formatStrokes(1, isGivenBack)} on ${extraHolesText}`);

  const everyHole = capitalize(`${formatStrokes(strokesPerHole, isGivenBack)} on every hole`);
  return joinParts([everyHole, extraHoleCount > 0 && `one more on ${extraHolesText}`], ', and ');
}

/** Names the holes if the row's tee has stroke indexes, and otherwise counts them. `strokeCount` must not be 0. */
export function describeStrokeHoles({ strokeCount, cardTee }: ReportRow, holes: HoleCount): string {
  const { strokesPerHole, extraHoleCount } = splitStrokes(strokeCount, holes);

  if (!cardTee.strokeIndexes) {
    const rank = strokeCount < 0 ? 'highest' : 'lowest';
    const text =
      extraHoleCount === 1 ? `the ${rank} stroke index` : `the ${extraHoleCount} ${rank} stroke indexes`;
    return describeAllocation(strokeCount, holes, text);
  }

  const holeNumbers = allocateStrokes(strokeCount, cardTee.strokeIndexes).flatMap((count, holeIndex) =>
    Math.abs(count) > strokesPerHole ? [holeIndex + 1] : [],
  );
  return describeAllocation(
    strokeCount,
    holes,
    `${extraHoleCount === 1 ? 'hole' : 'holes'} ${holeNumbers.join(', ')}`,
  );
}
