import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CheckIndicator, Icon } from '@/components/icon';
import { TeeText } from '@/components/tee-text';
import { createStylesHook } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import type { PreviewError, PreviewPlayer } from '@/lib/calculation/paste-preview';
import type { Tee } from '@/lib/data/schemas/course';
import { getTeeLabel, joinParts } from '@/lib/text/labels';
import { formatIndex } from '@/lib/text/numbers';

type PreviewPlayerRowProps = {
  player: PreviewPlayer;
  tee: Tee | undefined;
  isIncluded: boolean;
  onToggle: () => void;
};

export function PreviewPlayerRow({ player, tee, isIncluded, onToggle }: PreviewPlayerRowProps): ReactElement {
  const styles = useStyles();
  const name = player.name || 'No name';
  const indexText = formatIndex(player.handicapIndex);
  const teeText = tee ? getTeeLabel(tee) : player.teeName && `${player.teeName} · which one?`;
  const color = isIncluded ? 'text' : 'textSubtle';

  return (
    <Touchable
      role="checkbox"
      aria-checked={isIncluded}
      aria-label={joinParts([name, indexText, teeText], ', ')}
      onPress={onToggle}
      style={styles.row}
    >
      <CheckIndicator isChecked={isIncluded} />
      <View style={styles.text}>
        <AppText variant="controlLabel" color={color} style={!isIncluded && styles.excludedText}>
          {name}
        </AppText>
        {teeText !== null && (
          <TeeText teeName={teeText} variant="secondaryText">
            {teeText}
          </TeeText>
        )}
      </View>
      <AppText variant="inputValue" color={color}>
        {indexText}
      </AppText>
    </Touchable>
  );
}

export function PreviewErrorRow({ error }: { error: PreviewError }): ReactElement {
  const styles = useStyles();

  return (
    <View accessible style={styles.row}>
      <Icon name="alert-circle-outline" color="error" size="large" />
      <View style={styles.text}>
        <AppText numberOfLines={1}>{error.lineText}</AppText>
        <AppText variant="secondaryText" color="error">
          Line {error.lineNumber}: {error.message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  text: { flex: 1 },
  excludedText: { textDecorationLine: 'line-through' },
}));
