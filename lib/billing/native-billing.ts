import { requireOptionalNativeModule } from 'expo';

import type { Billing, BillingResult } from './billing';

const UNLOCK_PRODUCT_ID = 'level_tee_unlock';

/** The contract of modules/store-billing. Every call rejects when the store is unreachable. */
export type StoreBillingModule = {
  getStatus: (productId: string) => Promise<'owned' | 'notOwned'>;
  getPrice: (productId: string) => Promise<string | null>;
  purchase: (productId: string) => Promise<'owned' | 'cancelled' | 'refused' | 'pending'>;
  restore: (productId: string) => Promise<'owned' | 'notOwned' | 'cancelled'>;
};

/** Returns null in a binary that was built without the module. */
export function getStoreBillingModule(): StoreBillingModule | null {
  return requireOptionalNativeModule<StoreBillingModule>('StoreBilling');
}

function convertState(state: string): BillingResult {
  switch (state) {
    case 'owned':
      return { unlocked: true };
    case 'notOwned':
      return { unlocked: false };
    case 'cancelled':
    case 'refused':
    case 'pending':
      return { unlocked: false, reason: state };
    default:
      throw new Error(`StoreBilling returned the unknown state "${state}"`);
  }
}

/** A null `nativeModule` behaves as an unreachable store. */
export function createNativeBilling(nativeModule: StoreBillingModule | null): Billing {
  function requireModule(): StoreBillingModule {
    if (!nativeModule) throw new Error('The native module "StoreBilling" is not linked');
    return nativeModule;
  }

  return {
    getStatus: async () => convertState(await requireModule().getStatus(UNLOCK_PRODUCT_ID)),
    getPrice: async () => requireModule().getPrice(UNLOCK_PRODUCT_ID),
    purchase: async () => convertState(await requireModule().purchase(UNLOCK_PRODUCT_ID)),
    restore: async () => convertState(await requireModule().restore(UNLOCK_PRODUCT_ID)),
  };
}
