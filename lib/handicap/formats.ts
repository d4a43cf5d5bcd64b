export const SCORING_METHODS = ['medal', 'stableford', 'match'] as const;
export type Scoring = (typeof SCORING_METHODS)[number];

export type Format = {
  label: string;
  /** Recommended percentages, from the lowest Course Handicap up. A single value applies to every player. */
  allowance: readonly number[];
  /** Null for individual play. */
  teamSize: number | null;
  /** A team with a shared ball has one Playing Handicap; otherwise each player has one. */
  ball: 'own' | 'shared';
  /** The first is the default. */
  scoring: readonly Scoring[];
};

const STROKE_PLAY: readonly Scoring[] = ['medal', 'stableford'];
const MATCH_PLAY: readonly Scoring[] = ['match'];

// Rules of Handicapping, Appendix C.
// prettier-ignore
const FORMAT_TABLE = {
  singlesStroke:   { label: 'Singles stroke play',   allowance: [95],             teamSize: null, ball: 'own',    scoring: STROKE_PLAY },
  singlesMatch:    { label: 'Singles match play',    allowance: [100],            teamSize: null, ball: 'own',    scoring: MATCH_PLAY },
  fourballStroke:  { label: 'Four-ball stroke play', allowance: [85],             teamSize: 2,    ball: 'own',    scoring: STROKE_PLAY },
  fourballMatch:   { label: 'Four-ball match play',  allowance: [90],             teamSize: 2,    ball: 'own',    scoring: MATCH_PLAY },
  foursomes:       { label: 'Foursomes',             allowance: [50],             teamSize: 2,    ball: 'shared', scoring: SCORING_METHODS },
  greensomes:      { label: 'Greensomes',            allowance: [60, 40],         teamSize: 2,    ball: 'shared', scoring: SCORING_METHODS },
  scramble2:       { label: 'Scramble, 2 players',   allowance: [35, 15],         teamSize: 2,    ball: 'shared', scoring: SCORING_METHODS },
  scramble3:       { label: 'Scramble, 3 players',   allowance: [30, 20, 10],     teamSize: 3,    ball: 'shared', scoring: SCORING_METHODS },
  scramble4:       { label: 'Scramble, 4 players',   allowance: [25, 20, 15, 10], teamSize: 4,    ball: 'shared', scoring: SCORING_METHODS },
  bestOneOfFour:   { label: 'Best 1 of 4',           allowance: [75],             teamSize: 4,    ball: 'own',    scoring: STROKE_PLAY },
  bestTwoOfFour:   { label: 'Best 2 of 4',           allowance: [85],             teamSize: 4,    ball: 'own',    scoring: STROKE_PLAY },
  bestThreeOfFour: { label: 'Best 3 of 4',           allowance: [100],            teamSize: 4,    ball: 'own',    scoring: STROKE_PLAY },
} satisfies Record<string, Format>;

export type FormatId = keyof typeof FORMAT_TABLE;
export type AllowanceOverrides = Partial<Record<FormatId, readonly number[]>>;

export const FORMATS: Record<FormatId, Format> = FORMAT_TABLE;
export const FORMAT_IDS = Object.keys(FORMATS) as FormatId[];
export const MATCH_SIDE_COUNT = 2;

export function getAllowance(format: FormatId, overrides: AllowanceOverrides): readonly number[] {
  return overrides[format] ?? FORMATS[format].allowance;
}

export function isAllowanceChanged(format: FormatId, overrides: AllowanceOverrides): boolean {
  return getAllowance(format, overrides).some(
    (percent, index) => percent !== FORMATS[format].allowance[index],
  );
}
