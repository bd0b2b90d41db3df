import type { CredentialStore } from './credentialStore';
import type { Feedback } from './feedback';
import type { FileSharing } from './fileSharing';
import type { FileStore } from './fileStore';
import type { ImageCache } from './imageCache';
import type { InstanceCoordinator } from './instanceCoordinator';
import type { KeyValueStorage } from './keyValueStorage';
import type { MediaCompressor } from './mediaCompressor';
import type { MediaPicker } from './mediaPicker';
import type { Network } from './network';
import type { PushNotifications } from './pushNotifications';

/** Everything that the app needs from the phone or the browser. */
export interface Device {
  apiUrl: string;
  name: string;
  createId(): string;
  /** SHA-256, as hexadecimal. */
  hashText(text: string): Promise<string>;
  /** The device's own clock, in epoch milliseconds. It can be wrong; `serverClock` corrects it. */
  getTime(): number;
  compressor: MediaCompressor;
  credentials: CredentialStore;
  feedback: Feedback;
  files: FileStore;
  images: ImageCache;
  instances: InstanceCoordinator;
  network: Network;
  picker: MediaPicker;
  /** Null on a computer. */
  push: PushNotifications | null;
  sharing: FileSharing;
  storage: KeyValueStorage;
}
