import { buildRecentPlayers, buildStoredRound, FOUR_BALL, MOOR_PARK } from '../../test/builders';
import { failStorageCalls } from '../fixtures';
import { tapButton, tapTab, typeText } from './steps';

const data = buildStoredRound();

function failDateFormatting() {
  Reflect.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
    get() {
      throw new Error('Injected render error');
    },
  });
}

export const FAILURE_STATES = [
  {
    name: 'storage-unreadable',
    data,
    steps: [(page) => page.addInitScript(failStorageCalls, ['getItem', 'courses']), (page) => page.reload()],
    expectedText: /Changes aren’t being kept/,
  },
  {
    name: 'storage-corrupt',
    data: { ...data, courses: [MOOR_PARK, { name: 7 }] },
    expectedText: /Some saved data was damaged/,
  },
  {
    name: 'storage-full',
    data,
    steps: [
      (page) => page.evaluate(failStorageCalls, ['setItem', 'lastSession']),
      typeText('Player 1 name', 'Alexa'),
    ],
    expectedText: /changes aren’t saved/,
  },
  {
    name: 'error-screen',
    data: { recentPlayers: buildRecentPlayers(FOUR_BALL) },
    expectedError: 'Injected render error',
    steps: [(page) => page.evaluate(failDateFormatting), tapTab('Settings'), tapButton(/^Recent players/)],
    expectedText: 'Try again',
  },
];
