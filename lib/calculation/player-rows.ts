import { randomUUID } from 'expo-crypto';

import { groupItems, splitIntoChunks } from '@/lib/collections';
import type { Draft, PlayerRow } from '@/lib/data/schemas/draft';
import { FORMATS, MATCH_SIDE_COUNT } from '@/lib/handicap';
import { isBlankIndexText } from '@/lib/parsing/handicap-index';
import { formatIndex } from '@/lib/text/numbers';

/** A player from a pasted list or from the recent players. */
export type NewPlayer = { name: string; handicapIndex: number; indexEditedAt: string; teeId: string | null };

function createBlankRow(teamId: string | null): PlayerRow {
  return { id: randomUUID(), name: '', handicapIndexText: '', indexEditedAt: null, teeId: null, teamId };
}

export function isBlankRow(row: PlayerRow): boolean {
  return row.name.trim() === '' && isBlankIndexText(row.handicapIndexText);
}

export function omitBlankRows(rows: PlayerRow[]): PlayerRow[] {
  return rows.filter((row) => !isBlankRow(row));
}

export function isTeamFormat(draft: Draft): boolean {
  return FORMATS[draft.format].teamSize !== null;
}

export function getSideSize(draft: Draft): number {
  return FORMATS[draft.format].teamSize ?? 1;
}

/** A side is a team, or one player in an individual format. */
export function getSides(draft: Draft): PlayerRow[][] {
  return [...groupItems(draft.players, (row) => (isTeamFormat(draft) ? row.teamId : row.id)).values()];
}

function createSideId(draft: Draft): string | null {
  return isTeamFormat(draft) ? randomUUID() : null;
}

/** Appends blank rows up to the format's side size. An empty `side` becomes a new one. */
function padSide(side: PlayerRow[], draft: Draft): PlayerRow[] {
  const teamId = side.length > 0 ? side[0].teamId : createSideId(draft);
  return [...side, ...Array.from({ length: getSideSize(draft) - side.length }, () => createBlankRow(teamId))];
}

/** Assigns the typed players, in order, to sides of the format's size. */
export function regroupRows(draft: Draft): PlayerRow[] {
  return splitIntoChunks(omitBlankRows(draft.players), getSideSize(draft)).flatMap((side) => {
    const teamId = createSideId(draft);
    return side.map((row) => ({ ...row, teamId }));
  });
}

/** Adds and removes blank rows, so that every side is whole and the format has its minimum of sides. */
export function fitBlankRows(draft: Draft): PlayerRow[] {
  const minSideCount = isTeamFormat(draft) && draft.scoring !== 'match' ? 1 : MATCH_SIDE_COUNT;
  const sides = getSides(draft).filter((side) => !side.every(isBlankRow));
  while (sides.length < minSideCount) sides.push([]);
  return sides.flatMap((side) => padSide(side, draft));
}

export function appendSide(draft: Draft): PlayerRow[] {
  return [...draft.players, ...padSide([], draft)];
}

export function appendTeamRow(draft: Draft, teamId: string | null): PlayerRow[] {
  return getSides(draft).flatMap((side) =>
    side[0].teamId === teamId && side.length < getSideSize(draft) ? [...side, createBlankRow(teamId)] : side,
  );
}

/** Fills the free rows in order, and appends sides when there are none left. */
export function fillFreeRows(draft: Draft, newPlayers: NewPlayer[]): PlayerRow[] {
  const rows = getSides(draft).flatMap((side) => padSide(side, draft));
  for (const { name, handicapIndex, indexEditedAt, teeId } of newPlayers) {
    if (!rows.some(isBlankRow)) rows.push(...padSide([], draft));
    const rowIndex = rows.findIndex(isBlankRow);
    const row = rows[rowIndex];
    rows[rowIndex] = {
      ...row,
      name,
      handicapIndexText: formatIndex(handicapIndex),
      indexEditedAt,
      teeId: teeId ?? row.teeId,
    };
  }
  return rows;
}

/** Each of the two rows takes the other's position and team. */
export function swapRows(rows: PlayerRow[], firstId: string, secondId: string): PlayerRow[] {
  const first = rows.find((row) => row.id === firstId);
  const second = rows.find((row) => row.id === secondId);
  if (!first || !second) return rows;

  return rows.map((row) => {
    if (row === first) return { ...second, teamId: first.teamId };
    return row === second ? { ...first, teamId: second.teamId } : row;
  });
}

/** Leaves a blank row in the player's former team. Changes nothing if the target team is full. */
export function moveRow(draft: Draft, playerId: string, teamId: string | null): PlayerRow[] {
  const rows = appendTeamRow(draft, teamId);
  const freeRow = rows.find((row) => row.teamId === teamId && isBlankRow(row));
  return freeRow ? swapRows(rows, playerId, freeRow.id) : rows;
}
