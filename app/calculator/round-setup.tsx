import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useAppStore, useDraftActions, useSelectedCourse } from '@/app/app-context';
import { OptionSelector } from '@/components/option-selector';
import { PickerField } from '@/components/picker-field';
import { RowGroup } from '@/components/row-group';
import { SPACING } from '@/constants/theme';
import { getTeesInUse, resolveTee } from '@/lib/calculation/tees';
import { MISSING_COURSE_MESSAGE, MISSING_TEE_MESSAGE } from '@/lib/calculation/validate-draft';
import type { Mode } from '@/lib/data/schemas/draft';
import { FORMAT_IDS, FORMATS, getAllowance } from '@/lib/handicap';
import { describeAllowance, describeTee, getTeeOptions, SCORING_LABELS } from '@/lib/text/labels';

import { ScoringTeeField } from './scoring-tee-field';

const FORMAT_OPTIONS = FORMAT_IDS.map((format) => ({ value: format, label: FORMATS[format].label }));

export function RoundSetup({ mode }: { mode: Mode }): ReactElement {
  const actions = useDraftActions();
  const course = useSelectedCourse();
  const courses = useAppStore('courses', (state) => state.courses);
  const allowances = useAppStore('settings', (state) => state.settings.allowances);
  const format = useAppStore('calculation', (state) => state.draft.format);
  const scoring = useAppStore('calculation', (state) => state.draft.scoring);
  const sharedTee = useAppStore('calculation', (state) => resolveTee(course, state.draft.sharedTeeId));

  const hasScoringTee = mode === 'mixed' && FORMATS[format].ball === 'shared';
  const scoringTees = useAppStore(
    'calculation',
    useShallow(({ draft }) => (course && hasScoringTee ? getTeesInUse({ ...draft, mode }, course) : [])),
  );
  const scoringOptions = FORMATS[format].scoring.map((value) => ({ value, label: SCORING_LABELS[value] }));

  return (
    <View style={styles.setup}>
      <RowGroup>
        <PickerField
          label="Course"
          placeholder={MISSING_COURSE_MESSAGE}
          options={courses.map(({ id, name, holes }) => ({
            value: id,
            label: holes === 9 ? `${name} · 9 holes` : name,
          }))}
          value={course?.id}
          valueText={course?.name}
          detail={course?.holes === 9 ? '9 holes' : undefined}
          onChange={actions.selectCourse}
        />
        {mode === 'single' && course && (
          <PickerField
            isTee
            label="Tee"
            placeholder={MISSING_TEE_MESSAGE}
            options={getTeeOptions(course.tees)}
            value={sharedTee?.id}
            valueText={sharedTee?.name}
            detail={sharedTee && describeTee(sharedTee)}
            onChange={(sharedTeeId) => actions.updateDraft({ sharedTeeId })}
          />
        )}
        <PickerField
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          valueText={FORMATS[format].label}
          detail={describeAllowance(format, getAllowance(format, allowances))}
          onChange={actions.selectFormat}
        />
        {scoringTees.length > 0 && <ScoringTeeField teesInUse={scoringTees} />}
      </RowGroup>
      {scoringOptions.length > 1 && (
        <OptionSelector
          label="Scoring"
          options={scoringOptions}
          value={scoring}
          onChange={actions.selectScoring}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  setup: { gap: SPACING.md },
});
