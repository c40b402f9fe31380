import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { DossierDocument } from '@/api/documents';
import { getMediaLinkQuery } from '@/api/media';
import { QueryContent } from '@/components/layout/QueryContent';
import { Dialog, DialogFooter } from '@/components/ui/Dialog';
import { formatClientName } from '@/formatting/care';
import { useDossier } from '@/pages/dossier/dossierContext';
import { DownloadButton } from '@/pages/media/DownloadButton';

interface DocumentPreviewDialogProps {
  document: DossierDocument;
  onClose: () => void;
}

export function DocumentPreviewDialog({ document, onClose }: DocumentPreviewDialogProps) {
  const { t } = useTranslation('media');
  const { dossier, dossierKey } = useDossier();
  const linkQuery = useQuery(getMediaLinkQuery(dossierKey.practiceId, document.storageKey));

  return (
    <Dialog
      size="large"
      title={document.title}
      description={`${formatClientName(dossier)} · ${t('documents.pageCount', { count: document.pageCount })}`}
      onClose={onClose}
    >
      {/* The footer is first in the DOM: with the initial focus in the frame, Escape would not close. */}
      <div className="flex min-h-0 flex-col-reverse">
        <DialogFooter>
          <DownloadButton mediaKey={document.storageKey} label={t('documents.download')} />
        </DialogFooter>
        <div className="grid h-[70dvh] min-h-0 items-center bg-neutral-container">
          <QueryContent
            query={linkQuery}
            skeleton={<div className="size-full animate-pulse bg-surface" />}
          >
            {({ url }) => (
              <iframe
                src={`${url}#navpanes=0&view=FitH`}
                title={document.title}
                className="size-full"
              />
            )}
          </QueryContent>
        </div>
      </div>
    </Dialog>
  );
}
