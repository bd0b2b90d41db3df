import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { modelName, osName } from 'expo-device';
import { createCredentialStore } from './createCredentialStore';
import { createFeedback } from './createFeedback';
import { createFileSharing } from './createFileSharing';
import { createFileStore } from './createFileStore';
import { createImageCache } from './createImageCache';
import { createInstanceCoordinator } from './createInstanceCoordinator';
import { createKeyValueStorage } from './createKeyValueStorage';
import { createMediaCompressor } from './createMediaCompressor';
import { createMediaPicker } from './createMediaPicker';
import { createNetwork } from './createNetwork';
import { createPushNotifications } from './createPushNotifications';
import type { Device } from './device';
import { getApiUrl } from './getApiUrl';

export function createDevice(): Device {
  const apiUrl = getApiUrl();
  return {
    apiUrl,
    name: modelName ?? osName ?? 'Computer',
    createId: randomUUID,
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    getTime: Date.now,
    compressor: createMediaCompressor(),
    credentials: createCredentialStore(),
    feedback: createFeedback(),
    files: createFileStore(),
    images: createImageCache(),
    instances: createInstanceCoordinator(),
    network: createNetwork(apiUrl),
    picker: createMediaPicker(),
    push: createPushNotifications(),
    sharing: createFileSharing(),
    storage: createKeyValueStorage(),
  };
}
