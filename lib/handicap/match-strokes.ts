import { convertToStrokes, roundToStrokes } from './arithmetic';
import { FORMATS } from './formats';
import type { PlayingHandicap } from './playing-handicap';
import type { HandicapInput, MatchSteps } from './types';

export type MatchStrokes = { strokeCount: number; steps: MatchSteps };

/** The lowest Playing Handicap plays off zero, and the others receive the difference. */
function subtractLowestPh(handicaps: PlayingHandicap[]): MatchStrokes[] {
  const lowestPh = Math.min(...handicaps.map(({ ph }) => ph));
  return handicaps.map(({ ph }) => ({
    strokeCount: ph - lowestPh,
    steps: { method: 'phDifference', lowestPh },
  }));
}

/**
 * "90% of the difference": subtract the lowest handicap before rounding, then add the mixed-tee adjustment.
 * That adjustment can change who is lowest, so the lowest is subtracted again.
 */
function subtractBeforeRounding(handicaps: PlayingHandicap[]): MatchStrokes[] {
  const lowestUnits = Math.min(...handicaps.map(({ totalUnits }) => totalUnits));
  const differences = handicaps.map(({ totalUnits, adjustment }) => {
    const roundedDifference = roundToStrokes(totalUnits - lowestUnits);
    return {
      difference: convertToStrokes(totalUnits - lowestUnits),
      roundedDifference,
      adjustedDifference: roundedDifference + adjustment,
    };
  });
  const lowestAdjustedDifference = Math.min(
    ...differences.map(({ adjustedDifference }) => adjustedDifference),
  );
  const lowestUnroundedPh = convertToStrokes(lowestUnits);

  return differences.map((difference) => ({
    strokeCount: difference.adjustedDifference - lowestAdjustedDifference,
    steps: { method: 'chDifference', lowestUnroundedPh, lowestAdjustedDifference, ...difference },
  }));
}

/** Returns the strokes of each competitor in the order of `handicaps`. Singles always uses `phDifference`. */
export function calculateMatchStrokes(
  handicaps: PlayingHandicap[],
  { format, settings }: HandicapInput,
): MatchStrokes[] {
  const isSingles = FORMATS[format].teamSize === null;
  return isSingles || settings.matchMethod === 'phDifference'
    ? subtractLowestPh(handicaps)
    : subtractBeforeRounding(handicaps);
}
