import { BookHeart, FileText } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteDocument, type DossierDocument } from '@/api/documents';
import { SelectItemCheckbox, SharedSwitch } from '@/components/care/sharing';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconTile } from '@/components/ui/IconTile';
import { Cell, Row } from '@/components/ui/Table';
import { formatClientName } from '@/formatting/care';
import { formatPracticeDate } from '@/formatting/dates';
import { formatFileSize } from '@/formatting/fileSize';
import type { Selection } from '@/hooks/useSelection';
import { useDossier } from '@/pages/dossier/dossierContext';
import { ItemMenu } from '@/pages/media/ItemMenu';
import { DocumentDialog } from './DocumentDialog';
import { DocumentPreviewDialog } from './DocumentPreviewDialog';
import { isPregnancyCard } from './documentRules';

interface DocumentRowProps {
  document: DossierDocument;
  selection: Selection;
  /** Called when the document becomes shared, or changes its kind while it is shared. */
  onShared: (document: DossierDocument) => void;
}

export function DocumentRow({ document, selection, onShared }: DocumentRowProps) {
  const { t } = useTranslation(['media', 'common']);
  const { dossier, dossierKey } = useDossier();
  const [openDialog, setOpenDialog] = useState<'preview' | 'edit' | 'delete'>();
  const closeDialog = () => setOpenDialog(undefined);
  const name = document.title;
  const cardLabel = t('documents.kinds.pregnancy_card');
  const isCard = isPregnancyCard(document);

  function handleSaved(savedDocument: DossierDocument): void {
    if (savedDocument.shared && savedDocument.kind !== document.kind) onShared(savedDocument);
  }

  return (
    <Row>
      <Cell>
        <SelectItemCheckbox selection={selection} id={document.id} name={name} />
      </Cell>
      <Cell>
        <div className="flex items-center gap-3">
          <IconTile icon={isCard ? BookHeart : FileText} tone={isCard ? 'accent' : 'primary'} />
          <div className="min-w-0">
            <button
              type="button"
              aria-label={t('preview', { name })}
              onClick={() => setOpenDialog('preview')}
              className="hit-area rounded-sm text-left font-semibold wrap-anywhere underline-offset-4 hover:underline"
            >
              {name}
            </button>
            <p className="text-xs text-muted">
              {isCard && name !== cardLabel && `${cardLabel} · `}
              {t('documents.pageCount', { count: document.pageCount })} ·{' '}
              {formatFileSize(document.bytes)}
            </p>
          </div>
        </div>
      </Cell>
      <Cell className="whitespace-nowrap">{formatPracticeDate(document.createdAt, 'medium')}</Cell>
      <Cell>
        <SharedSwitch
          dossierKey={dossierKey}
          idsField="documentIds"
          item={document}
          name={name}
          onShared={() => onShared(document)}
        />
      </Cell>
      <Cell>
        <ItemMenu name={name} onSelect={setOpenDialog} />
        {openDialog === 'preview' && (
          <DocumentPreviewDialog document={document} onClose={closeDialog} />
        )}
        {openDialog === 'edit' && (
          <DocumentDialog document={document} onSaved={handleSaved} onClose={closeDialog} />
        )}
        {openDialog === 'delete' && (
          <ConfirmDialog
            title={t('delete.title', { name })}
            description={t('delete.text', { client: formatClientName(dossier) })}
            confirmLabel={t('common:actions.delete')}
            onConfirm={() => deleteDocument(dossierKey, document.id)}
            onClose={closeDialog}
          />
        )}
      </Cell>
    </Row>
  );
}
