#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { runCommand } from '@lead-capture/server';

process.exitCode = await runCommand(process.argv.slice(2), {
  env: process.env,
  webFolder: fileURLToPath(new URL('../app/dist', import.meta.url)),
});
