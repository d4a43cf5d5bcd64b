import { memo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useAppStore, useDraftActions } from '@/app/app-context';
import { AppText } from '@/components/app-text';
import { AppTextInput } from '@/components/app-text-input';
import { ErrorText } from '@/components/error-text';
import { IconButton } from '@/components/icon-button';
import { createStylesHook, useLayoutMetrics } from '@/components/theme';
import { SPACING } from '@/constants/theme';
import { describeIndexAge } from '@/lib/calculation/recent-players';
import { getNameError } from '@/lib/calculation/validate-draft';
import type { Mode } from '@/lib/data/schemas/draft';
import { getIndexError, isBlankIndexText } from '@/lib/parsing/handicap-index';

import { IndexField } from './index-field';
import { PlayerTeePicker } from './player-tee-picker';

type PlayerRowEditorProps = {
  playerId: string;
  rowIndex: number;
  mode: Mode;
  isWrapped: boolean;
  onOpenMenu: (playerId: string) => void;
};

export const PlayerRowEditor = memo(function PlayerRowEditor({
  playerId,
  rowIndex,
  mode,
  isWrapped,
  onOpenMenu,
}: PlayerRowEditorProps): ReactElement | null {
  const styles = useStyles();
  const { hasLargeText } = useLayoutMetrics();
  const { updatePlayer, setIndexText } = useDraftActions();
  const row = useAppStore('calculation', ({ draft }) => draft.players.find(({ id }) => id === playerId));
  const isRejected = useAppStore('calculation', ({ error }) => error?.playerId === playerId);
  const indexAge = useAppStore('clock', ({ currentTime }) =>
    describeIndexAge(row?.indexEditedAt ?? null, currentTime),
  );
  const [isIndexFocused, setIsIndexFocused] = useState(false);
  if (!row) return null;

  const label = `Player ${rowIndex + 1}`;

  const hasIndex = !isBlankIndexText(row.handicapIndexText);
  const indexError =
    isRejected || (hasIndex && !isIndexFocused) ? getIndexError(row.handicapIndexText) : null;

  function openMenu(): void {
    Keyboard.dismiss();
    onOpenMenu(playerId);
  }

  return (
    <View style={styles.row}>
      <View style={[styles.fields, isWrapped && styles.wrappedFields]}>
        <AppTextInput
          aria-label={`${label} name`}
          placeholder={mode === 'mixed' && !isWrapped ? 'Name' : 'Name (optional)'}
          value={row.name}
          onChangeText={(name) => updatePlayer(playerId, { name })}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => KeyboardController.setFocusTo('next')}
          style={isWrapped ? styles.fullWidth : styles.fill}
        />
        {mode === 'mixed' && (
          <View style={[isWrapped ? styles.fill : styles.teeColumn, hasLargeText && styles.fullWidth]}>
            <PlayerTeePicker
              label={`${label} tee`}
              teeId={row.teeId}
              onChange={(teeId) => updatePlayer(playerId, { teeId })}
            />
          </View>
        )}
        <IndexField
          playerLabel={label}
          text={row.handicapIndexText}
          hasError={indexError !== null}
          isFocused={isIndexFocused}
          onFocusChange={setIsIndexFocused}
          onChange={(text) => setIndexText(playerId, text)}
        />
        <IconButton
          label={`${label} options`}
          name="ellipsis-horizontal"
          color="textSubtle"
          size="medium"
          onPress={openMenu}
          style={styles.menuButton}
        />
      </View>
      <ErrorText message={getNameError(row)} />
      <ErrorText message={indexError} align="right" style={styles.indexNote} />
      {hasIndex && indexAge !== null && (
        <AppText variant="secondaryText" align="right" style={styles.indexNote}>
          Index {indexAge}
        </AppText>
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { gap: SPACING.xs, paddingVertical: 5, borderBottomWidth: 1, borderBottomColor: colors.divider },
  // The menu button's touch target extends into the page margin, so that its icon aligns with the edge.
  fields: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm, marginRight: -SPACING.md },
  wrappedFields: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  fill: { flex: 1 },
  fullWidth: { minWidth: '100%', maxWidth: '100%', paddingRight: SPACING.md },
  teeColumn: { width: 100 },
  menuButton: { marginLeft: -SPACING.sm },
  indexNote: { marginRight: SPACING.xxl },
}));
