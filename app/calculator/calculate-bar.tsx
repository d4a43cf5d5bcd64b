import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useAppContext, useAppStore, useSelectedCourse } from '@/app/app-context';
import type { CalculatorScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ErrorText } from '@/components/error-text';
import { PinnedFooter } from '@/components/screen';
import { getMissingSelection, validateDraft } from '@/lib/calculation/validate-draft';
import type { Mode } from '@/lib/data/schemas/draft';
import { playLightHaptic } from '@/lib/haptics';

export function CalculateBar({ mode }: { mode: Mode }): ReactElement {
  const navigation = useNavigation<CalculatorScreenProps<'Calculator'>['navigation']>();
  const { stores } = useAppContext();
  const course = useSelectedCourse();
  const missingSelection = useAppStore('calculation', ({ draft }) =>
    getMissingSelection({ ...draft, mode }, course),
  );
  const error = useAppStore('calculation', (state) => state.error);
  const [isCheckingStore, setIsCheckingStore] = useState(false);

  /** Waits for the store only when the cached entitlement does not allow a calculation. */
  async function openResultsOrPaywall(): Promise<void> {
    const { hasAccess, refreshStatus } = stores.entitlement.getState();
    if (!hasAccess()) {
      setIsCheckingStore(true);
      await refreshStatus();
      setIsCheckingStore(false);
      if (!navigation.isFocused()) return;
    }

    stores.clock.getState().refreshTime();
    if (hasAccess()) {
      navigation.navigate('Results', { mode });
    } else {
      navigation.navigate('Paywall', { resultsMode: mode });
    }
  }

  function handleCalculate(): void {
    Keyboard.dismiss();
    playLightHaptic();
    const { draft, actions } = stores.calculation.getState();
    const validation = validateDraft({ ...draft, mode }, course);
    if (validation.error) return actions.reportError(validation.error);

    stores.recentPlayers.getState().recordPlayers(validation.calculation.players);
    openResultsOrPaywall();
  }

  return (
    <PinnedFooter>
      <ErrorText message={error?.message} align="center" />
      {missingSelection !== null && (
        <AppText variant="secondaryText" align="center">
          {missingSelection} to calculate
        </AppText>
      )}
      <Button
        label="Calculate"
        disabled={missingSelection !== null}
        isBusy={isCheckingStore}
        onPress={handleCalculate}
      />
    </PinnedFooter>
  );
}
