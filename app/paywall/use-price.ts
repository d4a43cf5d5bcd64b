import { useEffect, useState } from 'react';

import { useAppContext } from '@/app/app-context';
import { waitWithTimeout } from '@/lib/async';

const PRICE_TIMEOUT_MS = 10_000;

type PriceState = { isLoading: boolean; price: string | null };

/** `price` stays null if the store has none, is unreachable or does not answer. */
export function usePrice(): PriceState {
  const { billing } = useAppContext().services;
  const [state, setState] = useState<PriceState>({ isLoading: true, price: null });

  useEffect(() => {
    waitWithTimeout(billing.getPrice(), PRICE_TIMEOUT_MS)
      .catch(() => null)
      .then((price) => setState({ isLoading: false, price: price ?? null }));
  }, [billing]);

  return state;
}
