import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planInstall } from '../setup.js';

const forUsers = { 'node_modules/express': { version: '5.0.0' } };
const forDevelopers = { ...forUsers, 'node_modules/eslint': { version: '9.0.0', dev: true } };
const locked = {
  '': { version: '1.0.0' },
  'node_modules/fsevents': { version: '2.0.0', optional: true },
  ...forDevelopers,
};
const plan = (installed, dev) => planInstall({ locked, installed, dev })?.at(-1);

test('a fresh clone gets the development tools only when they are needed', () => {
  assert.equal(plan({}, false), '--omit=dev');
  assert.equal(plan({}, true), '--include=dev');
  assert.equal(plan(forUsers, true), '--include=dev');
});

test('nothing is installed twice', () => {
  assert.equal(plan(forUsers, false), undefined);
  assert.equal(plan(forDevelopers, false), undefined);
  assert.equal(plan(forDevelopers, true), undefined);
});

test('a changed lockfile is followed, and a developer’s tools are kept', () => {
  const older = { 'node_modules/express': { version: '4.0.0' } };
  assert.equal(plan(older, false), '--omit=dev');
  assert.equal(plan({ ...forDevelopers, ...older }, false), '--include=dev');
});
