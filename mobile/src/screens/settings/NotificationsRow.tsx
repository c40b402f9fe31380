import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Banner } from '../../components/feedback/Banner';
import { useAction } from '../../components/forms/useAction';
import { usePushSettings } from '../../hooks/account/usePushSettings';
import { useExternalApps } from '../../hooks/device/useExternalApps';
import { spacing } from '../../theme/metrics';

export function NotificationsRow() {
  const { t } = useTranslation();
  const { permission, isEnabled, enablePush, disablePush } = usePushSettings();
  const { openSystemSettings } = useExternalApps();
  const { runAction, isRunning } = useAction();

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        tone="accent"
        title={t('settings.notifications.label')}
        description={t('settings.notifications.description')}
        value={isEnabled && permission === 'granted'}
        isDisabled={isRunning || permission === 'denied'}
        onChange={(shouldEnable) => runAction(shouldEnable ? enablePush : disablePush)}
      />
      {permission === 'denied' && (
        <View style={styles.hint}>
          <Banner icon="notifications-off-outline" message={t('settings.notifications.denied')}>
            <Button
              variant="outlined"
              size="small"
              label={t('settings.notifications.openSystemSettings')}
              onPress={() => runAction(openSystemSettings)}
            />
          </Banner>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: spacing.md },
});
