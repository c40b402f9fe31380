import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { useOverlays } from '../../../components/overlays/OverlayProvider';
import { Card } from '../../../components/surfaces/Card';
import { Illustration } from '../../../components/surfaces/Illustration';
import { AppText } from '../../../components/text/AppText';
import { Heading } from '../../../components/text/Heading';
import { usePushSettings } from '../../../hooks/account/usePushSettings';
import { translateError } from '../../../i18n/errorMessages';
import { ILLUSTRATIONS } from '../../../theme/illustrations';
import { spacing } from '../../../theme/metrics';

/** Explains notifications before the system asks for the permission, which it does only once. */
export function PushExplanation() {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { shouldExplain, enablePush, dismissExplanation } = usePushSettings();
  const [isBusy, setIsBusy] = useState(false);
  if (!shouldExplain) return null;

  async function requestPermission() {
    setIsBusy(true);
    try {
      await enablePush();
    } catch (error) {
      showToast(translateError(t, error), 'error');
    }
    setIsBusy(false);
  }

  return (
    <Card style={styles.card}>
      <Illustration source={ILLUSTRATIONS.notifications} width={110} style={styles.illustration} />
      <Heading align="center">{t('care.home.pushTitle')}</Heading>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.message}>
        {t('care.home.pushMessage')}
      </AppText>
      <Button label={t('care.home.pushAccept')} isBusy={isBusy} onPress={requestPermission} />
      <Button variant="text" label={t('care.home.pushDecline')} onPress={dismissExplanation} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  illustration: { alignSelf: 'center' },
  message: { marginBottom: spacing.sm },
});
