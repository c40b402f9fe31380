import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DossierDocument } from '@/api/documents';
import { BulkSharingBar, SelectAllCheckbox } from '@/components/care/sharing';
import { ActionsHeaderCell, HeaderCell, Table } from '@/components/ui/Table';
import { useSelection } from '@/hooks/useSelection';
import { useDossier } from '@/pages/dossier/dossierContext';
import { DocumentRow } from './DocumentRow';
import { findReplacedCards } from './documentRules';
import { ReplacedCardsDialog } from './ReplacedCardsDialog';

export function DocumentTable({ documents }: { documents: DossierDocument[] }) {
  const { t } = useTranslation(['media', 'common']);
  const { dossierKey } = useDossier();
  const selection = useSelection(documents);
  const [replacedCards, setReplacedCards] = useState<DossierDocument[]>([]);
  const handleShared = (newlyShared: DossierDocument[]) =>
    setReplacedCards(findReplacedCards(documents, newlyShared));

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
            <ActionsHeaderCell />
          </>
        }
      >
        {documents.map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            selection={selection}
            onShared={(sharedDocument) => handleShared([sharedDocument])}
          />
        ))}
      </Table>
      <BulkSharingBar
        dossierKey={dossierKey}
        idsField="documentIds"
        selection={selection}
        onShared={(ids) => handleShared(documents.filter(({ id }) => ids.includes(id)))}
      />
      {replacedCards.length > 0 && (
        <ReplacedCardsDialog cards={replacedCards} onClose={() => setReplacedCards([])} />
      )}
    </>
  );
}
