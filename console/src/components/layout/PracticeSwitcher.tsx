import { ChevronsUpDown } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { getPracticeRoute } from '@/routePaths';
import { useMembership, useUser } from '@/session/contexts';

/** A transparent select over wrapping text: a select cuts off the end, where names often differ. */
export function PracticeSwitcher() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { memberships } = useUser();
  const { practiceId, practiceName } = useMembership();

  return (
    <div className="relative flex min-h-12 shrink-0 items-center justify-between gap-2 rounded-field border px-3 py-2 text-xs font-medium hover:bg-background has-focus-visible:outline-2">
      <span aria-hidden className="min-w-0 wrap-break-word">
        {practiceName}
      </span>
      <ChevronsUpDown aria-hidden className="size-4 shrink-0 text-muted" />
      <select
        aria-label={t('navigation.practice')}
        value={practiceId}
        onChange={(event) => void navigate(getPracticeRoute(event.target.value))}
        className="absolute inset-0 size-full cursor-pointer bg-surface text-sm opacity-0"
      >
        {memberships.map((membership) => (
          <option key={membership.practiceId} value={membership.practiceId}>
            {membership.practiceName}
          </option>
        ))}
      </select>
    </div>
  );
}
