import type { Schema } from '@kiem/common/api';
import { getPracticeDate } from '@kiem/common/dates';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/text/AppText';
import { convertToUpperCase } from '../../../i18n/textTransforms';
import { useDateFormatter } from '../../../i18n/useDateFormatter';
import { useLanguage } from '../../../i18n/useLanguage';
import { TONES } from '../../../theme/colors';
import { radius, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { TYPE_TONES } from './appointmentTones';

export function DateSquare({ appointment }: { appointment: Schema<'ClientAppointment'> }) {
  const { colors } = useTheme();
  const language = useLanguage();
  const formatDate = useDateFormatter();
  const date = getPracticeDate(appointment.startsAt);
  const tone = appointment.status === 'cancelled' ? 'neutral' : TYPE_TONES[appointment.type];
  const { foreground, container } = TONES[tone];
  return (
    <View style={[styles.square, { backgroundColor: colors[container] }]}>
      <AppText variant="small" color={foreground}>
        {convertToUpperCase(formatDate(date, 'shortWeekday'), language)}
      </AppText>
      <AppText variant="heading" color={foreground}>
        {parseISO(date).getDate()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 52,
    minHeight: 58,
    borderRadius: radius.field,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
});
