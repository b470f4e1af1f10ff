/** A page cannot run once it is closed. */
export async function runInBackground() {}
