import { getNetworkStateAsync } from 'expo-network';
import { Alert, Share } from 'react-native';

import { deviceServices } from './device-services';

jest.mock('expo-network', () => ({ ...jest.requireActual('expo-network'), getNetworkStateAsync: jest.fn() }));

it.each([
  [{ isConnected: false, type: 'NONE' }, false],
  [{ isConnected: false, type: 'UNKNOWN' }, true],
  [{ isConnected: true, type: 'VPN', isInternetReachable: false }, true],
])('isOnline for network state %j is %s', async (networkState, expected) => {
  getNetworkStateAsync.mockResolvedValue(networkState);

  expect(await deviceServices.isOnline()).toBe(expected);
});

it('passes the text to the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await deviceServices.shareText('PH 19');

  expect(share).toHaveBeenCalledWith({ message: 'PH 19' });
});

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation answered with %s to %s', async (buttonText, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find((button) => button.text === buttonText).onPress(),
    );

  expect(
    await deviceServices.requestConfirmation({ title: 'Delete?', message: '', confirmLabel: 'Delete' }),
  ).toBe(expected);
});
