import { useTranslation } from 'react-i18next';
import type { DossierDocument } from '@/api/documents';
import { updateSharing } from '@/api/dossiers';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { formatClientName } from '@/formatting/care';
import { formatPracticeDate } from '@/formatting/dates';
import { useDossier } from '@/pages/dossier/dossierContext';

export function ReplacedCardsDialog({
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
            {formatPracticeDate(card.createdAt, 'medium')}
          </li>
        ))}
      </ul>
    </ConfirmDialog>
  );
}
