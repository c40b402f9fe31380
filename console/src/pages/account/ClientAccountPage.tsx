import { useQuery } from '@tanstack/react-query';
import { LogOut, Smartphone, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { deleteAccount, getAppLinksQuery } from '@/api/account';
import { Brand } from '@/components/layout/Brand';
import { Card } from '@/components/layout/Card';
import { PageHeader } from '@/components/layout/Headers';
import { Illustration } from '@/components/layout/Illustration';
import { LanguageButton } from '@/components/layout/LanguageButton';
import { Button, getButtonClasses } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { getPracticeRoute } from '@/routePaths';
import { useUser } from '@/session/contexts';
import { signOut } from '@/session/sessionLifecycle';
import { endSession } from '@/session/sessionStore';
import { PasswordCard } from './PasswordCard';

const APP_URL = 'kiem://';

function AppCard() {
  const { t } = useTranslation('account');
  const { data: links } = useQuery(getAppLinksQuery());
  return (
    <section className="card flex items-center gap-5 p-4">
      <div className="min-w-0 flex-1">
        <h2 className="text-card-title">{t('app.title')}</h2>
        <p className="mt-2.5 mb-4 text-muted">{t('app.intro')}</p>
        <div className="flex flex-wrap gap-2">
          <a href={APP_URL} className={getButtonClasses({ variant: 'primary' })}>
            <Smartphone aria-hidden className="size-4" />
            {t('app.open')}
          </a>
          {links?.iosStoreUrl && (
            <a href={links.iosStoreUrl} className={getButtonClasses()}>
              App Store
            </a>
          )}
          {links?.androidStoreUrl && (
            <a href={links.androidStoreUrl} className={getButtonClasses()}>
              Google Play
            </a>
          )}
        </div>
      </div>
      <Illustration name="welcome" className="size-36 object-contain max-sm:hidden" />
    </section>
  );
}

function DeleteAccountCard() {
  const { t } = useTranslation('account');
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    await deleteAccount();
    endSession('account_deleted');
  }

  return (
    <Card title={t('delete.action')}>
      <p className="mb-4 text-muted">{t('delete.intro')}</p>
      <Button icon={Trash2} className="text-danger" onClick={() => setIsConfirming(true)}>
        {t('delete.action')}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title={t('delete.title')}
          description={t('delete.text')}
          confirmLabel={t('delete.action')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

export function ClientAccountPage() {
  const { t } = useTranslation();
  const { email, memberships } = useUser();
  if (memberships[0])
    return <Navigate to={getPracticeRoute(memberships[0].practiceId, 'account')} replace />;

  return (
    <div className="mx-auto max-w-2xl px-5 pb-16">
      <header className="flex flex-wrap items-center gap-2 py-6">
        <div className="flex-1">
          <Brand />
        </div>
        <LanguageButton />
        <Button size="small" icon={LogOut} onClick={() => void signOut()}>
          {t('navigation.signOut')}
        </Button>
      </header>
      <main className="space-y-4">
        <PageHeader title={t('navigation.account')} subtitle={email} />
        <AppCard />
        <PasswordCard />
        <DeleteAccountCard />
      </main>
    </div>
  );
}
