import { randomUUID } from 'node:crypto';
import { glob, mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';

export interface MediaStorage {
  /** A new path on the storage's volume, so that `storeFile` is an atomic rename. */
  createTemporaryPath(): Promise<string>;
  /** Moves a complete temporary file to `storageKey`. */
  storeFile(temporaryPath: string, storageKey: string): Promise<void>;
  getPath(storageKey: string): string;
  /** The names of the files directly below `storageKey`; empty if there is no such directory. */
  listFileNames(storageKey: string): Promise<string[]>;
  /** Removes the file at `storageKey`, or everything below it. */
  remove(storageKey: string): Promise<void>;
}

async function flushToDisk(filePath: string): Promise<void> {
  const file = await open(filePath, 'r+');
  await file.sync().finally(() => file.close());
}

export function createDiskMediaStorage(mediaDirectory: string): MediaStorage {
  const getPath = (storageKey: string): string => path.resolve(mediaDirectory, storageKey);
  return {
    getPath,
    async createTemporaryPath() {
      await mkdir(getPath('tmp'), { recursive: true });
      return getPath(`tmp/${randomUUID()}`);
    },
    async storeFile(temporaryPath, storageKey) {
      await flushToDisk(temporaryPath);
      await mkdir(path.dirname(getPath(storageKey)), { recursive: true });
      await rename(temporaryPath, getPath(storageKey));
    },
    listFileNames: (storageKey) => Array.fromAsync(glob('*', { cwd: getPath(storageKey) })),
    async remove(storageKey) {
      await rm(getPath(storageKey), { recursive: true, force: true });
    },
  };
}
