import { Toast } from '@base-ui/react/toast';
import { CircleAlert, CircleCheck, X } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { getButtonClasses } from './Button';
import { toastManager } from './toastManager';

function ToastList() {
  const { t } = useTranslation();
  const { toasts } = Toast.useToastManager();
  return toasts.map((toast) => (
    <Toast.Root
      key={toast.id}
      toast={toast}
      className="card flex animate-enter items-center gap-3 py-2 pr-2 pl-4 shadow-lg data-limited:hidden"
    >
      {toast.type === 'error' ? (
        <CircleAlert aria-hidden className="size-5 shrink-0 text-danger" />
      ) : (
        <CircleCheck aria-hidden className="size-5 shrink-0 text-success" />
      )}
      <Toast.Title render={<p />} className="min-w-0 flex-1 font-medium wrap-break-word" />
      <Toast.Action className={getButtonClasses({ size: 'small' })} />
      <Toast.Close
        aria-label={t('actions.close')}
        aria-hidden={false}
        className={getButtonClasses({ variant: 'ghost', size: 'icon' })}
      >
        <X aria-hidden className="size-4" />
      </Toast.Close>
    </Toast.Root>
  ));
}

export function Toaster() {
  const { t } = useTranslation();
  return (
    <Toast.Provider toastManager={toastManager}>
      <Toast.Viewport
        aria-label={t('navigation.notifications')}
        className="fixed right-6 bottom-6 z-20 flex w-104 max-w-[calc(100vw-3rem)] flex-col-reverse gap-2"
      >
        <ToastList />
      </Toast.Viewport>
    </Toast.Provider>
  );
}
