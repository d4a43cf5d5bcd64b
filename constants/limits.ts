export type Range = { min: number; max: number };

export const HANDICAP_INDEX_RANGE: Range = { min: -10, max: 54 };
export const SLOPE_RANGE: Range = { min: 55, max: 155 };
export const STROKE_INDEX_RANGE: Range = { min: 1, max: 18 };
export const ALLOWANCE_RANGE: Range = { min: 0, max: 100 };
export const COURSE_RATING_RANGES: Record<9 | 18, Range> = {
  9: { min: 25, max: 42.5 },
  18: { min: 50, max: 85 },
};
export const PAR_RANGES: Record<9 | 18, Range> = { 9: { min: 27, max: 40 }, 18: { min: 54, max: 80 } };

export const MAX_COURSE_NAME_LENGTH = 60;
export const MAX_TEE_NAME_LENGTH = 30;
export const MAX_PLAYER_NAME_LENGTH = 30;

// These bound each storage key, because Android cannot read a value above about 2 MB.
export const MAX_PLAYER_COUNT = 200;
export const MAX_COURSE_COUNT = 300;
export const MAX_TEE_COUNT = 16;
export const MAX_RECENT_PLAYER_COUNT = 300;
export const MAX_FIELD_LENGTH = 500;

export const MAX_PASTED_LENGTH = 20_000;
