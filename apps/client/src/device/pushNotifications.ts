export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushNotifications {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  /** Needs a connection. */
  getToken(): Promise<string>;
  /** Gets the `data` of each tapped notification once, including the one that launched the app. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
  setBadgeCount(count: number): Promise<void>;
  openSettings(): Promise<void>;
}
