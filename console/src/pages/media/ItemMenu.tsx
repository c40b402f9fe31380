import { Pencil, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Menu, MenuItem, MenuSeparator } from '@/components/ui/Menu';

interface ItemMenuProps {
  name: string;
  onSelect: (action: 'edit' | 'delete') => void;
}

export function ItemMenu({ name, onSelect }: ItemMenuProps) {
  const { t } = useTranslation();
  return (
    <Menu label={t('actions.for', { name })}>
      <MenuItem icon={Pencil} onClick={() => onSelect('edit')}>
        {t('actions.edit')}
      </MenuItem>
      <MenuSeparator />
      <MenuItem icon={Trash2} isDestructive onClick={() => onSelect('delete')}>
        {t('actions.delete')}
      </MenuItem>
    </Menu>
  );
}
