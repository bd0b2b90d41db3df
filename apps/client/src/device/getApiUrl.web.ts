/** The API serves the web build itself; Expo's development server is a separate port on the same host. */
export function getApiUrl(): string {
  return process.env.EXPO_PUBLIC_API_URL ?? (__DEV__ ? `http://${location.hostname}:3000` : location.origin);
}
