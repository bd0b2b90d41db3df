import * as SecureStore from 'expo-secure-store';
import type { CredentialStore } from './credentialStore';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createCredentialStore(): CredentialStore {
  return {
    refreshTransport: 'body',
    getRefreshToken: (userId) => SecureStore.getItemAsync(`refresh.${userId}`, OPTIONS),
    setRefreshToken: (userId, refreshToken) =>
      refreshToken === null
        ? SecureStore.deleteItemAsync(`refresh.${userId}`, OPTIONS)
        : SecureStore.setItemAsync(`refresh.${userId}`, refreshToken, OPTIONS),
  };
}
