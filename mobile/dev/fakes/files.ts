import axios from 'axios';

import type { NetworkGateway } from '../../src/gateways/network';
import { DownloadError, type FileDirectory, type FilesGateway } from '../../src/gateways/storage';

export type FileBytes = Uint8Array<ArrayBuffer>;
export type CreateUri = (path: string, bytes: FileBytes) => string;

/** Returns files that live in memory, downloaded through `network`. */
export function createFakeFiles(network: NetworkGateway, createUri: CreateUri) {
  const bytesByUri = new Map<string, FileBytes>();

  function readFile(uri: string): FileBytes {
    const bytes = bytesByUri.get(uri);
    if (!bytes) throw new Error(`No file has the URI ${uri}`);
    return bytes;
  }

  function createDirectory(directoryName: string): FileDirectory {
    const urisByName = new Map<string, string>();

    function writeFile(fileName: string, bytes: FileBytes): string {
      const uri = createUri(`${directoryName}/${fileName}`, bytes);
      bytesByUri.set(uri, bytes);
      urisByName.set(fileName, uri);
      return uri;
    }

    function deleteFile(fileName: string): void {
      bytesByUri.delete(urisByName.get(fileName) ?? '');
      urisByName.delete(fileName);
    }

    return {
      deleteFile,
      listFiles: () => [...urisByName].map(([fileName, uri]) => ({ fileName, uri })),
      copyFile: (sourceUri, fileName) => Promise.resolve(writeFile(fileName, readFile(sourceUri))),
      erase: () => [...urisByName.keys()].forEach(deleteFile),
      async downloadFile({ url, fileName, headers, signal }) {
        const adapter = network.httpAdapter;
        const response = await axios
          .get<ArrayBuffer>(url, { adapter, headers, signal, responseType: 'arraybuffer' })
          .catch((error: unknown) => {
            throw new DownloadError((axios.isAxiosError(error) && error.response?.status) || null);
          });
        return writeFile(fileName, new Uint8Array(response.data));
      },
    };
  }

  const gateway: FilesGateway = {
    media: createDirectory('media'),
    exports: createDirectory('exports'),
  };
  return { gateway, readFile };
}
