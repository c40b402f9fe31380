import { useQuery } from '@tanstack/react-query';
import { BookHeart, Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDocumentsQuery, uploadDocument, type DocumentDetails } from '@/api/documents';
import { EmptyState } from '@/components/layout/EmptyState';
import { SectionHeader } from '@/components/layout/Headers';
import { QueryContent } from '@/components/layout/QueryContent';
import { Button } from '@/components/ui/Button';
import { formatClientName } from '@/formatting/care';
import { useDossier } from '@/pages/dossier/dossierContext';
import { DeletedItemsButton } from '@/pages/media/DeletedItemsButton';
import { FileDropZone } from '@/pages/media/FileDropZone';
import { UploadDialog } from '@/pages/media/UploadDialog';
import { createUploadQueue, type UploadQueue } from '@/pages/media/uploadQueue';
import { deriveDocumentDetails } from './documentRules';
import { DocumentTable } from './DocumentTable';

export function DocumentsTab() {
  const { t } = useTranslation(['media', 'common']);
  const { dossier, dossierKey } = useDossier();
  const documentsQuery = useQuery(getDocumentsQuery(dossierKey));
  const [upload, setUpload] = useState<{ title: string; queue: UploadQueue }>();
  const client = formatClientName(dossier);

  function startDocumentUpload(files: File[]): void {
    const queue = createUploadQueue((request) =>
      uploadDocument(dossierKey, deriveDocumentDetails(request.file.name), request),
    );
    queue.addFiles(files);
    setUpload({ title: t('documents.uploadTitle', { client }), queue });
  }

  function startCardUpload(): void {
    const details: DocumentDetails = {
      title: t('documents.kinds.pregnancy_card'),
      kind: 'pregnancy_card',
    };
    const queue = createUploadQueue((request) => uploadDocument(dossierKey, details, request));
    setUpload({ title: t('documents.cardUploadTitle', { client }), queue });
  }

  return (
    <>
      <SectionHeader
        title={t('documents.title')}
        actions={
          <>
            <Button icon={BookHeart} onClick={startCardUpload}>
              {t('documents.addCard')}
            </Button>
            <Button variant="primary" icon={Plus} onClick={() => startDocumentUpload([])}>
              {t('common:actions.add')}
            </Button>
          </>
        }
      />
      <div className="mb-3">
        <FileDropZone
          title={t('upload.pdfs.title')}
          hint={t('upload.pdfs.hint')}
          onFiles={startDocumentUpload}
        />
      </div>
      <QueryContent query={documentsQuery}>
        {(documents) =>
          documents.length === 0 ? (
            <EmptyState
              illustration="empty-documents"
              title={t('documents.empty.title')}
              description={t('documents.empty.text')}
            />
          ) : (
            <DocumentTable documents={documents} />
          )
        }
      </QueryContent>
      <DeletedItemsButton />
      {upload && (
        <UploadDialog
          {...upload}
          description={t('upload.unsharedNotice')}
          fileType="pdfs"
          onClose={() => setUpload(undefined)}
        />
      )}
    </>
  );
}
