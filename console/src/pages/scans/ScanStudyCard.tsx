import clsx from 'clsx';
import { ImagePlus } from 'lucide-react';
import { useState } from 'react';
import { useDropzone } from 'react-dropzone';
import { useTranslation } from 'react-i18next';
import { deleteScanStudy, type ScanStudy } from '@/api/scans';
import { SelectItemCheckbox, SharedSwitch } from '@/components/care/sharing';
import { Badge } from '@/components/ui/Badge';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { formatClientName, formatGestationalAge, formatScanKind } from '@/formatting/care';
import { formatDate } from '@/formatting/dates';
import type { Selection } from '@/hooks/useSelection';
import { useDossier } from '@/pages/dossier/dossierContext';
import { ItemMenu } from '@/pages/media/ItemMenu';
import { ImagePreviewDialog } from './ImagePreviewDialog';
import { ScanImageView } from './ScanImageView';
import { ScanStudyDialog } from './ScanStudyDialog';

function ImageGrid({ study, onAdd }: { study: ScanStudy; onAdd: () => void }) {
  const { t } = useTranslation('media');
  const [previewImageId, setPreviewImageId] = useState<string>();
  return (
    <div className="grid grid-cols-[repeat(auto-fill,minmax(8rem,1fr))] gap-2.5">
      {study.images.map((image) => (
        <button
          key={image.id}
          type="button"
          aria-label={t('preview', { name: image.fileName })}
          onClick={() => setPreviewImageId(image.id)}
          className="aspect-4/3 overflow-hidden rounded-field transition hover:opacity-85"
        >
          <ScanImageView mediaKey={image.thumbnailKey} alt="" />
        </button>
      ))}
      <button
        type="button"
        onClick={onAdd}
        className="flex aspect-4/3 flex-col items-center justify-center gap-1.5 rounded-field bg-primary-container text-xs font-medium text-primary transition hover:ring-1"
      >
        <ImagePlus aria-hidden className="size-5" strokeWidth={1.75} />
        {t('scans.addImages')}
      </button>
      {previewImageId && (
        <ImagePreviewDialog
          study={study}
          imageId={previewImageId}
          onSelectImage={setPreviewImageId}
        />
      )}
    </div>
  );
}

function StudyMenu({ study, name }: { study: ScanStudy; name: string }) {
  const { t } = useTranslation(['media', 'common']);
  const { dossier, dossierKey } = useDossier();
  const [openDialog, setOpenDialog] = useState<'edit' | 'delete'>();
  const closeDialog = () => setOpenDialog(undefined);
  return (
    <>
      <ItemMenu name={name} onSelect={setOpenDialog} />
      {openDialog === 'edit' && <ScanStudyDialog study={study} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={t('delete.title', { name: formatScanKind(study.kind) })}
          description={t('delete.studyText', { client: formatClientName(dossier) })}
          confirmLabel={t('common:actions.delete')}
          onConfirm={() => deleteScanStudy(dossierKey, study.id)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

interface ScanStudyCardProps {
  study: ScanStudy;
  selection: Selection;
  /** `files` is empty when the user has yet to choose them. */
  onAddImages: (files: File[]) => void;
}

export function ScanStudyCard({ study, selection, onAddImages }: ScanStudyCardProps) {
  const { t } = useTranslation(['media', 'common']);
  const { dossier, dossierKey } = useDossier();
  const { getRootProps, isDragActive } = useDropzone({
    onDropAccepted: onAddImages,
    noClick: true,
    noKeyboard: true,
    noPaste: true,
  });
  const kind = formatScanKind(study.kind);
  const date = formatDate(study.date, 'long');
  const name = `${kind}, ${date}`;

  return (
    <div
      {...getRootProps({ role: 'group', 'aria-label': name })}
      data-drop-target
      className={clsx('card space-y-3 p-4', isDragActive && 'ring-2 ring-primary')}
    >
      <div className="flex items-center gap-3">
        <SelectItemCheckbox selection={selection} id={study.id} name={name} />
        <div className="min-w-0 flex-1">
          <div className="flex items-center gap-2">
            <h3 className="text-card-title wrap-anywhere">{kind}</h3>
            <Badge tone="accent">{formatGestationalAge(dossier.dueDate, study.date)}</Badge>
          </div>
          <p className="text-muted">
            {date} · {t('scans.imageCount', { count: study.images.length })}
          </p>
        </div>
        <span aria-hidden className="text-xs text-muted">
          {t(study.shared ? 'common:sharing.column' : 'notShared')}
        </span>
        <SharedSwitch dossierKey={dossierKey} idsField="scanStudyIds" item={study} name={name} />
        <StudyMenu study={study} name={name} />
      </div>
      {study.note && <p className="wrap-anywhere whitespace-pre-line">{study.note}</p>}
      <ImageGrid study={study} onAdd={() => onAddImages([])} />
    </div>
  );
}
