import { createStore, type StoreApi } from 'zustand';

import { waitWithTimeout } from '@/lib/async';
import { canCalculate, getAccessState } from '@/lib/billing/access';
import type { BillingResult } from '@/lib/billing/billing';
import type { Entitlement } from '@/lib/data/schemas/entitlement';
import type { Services } from '@/lib/services';
import { formatTimestamp } from '@/lib/time';

const STATUS_TIMEOUT_MS = 3000;
/** Long enough for the store's own sign-in and payment sheets. A later answer is still applied. */
export const TRANSACTION_TIMEOUT_MS = 120_000;

export type TransactionType = 'purchase' | 'restore';
export type TransactionOutcome =
  'unlocked' | 'notOwned' | 'unreachable' | NonNullable<BillingResult['reason']>;

export type EntitlementState = {
  entitlement: Entitlement;
  activeTransaction: TransactionType | null;
  /** Derived from the entitlement and the clock at each call. */
  hasAccess: () => boolean;
  /** Asks the store whether the unlock is owned. Resolves by the timeout; a later answer is still applied. */
  refreshStatus: () => Promise<void>;
  /** Resolves to null if another transaction is active. Never rejects. */
  runTransaction: (type: TransactionType) => Promise<TransactionOutcome | null>;
};

export function createEntitlementStore(
  initialEntitlement: Entitlement,
  { billing, getCurrentTime, isOnline }: Services,
): StoreApi<EntitlementState> {
  /** Lets a status request detect that an unlock was recorded while it was in progress. */
  let unlockCount = 0;

  return createStore<EntitlementState>((set, get) => {
    function recordOwnership(unlocked: boolean): void {
      if (unlocked) unlockCount += 1;
      set({
        entitlement: { ...get().entitlement, unlocked, lastVerified: formatTimestamp(getCurrentTime()) },
      });
    }

    async function callStore(method: TransactionType | 'getStatus'): Promise<TransactionOutcome> {
      const unlockCountAtStart = unlockCount;
      try {
        if (method !== 'getStatus' && !(await isOnline())) return 'unreachable';

        const { unlocked, reason } = await billing[method]();
        if (unlocked) {
          recordOwnership(true);
          return 'unlocked';
        }
        if (reason || method === 'purchase') return reason ?? 'refused';

        // Offline, Google Play's cache can omit a purchase.
        if (!(await isOnline())) return 'unreachable';
        if (unlockCount === unlockCountAtStart) recordOwnership(false);
        return 'notOwned';
      } catch {
        return 'unreachable';
      }
    }

    return {
      entitlement: initialEntitlement,
      activeTransaction: null,

      hasAccess: () => canCalculate(getAccessState(get().entitlement, getCurrentTime())),

      async refreshStatus() {
        await waitWithTimeout(callStore('getStatus'), STATUS_TIMEOUT_MS);
      },

      async runTransaction(type) {
        if (get().activeTransaction) return null;
        set({ activeTransaction: type });
        const outcome = await waitWithTimeout(callStore(type), TRANSACTION_TIMEOUT_MS);
        set({ activeTransaction: null });
        return outcome ?? 'unreachable';
      },
    };
  });
}
