import { createStore, del, get, set } from 'idb-keyval';
import type { FileStore } from './fileStore';

const UPLOAD_TIMEOUT_MS = 30 * 60 * 1000;

export function createFileStore(): FileStore {
  const store = createStore('childcare-files', 'file');
  const urisByFilePath = new Map<string, string>();

  async function requireBlob(filePath: string): Promise<Blob> {
    const blob = await get<Blob>(filePath, store);
    if (!blob) {
      throw new Error(`filePath ${filePath} is not in the file store`);
    }
    return blob;
  }

  return {
    async importFile(sourceUri) {
      const filePath = crypto.randomUUID();
      await set(filePath, await (await fetch(sourceUri)).blob(), store);
      return filePath;
    },
    async getUri(filePath) {
      const uri = urisByFilePath.get(filePath) ?? URL.createObjectURL(await requireBlob(filePath));
      urisByFilePath.set(filePath, uri);
      return uri;
    },
    remove: (filePath) => del(filePath, store),
    async upload(filePath, { url, headers, onProgress }) {
      const blob = await requireBlob(filePath);
      // fetch() reports no upload progress.
      return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open('PUT', url);
        request.timeout = UPLOAD_TIMEOUT_MS;
        Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
        request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
        request.onloadend = () =>
          request.status === 0
            ? reject(new Error('the upload got no response'))
            : resolve({ status: request.status, body: request.responseText });
        request.send(blob);
      });
    },
  };
}
