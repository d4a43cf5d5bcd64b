import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { createStore, useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { BottomSheet, SHEET_SCROLL_STYLE } from '@/components/bottom-sheet';
import { Button } from '@/components/button';
import { SPACING } from '@/constants/theme';
import type { Services } from '@/lib/services';

type Dialog = { title: string; message: string; confirmLabel?: string; cancelLabel?: string };

const dialogStore = createStore<(Dialog & { resolve: (isConfirmed: boolean) => void }) | null>(() => null);

async function showDialog(dialog: Dialog): Promise<boolean> {
  const isConfirmed = await new Promise<boolean>((resolve) =>
    dialogStore.setState({ ...dialog, resolve }, true),
  );
  dialogStore.setState(null, true);
  return isConfirmed;
}

/** Stand-ins for `Alert`, which does nothing in a browser, and `Share`, which rejects there. */
export const previewDialogServices: Pick<Services, 'requestConfirmation' | 'shareText'> = {
  requestConfirmation: showDialog,
  async shareText(text) {
    await showDialog({ title: 'Shared text', message: text, cancelLabel: 'Close' });
  },
};

export function PreviewDialog(): ReactElement | null {
  const dialog = useStore(dialogStore);
  if (!dialog) return null;

  return (
    <BottomSheet
      title={dialog.title}
      actionLabel={dialog.cancelLabel ?? 'Cancel'}
      onDismiss={() => dialog.resolve(false)}
    >
      <ScrollView style={SHEET_SCROLL_STYLE} tabIndex={0} contentContainerStyle={styles.message}>
        <AppText selectable>{dialog.message}</AppText>
      </ScrollView>
      {dialog.confirmLabel !== undefined && (
        <Button label={dialog.confirmLabel} onPress={() => dialog.resolve(true)} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: SPACING.lg },
});
