import clsx from 'clsx';
import { useTranslation } from 'react-i18next';

export function Skeleton({ className }: { className: string }) {
  return <div className={clsx('animate-pulse rounded-full bg-neutral-container', className)} />;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <div role="status" aria-label={t('states.loading')} className="card divide-y">
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className="flex h-16 items-center gap-3 px-4">
          <Skeleton className="size-9" />
          <div className="flex-1 space-y-2">
            <Skeleton className="h-3 w-2/5" />
            <Skeleton className="h-3 w-1/4" />
          </div>
          <Skeleton className="h-6 w-20" />
        </div>
      ))}
    </div>
  );
}
