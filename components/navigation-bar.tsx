import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, SIZES, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

/** The header of a pushed screen. */
export function NavigationBar({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <View style={styles.start}>
        <IconButton
          label="Back"
          name="chevron-back"
          onPress={() => navigation.goBack()}
          style={styles.backButton}
        />
      </View>
      <AppText
        variant="controlLabel"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.grid}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.end}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  start: { flex: 1, minWidth: SIZES.touchTarget, alignItems: 'flex-start' },
  end: { flex: 1, minWidth: SIZES.touchTarget, alignItems: 'flex-end' },
  backButton: { marginLeft: -SPACING.lg },
  title: { flexShrink: 1 },
});
