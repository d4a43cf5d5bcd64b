import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Button } from './button';
import { createStylesHook } from './theme';

/** For a scroll view in a sheet. By default it grows, which on a phone stretches the sheet to full height. */
export const SHEET_SCROLL_STYLE = { flexGrow: 0 };

type BottomSheetProps = {
  title: string;
  actionLabel: string;
  /** Defaults to `onDismiss`. */
  onAction?: () => void;
  /** Called for a tap outside the sheet, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
};

/** Visible for as long as it is mounted. */
export function BottomSheet({
  title,
  actionLabel,
  onAction,
  onDismiss,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={[styles.scrim, { paddingTop: insets.top }]} onAccessibilityEscape={onDismiss}>
        <Pressable role="button" aria-label="Dismiss" onPress={onDismiss} style={styles.dismissArea} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.md }]}>
          <View style={styles.header}>
            <AppText variant="sectionHeading" role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <Button variant="text" label={actionLabel} onPress={onAction ?? onDismiss} />
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1, minHeight: SIZES.touchTarget },
  sheet: {
    flexShrink: 1,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.cardBackground,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  title: { flex: 1 },
}));
