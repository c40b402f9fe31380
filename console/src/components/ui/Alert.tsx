import clsx from 'clsx';
import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { TONE_CLASSES } from './tones';

const ICONS = { primary: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface AlertProps {
  tone: keyof typeof ICONS;
  title?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Alert({ tone, title, actions, children }: AlertProps) {
  const Icon = ICONS[tone];
  return (
    <div
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      className={clsx('flex gap-2.5 rounded-field px-3.5 py-3', TONE_CLASSES[tone])}
    >
      <Icon aria-hidden className="mt-0.5 size-4 shrink-0" />
      <div className="min-w-0 flex-1 wrap-break-word">
        {title && <p className="font-semibold">{title}</p>}
        {children}
        {actions && <div className="mt-2.5 flex flex-wrap gap-2 text-foreground">{actions}</div>}
      </div>
    </div>
  );
}
