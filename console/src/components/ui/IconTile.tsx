import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react';
import { TONE_CLASSES, type Tone } from './tones';

export function IconTile({ icon: Icon, tone }: { icon: LucideIcon; tone: Tone }) {
  return (
    <span
      className={clsx('grid size-10 shrink-0 place-items-center rounded-field', TONE_CLASSES[tone])}
    >
      <Icon aria-hidden className="size-5" strokeWidth={1.75} />
    </span>
  );
}
