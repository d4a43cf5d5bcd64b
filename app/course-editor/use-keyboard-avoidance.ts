import { useEffect, useRef, type RefObject } from 'react';
import { TextInput, useWindowDimensions, type FlatList } from 'react-native';
import { KeyboardEvents, useKeyboardState } from 'react-native-keyboard-controller';

import { KEYBOARD_CLEARANCE } from '@/components/screen';

type KeyboardAvoidance = { bottomPadding: number; handleScrollOffsetChange: (offset: number) => void };

/**
 * Keeps the focused field of a draggable list above the keyboard. That list ignores `renderScrollComponent`,
 * so it cannot use KeyboardAwareScrollView as the other lists do.
 */
export function useKeyboardAvoidance(
  listRef: RefObject<Pick<FlatList, 'scrollToOffset'> | null>,
): KeyboardAvoidance {
  const { height: windowHeight } = useWindowDimensions();
  const bottomPadding = useKeyboardState(({ isVisible, height }) =>
    isVisible ? height + KEYBOARD_CLEARANCE : 0,
  );
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    // Also emitted when focus moves to another field while the keyboard is open.
    const subscription = KeyboardEvents.addListener('keyboardDidShow', (keyboard) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, y, _width, height) => {
        const overlap = y + height + KEYBOARD_CLEARANCE - (windowHeight - keyboard.height);
        if (overlap > 0) listRef.current?.scrollToOffset({ offset: scrollOffsetRef.current + overlap });
      });
    });
    return () => subscription.remove();
  }, [listRef, windowHeight]);

  function handleScrollOffsetChange(offset: number): void {
    scrollOffsetRef.current = offset;
  }

  return { bottomPadding, handleScrollOffsetChange };
}
