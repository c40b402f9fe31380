import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { DateInput } from '@/components/form/dateInputs';
import { Button, IconButton } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { isCalendarDate } from '@/formatting/dateInput';
import { useToday } from '@/hooks/useToday';
import type { AgendaRange } from './useAgendaRange';

export function AgendaToolbar({ range }: { range: AgendaRange }) {
  const { t } = useTranslation(['agenda', 'common']);
  const today = useToday();
  function handleDateChange(date: string): void {
    if (isCalendarDate(date)) range.setDate(date);
  }

  return (
    <div className="mb-4 flex flex-wrap items-center justify-between gap-3">
      <div className="flex items-center gap-2">
        <Button onClick={() => range.setDate(today)}>{t('common:today')}</Button>
        <IconButton
          variant="secondary"
          icon={ChevronLeft}
          label={t(`previous.${range.view}`)}
          onClick={range.showPrevious}
        />
        <IconButton
          variant="secondary"
          icon={ChevronRight}
          label={t(`next.${range.view}`)}
          onClick={range.showNext}
        />
        <div className="w-36">
          <DateInput aria-label={t('goToDate')} value={range.date} onChange={handleDateChange} />
        </div>
      </div>
      <ChoiceChips
        label={t('view')}
        options={[
          { value: 'day', label: t('views.day') },
          { value: 'week', label: t('views.week') },
        ]}
        value={range.view}
        onChange={range.setView}
      />
    </div>
  );
}
