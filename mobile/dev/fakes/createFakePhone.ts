import type { UnlockMethods } from '../../src/gateways/device';
import type { CalendarEvent, OutgoingFile } from '../../src/gateways/externalApps';
import type { Gateways } from '../../src/gateways/Gateways';
import type { PushDevice, PushPermission } from '../../src/gateways/network';
import { createEmitter } from './createEmitter';
import { FakePdfView } from './FakePdfView';
import { createFakeFiles, type CreateUri, type FileBytes } from './files';
import { createFakeNetwork, type Backend } from './network';
import {
  createFakeCache,
  createFakeSecureStore,
  createMemoryStorage,
  type TextStorage,
} from './storage';

/** What the OS and its user would answer. Change a field at any time. */
export interface PhoneSettings extends UnlockMethods {
  languageCodes: string[];
  isRightToLeft: boolean;
  fontScale: number;
  initialUrl: string | null;
  canOpenUrls: boolean;
  acceptsUnlock: boolean;
  pushPermission: PushPermission;
  pushPermissionAnswer: PushPermission;
  pushDevice: PushDevice | null;
  /** Milliseconds by which each clock is ahead of the real time. */
  wallClockOffset: number;
  monotonicClockOffset: number;
}

/** What the app asked the OS to do. */
interface PhoneLog {
  openedUrls: string[];
  browserUrls: string[];
  copiedTexts: string[];
  calendarEvents: CalendarEvent[];
  sharedFiles: (OutgoingFile & { bytes: FileBytes })[];
  savedFiles: (OutgoingFile & { bytes: FileBytes })[];
  systemSettingsCount: number;
  reloadCount: number;
  pushUnregisterCount: number;
}

export interface FakePhoneOptions extends Partial<PhoneSettings> {
  storage?: TextStorage;
  createUri?: CreateUri;
}

const DEFAULT_SETTINGS: PhoneSettings = {
  languageCodes: ['en'],
  isRightToLeft: false,
  fontScale: 1,
  initialUrl: null,
  canOpenUrls: true,
  biometricKind: 'face',
  hasDevicePasscode: true,
  acceptsUnlock: false,
  pushPermission: 'granted',
  pushPermissionAnswer: 'granted',
  pushDevice: null,
  wallClockOffset: 0,
  monotonicClockOffset: 0,
};

function createLog(): PhoneLog {
  return {
    openedUrls: [],
    browserUrls: [],
    copiedTexts: [],
    calendarEvents: [],
    sharedFiles: [],
    savedFiles: [],
    systemSettingsCount: 0,
    reloadCount: 0,
    pushUnregisterCount: 0,
  };
}

function appendEntry<Entry>(entries: Entry[], entry: Entry): Promise<void> {
  entries.push(entry);
  return Promise.resolve();
}

/** Returns every gateway as a fake, with the controls that a test or the preview needs. */
export function createFakePhone(backend: Backend, options: FakePhoneOptions = {}) {
  const { storage = createMemoryStorage(), createUri = (path) => `file:///${path}` } = options;
  const settings: PhoneSettings = { ...DEFAULT_SETTINGS, ...options };
  const log = createLog();
  const network = createFakeNetwork(backend);
  const files = createFakeFiles(network.gateway, createUri);
  const events = {
    foreground: createEmitter(),
    background: createEmitter(),
    push: createEmitter(),
    reload: createEmitter(),
    url: createEmitter<string>(),
  };
  const addBytes = (file: OutgoingFile) => ({ ...file, bytes: files.readFile(file.uri) });
  const doNothing = () => undefined;

  const gateways: Gateways = {
    appVersion: '1.0.0',
    network: network.gateway,
    files: files.gateway,
    secureStore: createFakeSecureStore(storage),
    cache: createFakeCache(storage),
    PdfView: FakePdfView,
    haptics: { playSelection: doNothing, playSuccess: doNothing },
    push: {
      getPermission: () => Promise.resolve(settings.pushPermission),
      requestPermission() {
        if (settings.pushPermission === 'undetermined') {
          settings.pushPermission = settings.pushPermissionAnswer;
        }
        return Promise.resolve(settings.pushPermission);
      },
      register: () => Promise.resolve(settings.pushDevice),
      onReceive: events.push.subscribe,
      unregister: () => Promise.resolve(void log.pushUnregisterCount++),
    },
    lifecycle: {
      readClock: () => ({
        wallTime: Date.now() + settings.wallClockOffset,
        monotonicTime: Date.now() + settings.monotonicClockOffset,
      }),
      onForeground: events.foreground.subscribe,
      onBackground: events.background.subscribe,
    },
    display: {
      getLanguageCodes: () => settings.languageCodes,
      isRightToLeft: () => settings.isRightToLeft,
      reloadWithDirection(isRightToLeft) {
        settings.isRightToLeft = isRightToLeft;
        log.reloadCount++;
        return Promise.resolve(events.reload.emit());
      },
      setAppearance: doNothing,
      getFontScale: () => settings.fontScale,
      onFontScaleChange: () => doNothing,
      hideSplashScreen: doNothing,
      protectAppSwitcher: () => Promise.resolve(),
    },
    biometrics: {
      getUnlockMethods() {
        const { biometricKind, hasDevicePasscode } = settings;
        return Promise.resolve({ biometricKind, hasDevicePasscode });
      },
      authenticate: () => Promise.resolve(settings.acceptsUnlock),
    },
    linking: {
      getInitialUrl: () => Promise.resolve(settings.initialUrl),
      onUrl: events.url.subscribe,
      async openUrl(url) {
        if (settings.canOpenUrls) await appendEntry(log.openedUrls, url);
        return settings.canOpenUrls;
      },
      openBrowser: (url) => appendEntry(log.browserUrls, url),
      openSystemSettings: () => Promise.resolve(void log.systemSettingsCount++),
      copyText: (text) => appendEntry(log.copiedTexts, text),
    },
    calendar: {
      openEventDialog: (event) => appendEntry(log.calendarEvents, event).then(() => true),
    },
    sharing: {
      shareFile: (file) => appendEntry(log.sharedFiles, addBytes(file)),
      saveFile: (file) => appendEntry(log.savedFiles, addBytes(file)).then(() => true),
    },
  };

  function advanceClocks(durationMs: number): void {
    settings.wallClockOffset += durationMs;
    settings.monotonicClockOffset += durationMs;
  }

  return {
    gateways,
    settings,
    log,
    advanceClocks,
    setOffline: network.setOffline,
    receivePush: () => events.push.emit(),
    openUrl: events.url.emit,
    enterBackground: () => events.background.emit(),
    enterForeground: () => events.foreground.emit(),
    onReload: events.reload.subscribe,
    spendTimeInBackground(durationMs: number): void {
      events.background.emit();
      advanceClocks(durationMs);
      events.foreground.emit();
    },
  };
}

export type FakePhone = ReturnType<typeof createFakePhone>;
