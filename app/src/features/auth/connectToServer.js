import { invalidFields } from '@lead-capture/core';
import { createServerApi } from '@lead-capture/device';
import { refusesPlainHttp } from '../../native/serverAddress';
import { isUnanswered } from '../sync';

const ABOUT_A_CERTIFICATE = /certifi|zertifi|trust|ssl|tls/i;

const problem = (message) => invalidFields({ serverUrl: message });

// A phone says why it gave up, in its own language. A browser keeps that to itself.
function whyUnanswered(serverUrl, { systemReason = '' }) {
  if (ABOUT_A_CERTIFICATE.test(systemReason)) {
    return `This phone does not trust the certificate of ${serverUrl}. The server needs one from a public authority, such as Let’s Encrypt.`;
  }
  const said = systemReason && ` The phone says: ${systemReason}`;
  return `No Lead Capture server answered at ${serverUrl}. Check the address and your connection.${said}`;
}

/** Asks who is there first, so that a mistyped address never gets the password. */
export async function connectToServer(serverUrl) {
  if (serverUrl.startsWith('http:') && refusesPlainHttp()) {
    throw problem(
      `${serverUrl} is plain HTTP, which this app refuses. Ask your organiser for the server’s https:// address.`,
    );
  }
  const api = createServerApi({ serverUrl });
  await api.health().catch((error) => {
    throw isUnanswered(error) ? problem(whyUnanswered(serverUrl, error)) : error;
  });
  return api;
}
