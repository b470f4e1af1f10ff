import fs from 'node:fs';

// Metro gives undefined for a name that a module lacks, so a slip would show only on its screen.
function onlyNamesOf(alias, file) {
  const source = fs.readFileSync(new URL(`../${file}`, import.meta.url), 'utf8');
  const names = source.match(/(?<=^export const )\w+/gm).join('|');
  return {
    selector: `MemberExpression[object.name="${alias}"][property.name!=/^(${names})$/]`,
    message: `${file} has no such name.`,
  };
}

/** Entries for ESLint's `no-restricted-syntax`: routes and query keys come from their modules. */
export const declaredNames = [
  onlyNamesOf('ROUTE', 'app/src/navigation/routeNames.js'),
  onlyNamesOf('cacheKey', 'app/src/hooks/cacheKeys.js'),
  {
    selector:
      'CallExpression[callee.object.name="navigation"][callee.property.name=/^(navigate|push|popTo|replace)$/] > Literal:first-child',
    message: 'Take the route from navigation/routeNames.js.',
  },
  {
    selector: 'CallExpression[callee.name="useDeviceQuery"] > ArrayExpression:first-child',
    message: 'Take the key from hooks/cacheKeys.js.',
  },
];
