import { useQuery } from '@tanstack/react-query';
import { CalendarClock, Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAppointmentsQuery } from '@/api/appointments';
import { EmptyState } from '@/components/layout/EmptyState';
import { SectionHeader } from '@/components/layout/Headers';
import { QueryContent } from '@/components/layout/QueryContent';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/hooks/useToday';
import { useDossier } from '@/pages/dossier/dossierContext';
import { AppointmentDialog, type AppointmentDialogProps } from './AppointmentDialog';
import { AppointmentsTable } from './AppointmentsTable';
import { suggestNextCheckup } from './nextCheckup';

export function AppointmentsTab() {
  const { t } = useTranslation(['appointments', 'common']);
  const { dossier, dossierKey } = useDossier();
  const today = useToday();
  const appointmentsQuery = useQuery(getAppointmentsQuery(dossierKey));
  const [dialogProps, setDialogProps] =
    useState<Omit<AppointmentDialogProps, 'dossier' | 'onClose'>>();
  const isInCare = dossier.archivedAt === null;

  function planNextCheckup(): void {
    const { intervalWeeks, ...initialValues } = suggestNextCheckup(
      appointmentsQuery.data ?? [],
      dossier.dueDate,
      today,
    );
    setDialogProps({ initialValues, hint: t('form.usualInterval', { count: intervalWeeks }) });
  }

  const actions = (
    <>
      <Button icon={CalendarClock} disabled={!appointmentsQuery.data} onClick={planNextCheckup}>
        {t('planNextCheckup')}
      </Button>
      <Button variant="primary" icon={Plus} onClick={() => setDialogProps({})}>
        {t('common:actions.add')}
      </Button>
    </>
  );

  const emptyState = (
    <EmptyState
      title={t('empty.title')}
      description={t(isInCare ? 'empty.text' : 'empty.archived')}
      action={
        isInCare && (
          <Button
            onClick={() => setDialogProps({ initialValues: { type: 'intake', durationMin: '45' } })}
          >
            {t('empty.planIntake')}
          </Button>
        )
      }
    />
  );

  return (
    <>
      <SectionHeader title={t('title')} actions={isInCare && actions} />
      <QueryContent query={appointmentsQuery}>
        {(appointments) =>
          appointments.length === 0 ? (
            emptyState
          ) : (
            <AppointmentsTable
              appointments={appointments}
              onEdit={(appointment) => setDialogProps({ appointment })}
            />
          )
        }
      </QueryContent>
      {dialogProps && (
        <AppointmentDialog
          {...dialogProps}
          dossier={dossier}
          onClose={() => setDialogProps(undefined)}
        />
      )}
    </>
  );
}
