import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { ROOT } from '../processes.js';

const eslint = new ESLint({ cwd: ROOT });
const SCREEN = 'app/src/features/leads/screens/List.jsx';

const CASES = [
  ['core/src/a.js', `import '@lead-capture/device';`, 'direction'],
  ['core/src/a.js', `import 'node:fs';`, 'node'],
  ['core/src/a.js', 'Buffer.from([]);', 'undef'],
  ['core/src/a.js', 'new Intl.Segmenter();', 'restrictedObjectProperty'],
  ['device/src/a.js', `import '@lead-capture/core';`],
  ['device/src/a.js', `import 'react-native';`, 'screens'],
  ['device/src/a.js', `export * from '../../server/src/index.js';`, 'workspace'],
  ['server/src/a.js', `import 'node:fs';`],
  ['server/src/a.js', `await import('@lead-capture/device');`, 'direction'],
  [SCREEN, `import '@lead-capture/server';`, 'direction'],
  [SCREEN, `import '../hooks';`],
  [SCREEN, `import '../../capture';`],
  [SCREEN, `import '../../capture/index.js';`],
  [SCREEN, `import '../../capture/hooks';`, 'feature'],
  [SCREEN, `require('../../capture/screens/index.js');`, 'feature'],
  [SCREEN, `import { View } from 'react-native';`, 'unusedVar'],
  [SCREEN, 'document.close();', 'undef'],
  [SCREEN, `import * as ROUTE from './r'; export default ROUTE.TEAM;`],
  [SCREEN, `import * as ROUTE from './r'; export default ROUTE.TEAMS;`, 'restrictedSyntax'],
  [SCREEN, `import * as cacheKey from './k'; cacheKey.teams();`, 'restrictedSyntax'],
  [SCREEN, `export default (navigation) => navigation.push('Team');`, 'restrictedSyntax'],
  [
    SCREEN,
    `import { useDeviceQuery } from './d'; export const useA = () => useDeviceQuery([]);`,
    'restrictedSyntax',
  ],
];

for (const [filePath, code, problem] of CASES) {
  test(`${filePath} ${problem ? 'may not' : 'may'} say: ${code}`, async () => {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    const problems = messages.map((message) => message.messageId);
    assert.deepEqual(problems, problem ? [problem] : []);
  });
}
