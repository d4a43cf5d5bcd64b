import { buildDraft, buildPlayers, FOUR_BALL, FOUR_BALL_MATCH, MOOR_PARK } from '@/test/builders';

import { validateDraft } from './validate-draft';

const BLANK = ['', ''];
const [ALEX, SAM, JO] = FOUR_BALL;
const SINGLES_MATCH = { format: 'singlesMatch', scoring: 'match' };

it.each([
  ['only blank rows', { players: [BLANK] }, 'Enter an index'],
  ['no rows', { players: [] }, 'Add a player first.'],
  ['a name without an index', { players: [['Alex', '']] }, 'Enter an index'],
  ['an index out of range', { players: [['Alex', '54.1']] }, 'Index −10.0 to 54.0, one decimal place'],
  ['a name of 31 characters', { players: [['A'.repeat(31), '5']] }, 'Name up to 30 characters'],
  ['a short team', { ...FOUR_BALL_MATCH, players: [ALEX, SAM, JO, BLANK] }, 'Team B needs 2 players.'],
  [
    'a blank side in a match',
    { ...FOUR_BALL_MATCH, players: [BLANK, BLANK, ALEX, SAM] },
    'Team A needs 2 players.',
  ],
  [
    'one player in a singles match',
    { ...SINGLES_MATCH, players: [ALEX, BLANK] },
    'Singles match play needs 2 players.',
  ],
  ['four players in a singles match', SINGLES_MATCH, 'Singles match play needs 2 players.'],
  [
    'three teams in a match',
    { ...FOUR_BALL_MATCH, players: buildPlayers(6) },
    'Four-ball match play needs 2 teams.',
  ],
  ['201 players', { players: buildPlayers(201) }, 'A calculation can have up to 200 players.'],
  ['a deleted tee', { sharedTeeId: 'deleted' }, 'Choose tee'],
])('rejects %s', (_, overrides, message) => {
  expect(validateDraft(buildDraft(overrides), MOOR_PARK).error.message).toBe(message);
});

it('ignores a blank team and keeps the names of the others', () => {
  const draft = buildDraft({ format: 'greensomes', teamSize: 2, players: [BLANK, BLANK, ALEX, SAM] });

  expect(validateDraft(draft, MOOR_PARK).calculation.players.map((player) => player.teamName)).toEqual([
    'Team B',
    'Team B',
  ]);
});
