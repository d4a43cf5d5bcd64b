import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardController, KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

import { Button } from './button';
import { createStylesHook } from './theme';

/** Next and Done above the keyboard. The iOS decimal keypad has no return key. */
export function KeyboardBar(): ReactElement {
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <KeyboardStickyView style={styles.anchor}>
      {isKeyboardVisible && (
        <View style={styles.bar}>
          <Button
            variant="text"
            label="Next"
            aria-label="Next field"
            onPress={() => KeyboardController.setFocusTo('next')}
          />
          <Button variant="text" label="Done" onPress={() => KeyboardController.dismiss()} />
        </View>
      )}
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  anchor: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
}));
