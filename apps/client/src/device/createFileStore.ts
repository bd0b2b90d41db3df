import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './fileStore';

const DIRECTORY_NAME = 'outbox';

function getFile(filePath: string): File {
  return new File(Paths.document, filePath);
}

export function createFileStore(): FileStore {
  return {
    async importFile(sourceUri) {
      const source = new File(sourceUri);
      const filePath = `${DIRECTORY_NAME}/${randomUUID()}${source.extension}`;
      new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
      await source.copy(getFile(filePath));
      return filePath;
    },
    getUri: async (filePath) => getFile(filePath).uri,
    async remove(filePath) {
      if (getFile(filePath).exists) {
        getFile(filePath).delete();
      }
    },
    upload: (filePath, { url, headers, onProgress }) =>
      getFile(filePath).upload(url, {
        httpMethod: 'PUT',
        headers,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      }),
  };
}
