import { getPracticeDate } from '@kiem/common/dates';
import { BookHeart, FileText, Pencil, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteDocument, type DossierDocument } from '@/api/documents';
import { SelectItemCheckbox, SharedSwitch } from '@/components/care/sharing';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconTile } from '@/components/ui/IconTile';
import { Menu, MenuItem, MenuSeparator } from '@/components/ui/Menu';
import { Cell, Row } from '@/components/ui/Table';
import { formatClientName } from '@/formatting/care';
import { formatDate } from '@/formatting/dates';
import { formatFileSize } from '@/formatting/fileSize';
import type { Selection } from '@/hooks/useSelection';
import { useDossier } from '@/pages/dossier/dossierContext';
import { DocumentDialog } from './DocumentDialog';
import { DocumentPreviewDialog } from './DocumentPreviewDialog';

interface DocumentRowProps {
  document: DossierDocument;
  selection: Selection;
  onShared: (ids: string[]) => void;
}

export function DocumentRow({ document, selection, onShared }: DocumentRowProps) {
  const { t } = useTranslation(['media', 'common']);
  const { dossier, dossierKey } = useDossier();
  const [openDialog, setOpenDialog] = useState<'preview' | 'edit' | 'delete'>();
  const closeDialog = () => setOpenDialog(undefined);
  const name = document.title;
  const isCard = document.kind === 'pregnancy_card';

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
              className="rounded-sm text-left font-semibold wrap-anywhere underline-offset-4 hover:underline"
            >
              {name}
            </button>
            <p className="text-xs text-muted">
              {isCard && `${t('documents.kinds.pregnancy_card')} · `}
              {t('documents.pageCount', { count: document.pageCount })} ·{' '}
              {formatFileSize(document.bytes)}
            </p>
          </div>
        </div>
      </Cell>
      <Cell className="whitespace-nowrap">
        {formatDate(getPracticeDate(document.createdAt), 'medium')}
      </Cell>
      <Cell>
        <SharedSwitch
          dossierKey={dossierKey}
          idsField="documentIds"
          item={document}
          name={name}
          onShared={onShared}
        />
      </Cell>
      <Cell>
        <Menu label={t('common:actions.for', { name })}>
          <MenuItem icon={Pencil} onClick={() => setOpenDialog('edit')}>
            {t('common:actions.edit')}
          </MenuItem>
          <MenuSeparator />
          <MenuItem icon={Trash2} isDestructive onClick={() => setOpenDialog('delete')}>
            {t('common:actions.delete')}
          </MenuItem>
        </Menu>
        {openDialog === 'preview' && (
          <DocumentPreviewDialog document={document} onClose={closeDialog} />
        )}
        {openDialog === 'edit' && <DocumentDialog document={document} onClose={closeDialog} />}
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
