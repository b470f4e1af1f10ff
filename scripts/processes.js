import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Runs Node in the project's root and gives its exit code. A signal stops it, then this process. */
export async function runNode(args, { env, stdio = 'inherit' } = {}) {
  const child = spawn(process.execPath, args, {
    cwd: ROOT,
    stdio,
    env: { ...process.env, ...env },
  });
  let received;
  function forward(signal) {
    received = signal;
    child.kill(signal);
  }

  for (const signal of STOP_SIGNALS) process.on(signal, forward);
  const [code] = await once(child, 'exit');
  for (const signal of STOP_SIGNALS) process.off(signal, forward);

  if (received) process.kill(process.pid, received);
  return code ?? 1;
}

/** Runs the npm that started this script, which needs no shell on Windows. */
export function runNpm(args, options) {
  if (!process.env.npm_execpath) fail('Start this script through npm, as package.json does.');
  return runNode([process.env.npm_execpath, ...args], options);
}

export function fail(message, exitCode = 1) {
  console.error(message);
  process.exit(exitCode);
}
