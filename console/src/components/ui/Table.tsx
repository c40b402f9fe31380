import clsx from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface TableProps {
  label: string;
  /** The `HeaderCell` elements. */
  header: ReactNode;
  children: ReactNode;
}

/** A container: cells may use `@2xl:` variants to follow the table's own width. */
export function Table({ label, header, children }: TableProps) {
  return (
    <div className="card @container relative overflow-x-auto">
      <table aria-label={label} className="w-full text-left">
        <thead>
          <tr>{header}</tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}

export function Row({ className, ...props }: ComponentProps<'tr'>) {
  return <tr className={clsx('border-t', className)} {...props} />;
}

export function HeaderCell({ className, ...props }: ComponentProps<'th'>) {
  return (
    <th
      scope="col"
      className={clsx(
        'h-11 px-2.5 text-xs font-medium whitespace-nowrap text-muted first:pl-4 last:pr-4',
        className,
      )}
      {...props}
    />
  );
}

/** The header of the column with each row's menu. */
export function ActionsHeaderCell() {
  const { t } = useTranslation();
  return (
    <HeaderCell className="w-0">
      <span className="sr-only">{t('actions.title')}</span>
    </HeaderCell>
  );
}

export function Cell({ className, ...props }: ComponentProps<'td'>) {
  return <td className={clsx('h-16 px-2.5 py-2 first:pl-4 last:pr-4', className)} {...props} />;
}
