// `prepare` is the only script that npm runs both for `npm pack` and for an install from git. It
// also follows every plain `npm install`, but has npm_package_resolved only when npm is packing.
import { buildWebApp, install } from './setup.js';

if (process.env.npm_package_resolved) {
  await install();
  await buildWebApp();
}
