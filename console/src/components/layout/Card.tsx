import { useId, type ReactNode } from 'react';

interface CardProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Card({ title, action, children }: CardProps) {
  const titleId = useId();
  return (
    <section aria-labelledby={titleId} className="card min-w-0 p-4">
      <div className="mb-2.5 flex h-7 items-center justify-between gap-3">
        <h2 id={titleId} className="text-card-title">
          {title}
        </h2>
        {action}
      </div>
      {children}
    </section>
  );
}
