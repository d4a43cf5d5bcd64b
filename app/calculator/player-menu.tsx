import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useAppStore, useDraftActions } from '@/app/app-context';
import { BottomSheet, SHEET_SCROLL_STYLE } from '@/components/bottom-sheet';
import { Icon, type IconProps } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { getSides, getSideSize, isTeamFormat, omitBlankRows } from '@/lib/calculation/player-rows';
import type { Draft } from '@/lib/data/schemas/draft';
import type { DraftActions } from '@/lib/data/stores/calculation-store';
import { getPlayerName, getTeamName } from '@/lib/text/labels';

type MenuItem = { title: string; detail?: string; icon: IconProps; onSelect: () => void };

/** One move for each other team that has room, and one swap for each player in the full teams. */
function listTeamItems(draft: Draft, playerId: string, actions: DraftActions): MenuItem[] {
  return getSides(draft).flatMap((team, teamIndex): MenuItem[] => {
    if (team.some((row) => row.id === playerId)) return [];

    const teamName = getTeamName(teamIndex);
    if (omitBlankRows(team).length < getSideSize(draft)) {
      return [
        {
          title: `Move to ${teamName}`,
          icon: { name: 'arrow-forward' },
          onSelect: () => actions.movePlayer(playerId, team[0].teamId),
        },
      ];
    }
    return team.map((row) => ({
      title: `Swap with ${getPlayerName(row.name, draft.players.indexOf(row))}`,
      detail: teamName,
      icon: { name: 'swap-vertical' },
      onSelect: () => actions.swapPlayers(playerId, row.id),
    }));
  });
}

export function PlayerMenu({
  playerId,
  onClose,
}: {
  playerId: string;
  onClose: () => void;
}): ReactElement | null {
  const actions = useDraftActions();
  const draft = useAppStore('calculation', (state) => state.draft);
  const rowIndex = draft.players.findIndex((row) => row.id === playerId);
  if (rowIndex < 0) return null;

  const items: MenuItem[] = [
    {
      title: 'Remove',
      icon: { name: 'trash-outline', color: 'error' },
      onSelect: () => actions.removePlayer(playerId),
    },
    ...(isTeamFormat(draft) ? listTeamItems(draft, playerId, actions) : []),
  ];

  function selectItem(item: MenuItem): void {
    onClose();
    item.onSelect();
  }

  return (
    <BottomSheet
      title={getPlayerName(draft.players[rowIndex].name, rowIndex)}
      actionLabel="Cancel"
      onDismiss={onClose}
    >
      <FlatList
        style={SHEET_SCROLL_STYLE}
        data={items}
        renderItem={({ item }) => (
          <ListItem
            title={item.title}
            detail={item.detail}
            leading={<Icon {...item.icon} />}
            trailing={null}
            onPress={() => selectItem(item)}
          />
        )}
      />
    </BottomSheet>
  );
}
