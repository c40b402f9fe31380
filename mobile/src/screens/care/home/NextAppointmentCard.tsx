import type { Schema } from '@kiem/common/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/surfaces/Card';
import { AppText } from '../../../components/text/AppText';
import { Overline } from '../../../components/text/Overline';
import { joinLabelParts } from '../../../i18n/textTransforms';
import { useDateFormatter } from '../../../i18n/useDateFormatter';
import { spacing } from '../../../theme/metrics';
import { DateSquare } from '../appointments/DateSquare';
import { useAppointmentTexts } from '../appointments/useAppointmentTexts';
import { ItemRow } from '../shared/ItemRow';

interface NextAppointmentCardProps {
  appointment: Schema<'ClientAppointment'>;
  onPress: () => void;
}

export function NextAppointmentCard({ appointment, onPress }: NextAppointmentCardProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { title, date, startTime, countdown } = useAppointmentTexts(appointment);
  const overline = t('care.home.nextAppointment');
  const dateAndTime = [formatDate(date, 'dayMonth'), startTime, countdown]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card
      accessibilityLabel={joinLabelParts(overline, title, dateAndTime)}
      onPress={onPress}
      style={styles.card}
    >
      <ItemRow leading={<DateSquare appointment={appointment} />}>
        <Overline>{overline}</Overline>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {dateAndTime}
        </AppText>
      </ItemRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
