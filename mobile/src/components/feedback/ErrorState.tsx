import { useTranslation } from 'react-i18next';

import type { ApiErrorCode } from '../../api/ApiError';
import { translateErrorCode } from '../../i18n/errorMessages';
import { ILLUSTRATIONS } from '../../theme/illustrations';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  code: ApiErrorCode;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ code, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOffline = code === 'offline';
  const title = t(isOffline ? 'common.offlineTitle' : 'common.errorTitle');
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={isOffline ? ILLUSTRATIONS.offline : ILLUSTRATIONS.error}
      title={title}
      message={isOffline ? t('common.offlineMessage') : translateErrorCode(t, code)}
    >
      <Button label={t('common.retry')} onPress={onRetry} isBusy={isRetrying} />
    </EmptyState>
  );
}
