import type { Schema } from '@kiem/common/api';
import { getPracticeClockTime, getPracticeDate } from '@kiem/common/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { Screen } from '../../../components/layout/Screen';
import { useOverlays } from '../../../components/overlays/OverlayProvider';
import { Badge } from '../../../components/surfaces/Badge';
import { ListGroup } from '../../../components/surfaces/ListGroup';
import { ListRow } from '../../../components/surfaces/ListRow';
import { AppText } from '../../../components/text/AppText';
import { useAppointments } from '../../../hooks/care/useAppointments';
import { useExternalApps } from '../../../hooks/device/useExternalApps';
import { capitalizeFirstLetter, isolateLeftToRight } from '../../../i18n/textTransforms';
import { useDateFormatter } from '../../../i18n/useDateFormatter';
import { useLanguage } from '../../../i18n/useLanguage';
import type { CareScreenProps } from '../../../navigation/routes';
import { spacing } from '../../../theme/metrics';
import { formatAddress, useContactActions } from '../practice/useContactActions';
import { NoteCard } from '../shared/NoteCard';
import { SyncBanner } from '../shared/SyncBanner';
import { useRequiredDossier } from '../shared/useRequiredDossier';
import { useSharedItem } from '../shared/useSharedItem';
import { STATUS_TONES } from './appointmentTones';
import { DateSquare } from './DateSquare';
import { DirectionsButton } from './DirectionsButton';
import { useAppointmentTexts } from './useAppointmentTexts';

export function AppointmentScreen({ navigation, route }: CareScreenProps<'Appointment'>) {
  const { all, upcoming } = useAppointments();
  const appointment = useSharedItem(all, route.params.appointmentId);
  if (!appointment) return null;
  return (
    <AppointmentDetails
      appointment={appointment}
      isUpcoming={upcoming.some(({ id }) => id === appointment.id)}
      onBack={() => navigation.goBack()}
    />
  );
}

interface AppointmentDetailsProps {
  appointment: Schema<'ClientAppointment'>;
  isUpcoming: boolean;
  onBack: () => void;
}

function AppointmentDetails({ appointment, isUpcoming, onBack }: AppointmentDetailsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatDate = useDateFormatter();
  const { practice, archivedAt } = useRequiredDossier();
  const { showToast } = useOverlays();
  const { addToCalendar } = useExternalApps();
  const { callNumber } = useContactActions();
  const { title, date, timeSummary, location, status } = useAppointmentTexts(appointment);
  const { startsAt, previousStartsAt, durationMin, note } = appointment;
  const address = appointment.location ?? formatAddress(practice);

  async function openCalendar() {
    // Calendars are often shared, so the title does not say what the appointment is for.
    const event = {
      title: t('care.appointments.calendarTitle'),
      startsAt,
      durationMin,
      location: address,
    };
    if (!(await addToCalendar(event))) showToast(t('care.appointments.calendarFailed'), 'error');
  }

  return (
    <Screen overline={t('care.appointments.detailOverline')} title={title} onBack={onBack}>
      <SyncBanner />
      {appointment.status === 'cancelled' && !archivedAt && (
        <Banner tone="danger" message={t('care.appointments.cancelledMessage')} />
      )}
      {isUpcoming && previousStartsAt ? (
        <Banner
          tone="warning"
          icon="swap-horizontal"
          message={t('care.appointments.movedFrom', {
            date: formatDate(getPracticeDate(previousStartsAt), 'dayMonth'),
            time: getPracticeClockTime(previousStartsAt),
          })}
        />
      ) : null}
      <ListGroup>
        <View style={styles.dateRow}>
          <View aria-hidden>
            <DateSquare appointment={appointment} />
          </View>
          <View style={styles.dateTexts}>
            <AppText variant="cardTitle">
              {capitalizeFirstLetter(formatDate(date, 'weekdayDate'), language)}
            </AppText>
            <Badge label={status} tone={STATUS_TONES[appointment.status]} />
          </View>
        </View>
        <ListRow icon="time-outline" label={t('care.appointments.time')} title={timeSummary} />
        <ListRow
          icon="location-outline"
          tone="success"
          label={t('care.appointments.location')}
          title={location}
          description={appointment.location ? undefined : isolateLeftToRight(address)}
        />
      </ListGroup>
      {note ? <NoteCard title={t('care.appointments.note')} text={note} /> : null}
      {isUpcoming && (
        <>
          <Button
            icon="calendar-outline"
            label={t('care.appointments.addToCalendar')}
            onPress={openCalendar}
          />
          <DirectionsButton practice={practice} location={appointment.location} />
        </>
      )}
      <Button
        variant={isUpcoming ? 'text' : 'outlined'}
        icon="call-outline"
        label={t('care.appointments.callPractice')}
        onPress={() => callNumber(practice.phone)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dateRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  dateTexts: { flex: 1, gap: spacing.xs },
});
