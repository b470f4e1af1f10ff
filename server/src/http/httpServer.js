import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { SettingError } from '../config/settings.js';

const SILENT_CONNECTION_MS = 60_000;
const HEADERS_MS = 30_000;
// Longer than a proxy's usual 60 s, so that it never reuses a connection that is being closed.
const KEEP_ALIVE_MS = 65_000;

const LISTEN_PROBLEMS = {
  EADDRINUSE: ({ port }) => `Port ${port} is in use. Stop what uses it, or set PORT to another.`,
  EACCES: ({ port }) => `This user may not listen on port ${port}. Set PORT to 1024 or above.`,
  EADDRNOTAVAIL: ({ host }) => `HOST is ${host}, which is not an address of this machine.`,
};

function createHttpsServer({ certFile, keyFile }, options) {
  try {
    return https.createServer({
      ...options,
      cert: fs.readFileSync(certFile),
      key: fs.readFileSync(keyFile),
    });
  } catch (error) {
    throw new SettingError(
      `TLS_CERT and TLS_KEY must name a PEM certificate and its key (${error.message}).`,
    );
  }
}

export function createHttpServer({ tls, requestMs }) {
  // Node's own 408 does not bear this server's mark, so a phone takes it for a failed connection.
  const deadlines = {
    requestTimeout: requestMs,
    headersTimeout: Math.min(HEADERS_MS, requestMs),
    connectionsCheckingInterval: 1000,
  };
  const server = tls ? createHttpsServer(tls, deadlines) : http.createServer(deadlines);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  return server.setTimeout(SILENT_CONNECTION_MS);
}

/** Gives the address at which the server now answers. */
export async function listen(server, { port, host, tls }) {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (cause) {
    const explain = LISTEN_PROBLEMS[cause.code];
    const message = explain?.({ port, host }) ?? `Cannot listen on ${host}: ${cause.message}`;
    throw new Error(message, { cause });
  }
  const address = host.includes(':') ? `[${host}]` : host;
  return `${tls ? 'https' : 'http'}://${address}:${server.address().port}`;
}
