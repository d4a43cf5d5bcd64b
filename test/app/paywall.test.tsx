import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers, launchApp, openTab, pressButton, returnToForeground } from '../app-driver';
import { buildStoredRound, DAY_MS, START_TIME, START_TIMESTAMP } from '../builders';
import { failStorageCalls } from '../storage-helpers';

function launchOnDay(dayCount, { unlocked = false, ...deviceOverrides } = {}) {
  const entitlement = { trialStart: START_TIMESTAMP, unlocked, lastVerified: START_TIMESTAMP };
  return launchApp(
    { ...buildStoredRound(), entitlement },
    { time: START_TIME + dayCount * DAY_MS, ...deviceOverrides },
  );
}

async function openPaywall(overrides) {
  const app = await launchOnDay(8, overrides);
  await pressButton('Calculate');
  await advanceTimers();
  return app;
}

const queryResults = () => screen.queryByRole('heading', { name: 'Results' });

describe('the trial', () => {
  it('is stated on the first screen', async () => {
    await launchApp();

    expect(
      screen.getByText('Free for 7 days. After that, calculating needs a one-off purchase.'),
    ).toBeOnTheScreen();
  });

  it('has a chip with the days left, which opens the Paywall', async () => {
    await launchOnDay(2);

    await pressButton('Trial · 5 days left');

    expect(screen.getByText('Unlock Level Tee')).toBeOnTheScreen();
  });

  it('closes open results when it ends', async () => {
    const { device } = await launchOnDay(6);
    await pressButton('Calculate');
    device.setState({ time: START_TIME + 7 * DAY_MS });

    await returnToForeground();

    expect(screen.getByRole('button', { name: 'Calculate' })).toBeOnTheScreen();
  });

  it('leaves course editing available after it ends', async () => {
    await launchOnDay(8);
    await openTab('Courses');

    await pressButton(/^Moor Park/);

    expect(screen.getByText('Edit course')).toBeOnTheScreen();
  });
});

describe('a store that never answers', () => {
  it.each([false, true])('does not delay Calculate on day 6 with unlocked %s', async (unlocked) => {
    await launchOnDay(6, { unlocked, outcome: 'noResponse' });

    await pressButton('Calculate');

    expect(queryResults()).toBeOnTheScreen();
  });

  it('delays the Paywall by at most 3 seconds', async () => {
    await launchOnDay(8, { outcome: 'noResponse' });
    await pressButton('Calculate');

    await advanceTimers(2900);

    expect(screen.getByText('Unlock Level Tee')).toBeOnTheScreen();
  });
});

describe('Buy', () => {
  it('shows the store’s price and continues to the results', async () => {
    await openPaywall();

    await pressButton('Buy · £3.99');

    expect(queryResults()).toBeOnTheScreen();
  });

  it('has no price when the store gives none', async () => {
    await openPaywall({ outcome: 'unreachable' });

    expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
  });

  it.each([
    ['cancelled', 'Cancelled.'],
    ['refuse', 'The store refused the purchase.'],
    ['pending', 'Waiting for approval.'],
    ['unreachable', 'Store unreachable.'],
  ])('reports outcome %s as %j', async (outcome, message) => {
    await openPaywall({ outcome });

    await pressButton(/^Buy/);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('starts one purchase for a double tap', async () => {
    const { services } = await openPaywall();
    const purchase = jest.spyOn(services.billing, 'purchase');
    const button = screen.getByRole('button', { name: /^Buy/ });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTimers();

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('unlocks even if the entitlement cannot be written', async () => {
    await openPaywall();
    failStorageCalls('setItem', 'entitlement');

    await pressButton(/^Buy/);

    expect(queryResults()).toBeOnTheScreen();
  });

  it('continues to the results once a pending purchase is approved', async () => {
    const { device } = await openPaywall({ outcome: 'pending' });
    await pressButton(/^Buy/);
    device.setState({ isOwned: true });

    await returnToForeground();

    expect(queryResults()).toBeOnTheScreen();
  });
});

it.each([/^Buy/, 'Restore'])('shows "Store unreachable" for %s while offline', async (buttonName) => {
  await openPaywall({ isOnline: false });

  await pressButton(buttonName);

  expect(screen.getByText('Store unreachable.')).toBeOnTheScreen();
});

describe('Restore', () => {
  it('continues to the results when the account owns the unlock', async () => {
    const { device } = await openPaywall();
    device.setState({ isOwned: true });

    await pressButton('Restore');

    expect(queryResults()).toBeOnTheScreen();
  });

  it('says in Settings when there is nothing to restore', async () => {
    await launchOnDay(8);
    await openTab('Settings');

    await pressButton(/^Restore purchases/);

    expect(screen.getByText('Nothing to restore.')).toBeOnTheScreen();
  });
});

describe('a buyer who was last verified 8 days ago', () => {
  it('calculates offline when the store’s cache answers "owned"', async () => {
    await launchOnDay(8, { unlocked: true, isOwned: true, isOnline: false });

    await pressButton('Calculate');

    expect(queryResults()).toBeOnTheScreen();
  });

  it('is asked to reconnect when the store is unreachable', async () => {
    await openPaywall({ unlocked: true, outcome: 'unreachable' });

    expect(screen.getByText('Reconnect to carry on')).toBeOnTheScreen();
  });
});

it('unlocks from Settings during the trial', async () => {
  await launchOnDay(0);
  await openTab('Settings');
  await pressButton(/^Unlock,/);

  await pressButton(/^Buy/);

  expect(screen.getByText('Unlocked')).toBeOnTheScreen();
});

it('does not reopen the results on a later return to the tab', async () => {
  await openPaywall();
  await pressButton(/^Buy/);
  await pressButton('Back');
  await openTab('Settings');

  await openTab('Single');

  expect(queryResults()).toBeNull();
});
