import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { joinParts } from '@/lib/text/labels';

import { AppText } from './app-text';
import { Chevron } from './icon';
import { createStylesHook } from './theme';
import { Touchable, type TouchableProps } from './touchable';

export type ListItemProps = Omit<TouchableProps, 'style'> & {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the item has `onPress`. */
  trailing?: ReactNode;
  /** For an item that stands on the page rather than in a RowGroup. */
  hasDivider?: boolean;
};

export function ListItem({
  title,
  detail,
  leading,
  trailing,
  hasDivider,
  ...touchableProps
}: ListItemProps): ReactElement {
  const styles = useStyles();
  const style = [styles.item, hasDivider && styles.dividedItem];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="controlLabel">{title}</AppText>
        {detail !== undefined && <AppText variant="secondaryText">{detail}</AppText>}
      </View>
      {trailing === undefined && touchableProps.onPress ? <Chevron /> : trailing}
    </>
  );

  if (!touchableProps.onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable aria-label={joinParts([title, detail], ', ')} style={style} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingVertical: SPACING.sm,
  },
  dividedItem: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  text: { flex: 1 },
}));
