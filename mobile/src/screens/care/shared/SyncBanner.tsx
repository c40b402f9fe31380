import { countDaysBetween, getPracticeClockTime, getPracticeDate } from '@kiem/common/dates';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import { useSyncStatus } from '../../../hooks/care/useSyncStatus';
import { useDateFormatter } from '../../../i18n/useDateFormatter';
import { useToday } from './useToday';

const MOMENT_KEYS_BY_DAYS_AGO = ['care.sync.today', 'care.sync.yesterday'] as const;

/** Says how old the cached data is while the latest sync has failed. */
export function SyncBanner() {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const today = useToday();
  const { error, lastUpdatedAt } = useSyncStatus();
  if (error === null || lastUpdatedAt === null) return null;

  const date = getPracticeDate(lastUpdatedAt);
  const moment = t(MOMENT_KEYS_BY_DAYS_AGO[countDaysBetween(date, today)] ?? 'care.sync.earlier', {
    date: formatDate(date, 'dayMonth'),
    time: getPracticeClockTime(lastUpdatedAt),
  });
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t(error === 'offline' ? 'care.sync.offline' : 'care.sync.failed', { moment })}
    />
  );
}
