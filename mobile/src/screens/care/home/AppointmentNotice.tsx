import type { Schema } from '@kiem/common/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { useDateFormatter } from '../../../i18n/useDateFormatter';
import { spacing } from '../../../theme/metrics';
import { useAppointmentTexts } from '../appointments/useAppointmentTexts';

interface AppointmentNoticeProps {
  kind: 'moved' | 'cancelled';
  appointment: Schema<'ClientAppointment'>;
  onView: () => void;
  onDismiss: () => void;
}

export function AppointmentNotice({
  kind,
  appointment,
  onView,
  onDismiss,
}: AppointmentNoticeProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { title, date, startTime } = useAppointmentTexts(appointment);
  return (
    <Banner
      tone="warning"
      icon={kind === 'moved' ? 'swap-horizontal' : 'close-circle-outline'}
      message={t(`care.home.${kind}`, {
        title,
        date: formatDate(date, 'dayMonth'),
        time: startTime,
      })}
    >
      <View style={styles.actions}>
        <Button variant="text" size="small" label={t('care.home.viewNotice')} onPress={onView} />
        <Button
          variant="text"
          size="small"
          label={t('care.home.dismissNotice')}
          onPress={onDismiss}
        />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginVertical: -10,
    marginEnd: -spacing.sm,
  },
});
