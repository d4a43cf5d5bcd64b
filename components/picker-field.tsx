import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { PickerTrigger, type PickerTriggerProps } from './picker-trigger';
import { TeeText } from './tee-text';
import { useLayoutMetrics } from './theme';

const LABEL_WIDTH = 72;

type PickerFieldProps<T extends string> = Omit<PickerTriggerProps<T>, 'children' | 'style'> & {
  valueText: string | undefined;
  detail?: string;
  /** Leads `valueText` with a tee marker. */
  isTee?: boolean;
};

/** A labelled row that shows its value and opens a picker. */
export function PickerField<T extends string>({
  valueText,
  detail,
  isTee,
  ...triggerProps
}: PickerFieldProps<T>): ReactElement {
  const { fontScale, hasLargeText } = useLayoutMetrics();

  return (
    <PickerTrigger style={styles.field} {...triggerProps}>
      <View style={[styles.fill, !hasLargeText && styles.inline]}>
        <AppText variant="overline" style={!hasLargeText && { width: LABEL_WIDTH * fontScale }}>
          {triggerProps.label}
        </AppText>
        <View style={!hasLargeText && styles.fill}>
          <TeeText
            teeName={isTee ? valueText : undefined}
            variant="controlLabel"
            color={valueText ? 'text' : 'primary'}
          >
            {valueText ?? triggerProps.placeholder}
          </TeeText>
          {detail !== undefined && <AppText variant="secondaryText">{detail}</AppText>}
        </View>
      </View>
      <Icon name="chevron-down" size="small" />
    </PickerTrigger>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.button,
    paddingVertical: SPACING.sm,
  },
  inline: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
