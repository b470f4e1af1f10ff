// The parts of an axios adapter that stands between a phone and the real server.
import { once } from 'node:events';
import http from 'node:http';
import { gunzipSync } from 'node:zlib';
import { HEADERS } from '@lead-capture/core';

/** Sends an axios request on to the server. The answer's `data` is text, as axios expects it. */
export async function forward(config) {
  const url = new URL(config.url, config.baseURL);
  for (const [name, value] of Object.entries(config.params ?? {})) {
    if (value != null) url.searchParams.set(name, value);
  }
  const headers = Object.fromEntries(
    Object.entries(config.headers).filter(([, value]) => value || value === 0),
  );
  const request = http.request(url, { method: config.method, headers });
  request.end(config.data && Buffer.from(config.data));
  const [response] = await once(request, 'response');
  const body = Buffer.concat(await response.toArray());
  return {
    config,
    status: response.statusCode,
    headers: response.headers,
    data: config.responseType === 'arraybuffer' ? new Uint8Array(body).buffer : body.toString(),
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
