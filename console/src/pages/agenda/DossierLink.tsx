import type { Schema } from '@kiem/common/api';
import { Link } from 'react-router';
import { formatClientName } from '@/formatting/care';
import { getDossierRoute } from '@/routePaths';
import { useMembership } from '@/session/contexts';

export function DossierLink({ dossier }: { dossier: Schema<'DossierReference'> }) {
  const { practiceId } = useMembership();
  return (
    <Link
      to={getDossierRoute(practiceId, dossier.id)}
      className="hit-area block w-fit max-w-full min-w-0 rounded-sm leading-6 font-semibold underline-offset-4 hover:underline"
    >
      <span className="block truncate">{formatClientName(dossier)}</span>
    </Link>
  );
}
