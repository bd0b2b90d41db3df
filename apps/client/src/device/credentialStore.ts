export interface CredentialStore {
  /** With `cookie`, the browser holds the refresh token and the app never sees it. */
  refreshTransport: 'body' | 'cookie';
  /** Rejects while the keychain is locked. */
  getRefreshToken(userId: string): Promise<string | null>;
  setRefreshToken(userId: string, refreshToken: string | null): Promise<void>;
}
