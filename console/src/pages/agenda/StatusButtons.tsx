import clsx from 'clsx';
import type { MouseEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaEntry } from '@/api/appointments';
import { STATUS_TONES } from '@/components/care/statusTones';
import { TONE_CLASSES } from '@/components/ui/tones';
import { formatClientName } from '@/formatting/care';
import { OUTCOMES, useStatusChange } from '@/pages/appointments/statusChange';

const UNPRESSED_CLASSES = {
  completed: 'text-success hover:bg-success-container',
  no_show: 'text-warning hover:bg-warning-container',
  cancelled: 'text-muted hover:bg-neutral-container',
};

/** One toggle for each outcome. The pressed one stays mounted, so it keeps the keyboard focus. */
export function StatusButtons({ entry: { appointment, dossier } }: { entry: AgendaEntry }) {
  const { t } = useTranslation(['common', 'appointments']);
  const name = formatClientName(dossier);
  const statusChange = useStatusChange(appointment, name);
  const isPlanned = appointment.status === 'planned';
  const outcomes = OUTCOMES.filter(({ status }) => isPlanned || status === appointment.status);

  function toggleStatus(event: MouseEvent, status: (typeof OUTCOMES)[number]['status']): void {
    // The second click of a double click would undo the first.
    if (event.detail > 1 || statusChange.isPending) return;
    statusChange.mutate(isPlanned ? status : 'planned');
  }

  return (
    <div role="group" aria-label={t('actions.for', { name })} className="flex shrink-0 gap-2">
      {outcomes.map(({ status, icon: Icon }) => (
        <button
          key={status}
          type="button"
          aria-pressed={!isPlanned}
          title={t(`appointments:markAs.${isPlanned ? status : 'planned'}`)}
          onClick={(event) => toggleStatus(event, status)}
          className={clsx(
            'hit-area flex h-9 items-center justify-center gap-1.5 rounded-full text-xs font-medium whitespace-nowrap transition active:scale-95',
            isPlanned
              ? ['w-9 border', UNPRESSED_CLASSES[status]]
              : ['px-3', TONE_CLASSES[STATUS_TONES[status]]],
          )}
        >
          <Icon aria-hidden className="size-4" />
          <span className={clsx(isPlanned && 'sr-only')}>{t(`appointmentStatuses.${status}`)}</span>
        </button>
      ))}
    </div>
  );
}
