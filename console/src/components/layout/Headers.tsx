import type { ReactNode } from 'react';

interface PageHeaderProps {
  title: string;
  /** Replaces `title` in the browser's tab and history, which must not hold a client's name. */
  documentTitle?: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
}

export function PageHeader({ title, documentTitle = title, subtitle, actions }: PageHeaderProps) {
  return (
    <div className="mb-5 flex flex-wrap items-center justify-between gap-x-6 gap-y-3">
      <title>{`${documentTitle} · Kiem`}</title>
      <div className="min-w-0">
        <h1 className="text-title wrap-anywhere">{title}</h1>
        <div className="flex min-h-6 flex-wrap items-center gap-2 text-muted">{subtitle}</div>
      </div>
      {actions && <div className="flex flex-wrap items-center gap-2.5">{actions}</div>}
    </div>
  );
}

export function SectionHeader({ title, actions }: { title: string; actions?: ReactNode }) {
  return (
    <div className="mb-3 flex min-h-11 flex-wrap items-center justify-between gap-3">
      <h2 className="text-heading">{title}</h2>
      {actions && <div className="flex flex-wrap items-center gap-2.5">{actions}</div>}
    </div>
  );
}
