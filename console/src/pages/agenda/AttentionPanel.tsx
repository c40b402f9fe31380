import type { Schema } from '@kiem/common/api';
import { getPracticeClockTime } from '@kiem/common/dates';
import { useQuery } from '@tanstack/react-query';
import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getAttentionQuery } from '@/api/appointments';
import { InviteBadge } from '@/components/care/badges';
import { Card } from '@/components/layout/Card';
import { QueryContent } from '@/components/layout/QueryContent';
import { ListSkeleton } from '@/components/layout/Skeleton';
import { Badge } from '@/components/ui/Badge';
import { formatPracticeDate } from '@/formatting/dates';
import { useMembership } from '@/session/contexts';
import { DossierLink } from './DossierLink';
import { AGENDA_REFRESH_INTERVAL_MS } from './refreshInterval';
import { StatusButtons } from './StatusButtons';

function AttentionGroup({ title, children }: { title: string; children: ReactNode[] }) {
  if (children.length === 0) return null;
  return (
    <>
      <h3 className="mt-3 border-b pb-1.5 text-xs font-medium text-muted">{title}</h3>
      <ul className="divide-y">{children}</ul>
    </>
  );
}

function AttentionCard({ invites, overdueAppointments }: Schema<'AttentionList'>) {
  const { t } = useTranslation('agenda');
  const itemCount = invites.length + overdueAppointments.length;
  return (
    <Card
      title={t('attention.title')}
      action={itemCount > 0 && <Badge tone="warning">{itemCount}</Badge>}
    >
      {itemCount === 0 && (
        <p className="flex gap-2 text-muted">
          <CircleCheck aria-hidden className="mt-0.5 size-4 shrink-0 text-success" />
          {t('attention.none')}
        </p>
      )}
      <AttentionGroup title={t('attention.invites')}>
        {invites.map(({ dossier, inviteState }) => (
          <li key={dossier.id} className="flex h-12 items-center justify-between gap-2">
            <DossierLink dossier={dossier} />
            <InviteBadge state={inviteState} />
          </li>
        ))}
      </AttentionGroup>
      <AttentionGroup title={t('attention.overdue')}>
        {overdueAppointments.map((entry) => (
          <li key={entry.appointment.id} className="flex items-center justify-between gap-2 py-2">
            <div className="min-w-0">
              <DossierLink dossier={entry.dossier} />
              <p className="text-xs text-muted">
                {formatPracticeDate(entry.appointment.startsAt, 'weekday')}{' '}
                {getPracticeClockTime(entry.appointment.startsAt)}
              </p>
            </div>
            <StatusButtons entry={entry} />
          </li>
        ))}
      </AttentionGroup>
    </Card>
  );
}

export function AttentionPanel() {
  const { practiceId } = useMembership();
  const attentionQuery = useQuery({
    ...getAttentionQuery(practiceId),
    refetchInterval: AGENDA_REFRESH_INTERVAL_MS,
  });
  return (
    <div className="min-w-0">
      <QueryContent query={attentionQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(attentionList) => <AttentionCard {...attentionList} />}
      </QueryContent>
    </div>
  );
}
