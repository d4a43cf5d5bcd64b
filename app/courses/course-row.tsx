import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { RootNavigation } from '@/app/navigation/routes';
import { AppText } from '@/components/app-text';
import { Chevron } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { TeeMarker } from '@/components/tee-marker';
import { createStylesHook } from '@/components/theme';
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
  const navigation = useNavigation<RootNavigation>();
  const [isSwiped, setIsSwiped] = useState(false);

  async function deleteOrClose(swipeable: SwipeableMethods): Promise<void> {
    const isDeleted = await onDelete(course);
    if (!isDeleted) swipeable.close();
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      childrenContainerStyle={styles.row}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-label={`Delete ${course.name}`}
          onPress={() => deleteOrClose(swipeable)}
          style={styles.deleteButton}
        >
          <AppText variant="controlLabel" color="onPrimary">
            Delete
          </AppText>
        </Touchable>
      )}
    >
      <ListItem
        hasDivider
        disabled={isSwiped}
        title={course.name}
        detail={describeCourseSize(course)}
        onPress={() => navigation.navigate('CourseEditor', { courseId: course.id })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete(course)}
        trailing={
          <>
            <View style={styles.markers}>
              {course.tees.map((tee) => (
                <TeeMarker key={tee.id} teeName={tee.name} />
              ))}
            </View>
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
