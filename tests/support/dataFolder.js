// Creating an embedded database takes ten times as long as copying one, so tests copy a template.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { openDatabase } from '../../server/src/db/database.js';

const inProject = (name) => fileURLToPath(new URL(`../../${name}`, import.meta.url));

const CACHE = inProject('node_modules/.cache/empty-databases');
const SOURCES = ['server/src/db/engines', 'server/src/db/migrations'].map(inProject);
const ENGINE_MANIFEST = inProject('node_modules/@electric-sql/pglite/package.json');

function fingerprint() {
  const files = SOURCES.flatMap((folder) =>
    fs.readdirSync(folder).map((name) => path.join(folder, name)),
  );
  const hash = createHash('sha256');
  for (const file of [ENGINE_MANIFEST, ...files]) hash.update(fs.readFileSync(file));
  return hash.digest('hex').slice(0, 16);
}

/** The folder of an empty, migrated database, made once for these sources. */
export async function prepareTemplate() {
  const template = path.join(CACHE, fingerprint());
  if (fs.existsSync(template)) return template;

  fs.mkdirSync(CACHE, { recursive: true });
  const dataDir = fs.mkdtempSync(`${template}-`);
  await (await openDatabase({ dataDir, log: console })).close();
  // Test files run side by side, and another may have finished first.
  await fs.promises.rename(dataDir, template).catch((error) => {
    if (!fs.existsSync(template)) throw error;
    fs.rmSync(dataDir, { recursive: true });
  });
  return template;
}

/** A new data folder that holds an empty database. The caller removes it. */
export async function newDataFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'lead-capture-'));
  fs.cpSync(await prepareTemplate(), folder, { recursive: true });
  return folder;
}
