import { Eye, EyeOff, X } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { updateSharing } from '@/api/dossiers';
import type { DossierKey } from '@/api/paths';
import { useAction } from '@/api/useAction';
import { Button, IconButton } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Switch } from '@/components/ui/Switch';
import { showToast } from '@/components/ui/toastManager';
import type { Selection } from '@/hooks/useSelection';

interface SharingTarget {
  dossierKey: DossierKey;
  idsField: 'appointmentIds' | 'scanStudyIds' | 'documentIds';
  onShared?: (ids: string[]) => void;
}

interface SharedSwitchProps extends SharingTarget {
  item: { id: string; shared: boolean };
  name: string;
}

export function SharedSwitch({ dossierKey, idsField, item, name, onShared }: SharedSwitchProps) {
  const { t } = useTranslation();
  const sharing = useAction(
    (shared: boolean) => updateSharing(dossierKey, { shared, [idsField]: [item.id] }),
    (_, shared) => {
      if (shared) onShared?.([item.id]);
    },
  );
  return (
    <Switch
      aria-label={t('sharing.switch', { name })}
      checked={sharing.isPending ? sharing.variables : item.shared}
      readOnly={sharing.isPending}
      onCheckedChange={(shared) => sharing.mutate(shared)}
    />
  );
}

interface SelectItemCheckboxProps {
  selection: Selection;
  id: string;
  name: string;
}

export function SelectItemCheckbox({ selection, id, name }: SelectItemCheckboxProps) {
  const { t } = useTranslation();
  return (
    <Checkbox
      aria-label={t('sharing.select', { name })}
      checked={selection.selectedIds.includes(id)}
      onCheckedChange={(checked) => selection.setSelected(id, checked)}
    />
  );
}

export function SelectAllCheckbox({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  return (
    <label className="flex">
      <Checkbox
        checked={selection.isAllSelected}
        indeterminate={selection.selectedIds.length > 0 && !selection.isAllSelected}
        onCheckedChange={selection.setAllSelected}
      />
      <span className="sr-only">{t('sharing.selectAll')}</span>
    </label>
  );
}

/** Render after the list: it sticks to the bottom of the viewport while items are selected. */
export function BulkSharingBar({
  dossierKey,
  idsField,
  selection,
  onShared,
}: SharingTarget & { selection: Selection }) {
  const { t } = useTranslation();
  const count = selection.selectedIds.length;
  const sharing = useAction(
    (shared: boolean) => updateSharing(dossierKey, { shared, [idsField]: selection.selectedIds }),
    (_, shared) => {
      showToast(t(shared ? 'sharing.shared' : 'sharing.unshared', { count }));
      if (shared) onShared?.(selection.selectedIds);
      selection.setAllSelected(false);
    },
  );

  if (count === 0) return null;
  return (
    <div className="sticky bottom-4 mx-auto mt-3 flex w-fit animate-enter items-center gap-2 rounded-full border bg-surface py-1.5 pr-1.5 pl-5 shadow-lg">
      <p role="status" className="mr-2 font-medium">
        {t('sharing.selected', { count })}
      </p>
      <Button
        variant="primary"
        icon={Eye}
        disabled={sharing.isPending}
        onClick={() => sharing.mutate(true)}
      >
        {t('sharing.share')}
      </Button>
      <Button icon={EyeOff} disabled={sharing.isPending} onClick={() => sharing.mutate(false)}>
        {t('sharing.unshare')}
      </Button>
      <IconButton
        icon={X}
        label={t('sharing.clear')}
        onClick={() => selection.setAllSelected(false)}
      />
    </div>
  );
}
