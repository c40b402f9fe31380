import { getPracticeDate, type CalendarDate } from '@kiem/common/dates';

import { useNow } from '../../../hooks/device/useNow';

export function useToday(): CalendarDate {
  return getPracticeDate(useNow());
}
