import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { publish } from '../../app/scripts/publish.js';

test('a web build’s files stay through the next build, and go with the one after', (t) => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'lead-capture-publish-'));
  t.after(() => fs.rmSync(folder, { recursive: true }));
  const served = path.join(folder, 'served');
  fs.mkdirSync(path.join(served, 'js'), { recursive: true });
  fs.writeFileSync(path.join(served, 'js/operators-own.js'), '');

  /** Gives the scripts that are served afterwards. */
  function build(id, ...scripts) {
    const built = path.join(folder, id);
    fs.mkdirSync(path.join(built, 'js'), { recursive: true });
    for (const name of ['index.html', 'service-worker.js', ...scripts.map((it) => `js/${it}`)]) {
      fs.writeFileSync(path.join(built, name), id);
    }
    publish(built, served, id);
    assert.equal(fs.readFileSync(path.join(served, 'index.html'), 'utf8'), id);
    return fs.readdirSync(path.join(served, 'js')).sort().join(' ');
  }

  assert.equal(build('first', 'a.js', 'b.js'), 'a.js b.js operators-own.js');
  assert.equal(build('second', 'c.js'), 'a.js b.js c.js operators-own.js');
  assert.equal(build('third', 'b.js', 'd.js'), 'b.js c.js d.js operators-own.js');
  assert.equal(build('fourth', 'd.js'), 'b.js d.js operators-own.js');
});
