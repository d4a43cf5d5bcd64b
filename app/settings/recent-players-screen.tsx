import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useAppContext, useAppStore } from '@/app/app-context';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { ListItem } from '@/components/list-item';
import { NavigationBar } from '@/components/navigation-bar';
import { FullScreen, LIST_PROPS, PinnedFooter } from '@/components/screen';
import { sortByName } from '@/lib/collections';
import type { RecentPlayer } from '@/lib/data/schemas/recent-player';
import { formatIndex } from '@/lib/text/numbers';

const dateFormat = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short', year: 'numeric' });

export function RecentPlayersScreen(): ReactElement {
  const { services } = useAppContext();
  const { recentPlayers, deletePlayer, deleteAllPlayers } = useAppStore('recentPlayers', (state) => state);

  async function confirmDeleteAll(): Promise<void> {
    const isConfirmed = await services.requestConfirmation({
      title: 'Delete all recent players?',
      message: 'Their names and indexes will no longer be offered in the calculator.',
      confirmLabel: 'Delete all',
    });
    if (isConfirmed) deleteAllPlayers();
  }

  function renderPlayer({
    item: { name, handicapIndex, indexEditedAt },
  }: {
    item: RecentPlayer;
  }): ReactElement {
    return (
      <ListItem
        hasDivider
        title={name}
        detail={`Index ${formatIndex(handicapIndex)} · entered ${dateFormat.format(new Date(indexEditedAt))}`}
        trailing={
          <IconButton
            label={`Delete ${name}`}
            name="trash-outline"
            color="textSubtle"
            size="medium"
            onPress={() => deletePlayer(name)}
            style={styles.deleteButton}
          />
        }
      />
    );
  }

  return (
    <FullScreen>
      <NavigationBar title="Recent players" />
      <FlatList
        {...LIST_PROPS}
        data={sortByName(recentPlayers)}
        keyExtractor={(player) => player.name}
        renderItem={renderPlayer}
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            title="No recent players"
            message="Name your players and tap Calculate. Next time, each is one tap away."
          />
        }
      />
      {recentPlayers.length > 0 && (
        <PinnedFooter>
          <Button variant="destructive" icon="trash-outline" label="Delete all" onPress={confirmDeleteAll} />
        </PinnedFooter>
      )}
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { alignItems: 'flex-end' },
});
