// Invented cards in varied type, layouts and languages, photographed badly. None of these fonts
// is among those that the letter network learnt from.
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { createRandom } from '../../simulation/random.js';
import { CARD_STYLES, TABLES, photograph, toRows } from '../cardImages.js';
import { inventPerson } from './people.js';

const FONTS = ['lora', 'montserrat', 'oswald', 'playfair-display', 'raleway', 'source-sans-3'];

const LAYOUTS = {
  stacked: ({ logo, person, firm, contacts }) => ({
    style: 'grid-template-columns: auto auto; align-content: space-between',
    blocks: [person, logo, contacts, firm],
  }),
  mirrored: ({ logo, person, firm, contacts }) => ({
    style: 'grid-template-columns: auto auto; align-content: space-between; text-align: right',
    blocks: [logo, person, firm, contacts],
  }),
  columns: ({ logo, person, firm, contacts }) => ({
    style: 'grid-template-columns: auto auto; align-items: center',
    blocks: [logo, `${person}<br>${firm}<br>${contacts}`],
  }),
  centred: ({ person, firm, contacts }) => ({
    style: 'justify-content: center; text-align: center',
    blocks: [person, firm, contacts],
  }),
  portrait: ({ logo, person, firm, contacts }) => ({
    portrait: true,
    blocks: [logo, person, contacts, firm],
  }),
};

/** Each font comes in two files, which are named as two families so that one fills the other's gaps. */
function fontFaces(font) {
  const face = (subset, weight) => {
    const file = createRequire(import.meta.url).resolve(
      `@fontsource/${font}/files/${font}-${subset}-${weight}-normal.woff2`,
    );
    return `@font-face { font-family: ${subset}; font-weight: ${weight}; src: url(data:font/woff2;base64,${fs.readFileSync(file, 'base64')}) }`;
  };
  return ['latin', 'latin-ext']
    .flatMap((subset) => [400, 700].map((weight) => face(subset, weight)))
    .join('');
}

function print(person, random) {
  const { name, job_title, company } = person.answers;
  const capitals = random.chance(0.25) ? 'text-transform: uppercase; letter-spacing: 0.06em' : '';
  const {
    style = '',
    portrait,
    blocks,
  } = random.pick(Object.values(LAYOUTS))({
    logo: `<aside></aside>${random.chance(0.5) ? `<h2>${person.firm}</h2>` : ''}${toRows([person.slogan])}`,
    person: `<h1 style="${capitals}">${name}</h1>${toRows([job_title])}`,
    firm: `<b>${toRows([company])}</b>${toRows(person.address)}`,
    contacts: toRows(person.contacts),
  });
  const html = `<style>${fontFaces(random.pick(FONTS))}
    article { display: grid; justify-content: space-between; padding: 40px; font: ${19 + random.below(5)}px/1.35 latin, latin-ext; ${style} }
    h1, h2 { margin: 0; font-size: 1.5em; font-weight: ${random.pick([400, 700])} }
    aside { display: inline-block; width: 70px; height: 70px; border-radius: 50% 8px; background: hsl(${random.below(360)} 70% 50%) }
  </style>${blocks.map((block) => `<div lang="${person.country === 'TR' ? 'tr' : 'en'}">${block}</div>`).join('')}`;
  return { html, portrait };
}

function badScene(random) {
  const between = (low, high) => low + ((high - low) * random.below(100)) / 100;
  return {
    style: random.pick(Object.keys(CARD_STYLES).filter((name) => name !== 'twoTone')),
    table: random.pick(Object.keys(TABLES)),
    fill: between(0.5, 0.8),
    rotation: random.pick([0, 0, 0, 90, 180, 270]) + between(-9, 9),
    lean: between(0, 22),
    blur: between(0.4, 1.3),
    shadow: random.chance(0.6),
    quality: 60 + random.below(30),
  };
}

/** Yields `{id, jpeg, country, answers}`. A seed always gives the same cards. */
export async function* inventedCards(browser, count, seed) {
  for (let index = 0; index < count; index++) {
    const random = createRandom(`${seed} ${index}`);
    const person = inventPerson(random, index);
    const { html, portrait } = print(person, random);
    const jpeg = await photograph(browser, html, { ...badScene(random), portrait });
    yield { id: `invented-${index}`, jpeg, country: person.country, answers: person.answers };
  }
}
