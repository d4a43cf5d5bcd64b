import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAppContext } from '@/app/app-context';

/**
 * Asks before a screen with unsaved input is left, by any route.
 * Returns a function that turns the guard off, for the screen to call once the input is saved.
 */
export function useDiscardGuard(hasUnsavedInput: boolean, message: string): () => void {
  const navigation = useNavigation();
  const { services } = useAppContext();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const confirmation = {
      title: 'Discard changes?',
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    };
    if (isDisabledRef.current || (await services.requestConfirmation(confirmation)))
      navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
