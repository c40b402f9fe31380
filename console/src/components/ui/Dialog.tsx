import { Dialog as BaseDialog } from '@base-ui/react/dialog';
import clsx from 'clsx';
import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';

const SIZE_CLASSES = { small: 'max-w-md', medium: 'max-w-xl', large: 'max-w-4xl' };

export interface DialogProps {
  title: string;
  description?: ReactNode;
  size?: keyof typeof SIZE_CLASSES;
  role?: 'dialog' | 'alertdialog';
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted, so each opening starts from the initial state. */
export function Dialog({
  title,
  description,
  size = 'medium',
  role = 'dialog',
  onClose,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  return (
    <BaseDialog.Root open disablePointerDismissal onOpenChange={onClose}>
      <BaseDialog.Portal>
        <BaseDialog.Backdrop forceRender className="fixed inset-0 bg-scrim" />
        <BaseDialog.Viewport className="fixed inset-0 flex items-center justify-center p-4">
          <BaseDialog.Popup
            role={role}
            className={clsx(
              'relative flex max-h-full w-full animate-enter flex-col overflow-hidden rounded-3xl border bg-surface shadow-xl outline-none',
              SIZE_CLASSES[size],
            )}
          >
            <div className="space-y-1.5 pt-6 pr-16 pb-3 pl-6 wrap-break-word">
              <BaseDialog.Title className="text-heading">{title}</BaseDialog.Title>
              {description && (
                <BaseDialog.Description className="text-muted">
                  {description}
                </BaseDialog.Description>
              )}
            </div>
            {children}
            {/* Last in the DOM, so that the initial focus goes to the first field. */}
            <IconButton
              icon={X}
              label={t('actions.close')}
              onClick={onClose}
              className="absolute top-4 right-3"
            />
          </BaseDialog.Popup>
        </BaseDialog.Viewport>
      </BaseDialog.Portal>
    </BaseDialog.Root>
  );
}

export function DialogBody({ children }: { children: ReactNode }) {
  return (
    <div className="min-h-0 space-y-4 overflow-y-auto px-6 pt-1 pb-5 empty:pb-1">{children}</div>
  );
}

export function DialogFooter({ children }: { children: ReactNode }) {
  return (
    <div className="flex flex-wrap justify-end gap-2 border-t bg-background px-6 py-4">
      {children}
    </div>
  );
}
