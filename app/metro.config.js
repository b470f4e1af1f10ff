const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite is WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// The address is written into the code as it is compiled, so a new one must not meet the old cache.
config.cacheVersion = process.env.EXPO_PUBLIC_SERVER_URL ?? config.cacheVersion;

module.exports = config;
