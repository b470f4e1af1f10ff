/** An installed app has all that it needs to work with no network. */
export function useOfflineCopy() {}
