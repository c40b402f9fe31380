import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { useAction } from '../../components/forms/useAction';
import { Screen } from '../../components/layout/Screen';
import { OverlayProvider } from '../../components/overlays/OverlayProvider';
import { Illustration } from '../../components/surfaces/Illustration';
import { AppText } from '../../components/text/AppText';
import { Heading } from '../../components/text/Heading';
import { Overline } from '../../components/text/Overline';
import { useLock } from '../../hooks/account/useLock';
import { useActiveDossier } from '../../hooks/care/useActiveDossier';
import { useDossiers } from '../../hooks/care/useDossiers';
import { ILLUSTRATIONS } from '../../theme/illustrations';
import { spacing } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { useTheme } from '../../theme/useTheme';
import { UrgentCallButton } from '../care/practice/UrgentCallButton';
import { SignOutButton } from '../settings/SignOutButton';
import { UnlockForm } from './UnlockForm';
import { useUnlockPrompt } from './useUnlockPrompt';

/** Has its own OverlayProvider, because the navigator's sheets and toasts are under the lock. */
export function LockScreen() {
  const { isDark } = useTheme();
  return (
    <OverlayProvider>
      {/* Overrides the light status bar of a gallery under the lock. */}
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <LockContent />
    </OverlayProvider>
  );
}

function LockContent() {
  const { t } = useTranslation();
  const { biometricKind, unlockWithBiometrics } = useLock();
  const { dossiers } = useDossiers();
  const practice = (useActiveDossier() ?? dossiers[0])?.practice;
  const prompt = useUnlockPrompt();
  const { width } = useWindowDimensions();
  // With large text the picture would push the urgent number off the screen.
  const isCompact = useIsCompactLayout();
  const { runAction } = useAction();
  const [isPasswordChosen, setIsPasswordChosen] = useState(false);
  const isPasswordShown = isPasswordChosen || biometricKind === null;

  function promptForBiometrics() {
    runAction(() => unlockWithBiometrics(prompt));
  }

  const promptOnOpen = useEffectEvent(promptForBiometrics);
  useEffect(() => {
    if (biometricKind) promptOnOpen();
  }, [biometricKind]);

  return (
    <Screen>
      <View style={styles.intro}>
        {!isCompact && (
          <Illustration
            source={ILLUSTRATIONS.locked}
            width={width * (isPasswordShown ? 0.38 : 0.55)}
          />
        )}
        <Overline align="center">{t('auth.lock.overline')}</Overline>
        <Heading variant="title" align="center">
          {t('auth.lock.title')}
        </Heading>
      </View>
      {isPasswordShown && <UnlockForm isAutoFocused={isPasswordChosen} />}
      {biometricKind && (
        <Button
          variant={isPasswordShown ? 'text' : 'filled'}
          icon={biometricKind === 'face' ? 'scan-outline' : 'finger-print-outline'}
          label={t(biometricKind === 'face' ? 'auth.lock.useFace' : 'auth.lock.useFingerprint')}
          onPress={promptForBiometrics}
        />
      )}
      {!isPasswordShown && (
        <Button
          variant="text"
          label={t('auth.lock.usePassword')}
          onPress={() => setIsPasswordChosen(true)}
        />
      )}
      <View style={styles.footer}>
        {practice && (
          <>
            <AppText variant="captionStrong" color="textSecondary" align="center">
              {t('care.home.urgent')}
            </AppText>
            <UrgentCallButton practice={practice} variant="outlined" />
          </>
        )}
        <SignOutButton variant="text" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm, paddingTop: spacing.md },
});
