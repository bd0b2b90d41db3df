/** Each method takes the URI of a picked file, and rejects if it cannot read that file. */
export interface MediaCompressor {
  /** Returns the URI of a JPEG of at most 2048 px. */
  compressPhoto(uri: string): Promise<string>;
  compressVideo(uri: string): Promise<string>;
  /** Returns the URI of a JPEG of an early frame. */
  createPoster(videoUri: string): Promise<string>;
  getVideoSeconds(uri: string): Promise<number>;
  getByteCount(uri: string): Promise<number>;
}
