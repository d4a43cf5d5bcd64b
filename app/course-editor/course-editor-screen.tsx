import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';

import { useAppContext } from '@/app/app-context';
import { useCourseActions } from '@/app/courses/use-course-actions';
import type { RootScreenProps } from '@/app/navigation/routes';
import { useDiscardGuard } from '@/app/navigation/use-discard-guard';
import { Button } from '@/components/button';
import { NavigationBar } from '@/components/navigation-bar';
import { FullScreen, ScreenError } from '@/components/screen';
import { getRatingsYear } from '@/lib/courses/builtin-courses';
import {
  applyFormOutput,
  createBlankCourse,
  getFormValues,
  type CourseFormOutput,
} from '@/lib/courses/course-form';
import { hasWrongHoleCount } from '@/lib/courses/stroke-index-entries';
import { playLightHaptic } from '@/lib/haptics';
import { formatTimestamp } from '@/lib/time';

import { CourseFields } from './course-fields';
import { resolveCourseForm } from './resolve-course-form';
import { TeeList } from './tee-list';

export function CourseEditorScreen({ route, navigation }: RootScreenProps<'CourseEditor'>): ReactElement {
  const { courseId, initialName = '' } = route.params;
  const { services, stores } = useAppContext();
  const { saveCourse, confirmAndDeleteCourse, errorMessage } = useCourseActions();
  const [course] = useState(
    () =>
      stores.courses.getState().courses.find(({ id }) => id === courseId) ??
      createBlankCourse(initialName, formatTimestamp(services.getCurrentTime())),
  );
  const [defaultValues] = useState(() => getFormValues(course));
  const isNew = course.id !== courseId;

  const form = useForm({ defaultValues, resolver: resolveCourseForm, mode: 'onTouched' });
  const { isDirty } = useFormState({ control: form.control });
  const disableDiscardGuard = useDiscardGuard(isDirty, 'Your changes to this course haven’t been saved.');

  function closeEditor(): void {
    disableDiscardGuard();
    navigation.popToTop();
  }

  async function confirmDroppedStrokeIndexes(): Promise<boolean> {
    const { tees, holes } = form.getValues();
    if (!tees.some((tee) => hasWrongHoleCount(tee.strokeIndexes, holes))) return true;
    return services.requestConfirmation({
      title: 'Remove stroke indexes?',
      message: `Some stroke indexes don’t fit ${holes} holes, so saving will remove them.`,
      confirmLabel: 'Remove and save',
    });
  }

  async function saveForm(output: CourseFormOutput): Promise<void> {
    if (!(await confirmDroppedStrokeIndexes())) return;
    const isSaved = await saveCourse(
      applyFormOutput(course, output, formatTimestamp(services.getCurrentTime())),
    );
    if (isSaved && navigation.isFocused()) closeEditor();
  }

  async function deleteCourse(): Promise<void> {
    if (await confirmAndDeleteCourse(course)) closeEditor();
  }

  return (
    <FullScreen>
      <NavigationBar
        title={isNew ? 'New course' : 'Edit course'}
        action={
          <Button
            variant="text"
            label="Save"
            onPress={() => form.handleSubmit(saveForm, playLightHaptic)()}
          />
        }
      />
      <ScreenError message={errorMessage} />
      <FormProvider {...form}>
        <TeeList
          header={<CourseFields ratingsYear={getRatingsYear(course)} />}
          footer={
            !isNew && (
              <Button
                variant="destructive"
                icon="trash-outline"
                label="Delete course"
                onPress={deleteCourse}
              />
            )
          }
        />
      </FormProvider>
    </FullScreen>
  );
}
