import type { Billing } from '@/lib/billing/billing';

export type Confirmation = { title: string; message: string; confirmLabel: string; cancelLabel?: string };

/** The dependencies that an entry point passes to `<App>`. */
export type Services = {
  billing: Billing;
  /** Milliseconds since the Unix epoch. */
  getCurrentTime: () => number;
  isOnline: () => Promise<boolean>;
  /** May never settle on iOS, so callers must not block on it. */
  shareText: (text: string) => Promise<void>;
  /** Asks before a destructive action. Resolves to true if the user confirms. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
};
