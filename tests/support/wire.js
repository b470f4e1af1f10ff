// The parts of an axios adapter that stands between a phone and the real server.
import { gunzipSync } from 'node:zlib';
import { HEADERS } from '@lead-capture/core';

/** Sends an axios request on to the server. The answer's `data` is text, as axios expects it. */
export async function forward(config) {
  const url = new URL(config.url, config.baseURL);
  for (const [name, value] of Object.entries(config.params ?? {})) {
    if (value != null) url.searchParams.set(name, value);
  }
  const response = await fetch(url, {
    method: config.method.toUpperCase(),
    headers: { ...config.headers, 'Accept-Encoding': 'identity' },
    body: config.data,
  });
  const isBinary = config.responseType === 'arraybuffer';
  return {
    config,
    status: response.status,
    headers: Object.fromEntries(response.headers),
    data: await (isBinary ? response.arrayBuffer() : response.text()),
  };
}

/** As `forward`, to a server whose clock shows the time of `clock`. */
export const forwardAt = (clock) => async (config) => {
  const reply = await forward(config);
  reply.headers[HEADERS.time.toLowerCase()] &&= clock.now().toISOString();
  return reply;
};

export const isPush = ({ url }) => url === '/sync/push';
export const isPull = ({ url }) => url === '/sync';
export const isUpload = ({ url }) => url === '/images';

export const pushedItems = ({ data }) =>
  JSON.parse(typeof data === 'string' ? data : gunzipSync(data)).items;

export const unreachable = () => Object.assign(new Error('Network Error'), { code: 'ERR_NETWORK' });

export const timedOut = () => Object.assign(new Error('timeout'), { code: 'ECONNABORTED' });

/** What a Wi-Fi sign-in page or a proxy answers. */
export const foreignPage = (config, status) => ({
  config,
  status,
  headers: { 'content-type': 'text/html' },
  data: '<html><body>Welcome to Hall 4. Accept the terms to go online.</body></html>',
});

export const serverFailure = (config, status = 500) => ({
  config,
  status,
  headers: { [HEADERS.server.toLowerCase()]: '1' },
  data: JSON.stringify({ error: { code: 'server_error', message: 'The server failed.' } }),
});
