import {
  convertToStrokes,
  convertToUnits,
  divideHalfUp,
  roundToStrokes,
  STANDARD_SLOPE,
  UNITS_PER_STROKE,
} from './arithmetic';
import type { CourseHandicapSteps, HandicapInput, TeeRating } from './types';

export type CourseHandicap = { chUnits: number; steps: CourseHandicapSteps };

const UNITS_PER_TENTH = UNITS_PER_STROKE / 10;

/** Rule 6.1b: a 9-hole round uses half the Handicap Index, rounded to one decimal under `roundNineHalf`. */
function halveIndex(indexUnits: number, roundNineHalf: boolean): number {
  const halfUnits = indexUnits / 2;
  return roundNineHalf ? divideHalfUp(halfUnits, UNITS_PER_TENTH) * UNITS_PER_TENTH : halfUnits;
}

/** Rule 6.1: Course Handicap = Handicap Index × Slope Rating ÷ 113 + (Course Rating − Par). */
export function calculateCourseHandicap(
  handicapIndex: number,
  tee: TeeRating,
  { holes, settings }: HandicapInput,
): CourseHandicap {
  const fullIndexUnits = convertToUnits(handicapIndex);
  const indexUnits = holes === 9 ? halveIndex(fullIndexUnits, settings.roundNineHalf) : fullIndexUnits;
  const slopeAdjustedUnits = (indexUnits * tee.slope) / STANDARD_SLOPE;

  const hasRatingTerm = settings.chFormula === 'withCrPar';
  const ratingTermUnits = hasRatingTerm ? convertToUnits(tee.courseRating) - convertToUnits(tee.par) : 0;
  const unroundedUnits = slopeAdjustedUnits + ratingTermUnits;

  return {
    chUnits: settings.roundCh ? convertToUnits(roundToStrokes(unroundedUnits)) : unroundedUnits,
    steps: {
      halfIndex: holes === 9 ? convertToStrokes(indexUnits) : null,
      slopeAdjustedIndex: convertToStrokes(slopeAdjustedUnits),
      courseRatingMinusPar: hasRatingTerm ? convertToStrokes(ratingTermUnits) : null,
      unroundedCh: convertToStrokes(unroundedUnits),
    },
  };
}
