import { Directory, File, Paths } from 'expo-file-system';
import { Asset, MediaLibrary } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import type { FileSharing, RemoteFile } from './fileSharing';

/** Android's receiving app reads a shared file after the sheet has closed, so the file stays in the cache. */
function getSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

function downloadFile({ url, fileName }: RemoteFile): Promise<File> {
  return File.downloadFileAsync(url, getSharedFile(fileName), { idempotent: true });
}

export function createFileSharing(): FileSharing {
  return {
    libraryName: 'your photos',
    // Write-only: the app never reads the library.
    requestLibraryPermission: async () => (await MediaLibrary.requestPermissions(true, [])).granted,
    async saveToLibrary(remoteFile) {
      const file = await downloadFile(remoteFile);
      await Asset.create(file.uri).finally(() => file.delete());
    },
    shareRemoteFile: async (remoteFile) => shareAsync((await downloadFile(remoteFile)).uri),
    async shareBytes(bytes, fileName) {
      const file = getSharedFile(fileName);
      file.create({ overwrite: true });
      await file.write(bytes);
      await shareAsync(file.uri);
    },
  };
}
