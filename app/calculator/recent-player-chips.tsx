import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useAppStore, useDraftActions, useSelectedCourse } from '@/app/app-context';
import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { LIST_PROPS } from '@/components/screen';
import { SPACING } from '@/constants/theme';
import { describeIndexAge } from '@/lib/calculation/recent-players';
import { getCapacityError } from '@/lib/calculation/validate-draft';
import type { RecentPlayer } from '@/lib/data/schemas/recent-player';
import { getNameKey } from '@/lib/parsing/names';
import { joinParts } from '@/lib/text/labels';
import { formatIndex } from '@/lib/text/numbers';

function RecentPlayerChip({ player }: { player: RecentPlayer }): ReactElement {
  const { addPlayers } = useDraftActions();
  const course = useSelectedCourse();
  const indexAge = useAppStore('clock', ({ currentTime }) =>
    describeIndexAge(player.indexEditedAt, currentTime),
  );
  const indexText = formatIndex(player.handicapIndex);
  // A tee applies only to its own course: a tee of the same name elsewhere may be rated for another category.
  const teeId = course?.tees.some((tee) => tee.id === player.teeId) ? player.teeId : null;

  return (
    <Chip
      aria-label={joinParts([`Add ${player.name}`, indexText, indexAge], ', ')}
      onPress={() => addPlayers([{ ...player, teeId }])}
    >
      <AppText variant="compactLabel">{player.name}</AppText>
      <AppText variant="tableText" color="textSubtle">
        {indexText}
      </AppText>
      {indexAge !== null && (
        <AppText variant="secondaryText" color="error">
          {indexAge}
        </AppText>
      )}
    </Chip>
  );
}

/** Offers the recent players who are not yet in the calculation, while it has room for one. */
export function RecentPlayerChips(): ReactElement | null {
  const recentPlayers = useAppStore('recentPlayers', (state) => state.recentPlayers);
  const typedNames = useAppStore(
    'calculation',
    useShallow(({ draft }) => draft.players.map((row) => row.name)),
  );
  const hasRoom = useAppStore('calculation', ({ draft }) => getCapacityError(draft, 1) === null);

  const typedNameKeys = new Set(typedNames.map(getNameKey));
  const availablePlayers = recentPlayers.filter((player) => !typedNameKeys.has(getNameKey(player.name)));
  if (!hasRoom || availablePlayers.length === 0) return null;

  return (
    <View style={styles.section}>
      <AppText variant="overline" role="heading">
        Recent players
      </AppText>
      <FlatList
        {...LIST_PROPS}
        horizontal
        showsHorizontalScrollIndicator={false}
        initialNumToRender={5}
        data={availablePlayers}
        keyExtractor={(player) => player.name}
        renderItem={({ item }) => <RecentPlayerChip player={item} />}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  list: { marginHorizontal: -SPACING.lg },
  listContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
