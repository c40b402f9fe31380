import type { Schema } from '@kiem/common/api';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/surfaces/Badge';
import { Card } from '../../../components/surfaces/Card';
import { AppText } from '../../../components/text/AppText';
import { joinLabelParts } from '../../../i18n/textTransforms';
import { useDateFormatter } from '../../../i18n/useDateFormatter';
import { ItemRow } from '../shared/ItemRow';
import { ItemTitle } from '../shared/ItemTitle';
import { STATUS_TONES } from './appointmentTones';
import { DateSquare } from './DateSquare';
import { useAppointmentTexts } from './useAppointmentTexts';

interface AppointmentCardProps {
  appointment: Schema<'ClientAppointment'>;
  isNew: boolean;
  onPress: () => void;
}

export function AppointmentCard({ appointment, isNew, onPress }: AppointmentCardProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { title, date, timeRange, timeSummary, location, status } =
    useAppointmentTexts(appointment);
  const accessibilityLabel = joinLabelParts(
    title,
    formatDate(date, 'weekdayDate'),
    timeRange,
    location,
    status,
    isNew && t('care.new'),
  );

  return (
    <Card accessibilityLabel={accessibilityLabel} onPress={onPress}>
      <ItemRow leading={<DateSquare appointment={appointment} />}>
        <ItemTitle title={title}>
          {isNew && <Badge label={t('care.new')} tone="accent" />}
          <Badge label={status} tone={STATUS_TONES[appointment.status]} />
        </ItemTitle>
        <AppText variant="caption" color="textSecondary">
          {timeSummary}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {location}
        </AppText>
      </ItemRow>
    </Card>
  );
}
