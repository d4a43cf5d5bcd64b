import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon } from './icon';

/** A completed state, such as "Added" or "In use". */
export function CheckedLabel({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="checkmark" size="small" />
      <AppText variant="compactLabel" color="primary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
