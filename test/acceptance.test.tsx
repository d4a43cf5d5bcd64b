import { screen } from '@testing-library/react-native';

import {
  fillField,
  fillPlayers,
  fillTee,
  getResultTexts,
  launchApp,
  openPicker,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  selectOption,
} from './app-driver';
import {
  buildCourse,
  buildDraft,
  buildSettings,
  DAY_MS,
  NEUTRAL_TEE,
  RED_TEE,
  START_TIME,
  WHITE_TEE,
} from './builders';
import { readStoredValue } from './storage-helpers';

function launchWithCourse(course, { settings = {}, ...draftOverrides } = {}) {
  const players = [
    ['', ''],
    ['', ''],
  ];
  return launchApp({
    courses: [course],
    settings: buildSettings(settings),
    lastSession: buildDraft({ courseId: course.id, sharedTeeId: null, players, ...draftOverrides }),
  });
}

async function calculateFor(players) {
  await fillPlayers(players);
  await pressButton('Calculate');
}

async function toggleSetting(name) {
  await openTab('Settings');
  await pressControl('switch', name);
  await openTab('Single');
}

async function enterNewCourse(tee) {
  await launchApp();
  await openTab('Courses');
  await pressButton('Add course');
  await fillField('Course name', 'Test Links');
  await fillTee(1, tee);
}

it('1. lists a course after it is added', async () => {
  await enterNewCourse(WHITE_TEE);

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Test Links, 18 holes · 1 tee' })).toBeOnTheScreen();
});

it('2. gives CH 20.04 and PH 19 for index 18.4', async () => {
  await launchWithCourse(buildCourse());

  await calculateFor([['Alex', '18.4']]);

  expect(getResultTexts('Alex')).toEqual(['Alex', 'Index 18.4 · CH 20.04', '19']);
});

it('3. gives CH −3.07 and PH −3 for index −2.0', async () => {
  await launchWithCourse(buildCourse());

  await calculateFor([['Alex', '-2.0']]);

  expect(getResultTexts('Alex')).toEqual(['Alex', 'Index −2.0 · CH −3.07', '−3', 'plus 3']);
});

it('4. marks the CH as rounded when roundCh is on', async () => {
  await launchWithCourse(buildCourse());
  await toggleSetting(/^Round before the allowance/);

  await calculateFor([['Alex', '18.4']]);

  expect(getResultTexts('Alex')).toEqual(['Alex', 'Index 18.4 · CH 20 rounded', '19']);
});

describe('5. halves index 12.5 for 9 holes', () => {
  const course = buildCourse({ holes: 9, tees: [{ ...WHITE_TEE, courseRating: 35, slope: 120, par: 36 }] });

  it('to 6.3 when roundNineHalf is on', async () => {
    await launchWithCourse(course);

    await calculateFor([['Alex', '12.5']]);

    expect(getResultTexts('Alex')).toContain('Index 12.5 · Half 6.3 · CH 5.69');
  });

  it('to 6.25 when roundNineHalf is off', async () => {
    await launchWithCourse(course);
    await toggleSetting(/^Round the 9-hole index/);

    await calculateFor([['Alex', '12.5']]);

    expect(getResultTexts('Alex')).toContain('Index 12.5 · Half 6.25 · CH 5.64');
  });
});

it('6. adds 2 to the PH of the player on the par 74 tee', async () => {
  await launchWithCourse(buildCourse({ tees: [WHITE_TEE, RED_TEE] }));
  await openTab('Mixed');
  await selectOption('Player 1 tee', 'White · Men');
  await selectOption('Player 2 tee', 'Red · Women');

  await calculateFor([
    ['Alex', '18.4'],
    ['Kim', '18.4'],
  ]);

  expect(getResultTexts('Kim')).toEqual(['Kim', 'Index 18.4 · CH 20.67', 'Red · adj +2', '22']);
});

describe('7. the scoring tee in foursomes under adjustCh', () => {
  beforeEach(() =>
    launchWithCourse(buildCourse({ tees: [WHITE_TEE, RED_TEE] }), {
      settings: { teamMethod: 'adjustCh' },
      mode: 'mixed',
      format: 'foursomes',
      teamSize: 2,
      players: [
        ['Alex', '18.4', 'White'],
        ['Kim', '18.4', 'Red'],
      ],
    }),
  );

  it('defaults to the highest-par tee', async () => {
    const picker = await openPicker('Scoring tee');

    expect(picker.props.selectedValue).toBe('Red');
  });

  it('updates the team PH when it changes', async () => {
    await pressButton('Calculate');
    expect(getResultTexts('Team A')).toContain('19');

    await selectOption('Scoring tee', 'White · Men');

    expect(getResultTexts('Team A')).toContain('21');
  });
});

it('8. gives 6 and 0 strokes for PH 10 and 4 in singles match play', async () => {
  await launchWithCourse(buildCourse({ tees: [NEUTRAL_TEE] }));
  await selectOption('Format', 'Singles match play');

  await calculateFor([
    ['Alex', '10'],
    ['Sam', '4'],
  ]);

  expect(getResultTexts('Alex').slice(-2)).toEqual(['10', '6']);
  expect(getResultTexts('Sam').slice(-2)).toEqual(['4', '0']);
});

it('9. blocks Save with "Slope 55–155" for Slope 200', async () => {
  await enterNewCourse({ ...WHITE_TEE, slope: 200 });

  await pressButton('Save');

  expect(screen.getByText('Slope 55–155')).toBeOnTheScreen();
  expect(await readStoredValue('courses')).toBeUndefined();
});

it('10. shares a text with the PH of every player', async () => {
  const { services } = await launchWithCourse(buildCourse());
  await calculateFor([
    ['Alex', '18.4'],
    ['Sam', '-2'],
  ]);

  await pressButton('Share');

  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Alex (18.4): PH 19\nSam (−2.0): PH −3 (plus 3)'),
  );
});

it('11. shows the Paywall on Calculate 8 days after the first launch', async () => {
  const { device, services } = await launchWithCourse(buildCourse());
  device.setState({ time: START_TIME + 8 * DAY_MS });
  await relaunchApp(services);

  await calculateFor([['Alex', '18.4']]);

  expect(screen.getByText('Unlock Level Tee')).toBeOnTheScreen();
});

it('12. returns to the empty state after the swipe action’s Delete is confirmed', async () => {
  await launchWithCourse(buildCourse());
  await openTab('Courses');

  await pressButton('Delete Test Links');

  expect(screen.getByText('No courses yet')).toBeOnTheScreen();
  expect(await readStoredValue('courses')).toEqual([]);
});
