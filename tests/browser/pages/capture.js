// Capture, Card Scan, the Record Form and the Duplicate sheet, as a user works them.
import { after } from 'node:test';
import { createFakeCamera, renderCard } from '../../support/cardImages.js';
import { button, gone, openTab, screen, sheet } from './people.js';

/** Context options for a phone whose user has allowed the camera. */
export const WITH_CAMERA = { permissions: ['camera'] };

const UPRIGHT_PHONE = { width: 1440, height: 1920 };

export const field = (page, name) => screen(page).getByRole('textbox', { name, exact: true });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
export const duplicateSheet = (page) => sheet(page, /^(Possible duplicate|You know)/);

/** Runs in a page. The fake camera shows one file until it is closed, so another track takes over. */
async function showToOpenCamera([base64, frameMs]) {
  const video = document.querySelector('video');
  if (!video?.srcObject) return;
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const picture = await createImageBitmap(new Blob([bytes]));
  const still = new window.VideoFrame(picture, { timestamp: 0 });
  const track = new window.MediaStreamTrackGenerator({ kind: 'video' });
  const writer = track.writable.getWriter();
  // The frames share their pixels, so that they cost the page as little as a real camera's.
  const send = () =>
    writer
      .write(new window.VideoFrame(still, { timestamp: 1000 * performance.now() }))
      .catch(() => {});
  clearInterval(window.sending);
  window.sending = setInterval(send, frameMs);

  const wasPlaying = !video.paused;
  video.srcObject.getTracks().forEach((track) => track.stop());
  video.srcObject = new MediaStream([track]);
  send();
  if (wasPlaying) await video.play();
}

export async function showCard(camera, browser, lines, { frameMs = 200, ...options } = {}) {
  const jpeg = await renderCard(browser, lines, { frame: UPRIGHT_PHONE, ...options });
  await camera.show(jpeg);
  for (const page of browser.contexts().flatMap((context) => context.pages())) {
    await page.evaluate(showToOpenCamera, [jpeg.toString('base64'), frameMs]);
  }
}

/**
 * Chromium's fake camera, for `useApp({ chromiumArgs: camera.chromiumArgs })`. A card given to
 * `hold` is in view from then on.
 */
export function useCamera() {
  let camera;
  after(() => camera?.remove());
  return {
    async chromiumArgs() {
      camera = await createFakeCamera('');
      return camera.args;
    },
    /** As `hold`, for a JPEG and a camera that is not open yet. */
    holdPicture: (jpeg) => camera.show(jpeg),
    hold: (...args) => showCard(camera, ...args),
  };
}

/** From a tab. `how` is 'Scan card' or 'Manual entry'. */
export async function startCapture(page, how, kind = 'Lead') {
  await openTab(page, 'Capture');
  await page.getByRole('radio', { name: kind, exact: true }).click();
  await button(page, how).click();
}

export const untilRead = (page) =>
  screen(page)
    .getByText(/^(Card read|Check \d+ fields?|Photo kept|No name|No e-mail or phone)$/)
    .waitFor();

/** Takes a photo, and waits until its form has been filled. */
export async function takePhoto(page) {
  await button(page, 'Take photo').click();
  await untilRead(page);
}

/** `values` are texts by field label. */
export async function fillForm(page, values) {
  for (const [label, words] of Object.entries(values)) await field(page, label).fill(words);
}

export async function choose(page, label, option) {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  await sheet(page, label).getByRole('radio', { name: option }).click();
  await gone(sheet(page, label));
}

/** On a new form. `kind` is 'Lead' or 'Contact'. */
export async function switchKind(page, kind) {
  await page.getByRole('button', { name: /^New (lead|contact)/ }).click();
  await sheet(page, 'Save as').getByRole('radio', { name: kind }).click();
  await gone(sheet(page, 'Save as'));
}

export async function readForm(page, labels) {
  const texts = [];
  for (const label of labels) texts.push([label, await field(page, label).inputValue()]);
  return Object.fromEntries(texts);
}

/** The labels of the fields that are marked as scanned. */
export const highlightedFields = (page) =>
  page
    .getByRole('textbox')
    .and(page.locator('[aria-describedby*="-scanned"]'))
    .evaluateAll((inputs) => inputs.map((input) => input.ariaLabel));

export const waitForDetail = (page) => button(page, 'Log follow-up').waitFor();

/** Saves, and waits for the record's detail screen. */
export async function saveForm(page) {
  await button(page, 'Save').click();
  await waitForDetail(page);
}

/** Saves, waits for the Duplicate sheet, and gives it. */
export async function saveDuplicate(page) {
  await button(page, 'Save').click();
  await duplicateSheet(page).waitFor();
  return duplicateSheet(page);
}

export const draftsNotice = (page) => page.getByRole('button', { name: /drafts? to finish/ });

/** From a list or Capture. */
export async function resumeDraft(page, title) {
  await draftsNotice(page).click();
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

/** From a tab to the list that has the new record. */
export async function captureByHand(page, values, kind = 'Lead') {
  await startCapture(page, 'Manual entry', kind);
  await fillForm(page, values);
  await saveForm(page);
  await button(page, 'Back').click();
}
