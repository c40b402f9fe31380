import i18next from 'i18next';

const KIB = 1024;
const MIB = 1024 * KIB;

export function formatFileSize(byteCount: number): string {
  if (byteCount < MIB) return `${Math.ceil(byteCount / KIB)} kB`;
  return `${(byteCount / MIB).toLocaleString(i18next.language, { maximumFractionDigits: 1 })} MB`;
}
