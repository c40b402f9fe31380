import { Menu as BaseMenu } from '@base-ui/react/menu';
import clsx from 'clsx';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconButton } from './Button';

interface MenuProps {
  label: string;
  children: ReactNode;
}

export function Menu({ label, children }: MenuProps) {
  return (
    <BaseMenu.Root>
      <BaseMenu.Trigger render={<IconButton icon={Ellipsis} label={label} />} />
      {/* Inside the main landmark, where assistive technology expects the page's content. */}
      <BaseMenu.Portal container={document.getElementById('main')}>
        <BaseMenu.Positioner align="end" sideOffset={4} className="z-10">
          <BaseMenu.Popup className="card min-w-52 p-1.5 shadow-lg outline-none">
            {children}
          </BaseMenu.Popup>
        </BaseMenu.Positioner>
      </BaseMenu.Portal>
    </BaseMenu.Root>
  );
}

interface MenuItemProps {
  icon: LucideIcon;
  isDestructive?: boolean;
  onClick: () => void;
  children: ReactNode;
}

export function MenuItem({ icon: Icon, isDestructive, onClick, children }: MenuItemProps) {
  return (
    <BaseMenu.Item
      onClick={onClick}
      className={clsx(
        'flex h-11 cursor-pointer items-center gap-2.5 rounded-field px-3 -outline-offset-2 data-highlighted:bg-primary-container',
        isDestructive && 'text-danger',
      )}
    >
      <Icon aria-hidden className="size-4" />
      {children}
    </BaseMenu.Item>
  );
}

export function MenuSeparator() {
  return <BaseMenu.Separator className="mx-2 my-1.5 border-t" />;
}
