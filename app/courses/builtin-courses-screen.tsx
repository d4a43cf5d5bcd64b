import { useRef, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { useAppContext, useAppStore } from '@/app/app-context';
import type { RootScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { CheckedLabel } from '@/components/checked-label';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { NavigationBar } from '@/components/navigation-bar';
import { FullScreen, LIST_PROPS, ScreenError } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { SPACING } from '@/constants/theme';
import {
  copyBuiltinCourse,
  getCounty,
  searchBuiltinCourses,
  type BuiltinCourse,
} from '@/lib/courses/builtin-courses';
import { describeCourseSize, joinParts } from '@/lib/text/labels';
import { formatTimestamp } from '@/lib/time';

import { useCourseActions } from './use-course-actions';

const NOT_LISTED_MESSAGE = 'Not listed? The ratings are on the club’s scorecard.';

export function BuiltinCoursesScreen({ navigation }: RootScreenProps<'BuiltinCourses'>): ReactElement {
  const { services } = useAppContext();
  const courses = useAppStore('courses', (state) => state.courses);
  const { saveCourse, errorMessage } = useCourseActions();
  const [query, setQuery] = useState('');
  const isCopyingRef = useRef(false);

  const sections = searchBuiltinCourses(query);
  const savedIdsByKey = new Map(courses.map((course) => [course.builtinKey, course.id]));

  async function copyAndOpenCourse(builtin: BuiltinCourse): Promise<void> {
    if (isCopyingRef.current) return;
    isCopyingRef.current = true;
    const course = copyBuiltinCourse(builtin, formatTimestamp(services.getCurrentTime()));
    const isSaved = await saveCourse(course);
    isCopyingRef.current = false;
    if (isSaved) navigation.navigate('CourseEditor', { courseId: course.id });
  }

  function renderCourse({ item: builtin }: { item: BuiltinCourse }): ReactElement {
    const courseId = savedIdsByKey.get(builtin.key);
    const detail = joinParts([getCounty(builtin), describeCourseSize(builtin)]);

    return (
      <ListItem
        hasDivider
        title={builtin.name}
        detail={detail}
        aria-label={joinParts([builtin.name, detail, courseId && 'already added'], ', ')}
        trailing={courseId ? <CheckedLabel label="Added" /> : <Icon name="add-circle-outline" size="large" />}
        onPress={() =>
          courseId ? navigation.navigate('CourseEditor', { courseId }) : copyAndOpenCourse(builtin)
        }
      />
    );
  }

  const addButton = (
    <Button
      variant="outlined"
      label="Add course"
      onPress={() => navigation.navigate('CourseEditor', { initialName: query.trim() })}
    />
  );

  return (
    <FullScreen>
      <NavigationBar title="Add from list" />
      <ScreenError message={errorMessage} />
      <SearchField label="Search by name or region" query={query} onChange={setQuery} />
      <SectionList
        {...LIST_PROPS}
        keyboardDismissMode="on-drag"
        initialNumToRender={14}
        stickySectionHeadersEnabled={false}
        sections={sections}
        renderItem={renderCourse}
        renderSectionHeader={({ section }) => (
          <AppText variant="overline" role="heading" style={styles.country}>
            {section.key}
          </AppText>
        )}
        ListFooterComponent={
          sections.length === 0 ? (
            <EmptyState icon="search-outline" title="No match" message={NOT_LISTED_MESSAGE}>
              {addButton}
            </EmptyState>
          ) : (
            <View style={styles.footer}>
              <AppText color="textSubtle" align="center">
                {NOT_LISTED_MESSAGE}
              </AppText>
              {addButton}
            </View>
          )
        }
      />
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  country: { marginTop: SPACING.xl },
  footer: { gap: SPACING.md, marginTop: SPACING.xl },
});
