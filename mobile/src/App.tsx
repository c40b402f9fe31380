import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Language } from '@kiem/common/languages';

import type { Gateways } from './gateways/Gateways';
import { DeviceContext } from './hooks/device/useDevice';
import { ServicesContext } from './hooks/useServices';
import { activateLanguage } from './i18n';
import { LockGate } from './LockGate';
import { RootNavigator } from './navigation/RootNavigator';
import { reportUnexpectedError } from './services/backgroundTasks';
import { createServices } from './services/createServices';
import { restoreServices, startServices } from './services/startServices';
import { loadFonts } from './theme/fonts';

async function loadLanguage(language: Language): Promise<void> {
  await loadFonts(language);
  await activateLanguage(language);
}

/** The whole app. Its entry supplies the gateways and the safe area insets. */
export function App({ gateways }: { gateways: Gateways }) {
  const [services] = useState(() => createServices(gateways, loadLanguage));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreServices(services)
      .catch(reportUnexpectedError)
      .then(() => setIsRestored(true));
  }, [services]);

  useEffect(() => {
    if (!isRestored) return;
    services.gateways.display.hideSplashScreen();
    return startServices(services);
  }, [services, isRestored]);

  if (!isRestored) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <DeviceContext value={services}>
          <LockGate>
            <RootNavigator />
          </LockGate>
        </DeviceContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
