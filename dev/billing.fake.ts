import type { Billing } from '@/lib/billing/billing';

export const FAKE_OUTCOMES = [
  'succeed',
  'cancelled',
  'refuse',
  'pending',
  'unreachable',
  'noResponse',
] as const;
const FAKE_PRICE = '£3.99';

export type FakeStoreState = {
  /** `unreachable` and `noResponse` apply to every call; the others apply to a purchase. */
  outcome: (typeof FAKE_OUTCOMES)[number];
  /** Whether the store account owns the unlock. */
  isOwned: boolean;
  delayMs: number;
};

type FakeStore = { getState: () => FakeStoreState; setState: (changes: { isOwned: boolean }) => void };

export function createFakeBilling(store: FakeStore): Billing {
  async function sendRequest(): Promise<FakeStoreState> {
    const state = store.getState();
    await new Promise((resolve) => {
      if (state.outcome !== 'noResponse') setTimeout(resolve, state.delayMs);
    });
    if (state.outcome === 'unreachable') throw new Error('The fake store has outcome "unreachable"');
    return state;
  }

  const getStatus: Billing['getStatus'] = async () => ({ unlocked: (await sendRequest()).isOwned });

  return {
    getStatus,
    restore: getStatus,

    async getPrice() {
      await sendRequest();
      return FAKE_PRICE;
    },

    async purchase() {
      const { outcome } = await sendRequest();
      if (outcome === 'refuse') return { unlocked: false, reason: 'refused' };
      if (outcome === 'cancelled' || outcome === 'pending') return { unlocked: false, reason: outcome };
      store.setState({ isOwned: true });
      return { unlocked: true };
    },
  };
}
