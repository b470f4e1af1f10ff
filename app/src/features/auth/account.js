import { createServerApi } from '@lead-capture/device';
import { hideToast } from '../../design-system';
import { closeDevice, eraseDevice } from '../../stores/deviceStore';
import { endSession, expireSession, storesOf, useSession } from '../../stores/sessionStore';
import { sendChange, unlessItHappened } from '../sync';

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

/** Changing the new password to itself works only if it is in force, and harms nothing. */
export function replacePassword(api, values) {
  const again = { ...values, current_password: values.password };
  const isInForce = () => api.replacePassword(again).then(() => true);
  return api.replacePassword(values).catch(unlessItHappened(isInForce));
}

export async function deleteAccount() {
  const { member } = useSession.getState();
  const api = accountApi();
  const isGone = () =>
    api.account().then(
      () => false,
      (error) => error.details?.deleted,
    );
  await sendChange(api, () => api.deleteAccount().catch(unlessItHappened(isGone)));
  endSession();
  await closeDevice();
  for (const store of storesOf(member)) await eraseDevice(store);
}
