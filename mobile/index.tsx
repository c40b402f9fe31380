import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { createNativeGateways } from './src/gateways/native/createNativeGateways';

// The app hides the splash screen when it has read the cache.
void preventAutoHideAsync();

const gateways = createNativeGateways();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App gateways={gateways} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
