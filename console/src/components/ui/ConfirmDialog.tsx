import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '@/api/errors';
import { refreshQueries } from '@/api/queryClient';
import { Alert } from './Alert';
import { Button } from './Button';
import { Dialog, DialogBody, DialogFooter } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  /** Names the consequence. */
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  /** The write. The dialog closes when it succeeds, and shows the error when it fails. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const confirmation = useMutation({
    mutationFn: onConfirm,
    onSuccess: dialogProps.onClose,
    onSettled: () => void refreshQueries(),
  });

  return (
    <Dialog role="alertdialog" size="small" {...dialogProps}>
      <DialogBody>
        {children}
        {confirmation.isError && <Alert tone="danger">{translateError(confirmation.error)}</Alert>}
      </DialogBody>
      <DialogFooter>
        <Button onClick={dialogProps.onClose}>{cancelLabel ?? t('actions.cancel')}</Button>
        <Button
          variant={variant}
          isBusy={confirmation.isPending}
          onClick={() => confirmation.mutate()}
        >
          {confirmLabel}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
