import type { Schema } from '@kiem/common/api';
import { useQuery } from '@tanstack/react-query';
import { FileText, Image, Images, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeletedItemsQuery, purgeDeletedItem } from '@/api/media';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryContent } from '@/components/layout/QueryContent';
import { ListSkeleton } from '@/components/layout/Skeleton';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Dialog, DialogBody } from '@/components/ui/Dialog';
import { IconTile } from '@/components/ui/IconTile';
import { formatClientName, formatScanKind } from '@/formatting/care';
import { formatDate, formatPracticeDate } from '@/formatting/dates';
import { useDossier } from '@/pages/dossier/dossierContext';
import { useMembership } from '@/session/contexts';

type DeletedItem = Schema<'DeletedItem'>;

const ICONS = { scan_study: Images, scan_image: Image, document: FileText };

function getItemName({ itemType, description, studyDate }: DeletedItem): string {
  const name = itemType === 'scan_study' ? formatScanKind(description) : description;
  return studyDate ? `${name}, ${formatDate(studyDate, 'medium')}` : name;
}

function DeletedItemRow({ item, onPurge }: { item: DeletedItem; onPurge: () => void }) {
  const { t } = useTranslation('media');
  return (
    <li className="flex items-center gap-3 py-2.5">
      <IconTile icon={ICONS[item.itemType]} tone="neutral" />
      <div className="min-w-0 flex-1">
        <p className="font-medium wrap-anywhere">{getItemName(item)}</p>
        <p className="text-xs text-muted">
          {t(`deleted.types.${item.itemType}`)} ·{' '}
          {t('deleted.date', { date: formatPracticeDate(item.deletedAt, 'medium') })}
        </p>
      </div>
      <Button size="small" className="text-danger" onClick={onPurge}>
        {t('deleted.purge.action')}
        <span className="sr-only">: {getItemName(item)}</span>
      </Button>
    </li>
  );
}

function DeletedItemsDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('media');
  const { dossier, dossierKey } = useDossier();
  const itemsQuery = useQuery(getDeletedItemsQuery(dossierKey));
  const [itemToPurge, setItemToPurge] = useState<DeletedItem>();

  return (
    <Dialog title={t('deleted.title')} description={t('deleted.intro')} onClose={onClose}>
      <DialogBody>
        <QueryContent query={itemsQuery} skeleton={<ListSkeleton rowCount={2} />}>
          {(items) =>
            items.length === 0 ? (
              <EmptyState title={t('deleted.empty.title')} description={t('deleted.empty.text')} />
            ) : (
              <ul className="divide-y">
                {items.map((item) => (
                  <DeletedItemRow key={item.id} item={item} onPurge={() => setItemToPurge(item)} />
                ))}
              </ul>
            )
          }
        </QueryContent>
      </DialogBody>
      {itemToPurge && (
        <ConfirmDialog
          title={t('deleted.purge.title', { name: getItemName(itemToPurge) })}
          description={t('deleted.purge.text', { client: formatClientName(dossier) })}
          confirmLabel={t('deleted.purge.action')}
          onConfirm={() => purgeDeletedItem(dossierKey, itemToPurge.id)}
          onClose={() => setItemToPurge(undefined)}
        />
      )}
    </Dialog>
  );
}

/** Renders nothing for midwives and assistants. */
export function DeletedItemsButton() {
  const { t } = useTranslation('media');
  const [isOpen, setIsOpen] = useState(false);
  if (useMembership().role !== 'admin') return null;
  return (
    <div className="mt-3">
      <Button
        variant="ghost"
        size="small"
        icon={Trash2}
        className="text-muted"
        onClick={() => setIsOpen(true)}
      >
        {t('deleted.title')}
      </Button>
      {isOpen && <DeletedItemsDialog onClose={() => setIsOpen(false)} />}
    </div>
  );
}
