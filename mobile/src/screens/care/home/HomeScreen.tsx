import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SkeletonRows } from '../../../components/feedback/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { Heading } from '../../../components/text/Heading';
import { useAppointmentNotices } from '../../../hooks/care/useAppointmentNotices';
import { useAppointments } from '../../../hooks/care/useAppointments';
import { useSyncStatus } from '../../../hooks/care/useSyncStatus';
import { useNow } from '../../../hooks/device/useNow';
import type { CareScreenProps } from '../../../navigation/routes';
import { CareEndedCard } from '../dossier/CareEndedCard';
import { WeekCard } from '../dossier/WeekCard';
import { DossierSwitcher } from '../picker/DossierSwitcher';
import { SyncBanner } from '../shared/SyncBanner';
import { SyncedContent } from '../shared/SyncedContent';
import { useRequiredDossier } from '../shared/useRequiredDossier';
import { AppointmentNotice } from './AppointmentNotice';
import { HomeTiles, HomeTilesSkeleton } from './HomeTiles';
import { NextAppointmentCard } from './NextAppointmentCard';
import { PushExplanation } from './PushExplanation';
import { UrgentBar } from './UrgentBar';

function getGreeting(hour: number) {
  if (hour < 6) return 'hello';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeScreen({ navigation }: CareScreenProps<'Home'>) {
  const { t } = useTranslation();
  const dossier = useRequiredDossier();
  const { isRefreshing, refresh } = useSyncStatus();
  const { notices, dismissNotice } = useAppointmentNotices();
  const [nextAppointment] = useAppointments().upcoming;
  const hour = new Date(useNow()).getHours();
  const isInCare = dossier.archivedAt === null;
  const openDossier = () => navigation.navigate('Dossier');
  const openAppointment = (appointmentId: string) =>
    navigation.navigate('Appointment', { appointmentId });

  return (
    <>
      <Screen gap={10} isRefreshing={isRefreshing} onRefresh={refresh}>
        <View>
          <DossierSwitcher onEnterCode={() => navigation.navigate('AcceptInvite')} />
          <Heading variant="title" style={styles.greeting}>
            {t(`care.home.${isInCare ? getGreeting(hour) : 'hello'}`, { name: dossier.givenName })}
          </Heading>
        </View>
        <SyncBanner />
        {notices.map((notice) => (
          <AppointmentNotice
            key={notice.appointment.id}
            {...notice}
            onView={() => openAppointment(notice.appointment.id)}
            onDismiss={() => dismissNotice(notice)}
          />
        ))}
        {isInCare ? (
          <WeekCard dossier={dossier} onPress={openDossier} />
        ) : (
          <CareEndedCard onPress={openDossier} />
        )}
        <SyncedContent
          skeleton={
            <>
              <SkeletonRows rowCount={1} />
              <HomeTilesSkeleton />
            </>
          }
        >
          {isInCare && nextAppointment && (
            <NextAppointmentCard
              appointment={nextAppointment}
              onPress={() => openAppointment(nextAppointment.id)}
            />
          )}
          {isInCare && <PushExplanation />}
          <HomeTiles onOpen={(screenName) => navigation.navigate(screenName)} />
        </SyncedContent>
      </Screen>
      <UrgentBar onPress={() => navigation.navigate('Urgent')} />
    </>
  );
}

const styles = StyleSheet.create({
  // The switcher's touch target is taller than its text; the greeting moves into the spare part.
  greeting: { marginTop: -10, pointerEvents: 'none' },
});
