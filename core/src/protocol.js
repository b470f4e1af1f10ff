export const HEADERS = {
  /** On every answer of this server. A Wi-Fi sign-in page or a proxy does not send it. */
  server: 'X-Lead-Capture',
  /** The server's latest commit, which a device sends back so that a restored backup is noticed. */
  revision: 'X-Revision',
};
