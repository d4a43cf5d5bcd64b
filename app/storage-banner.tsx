import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { SPACING } from '@/constants/theme';
import type { StorageKey } from '@/lib/data/storage';

import { useAppContext, useAppStore } from './app-context';

const KEY_LABELS: Record<StorageKey, string> = {
  courses: 'courses',
  settings: 'settings',
  entitlement: 'purchase record',
  lastSession: 'last calculation',
  recentPlayers: 'recent players',
};

function listKeyLabels(keys: StorageKey[]): string {
  return keys.map((key) => KEY_LABELS[key]).join(', ');
}

type BannerProps = { title: string; message: string; actionLabel: string; onAction: () => void };

function Banner({ title, message, actionLabel, onAction }: BannerProps): ReactElement {
  return (
    <Notice
      tone="error"
      title={title}
      message={message}
      action={<Button variant="text" label={actionLabel} onPress={onAction} />}
      style={styles.banner}
    />
  );
}

export function StorageBanner(): ReactElement | null {
  const { services, stores } = useAppContext();
  const { unreadableKeys, corruptKeys, unsavedKeys } = useAppStore('storageStatus', (status) => status);

  async function confirmReset(): Promise<void> {
    const isConfirmed = await services.requestConfirmation({
      title: 'Reset saved data?',
      message: `What couldn’t be read (${listKeyLabels(unreadableKeys)}) will be erased for good. Everything you can see now is kept.`,
      confirmLabel: 'Reset',
    });
    if (isConfirmed) await stores.overwriteStorage();
  }

  if (unreadableKeys.length > 0) {
    const message = `Your ${listKeyLabels(unreadableKeys)} couldn’t be read. Reopen the app to try again.`;
    return (
      <Banner
        title="Changes aren’t being kept."
        message={message}
        actionLabel="Reset"
        onAction={confirmReset}
      />
    );
  }
  if (unsavedKeys.length > 0) {
    return (
      <Banner
        title="Your latest changes aren’t saved."
        message="Your phone may be out of space."
        actionLabel="Retry"
        onAction={stores.overwriteStorage}
      />
    );
  }
  if (corruptKeys.length > 0) {
    const message = `The rest was kept. Check your ${listKeyLabels(corruptKeys)}.`;
    return (
      <Banner
        title="Some saved data was damaged."
        message={message}
        actionLabel="OK"
        onAction={stores.overwriteStorage}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
