import '@expo/metro-runtime';

import axios from 'axios';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openWebSocket } from '../../src/gateways/native/webSocket';
import { LOCK_TIMEOUT_MS } from '../../src/services/account/lock';
import { createFakePhone } from '../fakes/createFakePhone';
import { FakePhoneApp } from '../fakes/FakePhoneApp';
import { browserSharing } from './browserSharing';
import { CanvasPdfView } from './CanvasPdfView';
import { simulateFontScale } from './fontScale';

// The query string sets up the phone: ?language=ar&fontScale=2&push=denied&biometrics=none
const query = new URLSearchParams(location.search);
const pushPermission = query.get('push');

const phone = createFakePhone(
  {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000',
    httpAdapter: axios.getAdapter('xhr'),
    openSocket: openWebSocket,
  },
  {
    storage: sessionStorage,
    createUri: (_path, bytes) => URL.createObjectURL(new Blob([bytes])),
    languageCodes: [query.get('language') ?? navigator.language.slice(0, 2)],
    fontScale: Number(query.get('fontScale') ?? 1),
    biometricKind: query.get('biometrics') === 'none' ? null : 'face',
    pushPermission:
      pushPermission === 'granted' || pushPermission === 'denied' ? pushPermission : 'undetermined',
    initialUrl: location.href,
  },
);
phone.gateways.PdfView = CanvasPdfView;
phone.gateways.sharing = browserSharing;
simulateFontScale(phone.settings.fontScale);

// react-native-web ignores a switch's `thumbColor` while it is on.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>div:has(+ input[role="switch"]) { background-color: white !important }</style>',
);

addEventListener('offline', () => phone.setOffline(true));
addEventListener('online', () => phone.setOffline(false));

// For the browser's console and for screenshot scripts.
Object.assign(window, {
  phone: { ...phone, lock: () => phone.spendTimeInBackground(LOCK_TIMEOUT_MS) },
});

// react-native-web resolves `start` and `end` from the `dir` of an enclosing View, not from the DOM.
function DirectionFrame({ children }: { children: ReactNode }) {
  const webProps = { dir: phone.settings.isRightToLeft ? 'rtl' : 'ltr' };
  return (
    <div style={{ display: 'flex', flex: 1, minWidth: 0, overflow: 'clip' }}>
      <View {...webProps} style={{ flex: 1 }}>
        {children}
      </View>
    </div>
  );
}

registerRootComponent(() => <FakePhoneApp phone={phone} Frame={DirectionFrame} />);
