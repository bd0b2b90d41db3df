import type { FileSharing, RemoteFile } from './fileSharing';

const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadBlob(blob: Blob, fileName: string): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

/** Fetched first, because following a refused link would replace the app with an error page. */
async function downloadFile({ url, fileName }: RemoteFile): Promise<void> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`the download failed with status ${response.status}`);
  }
  downloadBlob(await response.blob(), fileName);
}

export function createFileSharing(): FileSharing {
  return {
    libraryName: 'your downloads',
    requestLibraryPermission: async () => true,
    saveToLibrary: downloadFile,
    shareRemoteFile: downloadFile,
    shareBytes: async (bytes, fileName) =>
      downloadBlob(new Blob([bytes], { type: 'application/octet-stream' }), fileName),
  };
}
