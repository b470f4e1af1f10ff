import { isBuiltin } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const MAY_IMPORT = { app: ['device', 'core'], device: ['core'], core: [], server: ['core'] };
const SCREEN_LIBRARY = /^@?(react|expo)\b/;

const fromRoot = (file) => path.relative(ROOT, file).replaceAll(path.sep, '/');
const workspaceOf = (file) => file.split('/')[0];
const featureOf = (file) => /^app\/src\/features\/([^/]+)/.exec(file)?.[1];

function checkPackage(workspace, name) {
  const imported = /^@lead-capture\/([^/]+)/.exec(name)?.[1];
  if (imported && !MAY_IMPORT[workspace].includes(imported)) return 'direction';
  if (workspace !== 'server' && isBuiltin(name)) return 'node';
  if (workspace !== 'app' && SCREEN_LIBRARY.test(name)) return 'screens';
}

function checkFile(importer, target) {
  if (workspaceOf(importer) !== workspaceOf(target)) return 'workspace';
  const [own, other] = [featureOf(importer), featureOf(target)];
  const isEntry = /^app\/src\/features\/[^/]+(\/index(\.js)?)?$/.test(target);
  if (own && other && own !== other && !isEntry) return 'feature';
}

/** The ESLint rule that holds the workspaces, and the app's features, apart. */
export const importBoundaries = {
  meta: {
    type: 'problem',
    messages: {
      direction: 'Imports run app → device → core ← server.',
      feature: 'Reach another feature only through its index.js.',
      node: 'This code runs on phones, which have no Node modules.',
      screens: 'Only the app may use React, React Native or Expo.',
      workspace: 'Import another workspace by its package name.',
    },
  },
  create(context) {
    const importer = fromRoot(context.filename);

    function check(node) {
      const name = node?.value;
      if (typeof name !== 'string') return;
      const messageId = name.startsWith('.')
        ? checkFile(importer, fromRoot(path.resolve(context.filename, '..', name)))
        : checkPackage(workspaceOf(importer), name);
      if (messageId) context.report({ node, messageId });
    }

    return {
      'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration': (node) =>
        check(node.source),
      'CallExpression[callee.name="require"]': (node) => check(node.arguments[0]),
    };
  },
};
