import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { findTestFiles, runNodeTests } from '../test-runners.js';

test('the tally counts passes, failures, crashed files and skips', async (t) => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'lead-capture-tally-'));
  t.after(() => fs.rmSync(folder, { recursive: true }));
  fs.writeFileSync(path.join(folder, 'crash.test.js'), 'throw new Error("at import");');
  fs.writeFileSync(
    path.join(folder, 'mixed.test.js'),
    `const { describe, test } = require('node:test');
     describe('group', () => {
       test('passes', () => {});
       test('fails', () => Promise.reject(new Error('no')));
     });
     describe('absent', { skip: 'no browser' }, () => test('never runs', () => {}));`,
  );

  const tally = await runNodeTests(findTestFiles(folder), {
    concurrency: 1,
    stdio: 'ignore',
    env: { NODE_TEST_CONTEXT: undefined }, // or Node would refuse to run tests within a test
  });
  assert.deepEqual(tally, { passed: 1, failed: 2, skips: ['no browser'] });
});
