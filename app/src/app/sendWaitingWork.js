// Both systems stop the app's timers in the background, so what is unsent would wait in the pocket.
import { withSessionDevice } from '../stores/deviceStore';
import { restoreSession, useSession } from '../stores/sessionStore';

export const hasWaitingWork = async (device) => (await device.sync.status()).unsent > 0;

/** The system's periodic task. It runs only when there is a network, and maybe with no screen. */
export async function sendWaitingWork() {
  await restoreSession();
  const { serverUrl, token, member, organisation } = useSession.getState();
  if (!token || !organisation) return;
  await withSessionDevice({ serverUrl, token, member, organisation }, async (device) => {
    if (!(await hasWaitingWork(device))) return;
    await device.sync.setOnline(true);
    await device.sync.idle();
    await device.unfinished.report();
  });
}
