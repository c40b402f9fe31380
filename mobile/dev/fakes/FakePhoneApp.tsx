import { Fragment, useSyncExternalStore, type ComponentType, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import type { FakePhone } from './createFakePhone';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

interface FakePhoneAppProps {
  phone: FakePhone;
  /** Mounted again, with the app, on each reload. */
  Frame?: ComponentType<{ children: ReactNode }>;
}

/** Runs the app on `phone`, between a status bar and a home bar. */
export function FakePhoneApp({ phone, Frame = Fragment }: FakePhoneAppProps) {
  const reloadCount = useSyncExternalStore(phone.onReload, () => phone.log.reloadCount);
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>
        <Frame key={reloadCount}>
          <App gateways={phone.gateways} />
        </Frame>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
