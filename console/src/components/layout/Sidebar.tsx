import {
  Building2,
  CalendarDays,
  LogOut,
  ScrollText,
  UserRoundCog,
  UsersRound,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, NavLink } from 'react-router';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/Button';
import { getPracticeRoute } from '@/routePaths';
import { useMembership, useUser } from '@/session/contexts';
import { signOut } from '@/session/sessionLifecycle';
import { Brand } from './Brand';
import { LanguageButton } from './LanguageButton';
import { PracticeSwitcher } from './PracticeSwitcher';

const CARE_LINKS = [
  { page: 'agenda', icon: CalendarDays },
  { page: 'clients', icon: UsersRound },
] as const;

const ADMIN_LINKS = [
  { page: 'profile', icon: Building2 },
  { page: 'staff', icon: UserRoundCog },
  { page: 'access-log', icon: ScrollText },
] as const;

export function Sidebar() {
  const { t } = useTranslation();
  const { memberships } = useUser();
  const { practiceId, practiceName, name, role } = useMembership();
  const links = role === 'admin' ? [...CARE_LINKS, ...ADMIN_LINKS] : CARE_LINKS;
  const hasSeveralPractices = memberships.length > 1;

  return (
    <header className="sticky top-0 flex h-dvh w-48 shrink-0 flex-col gap-4 overflow-y-auto border-r bg-surface px-3 pt-6 pb-4 lg:w-60">
      <div className="px-1.5">
        <Brand caption={hasSeveralPractices ? undefined : practiceName} />
      </div>
      {hasSeveralPractices && <PracticeSwitcher />}
      <nav aria-label={t('navigation.label')} className="mt-1 flex-1 space-y-1">
        {links.map(({ page, icon: Icon }) => (
          <NavLink
            key={page}
            to={getPracticeRoute(practiceId, page)}
            className="flex h-11 items-center gap-3 rounded-field px-3 font-medium text-muted transition-colors hover:bg-neutral-container aria-[current=page]:bg-primary-container aria-[current=page]:text-primary"
          >
            <Icon aria-hidden className="size-4.5 shrink-0" strokeWidth={1.75} />
            {t(`navigation.${page}`)}
          </NavLink>
        ))}
      </nav>
      <div>
        <LanguageButton />
        <div className="mt-1 flex items-center">
          <Link
            to={getPracticeRoute(practiceId, 'account')}
            title={t('navigation.account')}
            className="flex min-w-0 flex-1 items-center gap-3 rounded-field p-2 hover:bg-neutral-container"
          >
            <span className="max-lg:hidden">
              <Avatar name={name} />
            </span>
            <span className="min-w-0">
              <span className="sr-only">{t('navigation.account')}: </span>
              <span className="block truncate font-medium">{name}</span>
              <span className="block text-xs text-muted">{t(`roles.${role}`)}</span>
            </span>
          </Link>
          <IconButton
            icon={LogOut}
            label={t('navigation.signOut')}
            onClick={() => void signOut()}
          />
        </div>
      </div>
    </header>
  );
}
