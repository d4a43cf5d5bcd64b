import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { buildCourse, buildDraft, buildSettings, MOOR_PARK, START_TIMESTAMP } from '@/test/builders';
import { createFakeServices } from '@/test/fake-services';
// This fixture is what release 1.0.0 stores. Never edit it; add a fixture for each new format version.
import versionOneData from '@/test/fixtures/stored-data-v1.json';
import { failStorageCalls, readStoredText, readStoredValue, seedStorage } from '@/test/storage-helpers';

import { openStores } from './stores/open-stores';

const openTestStores = () => openStores(createFakeServices().services);
const VERSION_ONE_ENTRIES = Object.entries(versionOneData).map(([key, value]) => [
  key,
  JSON.stringify(value),
]);

it('opens version 1 data whole', async () => {
  await AsyncStorage.multiSet(VERSION_ONE_ENTRIES);

  const stores = await openTestStores();

  expect({
    courses: stores.courses.getState().courses,
    settings: stores.settings.getState().settings,
    entitlement: stores.entitlement.getState().entitlement,
    lastSession: stores.calculation.getState().draft,
    recentPlayers: stores.recentPlayers.getState().recentPlayers,
  }).toEqual(Object.fromEntries(Object.entries(versionOneData).map(([key, { data }]) => [key, data])));
});

it('stores the trial start on the first launch', async () => {
  await openTestStores();

  expect(await readStoredValue('entitlement')).toMatchObject({ trialStart: START_TIMESTAMP });
});

it('keeps the largest legal course list under 2 MB', async () => {
  const tees = Array.from({ length: 16 }, (_, index) => ({
    ...MOOR_PARK.tees[4],
    id: randomUUID(),
    courseId: randomUUID(),
    name: String.fromCharCode(0x4e00 + index).repeat(30),
  }));
  await seedStorage({
    courses: Array(300).fill(buildCourse({ id: randomUUID(), name: '霞'.repeat(60), tees })),
  });

  expect(new TextEncoder().encode(await readStoredText('courses')).length).toBeLessThan(2_000_000);
});

describe('after a rejected read', () => {
  beforeEach(() => AsyncStorage.multiSet(VERSION_ONE_ENTRIES));

  it.each(Object.keys(versionOneData))('of %s, writes no key', async (key) => {
    failStorageCalls('getItem', key);
    const stores = await openTestStores();

    stores.settings.getState().updateSettings({ roundCh: false });
    stores.calculation.getState().actions.clearPlayers();
    stores.recentPlayers.getState().deleteAllPlayers();
    await stores.courses.getState().saveCourse(buildCourse());

    expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toEqual(VERSION_ONE_ENTRIES);
  });

  it('saves a course in memory', async () => {
    failStorageCalls('getItem', 'courses');
    const stores = await openTestStores();

    await stores.courses.getState().saveCourse(buildCourse());

    expect(stores.courses.getState().courses).toEqual([buildCourse()]);
  });
});

it('does not overwrite data from a newer format version', async () => {
  await AsyncStorage.setItem('courses', '{"version":2,"data":{}}');
  const stores = await openTestStores();

  await stores.courses.getState().saveCourse(buildCourse());

  expect(await readStoredText('courses')).toBe('{"version":2,"data":{}}');
});

describe('malformed JSON', () => {
  const MALFORMED_TEXT = '{"version":1,"data":[{"name":"Moor';
  beforeEach(() => AsyncStorage.setItem('courses', MALFORMED_TEXT));

  it('is copied to <key>.corrupt before the first overwrite', async () => {
    const { saveCourse } = (await openTestStores()).courses.getState();

    await saveCourse(buildCourse());
    await saveCourse(MOOR_PARK);

    expect(await readStoredText('courses.corrupt')).toBe(MALFORMED_TEXT);
  });

  it('is not overwritten when that copy fails', async () => {
    failStorageCalls('setItem', 'courses.corrupt');
    const stores = await openTestStores();

    await stores.courses.getState().saveCourse(buildCourse());

    expect(await readStoredText('courses')).toBe(MALFORMED_TEXT);
  });
});

describe('an invalid record', () => {
  const [blueTee, { strokeIndexes, ...whiteTee }] = MOOR_PARK.tees;

  it.each([
    ['course', [{ name: 7 }, MOOR_PARK, null], [MOOR_PARK]],
    [
      'tee',
      [{ ...MOOR_PARK, tees: [blueTee, { ...whiteTee, slope: 0 }] }],
      [{ ...MOOR_PARK, tees: [blueTee] }],
    ],
    [
      'set of stroke indexes',
      [{ ...MOOR_PARK, tees: [{ ...whiteTee, strokeIndexes: strokeIndexes.slice(1) }] }],
      [{ ...MOOR_PARK, tees: [whiteTee] }],
    ],
  ])('of a %s drops only itself', async (_, courses, expected) => {
    await seedStorage({ courses });

    expect((await openTestStores()).courses.getState().courses).toEqual(expected);
  });

  it('of a setting keeps the other settings', async () => {
    await seedStorage({
      settings: buildSettings({
        chFormula: 7,
        roundCh: true,
        allowances: { foursomes: [40], greensomes: [60] },
      }),
    });

    expect((await openTestStores()).settings.getState().settings).toEqual(
      buildSettings({ roundCh: true, allowances: { foursomes: [40] } }),
    );
  });

  it('of a player keeps the rest of the calculation', async () => {
    const draft = buildDraft();
    await seedStorage({ lastSession: { ...draft, players: [7, ...draft.players] } });

    expect((await openTestStores()).calculation.getState().draft).toEqual(draft);
  });
});

it('keeps a course whose deletion could not be written', async () => {
  await seedStorage({ courses: [MOOR_PARK] });
  const stores = await openTestStores();
  failStorageCalls('setItem', 'courses');

  await stores.courses.getState().deleteCourse(MOOR_PARK.id);

  expect(stores.courses.getState().courses).toEqual([MOOR_PARK]);
});

it('stores both courses of two concurrent saves', async () => {
  const { saveCourse } = (await openTestStores()).courses.getState();

  await Promise.all([saveCourse(buildCourse()), saveCourse(MOOR_PARK)]);

  expect(await readStoredValue('courses')).toEqual([MOOR_PARK, buildCourse()]);
});
