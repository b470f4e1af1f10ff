// Keeps one whole build in the cache, so that the app opens with no network.
/* global BUILD -- `{id, files}` with each file's hash, which the web build writes above */

const CACHE = `build-${BUILD.id}`;
const PAGE = '/index.html';
// Dead Wi-Fi never answers, so the page waits only this long for a newer build.
const PAGE_WAIT_MS = 2500;

async function storeBuild() {
  const cache = await caches.open(CACHE);
  // The hashes keep out a Wi-Fi's sign-in page, and the files of a build that came out meanwhile.
  const toRequest = ([file, integrity]) => new Request(file, { cache: 'no-cache', integrity });
  await cache.addAll(Object.entries(BUILD.files).map(toRequest));
  await self.skipWaiting();
}

/** The build before this one stays, for a page that is still open and starts its workers later. */
async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((name) => name.startsWith('build-') && name !== CACHE);
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

const stored = (path) =>
  caches.match(path, { cacheName: path in BUILD.files ? CACHE : undefined, ignoreVary: true });

async function newestPage(request) {
  const answer = fetch(request).catch(() => null);
  const silence = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS, null));
  const response = await Promise.race([answer, silence]);
  return response?.ok ? response : ((await stored(PAGE)) ?? answer);
}

self.addEventListener('install', (event) => event.waitUntil(storeBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || request.method !== 'GET') return;

  if (request.mode === 'navigate' && pathname === '/') {
    event.respondWith(newestPage(request));
  } else if (pathname in BUILD.files || pathname.startsWith('/_expo/')) {
    event.respondWith(stored(pathname).then((response) => response ?? fetch(request)));
  }
});
