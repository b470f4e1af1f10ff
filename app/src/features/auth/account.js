import { createServerApi } from '@lead-capture/device';
import { hideToast } from '../../design-system';
import { closeDevice, eraseDevice } from '../../stores/deviceStore';
import { endSession, expireSession, storesOf, useSession } from '../../stores/sessionStore';

/** The server's calls for whoever is signed in, with or without an organisation. */
export function accountApi() {
  const { serverUrl, token } = useSession.getState();
  return createServerApi({ serverUrl, token, onSignedOut: expireSession });
}

/** Needs no connection: the phone forgets the token whether or not the server hears of it. */
export function signOut() {
  // The last toast may name a record, and is not for the next person.
  hideToast();
  const { serverUrl, token } = useSession.getState();
  endSession();
  if (token)
    createServerApi({ serverUrl, token })
      .signOut()
      .catch(() => {});
}

export async function deleteAccount() {
  const { member } = useSession.getState();
  await accountApi().deleteAccount();
  endSession();
  await closeDevice();
  for (const store of storesOf(member)) await eraseDevice(store);
}
