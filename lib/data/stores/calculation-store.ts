import { createStore, type StoreApi } from 'zustand';

import { MAX_PLAYER_COUNT } from '@/constants/limits';
import { changeCourse, changeFormat, conformToFormat } from '@/lib/calculation/draft';
import {
  appendSide,
  appendTeamRow,
  fillFreeRows,
  moveRow,
  swapRows,
  type NewPlayer,
} from '@/lib/calculation/player-rows';
import { getCapacityError, PLAYER_LIMIT_MESSAGE, type DraftError } from '@/lib/calculation/validate-draft';
import type { Draft, PlayerRow } from '@/lib/data/schemas/draft';
import type { FormatId, Scoring } from '@/lib/handicap';
import type { Services } from '@/lib/services';
import { formatTimestamp } from '@/lib/time';

export type DraftActions = {
  updateDraft: (changes: Partial<Pick<Draft, 'mode' | 'sharedTeeId' | 'scoringTeeId'>>) => void;
  selectCourse: (courseId: string) => void;
  selectFormat: (format: FormatId) => void;
  selectScoring: (scoring: Scoring) => void;
  updatePlayer: (playerId: string, changes: Partial<Pick<PlayerRow, 'name' | 'teeId'>>) => void;
  setIndexText: (playerId: string, handicapIndexText: string) => void;
  addSide: () => void;
  addTeamPlayer: (teamId: string | null) => void;
  addPlayers: (players: NewPlayer[]) => void;
  removePlayer: (playerId: string) => void;
  movePlayer: (playerId: string, teamId: string | null) => void;
  swapPlayers: (firstId: string, secondId: string) => void;
  clearPlayers: () => void;
  reportError: (error: DraftError) => void;
};

export type CalculationState = {
  draft: Draft;
  /** Why the last Calculate or addition was rejected. Any change to the draft clears it. */
  error: DraftError | null;
  actions: DraftActions;
};

export function createCalculationStore(
  initialDraft: Draft,
  { getCurrentTime }: Services,
): StoreApi<CalculationState> {
  return createStore<CalculationState>((set, get) => {
    const getDraft = (): Draft => get().draft;
    const updateDraft = (changes: Partial<Draft>): void =>
      set({ draft: { ...getDraft(), ...changes }, error: null });
    const setRows = (players: PlayerRow[]): void => updateDraft({ players });
    const reportError = (error: DraftError): void => set({ error });

    function updatePlayer(playerId: string, changes: Partial<PlayerRow>): void {
      setRows(getDraft().players.map((row) => (row.id === playerId ? { ...row, ...changes } : row)));
    }

    const actions: DraftActions = {
      updateDraft,
      updatePlayer,
      reportError,
      selectCourse: (courseId) => updateDraft(changeCourse(getDraft(), courseId)),
      selectFormat: (format) => updateDraft(changeFormat(getDraft(), format)),
      selectScoring: (scoring) => updateDraft(conformToFormat({ ...getDraft(), scoring })),
      setIndexText: (playerId, handicapIndexText) =>
        updatePlayer(playerId, { handicapIndexText, indexEditedAt: formatTimestamp(getCurrentTime()) }),
      addTeamPlayer: (teamId) => setRows(appendTeamRow(getDraft(), teamId)),
      removePlayer: (playerId) => setRows(getDraft().players.filter((row) => row.id !== playerId)),
      movePlayer: (playerId, teamId) => setRows(moveRow(getDraft(), playerId, teamId)),
      swapPlayers: (firstId, secondId) => setRows(swapRows(getDraft().players, firstId, secondId)),
      clearPlayers: () => updateDraft(conformToFormat({ ...getDraft(), players: [] })),

      addSide() {
        const rows = appendSide(getDraft());
        if (rows.length > MAX_PLAYER_COUNT) return reportError({ message: PLAYER_LIMIT_MESSAGE });
        setRows(rows);
      },

      addPlayers(players) {
        const message = getCapacityError(getDraft(), players.length);
        if (message) return reportError({ message });
        setRows(fillFreeRows(getDraft(), players));
      },
    };

    return { draft: initialDraft, error: null, actions };
  });
}
