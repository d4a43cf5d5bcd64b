import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSelectedCourse } from '@/app/app-context';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { PickerTrigger } from '@/components/picker-trigger';
import { TeeMarker } from '@/components/tee-marker';
import { SPACING } from '@/constants/theme';
import { resolveTee } from '@/lib/calculation/tees';
import { MISSING_TEE_MESSAGE } from '@/lib/calculation/validate-draft';
import { CATEGORY_LABELS, getTeeOptions } from '@/lib/text/labels';

type PlayerTeePickerProps = { label: string; teeId: string | null; onChange: (teeId: string) => void };

export function PlayerTeePicker({ label, teeId, onChange }: PlayerTeePickerProps): ReactElement | null {
  const course = useSelectedCourse();
  if (!course) return null;
  const tee = resolveTee(course, teeId);

  return (
    <PickerTrigger
      label={label}
      placeholder={MISSING_TEE_MESSAGE}
      options={getTeeOptions(course.tees)}
      value={tee?.id}
      onChange={onChange}
      style={styles.trigger}
    >
      {tee && <TeeMarker teeName={tee.name} />}
      <View style={styles.text}>
        <AppText
          variant={tee ? 'secondaryText' : 'secondaryStrong'}
          color={tee ? 'text' : 'primary'}
          numberOfLines={1}
        >
          {tee?.name ?? MISSING_TEE_MESSAGE}
        </AppText>
        {tee && <AppText variant="secondaryText">{CATEGORY_LABELS[tee.category]}</AppText>}
      </View>
      <Icon name="chevron-down" size="small" />
    </PickerTrigger>
  );
}

const styles = StyleSheet.create({
  trigger: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1, marginLeft: 2 },
});
