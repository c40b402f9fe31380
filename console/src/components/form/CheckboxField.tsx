import { useController, type FieldValues } from 'react-hook-form';
import { Checkbox } from '@/components/ui/Checkbox';
import type { FormFieldProps } from './fields';

export function CheckboxField<Input extends FieldValues, Output>({
  control,
  name,
  label,
}: FormFieldProps<Input, Output>) {
  const { field } = useController({ control, name });
  return (
    <label className="flex w-fit cursor-pointer items-center gap-2.5 py-1 font-medium">
      <Checkbox checked={field.value} onCheckedChange={(checked) => field.onChange(checked)} />
      {label}
    </label>
  );
}
