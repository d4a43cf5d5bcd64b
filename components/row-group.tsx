import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Card } from './card';
import { createStylesHook } from './theme';

/** A card with a rule between its children, under an optional caption. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children) as ReactElement[];

  return (
    <View style={styles.group}>
      {title && (
        <AppText variant="overline" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card>
        {rows.map((row, index) => (
          <View key={row.key} style={[styles.row, index > 0 && styles.dividedRow]}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { gap: SPACING.sm },
  title: { marginTop: SPACING.sm },
  row: { paddingHorizontal: SPACING.lg },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
