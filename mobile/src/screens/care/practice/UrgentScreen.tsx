import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Screen } from '../../../components/layout/Screen';
import { Card } from '../../../components/surfaces/Card';
import { Icon } from '../../../components/surfaces/Icon';
import { AppText } from '../../../components/text/AppText';
import { Heading } from '../../../components/text/Heading';
import type { CareScreenProps } from '../../../navigation/routes';
import { spacing } from '../../../theme/metrics';
import { NoteCard } from '../shared/NoteCard';
import { useRequiredDossier } from '../shared/useRequiredDossier';
import { UrgentCard } from './UrgentCard';
import { useContactActions } from './useContactActions';

const EMERGENCY_NUMBER = '112';

const REASONS_IN_CARE = [
  'bloodLoss',
  'fluidLoss',
  'lessMovement',
  'earlyContractions',
  'regularContractions',
  'headache',
  'fever',
  'fall',
  'worry',
] as const;

const REASONS_AFTER_CARE = ['heavyBloodLoss', 'headache', 'fever', 'worry'] as const;

export function UrgentScreen({ navigation }: CareScreenProps<'Urgent'>) {
  const { t } = useTranslation();
  const dossier = useRequiredDossier();
  const { callNumber } = useContactActions();
  const reasons = dossier.archivedAt ? REASONS_AFTER_CARE : REASONS_IN_CARE;
  // The practice's text is about a pregnancy in progress.
  const practiceText = dossier.archivedAt ? null : dossier.practice.whenToCall;

  return (
    <Screen
      overline={t('care.urgent.overline')}
      title={t('care.urgent.title')}
      onBack={() => navigation.goBack()}
    >
      <UrgentCard dossier={dossier} />
      <Card style={styles.card}>
        <View>
          <Heading variant="cardTitle">{t('care.urgent.emergencyTitle')}</Heading>
          <AppText variant="caption" color="textSecondary">
            {t('care.urgent.emergencyMessage')}
          </AppText>
        </View>
        <Button
          variant="outlined"
          tone="danger"
          icon="medkit-outline"
          label={t('care.urgent.call', { phone: EMERGENCY_NUMBER })}
          onPress={() => callNumber(EMERGENCY_NUMBER)}
        />
      </Card>
      <Card style={styles.card}>
        <Heading variant="cardTitle">{t('care.urgent.reasonsTitle')}</Heading>
        {reasons.map((reason) => (
          <View key={reason} style={styles.reason}>
            <Icon name="alert-circle-outline" color="danger" />
            <AppText style={styles.reasonText}>{t(`care.urgent.reasons.${reason}`)}</AppText>
          </View>
        ))}
      </Card>
      {practiceText ? <NoteCard title={t('care.urgent.practiceText')} text={practiceText} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  reason: { flexDirection: 'row', gap: spacing.md },
  reasonText: { flex: 1 },
});
