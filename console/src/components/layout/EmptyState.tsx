import type { ReactNode } from 'react';
import emptyStateImage from '@/assets/empty-state.webp';

interface EmptyStateProps {
  title: string;
  description: string;
  image?: string;
  action?: ReactNode;
}

export function EmptyState({
  title,
  description,
  image = emptyStateImage,
  action,
}: EmptyStateProps) {
  return (
    <div className="card flex flex-col items-center px-6 pt-8 pb-10 text-center">
      <img src={image} alt="" className="h-36" />
      <p className="mt-3 text-heading">{title}</p>
      <p className="mt-1.5 max-w-sm wrap-anywhere text-muted">{description}</p>
      {action && <div className="mt-5">{action}</div>}
    </div>
  );
}
