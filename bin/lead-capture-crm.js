#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { readSettings, startServer } from '@lead-capture/server';

const webFolder = process.argv.includes('--no-app')
  ? undefined
  : fileURLToPath(new URL('../app/dist', import.meta.url));

const server = await startServer({ ...readSettings(process.env), webFolder });
console.log(`Lead Capture CRM is running at ${server.url}`);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, server.close);
