import { useEffect, useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { App } from '@/app/app';
import { AppText } from '@/components/app-text';
import { createStylesHook } from '@/components/theme';
import { SPACING } from '@/constants/theme';
import { joinParts } from '@/lib/text/labels';

import { ControlPanel } from './control-panel';
import { controlsStore, loadControls } from './controls-store';
import { PreviewDialog } from './preview-dialog';
import { devServices } from './services';

/** The app with stand-in services, under a bar that opens their controls. */
export function DevApp(): ReactElement {
  const styles = useStyles();
  const { outcome, isOffline, clockOffsetDays } = useStore(controlsStore);
  const [launchCount, setLaunchCount] = useState(0);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    loadControls().then(() => setLaunchCount(1));
  }, []);

  function relaunchApp(): void {
    setIsPanelOpen(false);
    setLaunchCount(launchCount + 1);
  }

  return (
    <SafeAreaProvider>
      <SafeAreaView testID="dev-bar" edges={['top']} style={styles.bar}>
        <Pressable
          role="button"
          aria-label="Dev controls"
          onPress={() => setIsPanelOpen(true)}
          style={styles.barButton}
        >
          <AppText variant="overline" align="center">
            {joinParts([
              'Dev',
              `store ${outcome}`,
              isOffline && 'offline',
              clockOffsetDays > 0 && `day +${clockOffsetDays}`,
            ])}
          </AppText>
        </Pressable>
      </SafeAreaView>
      {launchCount > 0 && <App key={launchCount} services={devServices} />}
      {isPanelOpen && <ControlPanel onRelaunch={relaunchApp} onClose={() => setIsPanelOpen(false)} />}
      <PreviewDialog />
    </SafeAreaProvider>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { backgroundColor: colors.insetBackground },
  barButton: { padding: SPACING.sm },
}));
