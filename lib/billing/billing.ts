export type BillingResult = {
  unlocked: boolean;
  /** Why a purchase or a restore did not unlock. */
  reason?: 'cancelled' | 'refused' | 'pending';
};

/** The app store's billing for the one unlock product. Every call rejects when the store is unreachable. */
export type Billing = {
  /** May be answered from the store's cache on the device, so it is also called offline. */
  getStatus: () => Promise<BillingResult>;
  /** The localised price, or null if the store has none. */
  getPrice: () => Promise<string | null>;
  purchase: () => Promise<BillingResult>;
  /** May prompt for credentials, so it is called only from a Restore button. */
  restore: () => Promise<BillingResult>;
};
