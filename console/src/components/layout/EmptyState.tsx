import type { ReactNode } from 'react';
import { Illustration, type IllustrationName } from './Illustration';

interface EmptyStateProps {
  title: string;
  description: string;
  illustration?: IllustrationName;
  action?: ReactNode;
}

export function EmptyState({
  title,
  description,
  illustration = 'empty-state',
  action,
}: EmptyStateProps) {
  return (
    <div className="card flex flex-col items-center px-6 pt-8 pb-10 text-center">
      <Illustration name={illustration} className="h-36" />
      <p className="mt-3 text-heading">{title}</p>
      <p className="mt-1.5 max-w-sm wrap-anywhere text-muted">{description}</p>
      {action && <div className="mt-5">{action}</div>}
    </div>
  );
}
