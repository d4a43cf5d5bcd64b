import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useAppContext, useAppStore } from '@/app/app-context';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { NavigationBar } from '@/components/navigation-bar';
import { FullScreen, renderKeyboardAwareScrollView, SCROLL_PROPS } from '@/components/screen';
import { FORMAT_IDS, isAllowanceChanged } from '@/lib/handicap';

import { AllowanceRow } from './allowance-row';

export function AllowancesScreen(): ReactElement {
  const { services } = useAppContext();
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  const hasChanges = useAppStore('settings', ({ settings }) =>
    FORMAT_IDS.some((format) => isAllowanceChanged(format, settings.allowances)),
  );
  // A new key remounts the rows, which discards their typed text.
  const [resetCount, setResetCount] = useState(0);

  async function confirmReset(): Promise<void> {
    const isConfirmed = await services.requestConfirmation({
      title: 'Reset allowances?',
      message: 'Every format will go back to its recommended allowance.',
      confirmLabel: 'Reset',
    });
    if (!isConfirmed) return;
    updateSettings({ allowances: {} });
    setResetCount(resetCount + 1);
  }

  return (
    <FullScreen>
      <NavigationBar
        title="Allowances"
        action={hasChanges && <Button variant="text" label="Reset" onPress={confirmReset} />}
      />
      <FlatList
        {...SCROLL_PROPS}
        data={FORMAT_IDS}
        initialNumToRender={FORMAT_IDS.length}
        removeClippedSubviews={false}
        renderScrollComponent={renderKeyboardAwareScrollView}
        renderItem={({ item }) => <AllowanceRow key={resetCount} format={item} />}
        ListHeaderComponent={
          <AppText color="textSubtle">
            The percentage of the Course Handicap that each format uses. Change one if your club does.
          </AppText>
        }
      />
    </FullScreen>
  );
}
