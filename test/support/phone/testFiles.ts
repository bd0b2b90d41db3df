import { randomUUID } from 'node:crypto';

/** The phone's file system: `cache` holds bytes by URI, and `documents` holds them by relative path. */
export function createTestFiles(network) {
  const files = {
    cache: new Map(),
    documents: new Map(),
    documentsUri: `file:///${randomUUID()}/Documents/`,

    async importFile(sourceUri) {
      const filePath = `outbox/${randomUUID()}`;
      files.documents.set(filePath, files.cache.get(sourceUri));
      return filePath;
    },
    getUri: async (filePath) => files.documentsUri + filePath,
    remove: async (filePath) => void files.documents.delete(filePath),
    async upload(filePath, { url, headers, onProgress }) {
      onProgress(0);
      const response = await network.fetch(url, { method: 'PUT', headers, body: files.documents.get(filePath) });
      return { status: response.status, body: await response.text() };
    },
  };
  return files;
}
