// Keeps one whole build in the cache, so that the app opens and reads cards with no network.
/* global BUILD -- `{id, files}`, which the web build writes above this script */

const CACHE = `build-${BUILD.id}`;
const PAGE = '/index.html';
// Dead Wi-Fi never answers, so the page waits only this long for a newer build.
const PAGE_WAIT_MS = 2500;

async function storeBuild() {
  const cache = await caches.open(CACHE);
  await cache.addAll(BUILD.files.map((file) => new Request(file, { cache: 'no-cache' })));
  await self.skipWaiting();
}

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((name) => name !== CACHE);
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
}

const stored = (path) => caches.match(path, { cacheName: CACHE, ignoreVary: true });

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
  } else if (BUILD.files.includes(pathname)) {
    event.respondWith(stored(pathname).then((response) => response ?? fetch(request)));
  }
});
