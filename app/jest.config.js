// Libraries that ship only ES modules, which Jest must compile.
const ES_MODULES = ['@exodus/bytes', '@shopify/flash-list', 'country-to-currency'];
const PRECOMPILED = '/node_modules/.+/lib/commonjs/.+[.]js$';

// Every test runs twice, as each phone would resolve and run the code.
function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [compiled, ...ignored] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    haste: preset.haste,
    resolver: preset.resolver,
    testEnvironment: preset.testEnvironment,
    moduleFileExtensions: preset.moduleFileExtensions,
    moduleNameMapper: preset.moduleNameMapper,
    transform: preset.transform,
    transformIgnorePatterns: [
      compiled.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
      ...ignored,
      PRECOMPILED,
    ],
    // A global is slow to look up in Jest's sandbox, and loops over pixels use this one.
    sandboxInjectedGlobals: ['Math'],
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.{js,jsx}'],
    setupFiles: preset.setupFiles,
    setupFilesAfterEnv: ['<rootDir>/test/phone/install.js'],
  };
}

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 30_000 };
