import { convertToUnits } from './arithmetic';
import { FORMATS } from './formats';
import type { BaselineKind, HandicapInput, TeeRating } from './types';

/**
 * Rule 6.2b: a player on a tee with a higher baseline receives the difference.
 * With each player's own ball, Stableford points already count against the par of that player's tee,
 * so par is subtracted from the baseline. Shared-ball teams all score on one card.
 */
export function getBaselineKind({ format, scoring, settings }: HandicapInput): BaselineKind {
  const scoresAgainstOwnPar = scoring === 'stableford' && FORMATS[format].ball === 'own';
  if (settings.chFormula === 'withCrPar') {
    return scoresAgainstOwnPar ? 'none' : 'par';
  }
  return scoresAgainstOwnPar ? 'courseRatingMinusPar' : 'courseRating';
}

export function getBaselineUnits(tee: TeeRating, kind: BaselineKind): number {
  switch (kind) {
    case 'par':
      return convertToUnits(tee.par);
    case 'courseRating':
      return convertToUnits(tee.courseRating);
    case 'courseRatingMinusPar':
      return convertToUnits(tee.courseRating) - convertToUnits(tee.par);
    case 'none':
      return 0;
  }
}

/**
 * Returns the tee with `scoringTeeId` if it is in use. The default is the highest par, then the highest
 * Course Rating, then the first of `teesInUse`, which must not be empty.
 */
export function selectScoringTee<T extends TeeRating>(teesInUse: T[], scoringTeeId: string | null): T {
  const [defaultTee] = [...teesInUse].sort((a, b) => b.par - a.par || b.courseRating - a.courseRating);
  return teesInUse.find((tee) => tee.id === scoringTeeId) ?? defaultTee;
}
