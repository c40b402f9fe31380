import type { Schema } from '@kiem/common/api';
import { getPracticeClockTime } from '@kiem/common/dates';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { AccessLogQuery } from '@/api/accessLog';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryContent } from '@/components/layout/QueryContent';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Cell, HeaderCell, Row, Table } from '@/components/ui/Table';
import type { Tone } from '@/components/ui/tones';
import { formatPracticeDate } from '@/formatting/dates';
import { getDossierRoute } from '@/routePaths';
import { useMembership } from '@/session/contexts';

const ACTION_TONES: Record<Schema<'AuditAction'>, Tone> = {
  read: 'neutral',
  search: 'neutral',
  sign_in: 'neutral',
  create: 'primary',
  update: 'primary',
  change_status: 'primary',
  share: 'success',
  unshare: 'accent',
  export: 'warning',
  delete: 'warning',
  purge: 'warning',
};

interface EntryRowProps {
  entry: Schema<'AuditEntry'>;
  showsClient: boolean;
}

function EntryRow({ entry, showsClient }: EntryRowProps) {
  const { t } = useTranslation(['accessLog', 'common']);
  const { practiceId } = useMembership();
  const { actorRole } = entry;
  const role =
    actorRole === 'client' || actorRole === 'anonymous'
      ? t(`roles.${actorRole}`)
      : t(`common:roles.${actorRole}`);

  return (
    <Row>
      <Cell className="whitespace-nowrap">
        <p className="font-semibold">{formatPracticeDate(entry.occurredAt, 'medium')}</p>
        <p className="text-muted">{getPracticeClockTime(entry.occurredAt)}</p>
      </Cell>
      <Cell>
        <p className="font-medium wrap-anywhere">{entry.actorName}</p>
        <p className="text-xs text-muted">
          {[role, entry.networkAddress].filter(Boolean).join(' · ')}
        </p>
      </Cell>
      <Cell>
        <div className="flex flex-wrap items-center gap-x-2 gap-y-1">
          {entry.outcome === 'denied' ? (
            <Badge tone="danger">{t('denied', { attempt: t(`attempts.${entry.action}`) })}</Badge>
          ) : (
            <Badge tone={ACTION_TONES[entry.action]}>{t(`actions.${entry.action}`)}</Badge>
          )}
          {t(`objects.${entry.objectType}`)}
          {entry.detail && (
            <span className="text-xs wrap-anywhere text-muted">
              {t(`details.${entry.detail}`, entry.detail)}
            </span>
          )}
        </div>
      </Cell>
      {showsClient && (
        <Cell>
          {entry.dossierId && entry.clientName && (
            <Link to={getDossierRoute(practiceId, entry.dossierId)} className="link wrap-anywhere">
              {entry.clientName}
            </Link>
          )}
        </Cell>
      )}
    </Row>
  );
}

interface AccessLogTableProps {
  queryOptions: AccessLogQuery;
  showsClient?: boolean;
}

export function AccessLogTable({ queryOptions, showsClient = false }: AccessLogTableProps) {
  const { t } = useTranslation('accessLog');
  const logQuery = useInfiniteQuery(queryOptions);

  return (
    <QueryContent query={logQuery}>
      {(entries) =>
        entries.length === 0 ? (
          <EmptyState title={t('empty.title')} description={t('empty.text')} />
        ) : (
          <>
            <Table
              label={t('title')}
              header={
                <>
                  <HeaderCell>{t('columns.time')}</HeaderCell>
                  <HeaderCell>{t('columns.actor')}</HeaderCell>
                  <HeaderCell>{t('columns.action')}</HeaderCell>
                  {showsClient && <HeaderCell>{t('columns.client')}</HeaderCell>}
                </>
              }
            >
              {entries.map((entry) => (
                <EntryRow key={entry.id} entry={entry} showsClient={showsClient} />
              ))}
            </Table>
            {logQuery.hasNextPage && (
              <div className="mt-4 text-center">
                <Button
                  isBusy={logQuery.isFetchingNextPage}
                  onClick={() => void logQuery.fetchNextPage()}
                >
                  {t('loadMore')}
                </Button>
              </div>
            )}
          </>
        )
      }
    </QueryContent>
  );
}
