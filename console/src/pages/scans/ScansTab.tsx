import { useQuery } from '@tanstack/react-query';
import { Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getScanStudiesQuery, uploadScanImage, type ScanStudy } from '@/api/scans';
import { BulkSharingBar } from '@/components/care/sharing';
import { EmptyState } from '@/components/layout/EmptyState';
import { SectionHeader } from '@/components/layout/Headers';
import { QueryContent } from '@/components/layout/QueryContent';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { formatClientName, formatScanKind } from '@/formatting/care';
import { formatDate } from '@/formatting/dates';
import { useSelection } from '@/hooks/useSelection';
import { useDossier } from '@/pages/dossier/dossierContext';
import { DeletedItemsButton } from '@/pages/media/DeletedItemsButton';
import { FileDropZone } from '@/pages/media/FileDropZone';
import { UploadDialog } from '@/pages/media/UploadDialog';
import { createUploadQueue, type UploadQueue } from '@/pages/media/uploadQueue';
import { ScanStudyCard } from './ScanStudyCard';
import { ScanStudyDialog } from './ScanStudyDialog';

interface ScanStudyListProps {
  studies: ScanStudy[];
  onAddImages: (study: ScanStudy, files: File[]) => void;
}

function ScanStudyList({ studies, onAddImages }: ScanStudyListProps) {
  const { t } = useTranslation('media');
  const { dossier, dossierKey } = useDossier();
  const selection = useSelection(studies);
  const [pendingAddition, setPendingAddition] = useState<{ study: ScanStudy; files: File[] }>();
  const client = formatClientName(dossier);

  if (studies.length === 0) {
    return (
      <EmptyState
        illustration="empty-scans"
        title={t('scans.empty.title')}
        description={t('scans.empty.text')}
      />
    );
  }
  return (
    <>
      <div className="space-y-3">
        {studies.map((study) => (
          <ScanStudyCard
            key={study.id}
            study={study}
            selection={selection}
            onAddImages={(files) =>
              study.shared ? setPendingAddition({ study, files }) : onAddImages(study, files)
            }
          />
        ))}
      </div>
      <BulkSharingBar dossierKey={dossierKey} idsField="scanStudyIds" selection={selection} />
      {pendingAddition && (
        <ConfirmDialog
          variant="primary"
          title={t('scans.addToShared.title', { client })}
          description={t('scans.addToShared.text', { client })}
          confirmLabel={t('scans.addImages')}
          onConfirm={() =>
            Promise.resolve(onAddImages(pendingAddition.study, pendingAddition.files))
          }
          onClose={() => setPendingAddition(undefined)}
        />
      )}
    </>
  );
}

export function ScansTab() {
  const { t } = useTranslation('media');
  const { dossier, dossierKey } = useDossier();
  const studiesQuery = useQuery(getScanStudiesQuery(dossierKey));
  const [newStudyFiles, setNewStudyFiles] = useState<File[]>();
  const [upload, setUpload] = useState<{ study: ScanStudy; queue: UploadQueue }>();

  function startUpload(study: ScanStudy, files: File[]): void {
    const queue = createUploadQueue((request) => uploadScanImage(dossierKey, study.id, request));
    queue.addFiles(files);
    setUpload({ study, queue });
  }

  return (
    <>
      <SectionHeader
        title={t('scans.title')}
        actions={
          <Button variant="primary" icon={Plus} onClick={() => setNewStudyFiles([])}>
            {t('scans.create')}
          </Button>
        }
      />
      <div className="mb-3">
        <FileDropZone
          title={t('scans.dropTitle')}
          hint={t('upload.images.hint')}
          onFiles={setNewStudyFiles}
        />
      </div>
      <QueryContent query={studiesQuery}>
        {(studies) => <ScanStudyList studies={studies} onAddImages={startUpload} />}
      </QueryContent>
      <DeletedItemsButton />
      {newStudyFiles && (
        <ScanStudyDialog
          fileCount={newStudyFiles.length}
          onSaved={(study) => startUpload(study, newStudyFiles)}
          onClose={() => setNewStudyFiles(undefined)}
        />
      )}
      {upload && (
        <UploadDialog
          title={t('scans.uploadTitle', { client: formatClientName(dossier) })}
          description={`${formatScanKind(upload.study.kind)}, ${formatDate(upload.study.date, 'long')}. ${t(upload.study.shared ? 'upload.sharedNotice' : 'upload.unsharedNotice')}`}
          fileType="images"
          queue={upload.queue}
          onClose={() => setUpload(undefined)}
        />
      )}
    </>
  );
}
