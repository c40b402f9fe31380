import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { useAction } from '../../../components/forms/useAction';
import { Card } from '../../../components/surfaces/Card';
import { Illustration } from '../../../components/surfaces/Illustration';
import { AppText } from '../../../components/text/AppText';
import { Heading } from '../../../components/text/Heading';
import { usePushSettings } from '../../../hooks/account/usePushSettings';
import { ILLUSTRATIONS } from '../../../theme/illustrations';
import { spacing } from '../../../theme/metrics';
import { useIsNarrowLayout } from '../../../theme/useIsCompactLayout';

/** Explains notifications before the system asks for the permission, which it does only once. */
export function PushExplanation() {
  const { t } = useTranslation();
  const { shouldExplain, enablePush, dismissExplanation } = usePushSettings();
  const isNarrow = useIsNarrowLayout();
  const { runAction, isRunning } = useAction();
  if (!shouldExplain) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!isNarrow && <Illustration source={ILLUSTRATIONS.notifications} width={76} />}
        <View style={styles.texts}>
          <Heading variant="cardTitle">{t('care.home.pushTitle')}</Heading>
          <AppText variant="caption" color="textSecondary">
            {t('care.home.pushMessage')}
          </AppText>
        </View>
      </View>
      <View style={[styles.row, styles.actions]}>
        <Button
          size="small"
          label={t('care.home.pushAccept')}
          isBusy={isRunning}
          onPress={() => runAction(enablePush)}
          style={styles.action}
        />
        <Button
          variant="text"
          size="small"
          label={t('care.home.pushDecline')}
          onPress={dismissExplanation}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, maxWidth: '100%' },
});
