// A process to be killed: it commits numbered pairs of rows for ever and reports each commit.
import fs from 'node:fs';
import { openEngine } from '../../../server/src/db/engines/index.js';
import { query, quietLog } from './helpers.js';

const [dataDir, mode] = process.argv.slice(2);
if (mode === 'die-while-creating') fs.fsyncSync = () => process.kill(process.pid, 'SIGKILL');
process.on('disconnect', () => process.exit());

const engine = await openEngine({ dataDir, log: quietLog });
await query(engine, 'CREATE TABLE IF NOT EXISTS pairs (n int, half int, PRIMARY KEY (n, half))');
const [{ last }] = await query(engine, 'SELECT coalesce(max(n), 0) AS last FROM pairs');

for (let n = last + 1; ; n += 1) {
  await engine.transaction(async (tx) => {
    await tx.query('INSERT INTO pairs VALUES ($1, 1)', [n]);
    await tx.query('INSERT INTO pairs VALUES ($1, 2)', [n]);
  });
  process.send(n);
}
