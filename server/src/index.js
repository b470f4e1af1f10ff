export { runCommand } from './cli/runCommand.js';
export { readSettings } from './config/settings.js';
export { purge } from './jobs/purge.js';
export { startServer } from './server.js';
