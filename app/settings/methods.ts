import type { Settings } from '@/lib/handicap';

export type MethodSetting = 'teamMethod' | 'matchMethod';
type Method = Settings[MethodSetting];

export const METHOD_TEXT: Record<Method, { title: string; detail: string }> = {
  average: {
    title: 'Average of individual adjustments',
    detail:
      'Works out the team’s Playing Handicap, then adds the average of its players’ mixed-tee adjustments.',
  },
  adjustCh: {
    title: 'Adjust Course Handicaps first',
    detail: 'Moves each Course Handicap to the scoring tee, then applies the allowances.',
  },
  phDifference: {
    title: 'From the lowest Playing Handicap',
    detail: 'Rounds each Playing Handicap, then takes away the lowest.',
  },
  chDifference: {
    title: 'Allowance of the difference',
    detail: 'Takes away the lowest handicap before rounding, as in “90% of the difference”.',
  },
};

export const METHOD_SETTINGS: Record<
  MethodSetting,
  { title: string; introduction: string; methods: Method[]; note: string }
> = {
  teamMethod: {
    title: 'Team mixed-tee method',
    introduction: 'For foursomes, greensomes and scrambles played from different tees.',
    methods: ['average', 'adjustCh'],
    note: 'The scoring tee starts as the one with the highest par. You can change it in Mixed.',
  },
  matchMethod: {
    title: 'Match strokes',
    introduction: 'Clubs use both methods for team matches. Singles always uses the first.',
    methods: ['phDifference', 'chDifference'],
    note: 'In a four-ball, Course Handicaps of 16 and 2 give 12 strokes by the first method and 13 by the second.',
  },
};
