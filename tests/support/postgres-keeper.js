// Runs a throw-away PostgreSQL cluster on loopback for as long as the parent process lives.
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

const NOBODY = 65534;

// PostgreSQL refuses to run as root.
if (process.getuid?.() === 0) {
  process.setgroups([]);
  process.setgid(NOBODY);
  process.setuid(NOBODY);
}

const [binaries] = process.argv.slice(2);
const report = (message) => process.send(message, () => {});

async function freePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function start() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'lead-capture-postgres-'));
  const run = (program, args, stdio) =>
    execFileSync(path.join(binaries, program), ['--pgdata=data', ...args], { cwd: folder, stdio });

  process.on('exit', () => {
    try {
      run('pg_ctl', ['stop', '--mode=immediate']);
    } finally {
      fs.rmSync(folder, { recursive: true, force: true });
    }
  });

  const password = randomBytes(16).toString('hex');
  fs.writeFileSync(path.join(folder, 'password'), password);
  run('initdb', [
    '--username=postgres',
    '--pwfile=password',
    '--auth=scram-sha-256',
    '--encoding=UTF8',
    `--locale=${process.platform === 'linux' ? 'C.UTF-8' : 'en_US.UTF-8'}`,
    '--no-sync',
  ]);

  const port = await freePort();
  fs.appendFileSync(
    path.join(folder, 'data', 'postgresql.conf'),
    `listen_addresses = '127.0.0.1'
     port = ${port}
     unix_socket_directories = ''
     max_connections = 300\n`,
  );
  run('pg_ctl', ['start', '--wait', '--log=server.log'], 'ignore');
  return `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
}

for (const event of ['disconnect', 'SIGINT', 'SIGTERM']) process.on(event, () => process.exit());

start().then(
  (url) => report({ url }),
  (error) => report({ error: error.message }),
);
