import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Link, Outlet, useParams } from 'react-router';
import { getDossierQuery, type Dossier } from '@/api/dossiers';
import { getErrorCode } from '@/api/errors';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryContent } from '@/components/layout/QueryContent';
import { ListSkeleton, Skeleton } from '@/components/layout/Skeleton';
import { getButtonClasses } from '@/components/ui/Button';
import { TabLinks } from '@/components/ui/TabLinks';
import { getPracticeRoute } from '@/routePaths';
import { useMembership } from '@/session/contexts';
import { CareCard } from './CareCard';
import { DetailsCard } from './DetailsCard';
import type { DossierContext } from './dossierContext';
import { DossierHeader } from './DossierHeader';
import { InviteCard } from './InviteCard';

const DELIVERY_POLL_INTERVAL_MS = 2000;
const DELIVERY_POLL_TIMEOUT_MS = 30_000;

/** Every read is an audit event, so polling stops when a delivery takes long. */
function getPollInterval(dossier: Dossier | undefined): number | false {
  if (dossier?.inviteState !== 'sending' || !dossier.invitation) return false;
  const elapsedMs = Date.now() - Date.parse(dossier.invitation.createdAt);
  return elapsedMs < DELIVERY_POLL_TIMEOUT_MS && DELIVERY_POLL_INTERVAL_MS;
}

/** The invite comes first for as long as no account is linked, because it then needs staff. */
function DossierCards(context: DossierContext) {
  const cards = [
    <div key="details" className="min-w-0 md:max-xl:row-span-2">
      <DetailsCard {...context} />
    </div>,
    <InviteCard key="invite" {...context} />,
  ];
  return (
    <div className="grid items-start gap-4 md:max-xl:grid-cols-2 md:max-xl:grid-rows-[auto_1fr]">
      {context.dossier.linkedAccount ? cards : cards.toReversed()}
      <CareCard {...context} />
    </div>
  );
}

function DossierEditor(context: DossierContext) {
  const { t } = useTranslation('dossier');
  const { counts } = context.dossier;
  return (
    <>
      <DossierHeader {...context} />
      <TabLinks
        label={t('tabs.label')}
        tabs={[
          { to: '.', label: t('tabs.appointments'), count: counts.appointments },
          { to: 'scans', label: t('tabs.scans'), count: counts.scans },
          { to: 'documents', label: t('tabs.documents'), count: counts.documents },
          { to: 'access-log', label: t('tabs.accessLog') },
        ]}
      />
      <div className="mt-5 grid items-start gap-5 xl:grid-cols-[minmax(0,1fr)_18rem]">
        <div className="min-w-0">
          <Outlet context={context} />
        </div>
        <DossierCards {...context} />
      </div>
    </>
  );
}

function DossierSkeleton() {
  return (
    <div className="space-y-4">
      <Skeleton className="h-4 w-40" />
      <Skeleton className="h-9 w-72" />
      <Skeleton className="mb-20 h-5 w-52" />
      <ListSkeleton />
    </div>
  );
}

export function DossierPage() {
  const { t } = useTranslation('dossier');
  const { practiceId } = useMembership();
  const { dossierId = '' } = useParams();
  const dossierKey = { practiceId, dossierId };
  const dossierQuery = useQuery({
    ...getDossierQuery(dossierKey),
    refetchInterval: (query) => getPollInterval(query.state.data),
  });

  // A malformed id fails validation.
  if (['not_found', 'validation_failed'].includes(getErrorCode(dossierQuery.error))) {
    return (
      <>
        <h1 className="sr-only">{t('title')}</h1>
        <EmptyState
          title={t('notFound.title')}
          description={t('notFound.text')}
          action={
            <Link to={getPracticeRoute(practiceId, 'clients')} className={getButtonClasses()}>
              {t('notFound.toClients')}
            </Link>
          }
        />
      </>
    );
  }
  return (
    <QueryContent query={dossierQuery} skeleton={<DossierSkeleton />}>
      {(dossier) => <DossierEditor key={dossier.id} dossier={dossier} dossierKey={dossierKey} />}
    </QueryContent>
  );
}
