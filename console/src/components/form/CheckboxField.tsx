import { useController, type FieldValues } from 'react-hook-form';
import { LabeledCheckbox } from '@/components/ui/Checkbox';
import type { FormFieldProps } from './fields';

export function CheckboxField<Input extends FieldValues, Output>({
  control,
  name,
  label,
}: FormFieldProps<Input, Output>) {
  const { field } = useController({ control, name });
  return (
    <LabeledCheckbox
      label={label}
      checked={field.value}
      onCheckedChange={(checked) => field.onChange(checked)}
    />
  );
}
