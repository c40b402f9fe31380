import type { OutgoingFile, SharingGateway } from '../../src/gateways/externalApps';

function downloadFile({ uri, fileName }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

/** Stands in for the share sheet and the directory picker with a browser download. */
export const browserSharing: SharingGateway = {
  shareFile: downloadFile,
  saveFile: (file) => downloadFile(file).then(() => true),
};
