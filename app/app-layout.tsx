import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardBar } from '@/components/keyboard-bar';
import { createStylesHook } from '@/components/theme';

import { ErrorScreen } from './error-screen';
import { RootNavigator } from './navigation/root-navigator';
import { StorageBanner } from './storage-banner';
import { useAccessRefresh } from './use-access-refresh';

export function AppLayout(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAccessRefresh();

  return (
    <View
      style={[styles.root, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <ErrorBoundary FallbackComponent={ErrorScreen}>
        <StorageBanner />
        <RootNavigator />
      </ErrorBoundary>
      <KeyboardBar />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1, backgroundColor: colors.pageBackground },
}));
