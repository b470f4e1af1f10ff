// From a browser's first visit to a card that is read with no network.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { useApp } from '../support/browser.js';
import { chromiumSkip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import { signIn } from './pages/auth.js';
import { WITH_CAMERA, saveForm, startCapture, takePhoto, useCamera } from './pages/capture.js';
import { button, openTab, otherPhone, screen, text } from './pages/people.js';

const CARD = [
  'Sören Brückner',
  'Geschäftsführer',
  'Torvane GmbH',
  'Hafenweg 12, 20457 Hamburg',
  'E: s.brueckner@torvane.example',
  'T: +49 30 23125 789',
];

const camera = useCamera();
const app = useApp({ chromiumArgs: camera.chromiumArgs });

describe('a first visit', { skip: chromiumSkip }, () => {
  test('shows sign-in within 1.5 MB, with no icon font or reader, and can be installed', async (t) => {
    const context = await app.browser.newContext();
    t.after(() => context.close());
    await context.route('**/MaterialDesignIcons*', () => {});
    const page = await context.newPage();
    await page.goto(app.server.url, { waitUntil: 'commit' });
    await button(page, 'Sign in').waitFor();
    const loaded = await page.evaluate(() =>
      performance.getEntries().map((entry) => entry.toJSON()),
    );
    const bytes = loaded.reduce((sum, { transferSize = 0 }) => sum + transferSize, 0);
    assert(bytes > 500_000 && bytes <= 1_500_000, `${bytes} bytes`);
    assert(!loaded.some(({ name }) => name.includes('/reader/')));

    const session = await context.newCDPSession(page);
    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
    assert.deepEqual(
      installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
      [],
    );
  });

  test('the reader resumes after a cut, and then a tilted, shadowed card is saved offline', async (t) => {
    await camera.hold(app.browser, CARD, {
      rotation: 8,
      lean: 15,
      fill: 0.75,
      shadow: true,
      blur: 0.8,
    });
    const { organiser } = await createTeam(app.server);
    const page = await app.open(t, null, { ...WITH_CAMERA, serviceWorkers: 'allow' });
    const context = page.context();
    const hosts = new Set();
    context.on('request', (request) => hosts.add(new URL(request.url()).origin));

    const delivered = [];
    let allowance = 20;
    await context.route('**/reader/*', (route) => {
      if (delivered.length >= allowance) return route.fulfill({ body: 'Sign in to this Wi-Fi' });
      delivered.push(route.request().url());
      return route.continue();
    });
    await signIn(page, organiser.member.email);
    await openTab(page, 'More');
    await screen(page).getByText('Waiting for a connection. Cards').waitFor();
    await screen(page)
      .getByText(/^Loading the card reader: [1-9]\d%$/)
      .waitFor();

    allowance = Infinity;
    await page.reload();
    await openTab(page, 'More');
    await text(page, 'Scanning works offline').waitFor();
    assert.equal(new Set(delivered).size, delivered.length);
    assert(!page.workers().some((worker) => worker.url().includes('readerWorker')));

    await context.setOffline(true);
    await app.server.restart(async () => {
      await page.reload();
      await startCapture(page, 'Scan card');
      await takePhoto(page);
      await saveForm(page);
    });
    await context.setOffline(false);

    const office = await otherPhone(t, organiser);
    const [lead] = await office.waitForLeads(1, (it) => it.card_image_path);
    assert.deepEqual(lead, {
      ...lead,
      first_name: 'Sören',
      last_name: 'Brückner',
      job_title: 'Geschäftsführer',
      company: 'Torvane GmbH',
      email: 's.brueckner@torvane.example',
      phone_norm: '+493023125789',
    });
    assert.deepEqual(
      [...hosts].filter((host) => host !== 'null'),
      [app.server.url],
    );
  });
});
