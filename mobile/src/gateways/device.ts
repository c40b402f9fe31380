import type { Unsubscribe } from './network';

export interface ClockReading {
  /** Milliseconds since the epoch, on the clock that the user can set. */
  wallTime: number;
  /** Milliseconds on a clock that cannot be set; it may pause while the device sleeps. */
  monotonicTime: number;
}

export interface LifecycleGateway {
  readClock(): ClockReading;
  onForeground(handler: () => void): Unsubscribe;
  onBackground(handler: () => void): Unsubscribe;
}

export type Appearance = 'system' | 'light' | 'dark';

export interface DisplayGateway {
  /** Returns the device's ISO 639 language codes, most preferred first. */
  getLanguageCodes(): string[];
  isRightToLeft(): boolean;
  /** Sets the layout direction and reloads the app, which is what applies it. */
  reloadWithDirection(isRightToLeft: boolean): Promise<void>;
  /** Applies `appearance` to what the OS draws: keyboard, dialogs and share sheet. */
  setAppearance(appearance: Appearance): void;
  getFontScale: () => number;
  onFontScaleChange: (handler: () => void) => Unsubscribe;
  hideSplashScreen(): void;
  protectAppSwitcher(): Promise<void>;
}

export interface UnlockMethods {
  biometricKind: 'face' | 'fingerprint' | null;
  hasDevicePasscode: boolean;
}

export interface UnlockPrompt {
  promptMessage: string;
  cancelLabel: string;
}

export interface BiometricsGateway {
  getUnlockMethods(): Promise<UnlockMethods>;
  authenticate(prompt: UnlockPrompt, options: { allowPasscode: boolean }): Promise<boolean>;
}

export interface HapticsGateway {
  playSelection: () => void;
  playSuccess: () => void;
}
