// The fonts that package.json installs. None is among those of the benchmark's invented cards.
import fs from 'node:fs';
import path from 'node:path';
import { GlobalFonts } from '@napi-rs/canvas';
import { openSync } from 'fontkit';
import { chance, pick } from './random.js';

const MODULES = path.join(import.meta.dirname, 'node_modules');
const FOLDER = path.join(MODULES, '@expo-google-fonts');
const FOREIGN = /^noto-/;
// Twins of Arial, Times, Calibri and the like, which most cards use.
const COMMONEST = ['arimo', 'arimo', 'tinos', 'carlito', 'inter', 'jost', 'roboto', 'open-sans'];
const CAPITALS_ONLY = ['bebas-neue', 'cinzel', 'julius-sans-one'];
const ICON =
  /^(phone|cellphone|email|web|earth|map-marker|fax|printer|home|account|whatsapp|linkedin|facebook|instagram|twitter|send|link|office-building|deskphone|cursor-default)(-(outline|classic|in-talk|open|variant))?$/;

const opened = new Map();
function open(file) {
  if (!opened.has(file)) {
    GlobalFonts.registerFromPath(file, path.basename(file, '.ttf'));
    opened.set(file, { name: path.basename(file, '.ttf'), glyphs: openSync(file) });
  }
  return opened.get(file);
}

const filesOf = (family) =>
  fs
    .readdirSync(path.join(FOLDER, family), { recursive: true })
    .filter((name) => name.endsWith('.ttf') && !name.includes('100Thin'))
    .map((name) => path.join(FOLDER, family, name));
const FILES = Object.fromEntries(fs.readdirSync(FOLDER).map((name) => [name, filesOf(name)]));
const LATIN = Object.keys(FILES).filter((family) => !FOREIGN.test(family));

export const pickFamily = () => pick(chance(0.25) ? COMMONEST : LATIN);

/** One of the family's fonts, as `{name, glyphs, isCapitals}`. Most are upright and of ordinary weight. */
export function pickFont(family) {
  const ordinary = FILES[family].filter((file) => /_[347]00[A-Za-z]+\.ttf$/.test(file));
  const files = chance(0.65) && !/Italic/.test(ordinary[0]) ? ordinary : FILES[family];
  return { ...open(pick(files)), isCapitals: CAPITALS_ONLY.includes(family) };
}

const ICON_FONT = open(path.join(MODULES, '@mdi/font/fonts/materialdesignicons-webfont.ttf'));
const ICONS = ICON_FONT.glyphs.characterSet.filter((point) =>
  ICON.test(ICON_FONT.glyphs.glyphForCodePoint(point).name),
);

export const pickIcon = () => ({ text: String.fromCodePoint(pick(ICONS)), font: ICON_FONT });
