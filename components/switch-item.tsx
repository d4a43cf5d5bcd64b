import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';

import { ListItem } from './list-item';
import { createStylesHook } from './theme';

type SwitchItemProps = { title: string; detail?: string; value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch, because the platform's own control is smaller than the minimum touch target. */
export function SwitchItem({ title, detail, value, onChange }: SwitchItemProps): ReactElement {
  const styles = useStyles();

  return (
    <ListItem
      role="switch"
      aria-checked={value}
      title={title}
      detail={detail}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.cardBackground },
}));
