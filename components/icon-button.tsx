import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconProps } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type IconButtonProps = TouchableProps & IconProps & { label: string };

export function IconButton({
  label,
  name,
  color,
  size = 'large',
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={name} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
