import { LANGUAGE_NAMES } from '@kiem/common/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { Illustration } from '../../components/surfaces/Illustration';
import { AppText } from '../../components/text/AppText';
import { Heading } from '../../components/text/Heading';
import { Overline } from '../../components/text/Overline';
import { useSession } from '../../hooks/account/useSession';
import { useLanguage } from '../../i18n/useLanguage';
import type { RootScreenProps } from '../../navigation/routes';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ILLUSTRATIONS } from '../../theme/illustrations';
import { radius, spacing } from '../../theme/metrics';
import { LanguageSheet } from '../settings/LanguageSheet';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { endReason } = useSession();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.art}>
          <Illustration
            source={ILLUSTRATIONS.welcome}
            contentFit="cover"
            contentPosition={{ top: '25%' }}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View style={[styles.panel, { paddingBottom: bottom + spacing.md }]}>
          <Overline align="center">{t('auth.welcome.overline')}</Overline>
          <Heading variant="title" align="center">
            {t('auth.welcome.title')}
          </Heading>
          <AppText color="textSecondary" align="center" style={styles.body}>
            {t('auth.welcome.body')}
          </AppText>
          {endReason === 'expired' && (
            <Banner tone="warning" message={t('auth.welcome.sessionExpired')} />
          )}
          {endReason === 'account_deleted' && (
            <Banner tone="success" message={t('auth.welcome.accountDeleted')} />
          )}
          <Button
            label={t('auth.welcome.enterCode')}
            onPress={() => navigation.navigate('AcceptInvite')}
          />
          <Button
            variant="outlined"
            label={t('auth.signIn.submit')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            variant="text"
            icon="globe-outline"
            label={languageName}
            accessibilityLabel={t('auth.welcome.changeLanguage', { language: languageName })}
            onPress={() => setIsLanguageSheetOpen(true)}
          />
        </View>
      </ScrollView>
      <LanguageSheet isOpen={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  // The panel's rounded corners overlap the picture.
  art: { flexGrow: 1, minHeight: 180, marginBottom: -radius.sheet },
  panel: {
    gap: spacing.md,
    padding: spacing.xxl,
    paddingTop: spacing.xxl + spacing.xs,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  body: { marginBottom: spacing.sm },
}));
