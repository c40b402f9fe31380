import type { Schema } from '@kiem/common/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/surfaces/Card';
import { AppText } from '../../../components/text/AppText';
import { Overline } from '../../../components/text/Overline';
import { spacing } from '../../../theme/metrics';
import { UrgentCallButton } from './UrgentCallButton';

interface UrgentCardProps {
  dossier: Schema<'ClientDossier'>;
  children?: ReactNode;
}

export function UrgentCard({ dossier: { practice, archivedAt }, children }: UrgentCardProps) {
  const { t } = useTranslation();
  return (
    <Card tone="danger" style={styles.card}>
      <Overline color="danger">
        {t(archivedAt ? 'care.urgent.cardOverlineEnded' : 'care.urgent.cardOverline')}
      </Overline>
      <AppText variant="caption">
        {t(practice.urgentPhone ? 'care.urgent.dayAndNight' : 'care.urgent.officeNumber')}
      </AppText>
      <View style={styles.actions}>
        <UrgentCallButton practice={practice} />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});
