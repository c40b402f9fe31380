import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { setDossierVisibility } from '@/api/dossiers';
import { useAction } from '@/api/useAction';
import { PageHeader } from '@/components/layout/Headers';
import { Badge } from '@/components/ui/Badge';
import { Switch } from '@/components/ui/Switch';
import { showToast } from '@/components/ui/toastManager';
import { formatClientName, formatGestationalAge } from '@/formatting/care';
import { formatDate } from '@/formatting/dates';
import { useToday } from '@/hooks/useToday';
import { getPracticeRoute } from '@/routePaths';
import type { DossierContext } from './dossierContext';

function VisibilitySwitch({ dossier, dossierKey }: DossierContext) {
  const { t } = useTranslation('dossier');
  const visibility = useAction(
    (visible: boolean) => setDossierVisibility(dossierKey, visible),
    (_, visible) => showToast(t(visible ? 'visibility.shown' : 'visibility.hidden')),
  );
  return (
    <label className="flex h-11 cursor-pointer items-center gap-2.5 rounded-full border bg-surface pr-2.5 pl-4 font-medium">
      {t('visibility.label')}
      <Switch
        checked={visibility.isPending ? visibility.variables : dossier.visible}
        readOnly={visibility.isPending}
        onCheckedChange={(visible) => visibility.mutate(visible)}
      />
    </label>
  );
}

export function DossierHeader({ dossier, dossierKey }: DossierContext) {
  const { t } = useTranslation(['dossier', 'common']);
  const today = useToday();
  const name = formatClientName(dossier);
  return (
    <>
      <nav aria-label={t('breadcrumb')} className="mb-1.5 flex gap-1 text-muted">
        <Link
          to={getPracticeRoute(dossierKey.practiceId, 'clients')}
          className="hit-area underline decoration-input-border underline-offset-4 hover:text-foreground"
        >
          {t('common:navigation.clients')}
        </Link>
        <span className="truncate">/ {name}</span>
      </nav>
      <PageHeader
        title={name}
        documentTitle={t('title')}
        subtitle={
          <>
            {dossier.archivedAt ? (
              <Badge tone="neutral">{t('archived')}</Badge>
            ) : (
              <Badge tone="accent">{formatGestationalAge(dossier.dueDate, today)}</Badge>
            )}
            {t('due', { date: formatDate(dossier.dueDate, 'long') })}
          </>
        }
        actions={<VisibilitySwitch dossier={dossier} dossierKey={dossierKey} />}
      />
    </>
  );
}
