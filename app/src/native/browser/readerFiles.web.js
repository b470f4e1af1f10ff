// The reader's files come in pieces named by their contents, so a download that was cut off loses
// one piece at most, and a new build fetches only what changed.
import { useReaderStatus } from '../readerStatus';

const CACHE = 'card-reader';
// A piece takes about 15 s at 256 kbit/s.
const PIECE_TIMEOUT_MS = 180_000;

/** Each file's pieces as `{url, integrity, size}`, which the web build writes into the page. */
const listFiles = () => JSON.parse(document.getElementById('reader-files').textContent);
const listPieces = () => Object.values(listFiles()).flat();
const sizeOf = (pieces) => pieces.reduce((sum, piece) => sum + piece.size, 0);

async function storedPaths(cache) {
  return (await cache.keys()).map((request) => new URL(request.url).pathname);
}

/** Updates the status from what is stored, and gives the pieces that are not. */
export async function checkReaderFiles() {
  const stored = await storedPaths(await caches.open(CACHE));
  const missing = listPieces().filter((piece) => !stored.includes(piece.url));
  useReaderStatus.setState({
    isReady: missing.length === 0,
    progress: 1 - sizeOf(missing) / sizeOf(listPieces()),
  });
  return missing;
}

export async function downloadReaderFiles(signal) {
  const cache = await caches.open(CACHE);
  const wanted = listPieces().map((piece) => piece.url);
  for (const path of await storedPaths(cache)) if (!wanted.includes(path)) await cache.delete(path);

  for (const { url, integrity } of await checkReaderFiles()) {
    if (signal.aborted) return;
    // The hash turns away a Wi-Fi's sign-in page. One piece at a time leaves room for syncing.
    const options = {
      integrity,
      cache: 'no-store',
      priority: 'low',
      signal: AbortSignal.timeout(PIECE_TIMEOUT_MS),
    };
    await cache.put(url, await fetch(url, options));
    useReaderStatus.setState({ problem: null });
    await checkReaderFiles();
  }
}

/** Each file as a blob, by its name. */
export async function openReaderFiles() {
  if ((await checkReaderFiles()).length > 0) {
    throw Object.assign(new Error('The card reader is still loading.'), {
      code: 'reader_not_ready',
    });
  }
  const cache = await caches.open(CACHE);
  async function unzip({ url }) {
    const { body } = await cache.match(url);
    return new Response(body.pipeThrough(new DecompressionStream('gzip'))).blob();
  }
  const files = {};
  for (const [name, pieces] of Object.entries(listFiles()))
    files[name] = new Blob(await Promise.all(pieces.map(unzip)));
  return files;
}
