import clsx from 'clsx';
import { TONE_CLASSES } from './tones';

const AVATAR_CLASSES = [TONE_CLASSES.primary, TONE_CLASSES.accent, TONE_CLASSES.success];

export function Avatar({ name }: { name: string }) {
  const [initial] = name.toUpperCase();
  return (
    <span
      aria-hidden
      className={clsx(
        'grid size-9 shrink-0 place-items-center rounded-full font-semibold',
        AVATAR_CLASSES[name.length % AVATAR_CLASSES.length],
      )}
    >
      {initial}
    </span>
  );
}
