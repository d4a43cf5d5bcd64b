import { MAX_PLAYER_COUNT } from '@/constants/limits';
import type { Course, Tee } from '@/lib/data/schemas/course';
import type { Draft, PlayerRow } from '@/lib/data/schemas/draft';
import { getValidationMessage, playerNameSchema } from '@/lib/data/schemas/fields';
import { FORMATS, MATCH_SIDE_COUNT } from '@/lib/handicap';
import { getIndexError, MISSING_INDEX_MESSAGE, parseHandicapIndex } from '@/lib/parsing/handicap-index';
import { getPlayerName, getTeamName } from '@/lib/text/labels';

import { getSides, getSideSize, isBlankRow, isTeamFormat, omitBlankRows } from './player-rows';
import { resolveRowTee, resolveTee } from './tees';

export const PLAYER_LIMIT_MESSAGE = `A calculation can have up to ${MAX_PLAYER_COUNT} players.`;
export const MISSING_COURSE_MESSAGE = 'Choose course';
export const MISSING_TEE_MESSAGE = 'Choose tee';

export type ValidPlayer = {
  row: PlayerRow;
  /** The typed name, or "Player 3". */
  name: string;
  handicapIndex: number;
  tee: Tee;
  teamName: string | null;
};

export type Calculation = Pick<Draft, 'mode' | 'format' | 'scoring' | 'scoringTeeId'> & {
  course: Course;
  players: ValidPlayer[];
};

/** `playerId` is the row to scroll to. */
export type DraftError = { message: string; playerId?: string };

export type DraftValidation =
  { calculation: Calculation; error?: undefined } | { calculation?: undefined; error: DraftError };

export function getNameError(row: PlayerRow): string | null {
  return row.name.trim() === '' ? null : getValidationMessage(playerNameSchema, row.name);
}

/** Returns why Calculate is disabled, or null when the course and every tee are chosen. */
export function getMissingSelection(draft: Draft, course: Course | undefined): string | null {
  if (!course) return MISSING_COURSE_MESSAGE;
  if (draft.mode === 'single') return resolveTee(course, draft.sharedTeeId) ? null : MISSING_TEE_MESSAGE;

  const rowIndex = draft.players.findIndex((row) => !isBlankRow(row) && !resolveTee(course, row.teeId));
  return rowIndex < 0
    ? null
    : `${MISSING_TEE_MESSAGE} for ${getPlayerName(draft.players[rowIndex].name, rowIndex)}`;
}

/** Returns why the draft cannot take `addedCount` more players, or null if it can. */
export function getCapacityError(draft: Draft, addedCount: number): string | null {
  const playerCount = omitBlankRows(draft.players).length + addedCount;
  const matchPlayerCount = MATCH_SIDE_COUNT * getSideSize(draft);
  if (draft.scoring === 'match' && playerCount > matchPlayerCount) {
    return `This match takes only ${matchPlayerCount} players.`;
  }
  return playerCount > MAX_PLAYER_COUNT ? PLAYER_LIMIT_MESSAGE : null;
}

function getSideCountMessage(draft: Draft): string {
  const { label, ball } = FORMATS[draft.format];
  const matchName = ball === 'shared' ? 'A match' : label;
  return `${matchName} needs ${MATCH_SIDE_COUNT} ${isTeamFormat(draft) ? 'teams' : 'players'}.`;
}

function findSideError(draft: Draft): DraftError | null {
  const sides = getSides(draft);
  const sideSize = getSideSize(draft);
  const typedSides = sides.filter((side) => !side.every(isBlankRow));
  const isMatch = draft.scoring === 'match';

  if (isMatch && typedSides.length > MATCH_SIDE_COUNT) {
    return { message: getSideCountMessage(draft), playerId: typedSides[MATCH_SIDE_COUNT][0].id };
  }

  // Blank teams are ignored unless the format needs them.
  const hasTooFewSides = typedSides.length < (isMatch ? MATCH_SIDE_COUNT : 1);
  const shortSide = (hasTooFewSides ? sides : typedSides).find(
    (side) => omitBlankRows(side).length !== sideSize,
  );
  const playerId = (shortSide?.find(isBlankRow) ?? shortSide?.[0])?.id;
  if (shortSide && isTeamFormat(draft)) {
    return { message: `${getTeamName(sides.indexOf(shortSide))} needs ${sideSize} players.`, playerId };
  }
  if (!hasTooFewSides) return null;
  if (isMatch) return { message: getSideCountMessage(draft), playerId };
  return { message: shortSide ? MISSING_INDEX_MESSAGE : 'Add a player first.', playerId };
}

/** Turns the typed rows into validated input, or returns the first error. Wholly blank rows are ignored. */
export function validateDraft(draft: Draft, course: Course | undefined): DraftValidation {
  if (!course) return { error: { message: MISSING_COURSE_MESSAGE } };

  const players: ValidPlayer[] = [];
  for (const [sideIndex, side] of getSides(draft).entries()) {
    for (const row of omitBlankRows(side)) {
      const tee = resolveRowTee(row, draft, course);
      const handicapIndex = parseHandicapIndex(row.handicapIndexText);
      const fieldError = getNameError(row) ?? getIndexError(row.handicapIndexText);
      if (fieldError || handicapIndex === null || !tee) {
        return { error: { message: fieldError ?? MISSING_TEE_MESSAGE, playerId: row.id } };
      }

      const name = getPlayerName(row.name, draft.players.indexOf(row));
      players.push({
        row,
        name,
        handicapIndex,
        tee,
        teamName: isTeamFormat(draft) ? getTeamName(sideIndex) : null,
      });
    }
  }

  if (players.length > MAX_PLAYER_COUNT) return { error: { message: PLAYER_LIMIT_MESSAGE } };
  const sideError = findSideError(draft);
  if (sideError) return { error: sideError };

  const { mode, format, scoring, scoringTeeId } = draft;
  return { calculation: { mode, format, scoring, scoringTeeId, course, players } };
}
