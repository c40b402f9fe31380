import { isScanKind } from '@kiem/common/scanKinds';
import type { TFunction } from 'i18next';

/** Translates the usual scans; any other kind is shown as the practice typed it. */
export function translateScanKind(t: TFunction, kind: string): string {
  return isScanKind(kind) ? t(`care.scanKinds.${kind}`) : kind;
}
