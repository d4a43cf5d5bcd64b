import { useEffect, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useAppStore, useDraftActions } from '@/app/app-context';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { LIST_PROPS, renderKeyboardAwareScrollView } from '@/components/screen';
import { useScrollToIndex } from '@/components/use-scroll-to-index';
import { SPACING } from '@/constants/theme';
import type { Mode } from '@/lib/data/schemas/draft';
import { FORMATS } from '@/lib/handicap';
import { getTeamName } from '@/lib/text/labels';

import { PlayerMenu } from './player-menu';
import { PlayerRowEditor } from './player-row-editor';
import { useWrappedRows } from './use-wrapped-rows';

type PlayerListProps = { mode: Mode; header: ReactElement; footer: ReactElement };

/** Subscribes only to the order of the rows and their teams, so that a keystroke renders one row. */
export function PlayerList({ mode, header, footer }: PlayerListProps): ReactElement {
  const { addTeamPlayer } = useDraftActions();
  const playerIds = useAppStore(
    'calculation',
    useShallow(({ draft }) => draft.players.map((row) => row.id)),
  );
  const teamIds = useAppStore(
    'calculation',
    useShallow(({ draft }) => draft.players.map((row) => row.teamId)),
  );
  const teamSize = useAppStore('calculation', ({ draft }) => FORMATS[draft.format].teamSize);
  const error = useAppStore('calculation', (state) => state.error);
  const areRowsWrapped = useWrappedRows(mode);
  const [menuPlayerId, setMenuPlayerId] = useState<string | null>(null);
  const { listRef, scrollToIndex, handleScrollToIndexFailed } = useScrollToIndex<FlatList<string>>();

  useEffect(() => {
    if (error?.playerId) scrollToIndex(playerIds.indexOf(error.playerId));
  }, [error, playerIds, scrollToIndex]);

  const uniqueTeamIds = [...new Set(teamIds)];

  function renderRow({ item: playerId, index }: { item: string; index: number }): ReactElement {
    const teamId = teamIds[index];
    const firstIndex = teamIds.indexOf(teamId);
    const lastIndex = teamIds.lastIndexOf(teamId);
    const heading = teamSize === null ? 'Players' : getTeamName(uniqueTeamIds.indexOf(teamId));
    const hasRoom = teamSize !== null && lastIndex - firstIndex + 1 < teamSize;

    return (
      <>
        {index === firstIndex && (
          <View style={styles.heading}>
            <AppText variant="overline" role="heading">
              {heading}
            </AppText>
            {index === 0 && <AppText variant="secondaryText">Handicap Index</AppText>}
          </View>
        )}
        <PlayerRowEditor
          playerId={playerId}
          rowIndex={index}
          mode={mode}
          isWrapped={areRowsWrapped}
          onOpenMenu={setMenuPlayerId}
        />
        {hasRoom && index === lastIndex && (
          <Button
            variant="text"
            icon="add"
            label="Add player"
            aria-label={`Add player to ${heading}`}
            onPress={() => addTeamPlayer(teamId)}
            style={styles.addButton}
          />
        )}
      </>
    );
  }

  return (
    <>
      <FlatList
        {...LIST_PROPS}
        ref={listRef}
        data={playerIds}
        keyExtractor={(playerId) => playerId}
        renderItem={renderRow}
        renderScrollComponent={renderKeyboardAwareScrollView}
        // Android would otherwise detach the off-screen fields that the keyboard's Next button moves to.
        removeClippedSubviews={false}
        onScrollToIndexFailed={handleScrollToIndexFailed}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      {menuPlayerId !== null && <PlayerMenu playerId={menuPlayerId} onClose={() => setMenuPlayerId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.lg,
  },
  addButton: { alignSelf: 'flex-start' },
});
