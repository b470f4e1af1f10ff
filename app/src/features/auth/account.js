import { createServerApi } from '@lead-capture/device';
import { closeDevice, eraseDevice } from '../../stores/deviceStore';
import { endSession, expireSession, storesOf, useSession } from '../../stores/sessionStore';

/** The server's calls for whoever is signed in, with or without an organisation. */
export function accountApi() {
  const { serverUrl, token } = useSession.getState();
  return createServerApi({ serverUrl, token, onSignedOut: expireSession });
}

/** Needs no connection: the phone forgets the token whether or not the server hears of it. */
export function signOut() {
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
