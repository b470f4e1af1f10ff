import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip as skip } from '../support/chromium.js';
import { createTeam, PASSWORD } from '../support/server.js';
import { press, submit, waitForHome } from './pages/auth.js';
import { useCamera, WITH_CAMERA } from './pages/capture.js';
import { screen, text } from './pages/people.js';
import { openTeam } from './pages/team.js';

const camera = useCamera();
const app = useApp({ chromiumArgs: camera.chromiumArgs });

async function acceptInvitation(page, name) {
  await text(page, `You are invited to ${app.server.url}`).waitFor();
  await press(page, 'Join with a new account');
  const account = { 'Your name': name, 'E-mail': `${name}@team.example`, Password: PASSWORD };
  await submit(page, account, 'Sign up');
  await press(page, 'Join organisation');
  await waitForHome(page);
}

test('the code on Team, scanned or opened as a link, leads into the team', { skip }, async (t) => {
  const { organiser } = await createTeam(app.server);
  const olgasPage = await app.open(t, organiser, { colorScheme: 'dark' });
  await openTeam(olgasPage);
  await screen(olgasPage).getByRole('img', { name: 'Invitation QR code' }).waitFor();
  await camera.holdPicture(await olgasPage.screenshot({ type: 'jpeg' }));

  const scanning = await app.open(t, null, WITH_CAMERA);
  await press(scanning, 'Scan an invitation');
  await text(scanning, `You are invited to ${app.server.url}`).waitFor();
  await assertAccessible(scanning);
  await acceptInvitation(scanning, 'sam');
  await Promise.all([olgasPage.close(), scanning.close()]);

  const linked = await app.open(t);
  await linked.goto('about:blank');
  await linked.goto(`${app.server.url}/#invite=${organiser.organisation.invite_code}`);
  await acceptInvitation(linked, 'tess');
  assert.equal(new URL(linked.url()).hash, '');

  const { members } = await organiser.api.team();
  assert.deepEqual(
    members.map(({ display_name, role }) => `${display_name} ${role}`),
    ['Olga Organiser organiser', 'sam staff', 'tess staff'],
  );
});
