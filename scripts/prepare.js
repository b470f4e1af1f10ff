// `prepare` is the only script that npm runs both for `npm pack` and for an install from git. It
// also follows every plain `npm install`, but has npm_package_resolved only when npm is packing.
import fs from 'node:fs';
import path from 'node:path';
import { ROOT } from './processes.js';
import { buildWebApp, install } from './setup.js';

/**
 * `npm install --global git+…` links its temporary clone into place by mistake, unpacks through
 * that link and then deletes the clone, which leaves no command. A real folder there avoids that.
 */
function replaceLinkToTemporaryClone() {
  const { npm_config_global_prefix: prefix, npm_package_name: name } = process.env;
  const link = path.join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', name);
  if (!fs.existsSync(link) || fs.realpathSync(link) !== fs.realpathSync(ROOT)) return;
  fs.unlinkSync(link);
  fs.mkdirSync(link);
}

if (process.env.npm_package_resolved) {
  await install();
  await buildWebApp();
  // npm sets this while it prepares a clone.
  if (process.env._PACOTE_NO_PREPARE_) replaceLinkToTemporaryClone();
}
