import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorCode, type ApiErrorCode } from '../../api/ApiError';
import { translateError, translateFieldError } from '../../i18n/errorMessages';

export interface Submission {
  submit: () => void;
  isSubmitting: boolean;
  /** The translated error that belongs to no field. */
  errorMessage: string | undefined;
}

/**
 * Validates `form` and runs `action`, one run at a time. A rejection keeps the input and is shown
 * beside the field that the server or `fieldsByErrorCode` names, or else as `errorMessage`.
 */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  action: (values: Values) => Promise<void>,
  fieldsByErrorCode: Partial<Record<ApiErrorCode, Path<Values>>> = {},
): Submission {
  const { t } = useTranslation();
  // The keyboard's return key can submit again before `isSubmitting` has rendered.
  const isRunningRef = useRef(false);

  function isFieldName(name: string): name is Path<Values> {
    return name in form.getValues();
  }

  function showError(error: unknown) {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {});
    for (const [name, code] of fieldErrors) {
      if (code && isFieldName(name)) {
        form.setError(name, { message: translateFieldError(t, code) }, { shouldFocus: true });
      }
    }
    if (fieldErrors.some(([name]) => isFieldName(name))) return;

    const name = fieldsByErrorCode[getErrorCode(error)] ?? 'root.server';
    form.setError(name, { message: translateError(t, error) }, { shouldFocus: true });
  }

  function submit() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void form
      .handleSubmit((values) => action(values).catch(showError))()
      .finally(() => {
        isRunningRef.current = false;
      });
  }

  const { isSubmitting, errors } = form.formState;
  return { submit, isSubmitting, errorMessage: errors.root?.server?.message };
}
