import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/surfaces/Card';
import { Illustration } from '../../../components/surfaces/Illustration';
import { AppText } from '../../../components/text/AppText';
import { Overline } from '../../../components/text/Overline';
import { joinLabelParts } from '../../../i18n/textTransforms';
import { ILLUSTRATIONS } from '../../../theme/illustrations';
import { spacing } from '../../../theme/metrics';
import { ItemRow } from '../shared/ItemRow';

/** Replaces the week card of an archived dossier; its words fit a birth and a loss alike. */
export function CareEndedCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const overline = t('care.pregnancy.endedOverline');
  const message = t('care.pregnancy.endedMessage');
  return (
    <Card
      accessibilityLabel={joinLabelParts(t('care.dossier.open'), overline, message)}
      onPress={onPress}
    >
      <Illustration source={ILLUSTRATIONS.careEnded} width={150} style={styles.illustration} />
      <ItemRow>
        <Overline color="success">{overline}</Overline>
        <AppText variant="heading">{t('care.pregnancy.endedTitle')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </ItemRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', marginBottom: spacing.sm },
});
