import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

import { AppText } from './app-text';

type ScreenTitleProps = { caption: string; title: string; accessory?: ReactNode };

/** The heading of a tab's first screen. */
export function ScreenTitle({ caption, title, accessory }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="overline">{caption}</AppText>
      <View style={styles.titleRow}>
        <AppText variant="screenTitle" role="heading">
          {title}
        </AppText>
        {accessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
});
