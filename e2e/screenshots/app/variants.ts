import type { Language } from '@kiem/common/languages';
import type { PlaywrightTestOptions } from '@playwright/test';

export interface PhoneOptions {
  language: Language;
  fontScale: number;
}

type Variant = { name: string } & Partial<PhoneOptions & PlaywrightTestOptions>;

/** Every screen is captured in each variant; the other states only in `nl`. */
export const APP_VARIANTS: Variant[] = [
  { name: 'nl' },
  { name: 'dark', colorScheme: 'dark' },
  { name: 'ar', language: 'ar' },
  { name: 'uk', language: 'uk' },
  { name: 'zh', language: 'zh' },
  { name: 'de-large', language: 'de', fontScale: 2, viewport: { width: 320, height: 640 } },
];
