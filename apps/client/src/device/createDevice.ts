import { randomUUID } from 'expo-crypto';
import { modelName, osName } from 'expo-device';
import { createCredentialStore } from './createCredentialStore';
import { createFeedback } from './createFeedback';
import { createFileStore } from './createFileStore';
import { createInstanceCoordinator } from './createInstanceCoordinator';
import { createKeyValueStorage } from './createKeyValueStorage';
import { createNetwork } from './createNetwork';
import type { Device } from './device';
import { getApiUrl } from './getApiUrl';

export function createDevice(): Device {
  const apiUrl = getApiUrl();
  return {
    apiUrl,
    name: modelName ?? osName ?? 'Computer',
    createId: randomUUID,
    getTime: Date.now,
    credentials: createCredentialStore(),
    feedback: createFeedback(),
    files: createFileStore(),
    instances: createInstanceCoordinator(),
    network: createNetwork(apiUrl),
    storage: createKeyValueStorage(),
  };
}
