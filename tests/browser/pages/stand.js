// A member of staff at a fair, with the camera open.
import { createTeam } from '../../support/server.js';
import { WITH_CAMERA } from './capture.js';
import { button, gone, openTab, otherPhone, text } from './people.js';

export const READER_MISSING = 'Photos are kept, and read later';

/** Gives Sam's `page`, the organiser's `office` phone, the `fair`, and the `taps` since the list. */
export async function atTheStand(t, app, camera, { how = 'Scan card', beforeCamera } = {}) {
  // Chromium decodes its fake camera's file 30 times a second, so that file is kept tiny.
  await camera.hold(app.browser, [], { frame: { width: 48, height: 64 } });
  const { organiser, sam } = await createTeam(app.server, { sam: {} });
  const office = await otherPhone(t, organiser);
  const tags = ['Dosing', 'Wants demo'];
  const fair = await office.addEvent('Harbour Expo', { member_ids: [sam.member.id], tags });
  await office.settle();
  const page = await app.open(t, sam, { ...WITH_CAMERA, serviceWorkers: 'allow' });
  await beforeCamera?.(page);

  let count = 0;
  await page.exposeFunction('countTap', () => void (count += 1));
  const listen = () => addEventListener('pointerdown', () => window.countTap(), true);
  await page.addInitScript(listen);
  await page.evaluate(listen);

  await openTab(page, 'Capture');
  await button(page, 'Event: Harbour Expo').waitFor();
  await button(page, how).click();
  await text(page, '0 saved today').waitFor();
  await button(page, 'Take photo').and(page.locator(':enabled')).waitFor();
  return { page, office, fair, taps: () => count };
}

/** Cuts the network once the app and its reader are stored. Gives the function that brings it back. */
export async function loseNetwork(page) {
  await gone(text(page, READER_MISSING));
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  return () => page.context().setOffline(false);
}
