import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog, DialogBody, DialogFooter, type DialogProps } from '@/components/ui/Dialog';
import { DiscardDialog } from './DiscardDialog';
import { FormError } from './FormError';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import type { ApiForm } from './useApiForm';

interface FormDialogProps<Input extends FieldValues, Output> extends Omit<DialogProps, 'role'> {
  form: ApiForm<Input, Output>;
  submitLabel?: string;
}

/** Asks before dropping changed input. The form's `onSubmit` closes it after a successful save. */
export function FormDialog<Input extends FieldValues, Output>({
  form,
  submitLabel,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps<Input, Output>) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { isDirty, isSubmitting } = form.formState;
  const requestClose = () => (isDirty ? setIsConfirmingDiscard(true) : onClose());

  return (
    <Dialog onClose={requestClose} {...dialogProps}>
      <form noValidate autoComplete="off" onSubmit={form.submit} className="flex min-h-0 flex-col">
        <DialogBody>{children}</DialogBody>
        <div className="px-6 pb-4 empty:hidden">
          <FormError form={form} />
        </div>
        <DialogFooter>
          <Button onClick={requestClose}>{t('actions.cancel')}</Button>
          <Button type="submit" variant="primary" isBusy={isSubmitting}>
            {submitLabel ?? t('actions.save')}
          </Button>
        </DialogFooter>
      </form>
      {(isDirty || isSubmitting) && <UnsavedChangesGuard isSaving={isSubmitting} />}
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Dialog>
  );
}
