import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppStore } from '@/app/app-context';
import { Button } from '@/components/button';
import { CheckedLabel } from '@/components/checked-label';
import { ListItem } from '@/components/list-item';
import { createStylesHook } from '@/components/theme';
import { RADIUS, SPACING } from '@/constants/theme';
import { isPresetInUse, PRESET_NAME, PRESET_SETTINGS } from '@/lib/data/schemas/settings';

export function PresetCard(): ReactElement {
  const styles = useStyles();
  const { settings, updateSettings } = useAppStore('settings', (state) => state);

  return (
    <View style={styles.card}>
      <ListItem
        title={PRESET_NAME}
        detail="With (CR − Par), CH not rounded, 9‑hole index rounded"
        trailing={
          isPresetInUse(settings) ? (
            <CheckedLabel label="In use" />
          ) : (
            <Button
              variant="text"
              label="Apply"
              aria-label={`Apply ${PRESET_NAME}`}
              onPress={() => updateSettings(PRESET_SETTINGS)}
            />
          )
        }
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryContainer,
  },
}));
