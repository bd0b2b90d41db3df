export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  onProgress(fraction: number): void;
}

/** Files that wait for upload. A `filePath` is relative, because iOS moves the app's directory on update. */
export interface FileStore {
  /** Copies a picked or compressed file out of the cache, and returns its `filePath`. */
  importFile(sourceUri: string): Promise<string>;
  /** A URI for display, valid until the app closes. */
  getUri(filePath: string): Promise<string>;
  remove(filePath: string): Promise<void>;
  /** Sends the file with PUT. Rejects only when no response arrives. */
  upload(filePath: string, request: UploadRequest): Promise<{ status: number; body: string }>;
}
