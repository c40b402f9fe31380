export const FILE_TYPES = {
  image: { extension: 'jpg', mimeType: 'image/jpeg', typeIdentifier: 'public.jpeg' },
  pdf: { extension: 'pdf', mimeType: 'application/pdf', typeIdentifier: 'com.adobe.pdf' },
  zip: { extension: 'zip', mimeType: 'application/zip', typeIdentifier: 'public.zip-archive' },
} as const;

export type FileKind = keyof typeof FILE_TYPES;
export type MediaKind = Exclude<FileKind, 'zip'>;

// File systems allow 255 bytes, and a character takes up to four.
const NAME_MAX_CHARACTERS = 60;
// expo-file-system leaves [, ] and ^ unescaped, and Android's URI parser then throws.
const RESERVED_CHARACTERS = /[\p{Cc}\u202a-\u202e\u2066-\u2069/\\:*?"<>|#%[\]^]/gu;
const FALLBACK_NAME = 'Kiem';

/** Returns `name`, in any script, as a file name that iOS, Android and Windows accept. */
export function createReadableFileName(name: string, kind: FileKind): string {
  const suffix = `.${FILE_TYPES[kind].extension}`;
  const baseName = name.toLowerCase().endsWith(suffix) ? name.slice(0, -suffix.length) : name;
  const cleanName = baseName.replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const shortName = Array.from(cleanName).slice(0, NAME_MAX_CHARACTERS).join('');
  return (shortName.replace(/^[ .]+|[ .]+$/g, '') || FALLBACK_NAME) + suffix;
}

export function createMediaFileName(key: string, kind: MediaKind): string {
  return `${key}.${FILE_TYPES[kind].extension}`;
}

export function getMediaKey(fileName: string): string {
  return fileName.slice(0, fileName.lastIndexOf('.'));
}
