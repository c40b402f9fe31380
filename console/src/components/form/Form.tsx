import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { FormError } from './FormError';
import type { ApiForm } from './useApiForm';

interface FormProps<Input extends FieldValues, Output> {
  form: ApiForm<Input, Output>;
  submitLabel: string;
  submitSize?: ButtonProps['size'];
  isSubmitDisabled?: boolean;
  children: ReactNode;
}

/** A form on a page. Render `UnsavedChangesGuard` beside it when its input is worth keeping. */
export function Form<Input extends FieldValues, Output>({
  form,
  submitLabel,
  submitSize,
  isSubmitDisabled,
  children,
}: FormProps<Input, Output>) {
  return (
    <form noValidate onSubmit={form.submit} className="space-y-4">
      {children}
      <FormError form={form} />
      <Button
        type="submit"
        variant="primary"
        isBusy={form.formState.isSubmitting}
        size={submitSize}
        disabled={isSubmitDisabled}
      >
        {submitLabel}
      </Button>
    </form>
  );
}
