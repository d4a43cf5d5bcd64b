import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '@/app/app-context';
import { AppText } from '@/components/app-text';
import { OptionSelector, type Option } from '@/components/option-selector';
import { RowGroup } from '@/components/row-group';
import { SwitchItem } from '@/components/switch-item';
import { SPACING } from '@/constants/theme';
import type { Settings } from '@/lib/handicap';

const FORMULA_OPTIONS: Option<Settings['chFormula']>[] = [
  { value: 'withCrPar', label: 'With (CR − Par)' },
  { value: 'withoutCrPar', label: 'Without' },
];

const FORMULA_TEXT = {
  withCrPar: 'Index × Slope ÷ 113 + (Course Rating − Par)',
  withoutCrPar: 'Index × Slope ÷ 113',
};

export function CourseHandicapSection(): ReactElement {
  const { settings, updateSettings } = useAppStore('settings', (state) => state);

  return (
    <RowGroup title="Course Handicap">
      <View style={styles.formula}>
        <OptionSelector
          label="Course Handicap formula"
          options={FORMULA_OPTIONS}
          value={settings.chFormula}
          onChange={(chFormula) => updateSettings({ chFormula })}
        />
        <AppText variant="secondaryText">{FORMULA_TEXT[settings.chFormula]}</AppText>
      </View>
      <SwitchItem
        title="Round before the allowance"
        detail="As when read from the club’s board"
        value={settings.roundCh}
        onChange={(roundCh) => updateSettings({ roundCh })}
      />
      <SwitchItem
        title="Round the 9-hole index"
        detail={`Half of 12.5 counts as ${settings.roundNineHalf ? '6.3' : '6.25'}`}
        value={settings.roundNineHalf}
        onChange={(roundNineHalf) => updateSettings({ roundNineHalf })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  formula: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
