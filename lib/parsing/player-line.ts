import { MAX_PLAYER_NAME_LENGTH } from '../../constants/limits';
import { INVALID_INDEX_MESSAGE, joinIndexText, parseHandicapIndex } from './handicap-index';
import { findLineError } from './line-checks';
import { splitPlayerLine } from './line-parts';

export type ParsedPlayer = { name: string; handicapIndex: number; teeName: string | null };
export type ParsedLine = { player: ParsedPlayer } | { message: string };

/** `line` must come from `splitListLines`. */
export function parsePlayerLine(line: string, teeNames: string[]): ParsedLine {
  const parts = splitPlayerLine(line, teeNames);
  if (!parts) return { message: 'No index on this line, so it’s not a player' };

  const message = findLineError(parts, teeNames);
  if (message) return { message };

  const { name, isPlus, numberText, teeName } = parts;
  const handicapIndex = parseHandicapIndex(joinIndexText({ isPlus, magnitudeText: numberText }));
  if (handicapIndex === null) return { message: INVALID_INDEX_MESSAGE };
  if (name.length > MAX_PLAYER_NAME_LENGTH) {
    return { message: `The name is over ${MAX_PLAYER_NAME_LENGTH} characters` };
  }
  return { player: { name, handicapIndex, teeName } };
}
