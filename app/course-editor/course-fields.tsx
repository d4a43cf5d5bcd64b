import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Notice } from '@/components/notice';
import { OptionSelector, type Option } from '@/components/option-selector';
import { SPACING } from '@/constants/theme';
import type { CourseFormValues } from '@/lib/courses/course-form';
import type { HoleCount } from '@/lib/handicap';
import { joinParts } from '@/lib/text/labels';

import { FormTextField } from './form-text-field';

const HOLE_OPTIONS: Option<HoleCount>[] = [
  { value: 18, label: '18 holes' },
  { value: 9, label: '9 holes' },
];

export function CourseFields({ ratingsYear }: { ratingsYear: number | undefined }): ReactElement {
  const { value: holes, onChange: setHoles } = useController<CourseFormValues, 'holes'>({
    name: 'holes',
  }).field;

  return (
    <View style={styles.fields}>
      <Notice
        message={joinParts(
          [
            'Check ratings are current.',
            ratingsYear !== undefined && `These date from about ${ratingsYear}.`,
          ],
          ' ',
        )}
      />
      <FormTextField name="name" caption="Course name" aria-label="Course name" autoCapitalize="words" />
      <OptionSelector label="Holes" options={HOLE_OPTIONS} value={holes} onChange={setHoles} />
      {holes === 9 && (
        <AppText variant="secondaryText">Enter the 9-hole Course Rating, Slope and Par.</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
