import type { Draft } from '@/lib/data/schemas/draft';
import { FORMATS, type FormatId } from '@/lib/handicap';

import { fitBlankRows, regroupRows } from './player-rows';

export const EMPTY_DRAFT: Draft = {
  mode: 'single',
  courseId: null,
  format: 'singlesStroke',
  scoring: 'medal',
  sharedTeeId: null,
  scoringTeeId: null,
  players: [],
};

/** Falls back to the format's default scoring if it lacks the current one, and fits the blank rows. */
export function conformToFormat(draft: Draft): Draft {
  const options = FORMATS[draft.format].scoring;
  const scoring = options.includes(draft.scoring) ? draft.scoring : options[0];
  return { ...draft, scoring, players: fitBlankRows({ ...draft, scoring }) };
}

/** Keeps the teams if their size is unchanged. Never discards a typed player. */
export function changeFormat(draft: Draft, format: FormatId): Draft {
  const hasSameTeamSize = FORMATS[format].teamSize === FORMATS[draft.format].teamSize;
  const players = hasSameTeamSize ? draft.players : regroupRows({ ...draft, format });
  return conformToFormat({ ...draft, format, players });
}

export function changeCourse(draft: Draft, courseId: string): Draft {
  if (courseId === draft.courseId) return draft;
  const players = draft.players.map((row) => ({ ...row, teeId: null }));
  return { ...draft, courseId, sharedTeeId: null, scoringTeeId: null, players };
}
