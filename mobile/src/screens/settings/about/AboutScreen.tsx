import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../../components/layout/Screen';
import { Illustration } from '../../../components/surfaces/Illustration';
import { ListGroup } from '../../../components/surfaces/ListGroup';
import { ListRow } from '../../../components/surfaces/ListRow';
import { AppText } from '../../../components/text/AppText';
import { useAppVersion } from '../../../hooks/device/useAppVersion';
import { isolateLeftToRight } from '../../../i18n/textTransforms';
import type { SettingsScreenProps } from '../../../navigation/settingsRoutes';
import { ILLUSTRATIONS } from '../../../theme/illustrations';
import { spacing } from '../../../theme/metrics';

export function AboutScreen({ navigation }: SettingsScreenProps<'About'>) {
  const { t } = useTranslation();
  const version = useAppVersion();
  return (
    <Screen overline={t('about.overline')} title={t('about.title')} onBack={navigation.goBack}>
      <ListGroup>
        <ListRow
          icon="help-circle-outline"
          title={t('about.faq.link')}
          onPress={() => navigation.navigate('Faq')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          tone="success"
          title={t('about.privacy.link')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="help-buoy-outline"
          tone="warning"
          title={t('about.support.link')}
          onPress={() => navigation.navigate('Message', { kind: 'support' })}
        />
        <ListRow
          icon="chatbubble-ellipses-outline"
          tone="accent"
          title={t('about.feedback.link')}
          onPress={() => navigation.navigate('Message', { kind: 'feedback' })}
        />
      </ListGroup>
      <View style={styles.appInfo}>
        <Illustration source={ILLUSTRATIONS.trimester1} width={104} />
        <AppText variant="heading" align="center">
          {t('about.appName')}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('about.description')}
        </AppText>
        <AppText variant="captionStrong" color="textSecondary" align="center" selectable>
          {t('about.version', { version: isolateLeftToRight(version) })}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  appInfo: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg },
});
