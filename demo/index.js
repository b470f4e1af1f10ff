// `npm run demo`: the server and the browser app, on a sample team kept apart from real data.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { readSettings, runCommand, startServer } from '@lead-capture/server';
import { PASSWORD, TEAM } from './sampleTeam.js';
import { seed } from './seed.js';

// The sample is made in a folder of its own and then renamed, so half a sample is never served.
async function createSample(dataDir) {
  const unfinished = `${dataDir}.unfinished`;
  fs.rmSync(unfinished, { recursive: true, force: true });
  const server = await startServer(
    readSettings({ PORT: '0', LOG_LEVEL: 'error', DATA_DIR: unfinished }),
  );
  try {
    await seed(server.url, new Date());
  } finally {
    await server.close();
  }
  fs.renameSync(unfinished, dataDir);
}

function printSignIns(dataDir) {
  console.log(`\nSign in as any of these invented people. The password is: ${PASSWORD}\n`);
  for (const { email, role, name } of TEAM) {
    console.log(`  ${email.padEnd(28)} ${role.padEnd(10)} ${name}`);
  }
  console.log(
    `\nThe organiser's first leads are a returning customer, two possible duplicates and a merge to undo.`,
  );
  console.log(`For a fresh sample, stop the demo and delete ${dataDir}\n`);
}

async function runDemo() {
  const dataDir = `${path.resolve(readSettings(process.env).dataDir)}-demo`;
  if (!fs.existsSync(dataDir)) {
    console.log('Making the sample team, fairs and leads…');
    await createSample(dataDir);
  }
  printSignIns(dataDir);
  return runCommand(['start'], {
    env: { LOG_LEVEL: 'warn', ...process.env, DATA_DIR: dataDir, DATABASE_URL: undefined },
    webFolder: fileURLToPath(new URL('../app/dist', import.meta.url)),
  });
}

process.exitCode = await runDemo().catch((error) => {
  console.error(error.message);
  return 1;
});
