import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { RootNavigation } from '@/app/navigation/routes';
import { AppText } from '@/components/app-text';
import { Chevron } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { TeeMarker } from '@/components/tee-marker';
import { createStylesHook, useLayoutMetrics } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import type { Course } from '@/lib/data/schemas/course';
import { describeCourseSize } from '@/lib/text/labels';

const MARKERS_PER_LINE = 6;
const MARKER_GAP = 3;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete course' }];

type CourseRowProps = { course: Course; onDelete: (course: Course) => Promise<boolean> };

export const CourseRow = memo(function CourseRow({ course, onDelete }: CourseRowProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useLayoutMetrics();
  const navigation = useNavigation<RootNavigation>();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedCourseId, setSwipedCourseId] = useState<string | null>(null);

  // The list reuses this row for another course after a search or a deletion.
  useEffect(() => {
    if (swipedCourseId !== null && swipedCourseId !== course.id) swipeableRef.current?.close();
  }, [swipedCourseId, course.id]);

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete(course);
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwipedCourseId(course.id)}
      onSwipeableClose={() => setSwipedCourseId(null)}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <Touchable aria-label={`Delete ${course.name}`} onPress={handleDelete} style={styles.deleteButton}>
          <AppText variant="controlLabel" color="onPrimary">
            Delete
          </AppText>
        </Touchable>
      )}
    >
      <ListItem
        hasDivider
        disabled={swipedCourseId === course.id}
        title={course.name}
        detail={describeCourseSize(course)}
        onPress={() => navigation.navigate('CourseEditor', { courseId: course.id })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete(course)}
        trailing={
          <>
            {!hasLargeText && (
              <View style={styles.markers}>
                {course.tees.map((tee, index) => (
                  <TeeMarker key={index} teeName={tee.name} />
                ))}
              </View>
            )}
            <Chevron />
          </>
        }
      />
    </ReanimatedSwipeable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: SPACING.lg, backgroundColor: colors.pageBackground },
  markers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: MARKER_GAP,
    maxWidth: MARKERS_PER_LINE * (SIZES.teeMarker + MARKER_GAP),
  },
  deleteButton: { justifyContent: 'center', paddingHorizontal: SPACING.lg, backgroundColor: colors.error },
}));
