// Builds the real browser shell with AdaptersPage in place of the app's screens.
const config = require('../../../metro.config');

const resolveRequest = (context, name, platform) =>
  name === './src/app/App'
    ? { type: 'sourceFile', filePath: require.resolve('./AdaptersPage.jsx') }
    : context.resolveRequest(context, name, platform);

module.exports = { ...config, resolver: { ...config.resolver, resolveRequest } };
