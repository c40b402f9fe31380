import { getPracticeDate } from '@kiem/common/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DossierDocument } from '@/api/documents';
import { updateSharing } from '@/api/dossiers';
import { BulkSharingBar, SelectAllCheckbox } from '@/components/care/sharing';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { HeaderCell, Table } from '@/components/ui/Table';
import { formatClientName } from '@/formatting/care';
import { formatDate } from '@/formatting/dates';
import { useSelection } from '@/hooks/useSelection';
import { useDossier } from '@/pages/dossier/dossierContext';
import { DocumentRow } from './DocumentRow';
import { findReplacedCards } from './documentRules';

function ReplacedCardsDialog({
  cards,
  onClose,
}: {
  cards: DossierDocument[];
  onClose: () => void;
}) {
  const { t } = useTranslation(['media', 'common']);
  const { dossier, dossierKey } = useDossier();
  const count = cards.length;
  return (
    <ConfirmDialog
      variant="primary"
      title={t('documents.replaceCard.title', { count })}
      description={t('documents.replaceCard.text', { client: formatClientName(dossier) })}
      confirmLabel={t('common:sharing.unshare')}
      cancelLabel={t('documents.replaceCard.keep')}
      onConfirm={() =>
        updateSharing(dossierKey, { shared: false, documentIds: cards.map(({ id }) => id) })
      }
      onClose={onClose}
    >
      <ul className="space-y-1 rounded-field bg-neutral-container px-3.5 py-3 wrap-anywhere">
        {cards.map((card) => (
          <li key={card.id}>
            <span className="font-medium">{card.title}</span> ·{' '}
            {formatDate(getPracticeDate(card.createdAt), 'medium')}
          </li>
        ))}
      </ul>
    </ConfirmDialog>
  );
}

export function DocumentTable({ documents }: { documents: DossierDocument[] }) {
  const { t } = useTranslation(['media', 'common']);
  const { dossierKey } = useDossier();
  const selection = useSelection(documents);
  const [replacedCards, setReplacedCards] = useState<DossierDocument[]>([]);
  const handleShared = (ids: string[]) => setReplacedCards(findReplacedCards(documents, ids));

  return (
    <>
      <Table
        label={t('documents.title')}
        header={
          <>
            <HeaderCell className="w-0">
              <SelectAllCheckbox selection={selection} />
            </HeaderCell>
            <HeaderCell>{t('documents.form.title')}</HeaderCell>
            <HeaderCell>{t('documents.added')}</HeaderCell>
            <HeaderCell className="w-0">{t('common:sharing.column')}</HeaderCell>
            <HeaderCell className="w-0">
              <span className="sr-only">{t('common:actions.title')}</span>
            </HeaderCell>
          </>
        }
      >
        {documents.map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            selection={selection}
            onShared={handleShared}
          />
        ))}
      </Table>
      <BulkSharingBar
        dossierKey={dossierKey}
        idsField="documentIds"
        selection={selection}
        onShared={handleShared}
      />
      {replacedCards.length > 0 && (
        <ReplacedCardsDialog cards={replacedCards} onClose={() => setReplacedCards([])} />
      )}
    </>
  );
}
