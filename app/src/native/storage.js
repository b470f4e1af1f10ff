/** A phone runs one copy of the app, so its storage is always its own. */
export async function claimStorage() {}
