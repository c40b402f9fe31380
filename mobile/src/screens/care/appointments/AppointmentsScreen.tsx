import type { Schema } from '@kiem/common/api';
import { getPracticeDate } from '@kiem/common/dates';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SkeletonRows } from '../../../components/feedback/Skeleton';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { AppText } from '../../../components/text/AppText';
import { useAppointments } from '../../../hooks/care/useAppointments';
import { useNewItems } from '../../../hooks/care/useNewItems';
import { capitalizeFirstLetter } from '../../../i18n/textTransforms';
import { useDateFormatter } from '../../../i18n/useDateFormatter';
import { useLanguage } from '../../../i18n/useLanguage';
import type { CareScreenProps } from '../../../navigation/routes';
import { ILLUSTRATIONS } from '../../../theme/illustrations';
import { useContactActions } from '../practice/useContactActions';
import { SyncedListScreen } from '../shared/SyncedListScreen';
import { useRequiredDossier } from '../shared/useRequiredDossier';
import { AppointmentCard } from './AppointmentCard';

const PERIODS = ['upcoming', 'past'] as const;

export function AppointmentsScreen({ navigation }: CareScreenProps<'Appointments'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatDate = useDateFormatter();
  const { practice, archivedAt } = useRequiredDossier();
  const { newIds, markSeen } = useNewItems();
  const { callNumber } = useContactActions();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const appointments = useAppointments()[period];
  const isUpcoming = period === 'upcoming';
  const emptyKey = isUpcoming ? 'emptyUpcoming' : 'emptyPast';
  const callButtonProps = {
    label: t('care.appointments.callPractice'),
    onPress: () => callNumber(practice.phone),
  };

  // A row shows all that matters, so leaving the list counts as having seen it.
  useEffect(
    () => navigation.addListener('beforeRemove', () => markSeen(newIds.appointments)),
    [markSeen, navigation, newIds.appointments],
  );

  function formatMonth({ startsAt }: Schema<'ClientAppointment'>): string {
    return capitalizeFirstLetter(formatDate(getPracticeDate(startsAt), 'monthYear'), language);
  }

  function renderAppointment(appointment: Schema<'ClientAppointment'>, index: number) {
    const previous = appointments[index - 1];
    const month = formatMonth(appointment);
    return (
      <>
        {(!previous || formatMonth(previous) !== month) && <SectionHeading>{month}</SectionHeading>}
        <AppointmentCard
          appointment={appointment}
          isNew={newIds.appointments.includes(appointment.id)}
          onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
        />
      </>
    );
  }

  return (
    <SyncedListScreen
      overline={t('care.overline')}
      title={t('care.appointments.title')}
      onBack={() => navigation.goBack()}
      header={
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`care.appointments.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      }
      items={appointments}
      getKey={({ id }) => id}
      renderItem={renderAppointment}
      footer={
        isUpcoming ? (
          <View style={styles.footer}>
            <AppText variant="caption" color="textSecondary">
              {t('care.appointments.needOtherTime')}
            </AppText>
            <Button variant="text" size="small" style={styles.link} {...callButtonProps} />
          </View>
        ) : undefined
      }
      skeleton={<SkeletonRows rowCount={3} />}
      emptyState={
        <EmptyState
          illustration={ILLUSTRATIONS.emptyAppointments}
          title={t(`care.appointments.${emptyKey}Title`)}
          message={archivedAt ? undefined : t(`care.appointments.${emptyKey}Message`)}
        >
          {isUpcoming && <Button variant="outlined" icon="call-outline" {...callButtonProps} />}
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: { paddingHorizontal: 6 },
});
