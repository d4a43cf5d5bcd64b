import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppContext, useAppStore, useDraftActions } from '@/app/app-context';
import type { RootNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/button';
import { useLayoutMetrics } from '@/components/theme';
import { SPACING } from '@/constants/theme';
import { getSides, isBlankRow, isTeamFormat } from '@/lib/calculation/player-rows';
import type { Mode } from '@/lib/data/schemas/draft';
import { MATCH_SIDE_COUNT } from '@/lib/handicap';

import { RecentPlayerChips } from './recent-player-chips';

export function PlayerListActions({ mode }: { mode: Mode }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { isCompact } = useLayoutMetrics();
  const { services } = useAppContext();
  const { addSide, clearPlayers } = useDraftActions();
  const hasTeams = useAppStore('calculation', ({ draft }) => isTeamFormat(draft));
  const hasPlayers = useAppStore('calculation', ({ draft }) => !draft.players.every(isBlankRow));
  const canAddSide = useAppStore(
    'calculation',
    ({ draft }) => draft.scoring !== 'match' || getSides(draft).length < MATCH_SIDE_COUNT,
  );

  async function confirmClear(): Promise<void> {
    const isConfirmed = await services.requestConfirmation({
      title: 'Clear players?',
      message: 'Every name and index in this calculation will be removed.',
      confirmLabel: 'Clear',
    });
    if (isConfirmed) clearPlayers();
  }

  return (
    <View style={styles.actions}>
      <View style={styles.buttonRow}>
        {canAddSide && (
          <Button variant="text" icon="add" label={hasTeams ? 'Add team' : 'Add player'} onPress={addSide} />
        )}
        <Button
          variant="text"
          icon={isCompact ? undefined : 'clipboard-outline'}
          label="Paste a list"
          onPress={() => navigation.navigate('PasteList', { mode })}
        />
        {hasPlayers && (
          <Button variant="text" label="Clear" aria-label="Clear players" onPress={confirmClear} />
        )}
      </View>
      <RecentPlayerChips />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.xs },
  buttonRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
