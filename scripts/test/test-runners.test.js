import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { findTestFiles, runTestFile } from '../test-runners.js';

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

  const env = { NODE_TEST_CONTEXT: undefined }; // or Node would refuse to run tests within a test
  const [mixed, crash] = await Promise.all(
    findTestFiles(folder).map((file) => runTestFile(file, env)),
  );
  assert.deepEqual([mixed.passed, mixed.failed, mixed.skips], [1, 1, ['no browser']]);
  assert.deepEqual([crash.passed, crash.failed], [0, 1]);
  assert.match(crash.output, /at import/);
});
