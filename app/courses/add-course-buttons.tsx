import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '@/app/app-context';
import type { RootNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/button';
import { ErrorText } from '@/components/error-text';
import { useLayoutMetrics } from '@/components/theme';
import { MAX_COURSE_COUNT } from '@/constants/limits';
import { SPACING } from '@/constants/theme';

import { COURSE_LIMIT_MESSAGE } from './use-course-actions';

/** At the course limit, says so before the user types a course that could not be saved. */
export function AddCourseButtons({ isInline = false }: { isInline?: boolean }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { hasLargeText } = useLayoutMetrics();
  const isAtLimit = useAppStore('courses', (state) => state.courses.length >= MAX_COURSE_COUNT);
  const isRow = isInline && !hasLargeText;

  return (
    <View style={styles.buttons}>
      <ErrorText message={isAtLimit ? COURSE_LIMIT_MESSAGE : null} align="center" />
      <View style={[styles.buttons, isRow && styles.row]}>
        <Button
          label="Add from list"
          disabled={isAtLimit}
          onPress={() => navigation.navigate('BuiltinCourses')}
          style={isRow && styles.fill}
        />
        <Button
          variant="outlined"
          label="Add course"
          disabled={isAtLimit}
          onPress={() => navigation.navigate('CourseEditor', {})}
          style={isRow && styles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  row: { flexDirection: 'row-reverse' },
  fill: { flex: 1 },
});
