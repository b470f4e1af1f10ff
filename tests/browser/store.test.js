import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip as skip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import { captureByHand } from './pages/capture.js';
import { eventually, otherPhone, row, toast } from './pages/people.js';
import { assertServerHas, cutOffSync, isStoredInBrowser } from './pages/sync.js';

const app = useApp();

/** Runs in a page without the app. Overwrites each page of SQLite's that holds `words`. */
async function damagePagesWith(words) {
  const [header, pageBytes] = [4096, 16384];
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const file of pool.values()) {
    const bytes = new Uint8Array(await (await file.getFile()).arrayBuffer());
    for (let start = header; start < bytes.length; start += pageBytes) {
      const page = bytes.subarray(start, start + pageBytes);
      if (new TextDecoder().decode(page).includes(words)) page.fill(0xa5);
    }
    await new Response(bytes).body.pipeTo(await file.createWritable());
  }
}

test('a damaged store is rebuilt with its unsent lead', { skip }, async (t) => {
  const { organiser } = await createTeam(app.server);
  const phone = await otherPhone(t, organiser);
  await phone.addLead('Ada Quillfeather');
  await phone.settle();
  const page = await app.open(t, organiser);
  await row(page, 'Ada Quillfeather').waitFor();
  const mend = await cutOffSync(page);
  await captureByHand(page, { 'First name': 'Ben', Phone: '020 7946 0002' });

  await page.goto(`${app.server.url}/health`);
  // The app's worker lets go of its files a moment after the page has gone.
  await eventually(() => page.evaluate(damagePagesWith, 'Quillfeather'));
  assert.equal(await isStoredInBrowser(page, 'Quillfeather'), false);
  await page.goto(app.server.url);
  await page.getByText('The records on this phone are damaged. A rebuild').waitFor();
  await assertAccessible(page);

  await mend();
  await page.getByRole('button', { name: 'Rebuild' }).click();
  await toast(page, 'All your unsent work was kept').waitFor();
  await assertServerHas(phone, ['Ada', 'Ben']);
  await page.reload();
  await row(page, 'Ada Quillfeather').waitFor();
  await row(page, 'Ben').waitFor();
});
