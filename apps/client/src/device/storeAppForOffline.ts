/** A phone's bundle is already part of the installed app. */
export function storeAppForOffline(): void {}
