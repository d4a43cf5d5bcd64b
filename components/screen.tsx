import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

import { Notice } from './notice';

/** Room between the focused field and the keyboard, for the keyboard toolbar and the field's error text. */
export const KEYBOARD_CLEARANCE = 96;

/** Shared by every scroll view and list, so that a button takes one tap while the keyboard is open. */
export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
} satisfies ScrollViewProps;

/** Renders about one screen of rows on either side of the visible ones. */
export const LIST_PROPS = { ...SCROLL_PROPS, windowSize: 3 };

/** A screen that covers the tab bar, and so must clear the home indicator itself. */
export function FullScreen({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingBottom: insets.bottom }]}>{children}</View>;
}

export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      {...SCROLL_PROPS}
      tabIndex={0}
      contentContainerStyle={[SCROLL_PROPS.contentContainerStyle, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

/** A list's `renderScrollComponent`, which keeps the focused field above the keyboard. */
export function renderKeyboardAwareScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />;
}

/** A failed action, shown above the scrolling content so that it is always in view. */
export function ScreenError({ message }: { message: string | null }): ReactElement | null {
  return message === null ? null : <Notice tone="error" message={message} style={styles.error} />;
}

/** Holds a screen's main action below its scrolling content. */
export function PinnedFooter({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  error: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  content: { gap: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
