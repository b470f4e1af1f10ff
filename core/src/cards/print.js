import { findCompany } from './companies.js';
import { rankEmails, takeEmails } from './emails.js';
import { layOut } from './layout.js';
import { rankNames } from './names.js';
import { linkNeighbours } from './neighbours.js';
import { splitName } from './personName.js';
import { rankPhones, takePhones } from './phones.js';
import { phrasesOf } from './seams.js';
import { brandsIn, mailboxBrands } from './resemblance.js';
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

/** Reads the printed lines. Gives the fields, and as `spare` the values that no field took. */
export function readPrint(rawLines, country) {
  const { emails, lines: withoutEmails } = takeEmails(layOut(rawLines));
  const { websites, lines: withoutSites } = takeWebsites(withoutEmails);
  const { phones, lines } = takePhones(withoutSites);

  const sites = websites.map(({ value }) => value);
  const clues = {
    emails,
    brands: brandsIn(
      emails,
      sites.filter((site) => !isSocialSite(site)),
    ),
    mailboxBrands: mailboxBrands(emails),
  };
  const phrases = linkNeighbours(phrasesOf(lines, clues), lines);
  const { name, title, company, unused } = chooseIdentity(phrases, clues);

  const [email, ...otherEmails] = rankEmails(emails, name?.text);
  const [phone, ...otherPhones] = rankPhones(phones, name?.phrases[0].line, country);
  const [website] = rankWebsites(websites, emails);
  return {
    fields: {
      ...(name && splitName(name.tokens)),
      company: company?.text,
      job_title: title?.text,
      email,
      phone,
      website,
    },
    spare: [
      ...otherPhones,
      ...otherEmails,
      ...sites.filter((site) => site !== website),
      ...unused.map(({ text }) => text),
    ],
  };
}
