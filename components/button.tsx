import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { RADIUS, SIZES, SPACING, type ColorName } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { createStylesHook, useThemeColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const LABEL_COLORS = {
  filled: 'onPrimary',
  outlined: 'primary',
  text: 'primary',
  destructive: 'error',
} satisfies Record<string, ColorName>;

type ButtonProps = TouchableProps & {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

export function Button({
  label,
  variant = 'filled',
  icon,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const isBoxed = variant === 'filled' || variant === 'outlined';
  const labelColor = disabled ? 'textSubtle' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isBoxed && styles.box,
        variant === 'filled' && styles.filled,
        isBoxed && disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && <Icon name={icon} color={labelColor} />}
      <AppText variant="controlLabel" color={labelColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  box: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: RADIUS.card,
  },
  filled: { backgroundColor: colors.primary },
  disabled: { backgroundColor: colors.insetBackground, borderColor: colors.divider },
  label: { flexShrink: 1 },
}));
