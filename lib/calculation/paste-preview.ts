import type { Tee } from '@/lib/data/schemas/course';
import { LINE_BREAK } from '@/lib/parsing/list-lines';
import type { ParsedPlayer } from '@/lib/parsing/player-line';
import { parsePlayerList, type LineError } from '@/lib/parsing/player-list';
import { findCandidateTees } from '@/lib/parsing/tee-names';

/** `key` stays the same while other lines are edited. */
export type PreviewPlayer = ParsedPlayer & { key: string };
export type PreviewError = LineError & { key: string; lineText: string };
export type PastePreview = { players: PreviewPlayer[]; errors: PreviewError[] };

/** The id of the tee that the user chose for each pasted tee name. The null key is for lines with no tee. */
export type TeeAnswers = ReadonlyMap<string | null, string>;
export type TeeQuestion = { teeName: string; candidates: Tee[] };

export function buildPastePreview(text: string, tees: Tee[]): PastePreview {
  const { players, errors } = parsePlayerList(
    text,
    tees.map((tee) => tee.name),
  );
  const lines = text.split(LINE_BREAK);
  const occurrenceCounts = new Map<string, number>();

  return {
    players: players.map((player) => {
      const identity = `${player.name} ${player.handicapIndex}`;
      const occurrence = (occurrenceCounts.get(identity) ?? 0) + 1;
      occurrenceCounts.set(identity, occurrence);
      return { ...player, key: `${identity} ${occurrence}` };
    }),
    errors: errors.map((error) => ({
      ...error,
      key: String(error.lineNumber),
      lineText: lines[error.lineNumber - 1].trim(),
    })),
  };
}

/** Returns one question for each pasted tee name that could mean more than one tee. */
export function listTeeQuestions(players: ParsedPlayer[], tees: Tee[]): TeeQuestion[] {
  const teeNames = new Set(players.map((player) => player.teeName).filter((teeName) => teeName !== null));
  return [...teeNames]
    .map((teeName) => ({ teeName, candidates: findCandidateTees(teeName, tees) }))
    .filter(({ candidates }) => candidates.length > 1);
}

/** Undefined while `teeName` is null or ambiguous and has no answer. */
export function resolvePastedTee(teeName: string | null, tees: Tee[], answers: TeeAnswers): Tee | undefined {
  const candidates = teeName === null ? [] : findCandidateTees(teeName, tees);
  return candidates.length === 1 ? candidates[0] : tees.find((tee) => tee.id === answers.get(teeName));
}
