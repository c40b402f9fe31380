import { Eye, EyeOff } from 'lucide-react';
import { useState, type ComponentProps } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Select, type Option } from '@/components/ui/Select';
import { Field, type FieldLabelProps } from './Field';

export interface FormFieldProps<Input extends FieldValues, Output> extends FieldLabelProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

type InputProps = Omit<ComponentProps<'input'>, 'name' | 'value' | 'onChange' | 'className'>;

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  onValueChange,
  ...inputProps
}: FormFieldProps<Input, Output> & InputProps & { onValueChange?: (value: string) => void }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} isOptional={isOptional} errorCode={fieldState.error?.message}>
      {(controlProps) => (
        <input
          className="control read-only:bg-neutral-container"
          {...controlProps}
          {...inputProps}
          {...field}
          onChange={(event) => {
            field.onChange(event);
            onValueChange?.(event.target.value);
          }}
        />
      )}
    </Field>
  );
}

export function PasswordField<Input extends FieldValues, Output>({
  control,
  name,
  autoComplete,
  ...labelProps
}: FormFieldProps<Input, Output> & { autoComplete: 'current-password' | 'new-password' }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Field {...labelProps} errorCode={fieldState.error?.message}>
      {(controlProps) => (
        <div className="relative">
          <input
            type={isVisible ? 'text' : 'password'}
            autoComplete={autoComplete}
            spellCheck={false}
            className="control pr-11"
            {...controlProps}
            {...field}
          />
          <IconButton
            icon={isVisible ? EyeOff : Eye}
            label={t('form.showPassword')}
            aria-pressed={isVisible}
            onClick={() => setIsVisible(!isVisible)}
            className="absolute top-0 right-0 text-muted"
          />
        </div>
      )}
    </Field>
  );
}

export function TextAreaField<Input extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: FormFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelProps} errorCode={fieldState.error?.message}>
      {(controlProps) => (
        <textarea
          className="control block field-sizing-content min-h-24 py-2.5"
          {...controlProps}
          {...field}
        />
      )}
    </Field>
  );
}

export function SelectField<Input extends FieldValues, Output>({
  control,
  name,
  options,
  ...labelProps
}: FormFieldProps<Input, Output> & { options: Option[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelProps} errorCode={fieldState.error?.message}>
      {(controlProps) => <Select options={options} {...controlProps} {...field} />}
    </Field>
  );
}

export function ChoiceField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FormFieldProps<Input, Output> & { options: Option[] }) {
  const { field } = useController({ control, name });
  return (
    <div className="space-y-1.5">
      <p aria-hidden className="text-xs font-medium">
        {label}
      </p>
      <ChoiceChips label={label} options={options} value={field.value} onChange={field.onChange} />
      {hint && <p className="text-xs text-muted">{hint}</p>}
    </div>
  );
}
