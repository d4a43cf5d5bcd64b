export { allocateStrokes, splitStrokes } from './allocate-strokes';
export { roundToHundredths, STANDARD_SLOPE } from './arithmetic';
export { calculateHandicaps } from './calculate-handicaps';
export * from './formats';
export { selectScoringTee } from './mixed-tees';
export type * from './types';
