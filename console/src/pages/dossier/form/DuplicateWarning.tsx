import { useQuery } from '@tanstack/react-query';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { getDuplicatesQuery } from '@/api/dossiers';
import { isEmail } from '@/components/form/fieldSchemas';
import { Alert } from '@/components/ui/Alert';
import { formatClientName } from '@/formatting/care';
import { formatDate } from '@/formatting/dates';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { getDossierRoute } from '@/routePaths';
import { useMembership } from '@/session/contexts';
import type { DossierInput, DossierOutput } from './dossierSchema';

const MIN_PHONE_DIGIT_COUNT = 10;

export function DuplicateWarning({
  control,
}: {
  control: Control<DossierInput, unknown, DossierOutput>;
}) {
  const { t } = useTranslation('dossier');
  const { practiceId } = useMembership();
  const email = useDebouncedValue(useWatch({ control, name: 'email' }).trim());
  const phone = useDebouncedValue(useWatch({ control, name: 'phone' }));

  // Two queries, so that an unfinished value in one field cannot hide a match on the other.
  const { data: emailMatches = [] } = useQuery({
    ...getDuplicatesQuery(practiceId, { email }),
    enabled: isEmail(email),
  });
  const { data: phoneMatches = [] } = useQuery({
    ...getDuplicatesQuery(practiceId, { phone }),
    enabled: phone.replaceAll(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
  });
  const duplicates = new Map([...emailMatches, ...phoneMatches].map((match) => [match.id, match]));

  if (duplicates.size === 0) return null;
  return (
    <Alert tone="warning" title={t('form.duplicate.title')}>
      <ul>
        {[...duplicates.values()].map((duplicate) => (
          <li key={duplicate.id}>
            <Link to={getDossierRoute(practiceId, duplicate.id)} className="hit-area underline">
              {formatClientName(duplicate)}
            </Link>
            {' · '}
            {t('due', { date: formatDate(duplicate.dueDate, 'long') })}
          </li>
        ))}
      </ul>
      {t('form.duplicate.text')}
    </Alert>
  );
}
