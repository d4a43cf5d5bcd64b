import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useAppStore } from '@/app/app-context';
import { EmptyState } from '@/components/empty-state';
import { LIST_PROPS, PinnedFooter, ScreenError, ScrollContent } from '@/components/screen';
import { ScreenTitle } from '@/components/screen-title';
import { SearchField } from '@/components/search-field';
import { SPACING } from '@/constants/theme';
import { createSearch } from '@/lib/parsing/names';

import { AddCourseButtons } from './add-course-buttons';
import { CourseRow } from './course-row';
import { useCourseActions } from './use-course-actions';

export function CoursesScreen(): ReactElement {
  const courses = useAppStore('courses', (state) => state.courses);
  const { confirmAndDeleteCourse, errorMessage } = useCourseActions();
  const [query, setQuery] = useState('');
  const searchCourses = useMemo(() => createSearch(courses, (course) => course.name), [courses]);

  if (courses.length === 0) {
    return (
      <ScrollContent>
        <ScreenTitle caption="Where you play" title="Courses" />
        <EmptyState
          icon="map-outline"
          title="No courses yet"
          message="Pick one from the list, or type in the ratings from its scorecard."
        >
          <AddCourseButtons />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <>
      <View style={styles.title}>
        <ScreenTitle caption={`${courses.length} saved`} title="Courses" />
      </View>
      <ScreenError message={errorMessage} />
      <SearchField label="Search your courses" query={query} onChange={setQuery} />
      <FlatList
        {...LIST_PROPS}
        keyboardDismissMode="on-drag"
        data={searchCourses(query)}
        // Keyed by index, so that a search reuses the swipeable rows, which are slow to mount.
        keyExtractor={(_, index) => String(index)}
        windowSize={2}
        renderItem={({ item }) => <CourseRow course={item} onDelete={confirmAndDeleteCourse} />}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No match"
            message={`None of your courses matches “${query.trim()}”.`}
          />
        }
        contentContainerStyle={styles.listContent}
      />
      <PinnedFooter>
        <AddCourseButtons isInline />
      </PinnedFooter>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.lg },
  listContent: { paddingBottom: SPACING.lg },
});
