import { createNativeBilling } from '@/lib/billing/native-billing';
import { DAY_MS, START_TIME, START_TIMESTAMP } from '@/test/builders';
import { createFakeServices } from '@/test/fake-services';

import { createEntitlementStore, TRANSACTION_TIMEOUT_MS } from './entitlement-store';

const LOCKED = {
  trialStart: '2026-01-01T00:00:00.000Z',
  unlocked: false,
  lastVerified: new Date(START_TIME - DAY_MS).toISOString(),
};
const UNLOCKED = { ...LOCKED, unlocked: true };

function createTestStore(entitlement, deviceOverrides, billingOverrides) {
  const { services } = createFakeServices(deviceOverrides);
  return createEntitlementStore(entitlement, {
    ...services,
    billing: { ...services.billing, ...billingOverrides },
  });
}

async function settlePromise(promise) {
  await jest.advanceTimersByTimeAsync(TRANSACTION_TIMEOUT_MS);
  return promise;
}

describe('refreshStatus', () => {
  async function refreshEntitlement(...args) {
    const store = createTestStore(...args);
    await settlePromise(store.getState().refreshStatus());
    return store.getState().entitlement;
  }

  it('renews lastVerified when the store’s cache answers "owned" offline', async () => {
    expect(await refreshEntitlement(UNLOCKED, { isOwned: true, isOnline: false })).toEqual({
      ...UNLOCKED,
      lastVerified: START_TIMESTAMP,
    });
  });

  it('ignores "not owned" while offline', async () => {
    expect(await refreshEntitlement(UNLOCKED, { isOnline: false })).toEqual(UNLOCKED);
  });

  it('locks after a refund, when the store answers "not owned" online', async () => {
    expect(await refreshEntitlement(UNLOCKED)).toMatchObject({ unlocked: false });
  });

  it.each(['unreachable', 'noResponse'])('keeps the entitlement for store outcome %s', async (outcome) => {
    expect(await refreshEntitlement(UNLOCKED, { outcome })).toEqual(UNLOCKED);
  });

  it('ignores a late "not owned" reply to a request that started before a purchase', async () => {
    let resolveStatus;
    const store = createTestStore(
      LOCKED,
      {},
      { getStatus: () => new Promise((resolve) => (resolveStatus = resolve)) },
    );
    store.getState().refreshStatus();
    await settlePromise(store.getState().runTransaction('purchase'));

    resolveStatus({ unlocked: false });
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().entitlement.unlocked).toBe(true);
  });
});

describe('runTransaction', () => {
  it.each(['cancelled', 'refuse', 'pending', 'unreachable'])(
    'leaves the entitlement unchanged for purchase outcome %s',
    async (outcome) => {
      const store = createTestStore(LOCKED, { outcome });

      await settlePromise(store.getState().runTransaction('purchase'));

      expect(store.getState().entitlement).toEqual(LOCKED);
    },
  );

  it.each(['purchase', 'restore'])('does not call %s while offline', async (type) => {
    const callStore = jest.fn();
    const store = createTestStore(LOCKED, { isOnline: false }, { [type]: callStore });

    await store.getState().runTransaction(type);

    expect(callStore).not.toHaveBeenCalled();
  });

  it('reports a store that never answers as unreachable', async () => {
    const store = createTestStore(LOCKED, { outcome: 'noResponse' });

    expect(await settlePromise(store.getState().runTransaction('purchase'))).toBe('unreachable');
  });

  it('applies a purchase that completes after the timeout', async () => {
    const store = createTestStore(LOCKED, { delayMs: TRANSACTION_TIMEOUT_MS + 1000 });
    await settlePromise(store.getState().runTransaction('purchase'));

    await jest.advanceTimersByTimeAsync(1000);

    expect(store.getState().hasAccess()).toBe(true);
  });

  it('reports a missing native module as unreachable', async () => {
    const store = createTestStore(LOCKED, {}, createNativeBilling(null));

    expect(await store.getState().runTransaction('purchase')).toBe('unreachable');
  });
});
