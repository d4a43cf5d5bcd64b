import { buildRecentPlayers, buildSettings } from '../../test/builders';
import { buildLongNameData, MIXED_PLAYERS } from './data';
import { scrollToText, tapButton, tapTab, typeText } from './steps';

/** Each state starts on the Settings tab. */
export const SETTINGS_STATES = [
  { name: 'settings', expectedText: 'In use' },
  {
    name: 'settings-changed',
    data: {
      settings: buildSettings({
        chFormula: 'withoutCrPar',
        roundCh: true,
        allowances: { singlesStroke: [100] },
      }),
    },
    expectedText: 'Apply',
  },
  {
    name: 'settings-unlocked',
    controls: { isOwned: true },
    steps: [scrollToText(/^Version \d/)],
    expectedText: 'Unlocked',
  },
  {
    name: 'settings-nothing-to-restore',
    steps: [tapButton(/^Restore purchases/), scrollToText('Restore purchases')],
    expectedText: /Nothing to restore/,
  },
  {
    name: 'settings-team-method',
    steps: [tapButton(/^Team mixed-tee method/)],
    expectedText: 'Adjust Course Handicaps first',
  },
  {
    name: 'settings-match-method',
    steps: [tapButton(/^Match strokes/)],
    expectedText: 'Allowance of the difference',
  },
  {
    name: 'settings-allowances',
    steps: [
      tapButton(/^Allowances,/),
      typeText('Singles stroke play allowance', '100'),
      typeText('Four-ball stroke play allowance', '150'),
    ],
    expectedText: 'Changed from 95%',
  },
  {
    name: 'settings-scratch-help',
    steps: [tapButton(/^Scratch events/)],
    expectedText: 'Enter 0 for everyone',
  },
  { name: 'settings-recent-empty', steps: [tapButton(/^Recent players/)], expectedText: 'No recent players' },
  {
    name: 'settings-recent',
    data: { recentPlayers: [...buildRecentPlayers(MIXED_PLAYERS), ...buildLongNameData().recentPlayers] },
    steps: [tapButton(/^Recent players/)],
    expectedText: 'Delete all',
  },
].map(({ steps = [], ...state }) => ({ ...state, steps: [tapTab('Settings'), ...steps] }));
