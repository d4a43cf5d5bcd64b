import { createStore } from 'zustand';

import { createFakeBilling } from '@/dev/billing.fake';

import { START_TIME } from './builders';

/** `device` holds the fake store's state, the clock and the connectivity, for a test to change. */
export function createFakeServices(deviceOverrides = {}) {
  const device = createStore(() => ({
    outcome: 'succeed',
    isOwned: false,
    delayMs: 0,
    time: START_TIME,
    isOnline: true,
    ...deviceOverrides,
  }));

  const services = {
    billing: createFakeBilling(device),
    getCurrentTime: () => device.getState().time,
    isOnline: async () => device.getState().isOnline,
    shareText: jest.fn().mockResolvedValue(undefined),
    requestConfirmation: jest.fn().mockResolvedValue(true),
  };
  return { device, services };
}
