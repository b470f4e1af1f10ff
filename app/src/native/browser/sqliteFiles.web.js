// In a browser, expo-sqlite keeps every database and journal in a pool of files in this folder. It
// opens them all once, and fails for the rest of the page's life if one is busy.
const POOL_FOLDER = 'expo-sqlite';
// A free file holds only its header.
const HEADER_BYTES = 4096;
// The library makes six and never more, which would stop the sixth account on a shared laptop.
const FREE_FILES = 12;
const RETRY_MS = 100;

/** After a reload, the old page's worker keeps its files until its last statement is cut short. */
async function waitUntilClosed(file) {
  // Safari has no createWritable. Aborting leaves the contents as they were.
  while (file.createWritable) {
    try {
      return await (await file.createWritable()).abort();
    } catch (error) {
      if (error.name !== 'NoModificationAllowedError') throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}

export async function prepareSqliteFiles() {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL_FOLDER, { create: true });
  const files = [];
  for await (const file of pool.values()) files.push(file);
  await Promise.all(files.map(waitUntilClosed));

  const contents = await Promise.all(files.map((file) => file.getFile()));
  const free = contents.filter(({ size }) => size <= HEADER_BYTES).length;
  for (let count = free; count < FREE_FILES; count++) {
    await pool.getFileHandle(crypto.randomUUID(), { create: true });
  }
}
