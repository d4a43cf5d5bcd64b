import { createNativeBilling } from './native-billing';

const METHODS = ['getStatus', 'getPrice', 'purchase', 'restore'];

it.each([
  ['getStatus', 'owned', { unlocked: true }],
  ['getStatus', 'notOwned', { unlocked: false }],
  ['getPrice', '4,49 €', '4,49 €'],
  ['getPrice', null, null],
  ['purchase', 'owned', { unlocked: true }],
  ['purchase', 'cancelled', { unlocked: false, reason: 'cancelled' }],
  ['purchase', 'refused', { unlocked: false, reason: 'refused' }],
  ['purchase', 'pending', { unlocked: false, reason: 'pending' }],
  ['restore', 'owned', { unlocked: true }],
  ['restore', 'notOwned', { unlocked: false }],
  ['restore', 'cancelled', { unlocked: false, reason: 'cancelled' }],
])('%s converts %j to %j', async (method, nativeResult, expected) => {
  const billing = createNativeBilling({ [method]: async () => nativeResult });

  expect(await billing[method]()).toEqual(expected);
});

it.each(METHODS)('%s passes the product id', async (method) => {
  const nativeMethod = jest.fn().mockResolvedValue('owned');

  await createNativeBilling({ [method]: nativeMethod })[method]();

  expect(nativeMethod).toHaveBeenCalledWith('level_tee_unlock');
});

it.each(METHODS)('%s rejects when the native module is missing', async (method) => {
  await expect(createNativeBilling(null)[method]()).rejects.toThrow('"StoreBilling" is not linked');
});

it('rejects an unknown state instead of treating it as not owned', async () => {
  await expect(createNativeBilling({ getStatus: async () => 'other' }).getStatus()).rejects.toThrow(
    '"other"',
  );
});
