// The keyboard, the browser's Back button, and what a small window hides.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { useApp } from '../support/browser.js';
import { chromiumSkip as skip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import { press } from './pages/auth.js';
import { field, fillForm, heading, startCapture } from './pages/capture.js';
import { openEvents } from './pages/events.js';
import { button, eventually, gone, screen, sheet, text } from './pages/people.js';

const app = useApp();

const hasFocus = (locator) => locator.evaluate((element) => element.matches(':focus-within'));
const browserBack = (page) => page.evaluate(() => history.back());

describe('controls', { skip }, () => {
  test('a sheet holds the focus, hides the screen behind it and closes on Escape', async (t) => {
    const { organiser } = await createTeam(app.server);
    const page = await app.open(t, organiser);
    await button(page, 'Sort').press('Enter');
    const sorting = sheet(page, /^Sort/);
    await eventually(async () => assert.ok(await hasFocus(sorting)));
    assert.equal(await screen(page).count(), 0);
    for (let presses = 0; presses < 8; presses++) {
      await page.keyboard.press('Tab');
      assert.equal(await page.locator('main:focus-within, nav:focus-within').count(), 0);
    }

    await page.keyboard.press('Escape');
    await gone(sorting);
    assert.ok(await hasFocus(button(page, 'Sort')));
  });

  test('the browser’s Back closes a sheet, asks about typed text, then goes back', async (t) => {
    const { organiser } = await createTeam(app.server);
    const page = await app.open(t, organiser);
    await openEvents(page);
    await press(page, 'New event');
    await fillForm(page, { Name: 'Spring Fair' });
    const question = sheet(page, 'Discard your changes?');

    await browserBack(page);
    await question.waitFor();
    await browserBack(page);
    await gone(question);
    await browserBack(page);
    await button(question, 'Discard').click();
    await text(page, 'No events yet').waitFor();
    await browserBack(page);
    await heading(page, 'More').waitFor();
    await browserBack(page);
    await text(page, 'No leads yet').waitFor();
    await browserBack(page);
    await page.waitForURL('about:blank');
  });

  test('an error that would be under the save bar is scrolled into view', async (t) => {
    const { organiser } = await createTeam(app.server);
    const page = await app.open(t, organiser);
    await startCapture(page, 'Manual entry');
    await fillForm(page, { 'First name': 'Noor' });
    const bottomOf = ({ y, height }) => y + height;
    const save = () => button(page, 'Save').boundingBox();
    const { width, height } = page.viewportSize();
    const room = (await save()).y - bottomOf(await field(page, 'E-mail').boundingBox());
    await page.setViewportSize({ width, height: Math.round(height - room) + 16 });

    await press(page, 'Save');
    const error = text(page, 'Enter an e-mail address or a phone number.');
    await eventually(async () => {
      const bar = await button(page, 'Finish later').boundingBox();
      assert.ok(bottomOf(await error.boundingBox()) < bar.y);
    });
  });
});
