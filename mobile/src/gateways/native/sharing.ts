import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharingGateway } from '../externalApps';

const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

/** Returns `fileName`, numbered if needed, so that saving overwrites nothing in `directory`. */
function findUnusedName(directory: Directory, fileName: string): string {
  const usedNames = new Set(directory.list().map(({ name }) => name.toLowerCase()));
  let candidate = fileName;
  for (let copyNumber = 2; usedNames.has(candidate.toLowerCase()); copyNumber++) {
    candidate = fileName.replace(/\.\w+$/, ` (${copyNumber})$&`);
  }
  return candidate;
}

export const sharingGateway: SharingGateway = {
  shareFile: ({ uri, fileName, mimeType, typeIdentifier }) =>
    shareAsync(uri, { mimeType, UTI: typeIdentifier, dialogTitle: fileName }),

  async saveFile({ uri, fileName, mimeType }) {
    const directory = await pickDirectory();
    if (!directory) return false;
    const bytes = await new File(uri).bytes();
    await directory.createFile(findUnusedName(directory, fileName), mimeType).write(bytes);
    return true;
  },
};
