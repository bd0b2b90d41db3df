import type { CredentialStore } from './credentialStore';

/** The server keeps each user's refresh token in an HttpOnly cookie, so the app stores none. */
export function createCredentialStore(): CredentialStore {
  return { refreshTransport: 'cookie', getRefreshToken: async () => null, setRefreshToken: async () => {} };
}
