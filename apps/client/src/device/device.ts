import type { CredentialStore } from './credentialStore';
import type { Feedback } from './feedback';
import type { FileStore } from './fileStore';
import type { InstanceCoordinator } from './instanceCoordinator';
import type { KeyValueStorage } from './keyValueStorage';
import type { Network } from './network';

/** Everything that the app needs from the phone or the browser. */
export interface Device {
  apiUrl: string;
  name: string;
  createId(): string;
  /** The device's own clock, in epoch milliseconds. It can be wrong; `serverClock` corrects it. */
  getTime(): number;
  credentials: CredentialStore;
  feedback: Feedback;
  files: FileStore;
  instances: InstanceCoordinator;
  network: Network;
  storage: KeyValueStorage;
}
