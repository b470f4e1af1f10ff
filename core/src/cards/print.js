import { postalAddress } from './addresses.js';
import { findCompany } from './companies.js';
import { doubtAbout } from './doubts.js';
import { rankEmails, takeEmails } from './emails.js';
import { boxAround, layOut } from './layout.js';
import { rankNames } from './names.js';
import { linkNeighbours } from './neighbours.js';
import { splitName } from './personName.js';
import { rankPhones, takePhones } from './phones.js';
import { phrasesOf } from './seams.js';
import { brandsIn, mailboxBrands } from './resemblance.js';
import { found } from './text.js';
import { findTitle } from './titles.js';
import { isSocialSite, rankWebsites, takeWebsites } from './websites.js';

const NAMES_TRIED = 3;

const except = (phrases, field) => phrases.filter((phrase) => !field?.phrases.includes(phrase));

/** A logo can pass for a name and a name for a company, so the three are chosen together. */
function chooseIdentity(phrases, clues) {
  const readings = [...rankNames(phrases, clues).slice(0, NAMES_TRIED), undefined].map((name) => {
    const unnamed = except(phrases, name);
    const title = findTitle(unnamed, name, clues);
    const untitled = except(unnamed, title);
    const company = findCompany(untitled, clues);
    const score = (name?.score ?? 0) + 0.2 * (title?.score ?? 0) + 0.6 * (company?.score ?? 0);
    return { name, title, company, unused: except(untitled, company), score };
  });
  return readings.sort((a, b) => b.score - a.score)[0];
}

const textsOf = (values) => values.map(({ text }) => text);
const withLines = (value) => value && { ...value, lines: value.phrases.map(({ line }) => line) };

/**
 * Reads the printed lines. Gives the `fields` with their `doubts` and `boxes`, all the `phones` and
 * `emails`, the postal `address`, and as `spare` the other text that no field took.
 */
export function readPrint(rawLines, country) {
  const { emails, lines: withoutEmails } = takeEmails(layOut(rawLines));
  const { websites, lines: withoutSites } = takeWebsites(withoutEmails);
  const { phones, lines } = takePhones(withoutSites);

  const [addresses, sites] = [textsOf(emails), textsOf(websites)];
  const clues = {
    emails: addresses,
    brands: brandsIn(
      addresses,
      sites.filter((site) => !isSocialSite(site)),
    ),
    mailboxBrands: mailboxBrands(addresses),
  };
  const phrases = linkNeighbours(phrasesOf(lines, clues), lines);
  const { name, title, company, unused } = chooseIdentity(phrases, clues);

  const rankedEmails = rankEmails(emails, name?.text);
  const rankedPhones = rankPhones(phones, name?.phrases[0].line, country);
  const [website] = rankWebsites(websites, addresses);
  const { first_name, last_name } = name ? splitName(name) : {};
  const values = Object.entries({
    first_name: withLines(name && { ...name, text: first_name }),
    last_name: withLines(name && { ...name, text: last_name }),
    company: withLines(company),
    job_title: withLines(title),
    email: rankedEmails[0],
    phone: rankedPhones[0],
    website,
  }).filter(([, value]) => value?.text);
  const each = (read) =>
    found(Object.fromEntries(values.map(([field, value]) => [field, read(value, field)])));
  return {
    fields: each(({ text }) => text),
    doubts: each(doubtAbout),
    boxes: each((value) => boxAround(value.lines)),
    phones: textsOf(rankedPhones),
    emails: textsOf(rankedEmails),
    address: postalAddress(unused),
    spare: [...sites, ...textsOf(unused)],
  };
}
