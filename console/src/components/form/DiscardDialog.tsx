import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog, DialogBody, DialogFooter } from '@/components/ui/Dialog';

export function DiscardDialog({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Dialog
      role="alertdialog"
      size="small"
      title={t('form.discard.title')}
      description={t('form.discard.text')}
      onClose={onClose}
    >
      <DialogBody>{null}</DialogBody>
      <DialogFooter>
        <Button onClick={onClose}>{t('form.discard.cancel')}</Button>
        <Button variant="danger" onClick={onDiscard}>
          {t('form.discard.confirm')}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
