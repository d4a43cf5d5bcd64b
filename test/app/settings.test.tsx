import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import {
  dispatchEvent,
  fillField,
  getFieldValues,
  launchApp,
  openTab,
  pressButton,
  pressControl,
} from '../app-driver';
import { buildSettings } from '../builders';
import { readStoredValue } from '../storage-helpers';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn().mockResolvedValue({}) }));

const INFO_URL =
  'https://www.usga.org/content/usga/home-page/handicapping/roh/Content/rules/Appendix%20C%20Handicap%20Allowances.htm';

async function openSettings(overrides) {
  await launchApp({ settings: buildSettings(overrides) });
  await openTab('Settings');
}

it('applies only the preset’s three settings', async () => {
  const otherSettings = {
    teamMethod: 'adjustCh',
    matchMethod: 'chDifference',
    allowances: { foursomes: [40] },
  };
  await openSettings({ chFormula: 'withoutCrPar', roundCh: true, roundNineHalf: false, ...otherSettings });

  await pressButton('Apply GB&I 2024');

  expect(await readStoredValue('settings')).toEqual(buildSettings(otherSettings));
});

it('stores the formula', async () => {
  await openSettings();

  await pressControl('radio', 'Without');

  expect(await readStoredValue('settings')).toEqual(buildSettings({ chFormula: 'withoutCrPar' }));
});

it.each([
  [{ teamMethod: 'adjustCh' }, /^Team mixed-tee method/, /^Adjust Course Handicaps/],
  [{ matchMethod: 'chDifference' }, /^Match strokes/, /^Allowance of the difference/],
])('stores %j', async (expected, rowName, optionName) => {
  await openSettings();
  await pressButton(rowName);

  await pressControl('radio', optionName);

  expect(await readStoredValue('settings')).toEqual(buildSettings(expected));
});

describe('allowances', () => {
  beforeEach(async () => {
    await openSettings({ allowances: { foursomes: [40] } });
    await pressButton(/^Allowances,/);
  });

  it('marks a changed allowance', () => {
    expect(screen.getByText(/^Changed from/)).toHaveTextContent('Changed from 50%');
  });

  it('stores an override', async () => {
    await fillField('Greensomes allowance 2 of 2', '50');

    expect((await readStoredValue('settings')).allowances).toEqual({ foursomes: [40], greensomes: [60, 50] });
  });

  it('does not keep the valid prefix of an out-of-range value', async () => {
    for (const text of ['1', '15', '150'])
      await dispatchEvent(screen.getByLabelText('Foursomes allowance'), 'changeText', text);

    expect(screen.getByRole('alert')).toHaveTextContent('Whole numbers 0–100. Still using 40%.');
  });

  it('resets to the recommended values', async () => {
    await pressButton('Reset');

    expect(getFieldValues('Foursomes allowance')).toEqual(['50']);
  });
});

describe('the info link', () => {
  beforeEach(() => openSettings());

  it('opens Appendix C', async () => {
    await pressControl('link', /^Allowances and examples/);

    expect(openBrowserAsync).toHaveBeenCalledWith(INFO_URL);
  });

  it('shows the address when no browser can open it', async () => {
    openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity'));

    await pressControl('link', /^Allowances and examples/);

    expect(screen.getByRole('alert')).toHaveTextContent(INFO_URL, { exact: false });
  });
});
