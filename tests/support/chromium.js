import path from 'node:path';
import { findProgram, skipUnless } from './programs.js';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
  'Chromium',
  'Google Chrome',
];

const SHELL_NAMES = ['chromium-headless-shell', 'chrome-headless-shell'];

const USUAL_FOLDERS = [
  '/usr/bin',
  '/snap/bin',
  '/opt/google/chrome',
  '/Applications/Chromium.app/Contents/MacOS',
  '/Applications/Google Chrome.app/Contents/MacOS',
  ...[process.env.PROGRAMFILES, process.env.LOCALAPPDATA]
    .filter(Boolean)
    .map((folder) => path.join(folder, 'Google', 'Chrome', 'Application')),
];

const NO_BACKGROUND_NETWORK = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

// Chromium takes only the last such list, so this repeats what matters of Playwright's.
const DISABLED_FEATURES = [
  // Each window would build two pages for its address bar, at a second of CPU.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI,PreloadTopChromeWebUI',
  // These use the network.
  'MediaRouter,DialMediaRouteProvider,OptimizationHints,NetworkTimeServiceQuerying,AimEnabled',
  'PreconnectToSearch,LensOverlay,Translate,HttpsUpgrades,HttpsFirstBalancedModeAutoEnable',
  // These disturb automation.
  'PaintHolding,DestroyProfileOnBrowserClose,AvoidUnnecessaryBeforeUnloadCheckSync',
];

// A test's page lives for seconds, so only its hottest code is worth optimising.
const SHORT_LIVED =
  '--js-flags=--wasm-tiering-budget=300000000 --min-semi-space-size=64 --single-threaded-gc';

const executablePath = process.env.CHROMIUM_PATH || findProgram(NAMES, USUAL_FOLDERS);
const shellPath = process.env.CHROMIUM_PATH || findProgram(SHELL_NAMES) || executablePath;

export const chromiumSkip = skipUnless(
  executablePath,
  'Chromium was not found; install it or Google Chrome, or set CHROMIUM_PATH',
);

export const chromiumOptions = (extraArgs = []) => ({
  executablePath,
  args: [
    '--disable-gpu',
    `--disable-features=${DISABLED_FEATURES}`,
    ...NO_BACKGROUND_NETWORK,
    ...extraArgs,
  ],
});

const launch = async (options) => (await import('playwright-core')).chromium.launch(options);

export const launchChromium = (extraArgs) => launch(chromiumOptions(extraArgs));

/** For tests of the reader. Benchmarks take `launchChromium`, which runs code as users' does. */
export const launchForScanning = (extraArgs = []) => launchChromium([SHORT_LIVED, ...extraArgs]);

/** A cheaper Chromium. It may have no camera, and would read cards slowly. */
export const launchLightChromium = () =>
  launch({
    ...chromiumOptions([`${SHORT_LIVED} --no-maglev --no-turbofan`]),
    executablePath: shellPath,
  });
