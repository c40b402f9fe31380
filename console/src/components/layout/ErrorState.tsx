import { RotateCw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { translateError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <div role="alert">
      <EmptyState
        illustration="error"
        title={t('states.errorTitle')}
        description={translateError(error)}
        action={
          <Button icon={RotateCw} onClick={onRetry}>
            {t('actions.retry')}
          </Button>
        }
      />
    </div>
  );
}
