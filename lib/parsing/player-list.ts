import { MAX_PASTED_LENGTH } from '../../constants/limits';
import { splitListLines } from './list-lines';
import { parsePlayerLine, type ParsedPlayer } from './player-line';

export type LineError = { lineNumber: number; message: string };
export type PlayerList = { players: ParsedPlayer[]; errors: LineError[] };

export const PASTE_LIMIT_MESSAGE = `A list can have up to ${MAX_PASTED_LENGTH / 1000},000 characters.`;

/** Every line of `text` that has a letter or a digit becomes either a player or an error. */
export function parsePlayerList(text: string, teeNames: string[]): PlayerList {
  if (text.length > MAX_PASTED_LENGTH) {
    return { players: [], errors: [{ lineNumber: 1, message: PASTE_LIMIT_MESSAGE }] };
  }

  const list: PlayerList = { players: [], errors: [] };
  for (const line of splitListLines(text)) {
    const parsed = parsePlayerLine(line.text, teeNames);
    if ('player' in parsed) {
      list.players.push(parsed.player);
    } else {
      list.errors.push({ lineNumber: line.lineNumber, message: parsed.message });
    }
  }
  return list;
}
