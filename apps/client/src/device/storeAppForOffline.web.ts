/** A new version is downloaded in the background, and takes over once every tab of the old one is closed. */
export function storeAppForOffline(): void {
  // Expo's development server has no worker. A failed registration is repeated at the next start.
  if (!__DEV__) {
    navigator.serviceWorker.register('/app/service-worker.js', { scope: '/app' }).catch(() => {});
  }
}
