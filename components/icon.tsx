import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { ICON_SIZES, type ColorName } from '@/constants/theme';

import { useThemeColors } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;
export type IconProps = { name: IconName; color?: ColorName; size?: keyof typeof ICON_SIZES };

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, color = 'primary', size = 'medium' }: IconProps): ReactElement {
  const colors = useThemeColors();
  return <Ionicons name={name} color={colors[color]} size={ICON_SIZES[size]} aria-hidden />;
}

export function Chevron(): ReactElement {
  return <Icon name="chevron-forward" color="textSubtle" size="small" />;
}

export function CheckIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      color={isChecked ? 'primary' : 'outline'}
      size="large"
    />
  );
}
