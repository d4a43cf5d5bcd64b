import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { createStylesHook, useLayoutMetrics } from './theme';
import { Touchable } from './touchable';

const SELECTION_INSET = 3;

export type Option<T> = { value: T; label: string };

type OptionSelectorProps<T> = {
  label: string;
  options: Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
};

export function OptionSelector<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionSelectorProps<T>): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useLayoutMetrics();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !hasLargeText && styles.horizontalTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, !hasLargeText && styles.horizontalOption]}
          >
            <View style={[styles.selection, isSelected && styles.activeSelection]}>
              <AppText variant="compactLabel" color={isSelected ? 'onPrimary' : 'textSubtle'} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: RADIUS.input + SELECTION_INSET, backgroundColor: colors.insetBackground },
  horizontalTrack: { flexDirection: 'row' },
  option: { padding: SELECTION_INSET },
  horizontalOption: { flex: 1 },
  selection: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADIUS.input },
  activeSelection: { backgroundColor: colors.primary },
}));
