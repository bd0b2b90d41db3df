export interface RemoteFile {
  url: string;
  fileName: string;
}

/** Hands files to the user. In a browser, each of these is a download. */
export interface FileSharing {
  /** Where `saveToLibrary` puts a file, in the user's words. */
  libraryName: string;
  requestLibraryPermission(): Promise<boolean>;
  saveToLibrary(file: RemoteFile): Promise<void>;
  /** Opens the share sheet. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
  /** Opens the share sheet. */
  shareBytes(bytes: Uint8Array<ArrayBuffer>, fileName: string): Promise<void>;
}
