import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppContext } from './app-context';

const CLOCK_INTERVAL_MS = 60_000;

/** Refreshes the store status at launch and on each return to the foreground, and keeps the clock current. */
export function useAccessRefresh(): void {
  const { stores } = useAppContext();

  useEffect(() => {
    const { refreshTime } = stores.clock.getState();
    const { refreshStatus } = stores.entitlement.getState();

    refreshStatus();
    const timer = setInterval(refreshTime, CLOCK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      refreshTime();
      refreshStatus();
    });

    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [stores]);
}
