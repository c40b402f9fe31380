import { getExportUrl } from '../../api/dossiers';
import type { OutgoingFile } from '../../gateways/externalApps';
import type { Gateways } from '../../gateways/Gateways';
import type { SessionStore } from '../../store/sessionStore';
import { getSessionClient } from '../account/session';
import { createReadableFileName, FILE_TYPES, type FileKind, type MediaKind } from './fileNames';
import { rethrowAsApiError, type MediaService } from './media';

export interface MediaExport {
  key: string;
  kind: MediaKind;
  /** A readable name, without an extension. */
  name: string;
}

export function createFileExportService(
  { files, network, sharing }: Gateways,
  sessionStore: SessionStore,
  media: MediaService,
) {
  async function createOutgoingFile(
    name: string,
    kind: FileKind,
    writeFile: (fileName: string) => Promise<string>,
  ): Promise<OutgoingFile> {
    // The previous file was kept until now: Android's share targets read it after the sheet closes.
    files.exports.erase();
    const fileName = createReadableFileName(name, kind);
    const uri = await writeFile(fileName);
    const { client, isLocked } = sessionStore.getState();
    // The OS would draw its share sheet above the lock screen.
    if (!client || isLocked) {
      files.exports.erase();
      throw new Error('The app was locked or signed out during the export');
    }
    const { mimeType, typeIdentifier } = FILE_TYPES[kind];
    return { uri, fileName, mimeType, typeIdentifier };
  }

  async function copyMedia({ key, kind, name }: MediaExport): Promise<OutgoingFile> {
    const sourceUri = await media.loadMedia(key, kind);
    return createOutgoingFile(name, kind, (fileName) =>
      files.exports.copyFile(sourceUri, fileName),
    );
  }

  function downloadArchive(dossierId: string, fileName: string): Promise<string> {
    const client = getSessionClient(sessionStore);
    const request = {
      url: getExportUrl(network.apiUrl, dossierId),
      fileName,
      signal: client.signal,
    };
    return client.runAuthorized((authorization) =>
      files.exports
        .downloadFile({ ...request, headers: { Authorization: authorization } })
        .catch(rethrowAsApiError),
    );
  }

  return {
    shareFile: async (mediaExport: MediaExport) => sharing.shareFile(await copyMedia(mediaExport)),
    saveFile: async (mediaExport: MediaExport) => sharing.saveFile(await copyMedia(mediaExport)),
    shareArchive: async (dossierId: string, name: string) =>
      sharing.shareFile(
        await createOutgoingFile(name, 'zip', (fileName) => downloadArchive(dossierId, fileName)),
      ),
  };
}

export type FileExportService = ReturnType<typeof createFileExportService>;
