import assert from 'node:assert/strict';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { after, before } from 'node:test';
import { fileURLToPath } from 'node:url';
import { chromiumSkip, launchForScanning, launchLightChromium } from './chromium.js';
import { startTestServer } from './server.js';

const WEB_FOLDER =
  process.env.TEST_WEB_FOLDER ?? fileURLToPath(new URL('../../app/dist', import.meta.url));
const AXE = fs.readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

/** Runs in a page. The reader's 20 MB cost more than most tests do, so they never arrive. */
function holdReaderBack() {
  const { fetch } = window;
  window.fetch = (url, options) =>
    String(url).startsWith('/reader/') ? new Promise(() => {}) : fetch(url, options);
}

/** Runs in a page. Offline, Chromium would keep a core busy with a frame that it cannot send. */
function loseFramesOffline() {
  const { send } = WebSocket.prototype;
  WebSocket.prototype.send = function (frame) {
    if (navigator.onLine) send.call(this, frame);
  };
}

/**
 * Starts the real server and Chromium for one test file. Gives `{server, browser, open}`, filled in
 * before the first test. `chromiumArgs`, which may be async, gives it a camera and so the reader.
 */
export function useApp({ chromiumArgs, engine } = {}) {
  const app = {
    /**
     * A phone of its own, closed when test `t` ends, which fails if the page threw. With an
     * `account` from `createTeam` it starts signed in. `options` are Playwright's context options.
     */
    async open(t, account, options) {
      const { serverUrl, token, member, organisation } = account ?? {};
      const session = { state: { serverUrl, token, member, organisation }, version: 0 };
      const localStorage = account ? [{ name: 'session', value: JSON.stringify(session) }] : [];
      const context = await app.browser.newContext({
        ...PHONE,
        serviceWorkers: 'block',
        // Compressing the app for each new phone would cost more than its server does otherwise.
        extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
        storageState: { cookies: [], origins: [{ origin: app.server.url, localStorage }] },
        ...options,
      });
      context.setDefaultTimeout(45_000);
      await context.addInitScript(loseFramesOffline);
      if (!chromiumArgs) await context.addInitScript(holdReaderBack);
      const errors = [];
      context.on('weberror', (event) => errors.push(event.error().stack));
      t.after(async () => {
        await context.close();
        assert.deepEqual(errors, []);
      });
      const page = await context.newPage();
      await page.goto(app.server.url);
      return page;
    },
  };

  if (chromiumSkip) return app;
  before(async () => {
    app.server = await startTestServer({ engine, webFolder: WEB_FOLDER });
    app.browser = await (chromiumArgs
      ? launchForScanning(await chromiumArgs())
      : launchLightChromium());
  });
  after(async () => {
    await app.browser?.close();
    await app.server?.close();
  });
  return app;
}

export async function assertAccessible(page) {
  // A sheet fades by script, and its contrast is wrong until it has finished.
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid=modal-surface]')].every(
      (surface) => getComputedStyle(surface).opacity === '1',
    ),
  );
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
  const violations = await page.evaluate(async () => {
    await Promise.allSettled(document.getAnimations().map((animation) => animation.finished));
    const results = await window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      resultTypes: ['violations'],
    });
    return results.violations.map(
      ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join('\n')}`,
    );
  });
  assert.deepEqual(violations, []);
}
