import Constants from 'expo-constants';

/** A development build has no EXPO_PUBLIC_API_URL and finds the API on the computer that serves its bundle. */
export function getApiUrl(): string {
  const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? (bundlerHost && `http://${bundlerHost}:3000`);
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set when a release build is made');
  }
  return apiUrl;
}
