const ADDRESS = /^(?:(https?):\/*)?([^/?#:@\\]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/;
// A server on the same machine or network rarely has a certificate.
const LOCAL_HOST =
  /^(?:localhost|\[::1\]|(?:(?:127|10)\.\d+|192\.168|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

/** The server's origin from an address as people type or paste it, or null. */
export function serverOrigin(typed) {
  const [, scheme, host, port = ''] = ADDRESS.exec(typed.replace(/\s/g, '').toLowerCase()) ?? [];
  if (!host || /^https?$/.test(host)) return null;
  return `${scheme ?? (LOCAL_HOST.test(host) ? 'http' : 'https')}://${host}${port}`;
}

/** The address as users know it. Plain HTTP keeps its scheme, so that it stands out. */
export const serverName = (serverUrl) => serverUrl.replace(/^https:\/\//, '');
