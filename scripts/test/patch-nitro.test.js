import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import patch from '../../app/scripts/patch-nitro.js';

function libraryWith(t, swift) {
  const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'lead-capture-swift-'));
  t.after(() => fs.rmSync(dir, { recursive: true }));
  const file = path.join(dir, 'Spec.swift');
  fs.writeFileSync(file, swift);
  return { dir, read: () => fs.readFileSync(file, 'utf8') };
}

test('the Swift patch applies once, however often it runs', (t) => {
  const { dir, read } = libraryWith(t, 'if Bool(fromCxx: cachedCxxPart) {\n');
  assert.deepEqual([patch.patchLibrary(dir), patch.patchLibrary(dir)], [1, 1]);
  assert.equal(read(), 'if cachedCxxPart.use_count() > 0 { // patched at install\n');
});

test('the Swift patch fails on a library that it no longer fits', (t) => {
  const fixed = libraryWith(t, 'if cachedCxxPart.use_count() > 0 {\n');
  assert.throws(() => patch.patchLibrary(fixed.dir), /no longer needs the patch/);
  const reworded = libraryWith(t, 'guard Bool(fromCxx: cachedCxxPart) else {\n');
  assert.throws(() => patch.patchLibrary(reworded.dir), /misses/);
});
