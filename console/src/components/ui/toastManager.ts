import { Toast } from '@base-ui/react/toast';
import { t } from 'i18next';
import { translateError } from '@/api/errors';

const LONG_TIMEOUT_MS = 10_000;

export const toastManager = Toast.createToastManager();

export function showToast(title: string): void {
  toastManager.add({ title });
}

export function showUndoToast(title: string, onUndo: () => void): void {
  const toastId = toastManager.add({
    title,
    timeout: LONG_TIMEOUT_MS,
    actionProps: {
      children: t('actions.undo'),
      onClick: () => {
        toastManager.close(toastId);
        onUndo();
      },
    },
  });
}

export function showErrorToast(error: unknown): void {
  toastManager.add({ title: translateError(error), type: 'error', timeout: LONG_TIMEOUT_MS });
}
