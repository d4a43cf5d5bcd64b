import type { ReactElement } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/text-field';
import type { CourseFormValues } from '@/lib/courses/course-form';

type TextFieldPath = FieldPathByValue<CourseFormValues, string>;

export function FormTextField({
  name,
  ...fieldProps
}: TextFieldProps & { name: TextFieldPath }): ReactElement {
  const { field, fieldState } = useController<CourseFormValues, TextFieldPath>({ name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
