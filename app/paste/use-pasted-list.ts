import { useState } from 'react';

import { useAppContext, useAppStore, useDraftActions, useSelectedCourse } from '@/app/app-context';
import { MAX_PASTED_LENGTH } from '@/constants/limits';
import {
  buildPastePreview,
  listTeeQuestions,
  resolvePastedTee,
  type PastePreview,
  type PreviewPlayer,
  type TeeAnswers,
  type TeeQuestion,
} from '@/lib/calculation/paste-preview';
import { omitBlankRows } from '@/lib/calculation/player-rows';
import { resolveTee } from '@/lib/calculation/tees';
import { getCapacityError } from '@/lib/calculation/validate-draft';
import type { Tee } from '@/lib/data/schemas/course';
import type { Mode } from '@/lib/data/schemas/draft';
import { formatTimestamp } from '@/lib/time';

export type PastedList = PastePreview & {
  isTooLong: boolean;
  tees: Tee[];
  includedPlayers: PreviewPlayer[];
  togglePlayer: (player: PreviewPlayer) => void;
  teeQuestions: TeeQuestion[];
  teeAnswers: TeeAnswers;
  answerTee: (teeName: string | null, teeId: string) => void;
  existingPlayerCount: number;
  shouldReplace: boolean;
  setShouldReplace: (shouldReplace: boolean) => void;
  /** Mixed if the list names a tee that Single would ignore. */
  targetMode: Mode;
  /** Why the players cannot be added yet. */
  blockingMessage: string | null;
  addToCalculation: () => void;
};

/** The preview of `text`, and the choices that the user makes on it. */
export function usePastedList(text: string, mode: Mode): PastedList {
  const { services } = useAppContext();
  const { addPlayers, clearPlayers } = useDraftActions();
  const draft = useAppStore('calculation', (state) => state.draft);
  const course = useSelectedCourse();
  const [excludedKeys, setExcludedKeys] = useState<string[]>([]);
  const [teeAnswers, setTeeAnswers] = useState<TeeAnswers>(new Map());
  const [shouldReplace, setShouldReplace] = useState(false);

  const tees = course?.tees ?? [];
  const isTooLong = text.length > MAX_PASTED_LENGTH;
  const preview = buildPastePreview(isTooLong ? '' : text, tees);
  const includedPlayers = preview.players.filter((player) => !excludedKeys.includes(player.key));
  const teeQuestions = listTeeQuestions(includedPlayers, tees);

  const sharedTee = resolveTee(course, draft.sharedTeeId);
  const pastedTeeNames = [...new Set(includedPlayers.map((player) => player.teeName))];
  const needsMixed = pastedTeeNames.some(
    (teeName) => teeName !== null && resolvePastedTee(teeName, tees, teeAnswers) !== sharedTee,
  );

  const openQuestion = teeQuestions.find(({ teeName }) => !teeAnswers.has(teeName));
  const capacityError = getCapacityError(
    shouldReplace ? { ...draft, players: [] } : draft,
    includedPlayers.length,
  );
  const questionMessage = openQuestion ? `Choose which tee “${openQuestion.teeName}” means.` : null;

  function addToCalculation(): void {
    const indexEditedAt = formatTimestamp(services.getCurrentTime());
    if (shouldReplace) clearPlayers();
    addPlayers(
      includedPlayers.map(({ name, handicapIndex, teeName }) => ({
        name,
        handicapIndex,
        indexEditedAt,
        teeId: resolvePastedTee(teeName, tees, teeAnswers)?.id ?? null,
      })),
    );
  }

  return {
    ...preview,
    isTooLong,
    tees,
    includedPlayers,
    togglePlayer: ({ key }) =>
      setExcludedKeys((keys) =>
        keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key],
      ),
    teeQuestions,
    teeAnswers,
    answerTee: (teeName, teeId) => setTeeAnswers((answers) => new Map(answers).set(teeName, teeId)),
    existingPlayerCount: omitBlankRows(draft.players).length,
    shouldReplace,
    setShouldReplace,
    targetMode: needsMixed ? 'mixed' : mode,
    blockingMessage: capacityError ?? questionMessage,
    addToCalculation,
  };
}
