import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { useDiscardGuard } from '@/app/navigation/use-discard-guard';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorText } from '@/components/error-text';
import { NavigationBar } from '@/components/navigation-bar';
import { FullScreen, LIST_PROPS, PinnedFooter } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { SPACING } from '@/constants/theme';
import { resolvePastedTee, type PreviewError, type PreviewPlayer } from '@/lib/calculation/paste-preview';
import { PASTE_LIMIT_MESSAGE } from '@/lib/parsing/player-list';
import { joinParts } from '@/lib/text/labels';
import { formatCount } from '@/lib/text/numbers';

import { PasteOptions } from './paste-options';
import { PreviewErrorRow, PreviewPlayerRow } from './preview-rows';
import { usePastedList } from './use-pasted-list';

export function PasteListScreen({ route, navigation }: RootScreenProps<'PasteList'>): ReactElement {
  const { mode } = route.params;
  const [text, setText] = useState('');
  const list = usePastedList(text, mode);
  const disableDiscardGuard = useDiscardGuard(
    text.trim() !== '',
    'The players in this list haven’t been added.',
  );

  const { players, errors, includedPlayers, targetMode } = list;
  const summary = joinParts([
    players.length > 0 && formatCount(players.length, 'player'),
    errors.length > 0 && `${formatCount(errors.length, 'line')} left out`,
  ]);

  function addPlayers(): void {
    if (!navigation.isFocused()) return;
    list.addToCalculation();
    disableDiscardGuard();
    navigation.popTo('Tabs', {
      screen: targetMode,
      params: { screen: 'Calculator', params: { mode: targetMode }, pop: true },
    });
  }

  function renderRow({ item }: { item: PreviewPlayer | PreviewError }): ReactElement {
    if ('message' in item) return <PreviewErrorRow error={item} />;
    return (
      <PreviewPlayerRow
        player={item}
        tee={resolvePastedTee(item.teeName, list.tees, list.teeAnswers)}
        isIncluded={includedPlayers.includes(item)}
        onToggle={() => list.togglePlayer(item)}
      />
    );
  }

  return (
    <FullScreen>
      <NavigationBar title="Paste a list" />
      <FlatList
        {...LIST_PROPS}
        keyboardDismissMode="on-drag"
        data={[...errors, ...players]}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>
            <TextField
              multiline
              aria-label="List of players"
              placeholder="Paste or type here"
              variant="bodyText"
              // Text past the limit is kept and reported, not cut off.
              maxLength={undefined}
              value={text}
              onChangeText={setText}
              errorMessage={list.isTooLong ? PASTE_LIMIT_MESSAGE : null}
              style={styles.input}
            />
            {players.length > 0 && <PasteOptions list={list} mode={mode} />}
            {summary !== '' && (
              <AppText variant="overline" role="heading" aria-live="polite">
                {summary}
              </AppText>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-outline"
            title="One player a line"
            message="A name, an index and, if you like, a tee. Copy them from a chat, an email or a spreadsheet."
          />
        }
      />
      <PinnedFooter>
        <ErrorText message={list.blockingMessage} align="center" />
        <Button
          label={
            includedPlayers.length > 0
              ? `Add ${formatCount(includedPlayers.length, 'player')}`
              : 'Add players'
          }
          disabled={includedPlayers.length === 0 || list.blockingMessage !== null}
          onPress={addPlayers}
        />
      </PinnedFooter>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  input: { height: 140, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
