import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { useSyncStatus } from '../../../hooks/care/useSyncStatus';

export function CheckAgainButton() {
  const { t } = useTranslation();
  const { isRefreshing, refresh } = useSyncStatus();
  return (
    <Button variant="text" label={t('care.checkAgain')} isBusy={isRefreshing} onPress={refresh} />
  );
}
