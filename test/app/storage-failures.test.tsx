import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { fillField, getFieldValues, launchApp, pressButton, relaunchApp } from '../app-driver';
import { buildStoredRound, MOOR_PARK } from '../builders';
import versionOneData from '../fixtures/stored-data-v1.json';
import { failStorageCalls, readStoredValue, restoreStorage } from '../storage-helpers';

describe('after a rejected read', () => {
  let services;
  beforeEach(async () => {
    failStorageCalls('getItem', 'lastSession');
    ({ services } = await launchApp(buildStoredRound()));
    await fillField('Player 1 name', 'Kim');
    restoreStorage();
  });

  it('says that changes are not being kept', () => {
    expect(screen.getByText('Changes aren’t being kept.')).toBeOnTheScreen();
  });

  it('shows the stored data again on the next launch', async () => {
    await relaunchApp(services);

    expect(getFieldValues('Player 1 name')).toEqual(['Alex']);
  });

  it.each([
    [true, 'Kim'],
    [false, 'Alex'],
  ])('overwrites storage on Reset only if confirmed: %s', async (isConfirmed, expectedName) => {
    services.requestConfirmation.mockResolvedValue(isConfirmed);

    await pressButton('Reset');

    expect((await readStoredValue('lastSession')).players[0].name).toBe(expectedName);
  });

  it('keeps the readable keys through a Reset', async () => {
    await pressButton('Reset');

    expect(await readStoredValue('courses')).toEqual([MOOR_PARK]);
  });
});

it('reports damaged data until it is acknowledged', async () => {
  const { services } = await launchApp({ courses: [MOOR_PARK, { name: 7 }] });
  expect(screen.getByRole('alert')).toHaveTextContent(/damaged.*courses/);

  await pressButton('OK');
  await relaunchApp(services);

  expect(screen.queryByRole('alert')).toBeNull();
});

it('saves a typed player on Retry after a failed write', async () => {
  await launchApp(buildStoredRound());
  failStorageCalls('setItem', 'lastSession');
  await fillField('Player 1 name', 'Kim');
  restoreStorage();

  await pressButton('Retry');

  expect((await readStoredValue('lastSession')).players[0].name).toBe('Kim');
});

/** Generates `value` with about one part in 25 replaced by arbitrary JSON. */
function createMutationArbitrary(value) {
  let unchanged = fc.constant(value);
  if (Array.isArray(value)) {
    unchanged = fc.tuple(...value.map(createMutationArbitrary));
  } else if (typeof value === 'object' && value !== null) {
    unchanged = fc.record(
      Object.fromEntries(Object.entries(value).map(([key, field]) => [key, createMutationArbitrary(field)])),
    );
  }
  return fc.oneof({ arbitrary: unchanged, weight: 24 }, fc.jsonValue({ maxDepth: 2 }));
}

it.each([
  ['arbitrary JSON', () => fc.jsonValue()],
  ['arbitrary JSON as version 1 data', () => fc.record({ version: fc.constant(1), data: fc.jsonValue() })],
  ['partly replaced version 1 data', createMutationArbitrary],
])('opens with %s in each key', async (_, createArbitrary) => {
  const entryArbitraries = Object.entries(versionOneData).map(([key, value]) =>
    createArbitrary(value).map((json) => [key, JSON.stringify(json)]),
  );

  await fc.assert(
    fc.asyncProperty(fc.tuple(...entryArbitraries), async (entries) => {
      await AsyncStorage.multiSet(entries);

      await launchApp();

      expect(screen.getByLabelText(/^(Calculate|Add from list)$/)).toBeOnTheScreen();
      screen.unmount();
    }),
    { numRuns: 30 },
  );
});
