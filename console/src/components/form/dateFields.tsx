import { useController, type FieldValues } from 'react-hook-form';
import { isCalendarDate } from '@/formatting/dateInput';
import { formatDate } from '@/formatting/dates';
import { DateInput, TimeInput } from './dateInputs';
import { Field } from './Field';
import type { FormFieldProps } from './fields';

export function DateField<Input extends FieldValues, Output>({
  control,
  name,
  onValueChange,
  ...labelProps
}: FormFieldProps<Input, Output> & { onValueChange?: (value: string) => void }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      {...labelProps}
      preview={isCalendarDate(field.value) ? formatDate(field.value, 'medium') : undefined}
      errorCode={fieldState.error?.message}
    >
      {(controlProps) => (
        <DateInput
          {...controlProps}
          {...field}
          onChange={(value) => {
            field.onChange(value);
            onValueChange?.(value);
          }}
        />
      )}
    </Field>
  );
}

export function TimeField<Input extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: FormFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelProps} errorCode={fieldState.error?.message}>
      {(controlProps) => <TimeInput {...controlProps} {...field} />}
    </Field>
  );
}
