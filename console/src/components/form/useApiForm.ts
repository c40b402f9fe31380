import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type SubmitEvent } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod/mini';
import { getFieldErrors } from '@/api/errors';
import { refreshQueries } from '@/api/queryClient';

interface ApiFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodMiniType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /** The write. `createId` is the same for every attempt, which makes a create idempotent. */
  onSubmit: (values: Output, createId: string) => Promise<unknown>;
  /** For an edit: fetches the current values, `version` included, after a version conflict. */
  loadLatest?: () => Promise<Input>;
}

export interface ApiForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  submit: (event: SubmitEvent) => void;
  /** The last failure that no field shows. */
  submitError: unknown;
  resolveConflict: (options: { keepChanges: boolean }) => Promise<void>;
}

/** A form that submits once at a time, keeps its input on failure and shows the server's errors. */
export function useApiForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  loadLatest,
}: ApiFormOptions<Input, Output>): ApiForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    // The Content-Security-Policy forbids the eval that zod's compiled parsers use.
    resolver: zodResolver(schema, { jitless: true }),
    defaultValues,
  });
  const [createId] = useState(() => crypto.randomUUID());
  const [submitError, setSubmitError] = useState<unknown>(null);
  const isInFlight = useRef(false);

  // Reading dirtyFields subscribes to it, which reset's keepDirtyValues option requires.
  void form.formState.dirtyFields;

  function isFieldName(name: string): name is Path<Input> {
    return name in form.getValues();
  }

  function showError(error: unknown): void {
    let hasFieldError = false;
    for (const [name, message] of Object.entries(getFieldErrors(error))) {
      if (!isFieldName(name)) continue;
      form.setError(name, { message }, { shouldFocus: !hasFieldError });
      hasFieldError = true;
    }
    if (!hasFieldError) setSubmitError(error);
  }

  async function saveValues(values: Output): Promise<void> {
    setSubmitError(null);
    try {
      await onSubmit(values, createId);
    } catch (error) {
      showError(error);
    }
    // Also after a failure: the write may have succeeded with its response lost.
    void refreshQueries();
  }

  function submit(event: SubmitEvent): void {
    event.preventDefault();
    // React events bubble through portals to the form of an enclosing dialog.
    event.stopPropagation();
    if (isInFlight.current) return;
    isInFlight.current = true;
    void form
      .handleSubmit(saveValues)()
      .finally(() => (isInFlight.current = false));
  }

  async function resolveConflict({ keepChanges }: { keepChanges: boolean }): Promise<void> {
    if (!loadLatest) throw new Error('A form that sends a version needs the loadLatest option');
    try {
      form.reset(await loadLatest(), { keepDirtyValues: keepChanges });
      setSubmitError(null);
    } catch (error) {
      setSubmitError(error);
    }
  }

  return { ...form, submit, submitError, resolveConflict };
}
