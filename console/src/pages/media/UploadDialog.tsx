import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshQueries } from '@/api/queryClient';
import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Dialog, DialogBody, DialogFooter } from '@/components/ui/Dialog';
import { FileDropZone } from './FileDropZone';
import { isInProgress, type UploadQueue } from './uploadQueue';
import { UploadRow } from './UploadRow';

interface UploadDialogProps {
  /** Names the client, so that a file for another dossier is noticed. */
  title: string;
  description: string;
  fileType: 'images' | 'pdfs';
  queue: UploadQueue;
  onClose: () => void;
}

export function UploadDialog({ fileType, queue, onClose, ...dialogProps }: UploadDialogProps) {
  const { t } = useTranslation('media');
  const uploads = useSyncExternalStore(queue.subscribe, queue.getUploads);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const isUploading = uploads.some(isInProgress);
  const doneCount = uploads.filter(({ state }) => state.status === 'done').length;

  function closeDialog(): void {
    queue.removeUploads(uploads);
    void refreshQueries();
    onClose();
  }

  const requestClose = () => (isUploading ? setIsConfirmingStop(true) : closeDialog());

  return (
    <Dialog onClose={requestClose} {...dialogProps}>
      <DialogBody>
        <FileDropZone
          title={t(`upload.${fileType}.title`)}
          hint={t(`upload.${fileType}.hint`)}
          onFiles={queue.addFiles}
        />
        {uploads.length > 0 && (
          <ul className="divide-y">
            {uploads.map((upload) => (
              <UploadRow key={upload.id} upload={upload} queue={queue} />
            ))}
          </ul>
        )}
      </DialogBody>
      <DialogFooter>
        <p role="status" className="mr-auto self-center text-muted">
          {uploads.length > 0 && t('upload.summary', { doneCount, totalCount: uploads.length })}
        </p>
        <Button variant={isUploading ? 'secondary' : 'primary'} onClick={requestClose}>
          {t(isUploading ? 'upload.stop.action' : 'upload.done')}
        </Button>
      </DialogFooter>
      {isUploading && <UnsavedChangesGuard onDiscard={closeDialog} />}
      {isConfirmingStop && (
        <ConfirmDialog
          title={t('upload.stop.title')}
          description={t('upload.stop.text')}
          confirmLabel={t('upload.stop.action')}
          onConfirm={() => Promise.resolve(closeDialog())}
          onClose={() => setIsConfirmingStop(false)}
        />
      )}
    </Dialog>
  );
}
