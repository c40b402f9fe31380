/** The usual Dutch scans. Clients translate these codes and show any other kind as typed. */
export const SCAN_KINDS = [
  'early',
  'dating',
  'thirteen_week',
  'twenty_week',
  'growth',
  'position',
] as const;

export type ScanKind = (typeof SCAN_KINDS)[number];

export function isScanKind(kind: string): kind is ScanKind {
  return SCAN_KINDS.some((knownKind) => knownKind === kind);
}
