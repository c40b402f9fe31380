import type { Schema } from '@kiem/common/api';
import { countDaysBetween, getPracticeClockTime, getPracticeDate } from '@kiem/common/dates';
import { PREGNANCY_LENGTH_DAYS } from '@kiem/common/pregnancy';
import { Eye, EyeOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { InviteBadge } from '@/components/care/badges';
import { Avatar } from '@/components/ui/Avatar';
import { Cell, Row } from '@/components/ui/Table';
import { formatAppointmentType, formatClientName, formatGestationalAge } from '@/formatting/care';
import { formatDate } from '@/formatting/dates';
import { useToday } from '@/hooks/useToday';
import { getDossierRoute } from '@/routePaths';
import { useMembership } from '@/session/contexts';

export function ClientRow({ dossier }: { dossier: Schema<'DossierSummary'> }) {
  const { t } = useTranslation(['clients', 'common']);
  const { practiceId } = useMembership();
  const today = useToday();
  const name = formatClientName(dossier);
  const VisibilityIcon = dossier.visible ? Eye : EyeOff;
  const term = dossier.archivedAt
    ? t('filters.archived')
    : formatGestationalAge(dossier.dueDate, today);
  const progress = 1 - countDaysBetween(today, dossier.dueDate) / PREGNANCY_LENGTH_DAYS;

  function formatNextAppointment(): string {
    const { nextAppointment } = dossier;
    if (!nextAppointment) return t('nonePlanned');
    const date = getPracticeDate(nextAppointment.startsAt);
    const when =
      date === today
        ? `${t('common:today')} ${getPracticeClockTime(nextAppointment.startsAt)}`
        : formatDate(date, 'weekday');
    return `${when} · ${formatAppointmentType(nextAppointment)}`;
  }

  return (
    <Row className="relative whitespace-nowrap hover:bg-background">
      <Cell className="w-[30%] max-w-0 @max-4xl:w-1/2">
        <div className="flex items-center gap-3">
          <Avatar name={name} />
          <div className="min-w-0">
            <Link
              to={getDossierRoute(practiceId, dossier.id)}
              title={name}
              className="block truncate rounded-sm font-semibold after:absolute after:inset-0"
            >
              {name}
            </Link>
            <p className="truncate text-xs text-muted">{dossier.email ?? dossier.phoneDisplay}</p>
          </div>
        </div>
      </Cell>
      <Cell className="@max-2xl:hidden">
        <div className="flex items-center gap-2">
          <span className={dossier.archivedAt ? 'text-muted' : 'w-10'}>{term}</span>
          {!dossier.archivedAt && (
            <div className="h-2 w-20 overflow-hidden rounded-full bg-primary-container">
              <div
                className="h-full max-w-full rounded-full bg-primary"
                style={{ width: `${Math.max(progress, 0) * 100}%` }}
              />
            </div>
          )}
        </div>
      </Cell>
      <Cell>
        {formatDate(dossier.dueDate, 'medium')}
        <p className="text-xs text-muted @2xl:hidden">{term}</p>
      </Cell>
      <Cell className="@max-4xl:hidden">
        <span className={dossier.nextAppointment ? undefined : 'text-muted'}>
          {formatNextAppointment()}
        </span>
      </Cell>
      <Cell>
        <InviteBadge state={dossier.inviteState} />
      </Cell>
      <Cell>
        <span className="flex items-center gap-1.5 text-muted">
          <VisibilityIcon aria-hidden className="size-4" />
          <span className="@max-3xl:sr-only">{t(dossier.visible ? 'visible' : 'hidden')}</span>
        </span>
      </Cell>
    </Row>
  );
}
