// Usage: node scripts/run.js <start|server|demo|bench> [arguments of that program]
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT } from './processes.js';
import { buildWebApp, compileSqlite, install } from './setup.js';

const PROGRAMS = {
  start: { file: 'bin/lead-capture-crm.js', web: true },
  server: { file: 'bin/lead-capture-crm.js', flags: ['--no-app'] },
  demo: { file: 'demo/index.js', web: true },
  bench: { file: 'bench/index.js', web: true, dev: true },
};

const [name, ...args] = process.argv.slice(2);
const { file, flags = [], web, dev } = PROGRAMS[name];

await install({ dev });
await Promise.all([dev && compileSqlite(), web && buildWebApp()]);

// The program runs in this process, so signals reach it and its exit code is the command's.
const program = path.join(ROOT, file);
process.argv = [process.argv[0], program, ...args, ...flags];
await import(pathToFileURL(program));
