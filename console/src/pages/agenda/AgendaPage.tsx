import { getPracticeDate } from '@kiem/common/dates';
import { useQuery } from '@tanstack/react-query';
import { Plus } from 'lucide-react';
import { Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAgendaQuery, type AgendaEntry } from '@/api/appointments';
import { EmptyState } from '@/components/layout/EmptyState';
import { PageHeader } from '@/components/layout/Headers';
import { QueryContent } from '@/components/layout/QueryContent';
import { Button } from '@/components/ui/Button';
import { formatDate } from '@/formatting/dates';
import { createLazyComponent } from '@/createLazyComponent';
import { useMembership } from '@/session/contexts';
import { AgendaDay } from './AgendaDay';
import type { AgendaDialogTarget } from './AgendaDialog';
import { AgendaToolbar } from './AgendaToolbar';
import { AttentionPanel } from './AttentionPanel';
import { AGENDA_REFRESH_INTERVAL_MS } from './refreshInterval';
import { useAgendaRange } from './useAgendaRange';

const AgendaDialog = createLazyComponent(async () => (await import('./AgendaDialog')).AgendaDialog);

export function AgendaPage() {
  const { t } = useTranslation('agenda');
  const { practiceId } = useMembership();
  const range = useAgendaRange();
  const agendaQuery = useQuery({
    ...getAgendaQuery(practiceId, range.from, range.to),
    refetchInterval: AGENDA_REFRESH_INTERVAL_MS,
  });
  const [dialogTarget, setDialogTarget] = useState<AgendaDialogTarget>();
  const lastDay = formatDate(range.to, 'long');

  function renderEntries(entries: AgendaEntry[]) {
    if (entries.length === 0) {
      return (
        <EmptyState
          title={t(`empty.${range.view}`)}
          description={t('empty.text')}
          action={<Button onClick={range.showNext}>{t(`empty.next.${range.view}`)}</Button>}
        />
      );
    }
    const entriesByDate = Object.groupBy(entries, (entry) =>
      getPracticeDate(entry.appointment.startsAt),
    );
    return range.days.map((date) => (
      <AgendaDay
        key={date}
        date={date}
        entries={entriesByDate[date] ?? []}
        onAdd={() => setDialogTarget(date)}
        onEdit={setDialogTarget}
      />
    ));
  }

  return (
    <>
      <PageHeader
        title={t('title')}
        subtitle={
          <p role="status" className="first-letter:uppercase">
            {range.view === 'day'
              ? formatDate(range.date, 'full')
              : `${formatDate(range.from, 'dayMonth')} – ${lastDay}`}
          </p>
        }
        actions={
          <Button variant="primary" icon={Plus} onClick={() => setDialogTarget(range.date)}>
            {t('newAppointment')}
          </Button>
        }
      />
      <div className="grid items-start gap-5 xl:grid-cols-[minmax(0,1fr)_20rem]">
        <div className="min-w-0 space-y-3">
          <AgendaToolbar range={range} />
          <QueryContent query={agendaQuery}>{renderEntries}</QueryContent>
        </div>
        <AttentionPanel />
      </div>
      <Suspense>
        {dialogTarget && (
          <AgendaDialog target={dialogTarget} onClose={() => setDialogTarget(undefined)} />
        )}
      </Suspense>
    </>
  );
}
