import { ChevronLeft, ChevronRight, Trash2 } from 'lucide-react';
import { useState, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteScanImage, type ScanStudy } from '@/api/scans';
import { Button, IconButton } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Dialog, DialogFooter } from '@/components/ui/Dialog';
import { formatClientName, formatScanKind } from '@/formatting/care';
import { formatDate } from '@/formatting/dates';
import { useDossier } from '@/pages/dossier/dossierContext';
import { DownloadButton } from '@/pages/media/DownloadButton';
import { ScanImageView } from './ScanImageView';

interface ImagePreviewDialogProps {
  study: ScanStudy;
  imageId: string;
  onSelectImage: (imageId: string | undefined) => void;
}

export function ImagePreviewDialog({ study, imageId, onSelectImage }: ImagePreviewDialogProps) {
  const { t } = useTranslation(['media', 'common']);
  const { dossier, dossierKey } = useDossier();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const index = study.images.findIndex(({ id }) => id === imageId);
  const image = study.images[index];
  if (!image) return null;

  const total = study.images.length;
  const selectByOffset = (offset: number) =>
    onSelectImage(study.images.at((index + offset) % total)?.id);

  function handleKeyDown({ key }: KeyboardEvent): void {
    if (key === 'ArrowLeft') selectByOffset(-1);
    if (key === 'ArrowRight') selectByOffset(1);
  }

  async function deleteImage(): Promise<void> {
    await deleteScanImage(dossierKey, study.id, imageId);
    onSelectImage(undefined);
  }

  return (
    <Dialog
      size="large"
      title={formatScanKind(study.kind)}
      description={[formatClientName(dossier), formatDate(study.date, 'long'), image.fileName].join(
        ' · ',
      )}
      onClose={() => onSelectImage(undefined)}
    >
      <div className="h-[60dvh] min-h-0">
        <ScanImageView key={image.id} mediaKey={image.storageKey} alt={image.fileName} />
      </div>
      <DialogFooter>
        <div className="mr-auto flex items-center gap-3" onKeyDown={handleKeyDown}>
          <IconButton
            variant="secondary"
            icon={ChevronLeft}
            label={t('scans.previous')}
            onClick={() => selectByOffset(-1)}
          />
          <p role="status" className="font-medium tabular-nums">
            {t('scans.position', { number: index + 1, total })}
          </p>
          <IconButton
            variant="secondary"
            icon={ChevronRight}
            label={t('scans.next')}
            onClick={() => selectByOffset(1)}
          />
        </div>
        <Button icon={Trash2} className="text-danger" onClick={() => setIsConfirmingDelete(true)}>
          {t('common:actions.delete')}
        </Button>
        <DownloadButton mediaKey={image.originalKey} label={t('scans.downloadOriginal')} />
      </DialogFooter>
      {isConfirmingDelete && (
        <ConfirmDialog
          title={t('delete.title', { name: image.fileName })}
          description={t('delete.text', { client: formatClientName(dossier) })}
          confirmLabel={t('common:actions.delete')}
          onConfirm={deleteImage}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Dialog>
  );
}
