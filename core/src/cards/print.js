import { mapValues } from '../objects.js';
import { countriesOf } from './countries.js';
import { doubtsAbout } from './doubts/index.js';
import { rankEmails } from './emailChoice.js';
import { takeEmails } from './emails.js';
import { chooseIdentity } from './identity.js';
import { boxAround, layOut } from './layout.js';
import { linkNeighbours } from './neighbours.js';
import { rankPhones, takePhones } from './phones.js';
import { postalAddress } from './postalAddress.js';
import { brandsIn, mailboxBrands } from './resemblance.js';
import { phrasesOf } from './seams.js';
import { accentsFor } from './spelling/accents.js';
import { crossCheck } from './spelling/crossCheck.js';
import { found, squash } from './text.js';
import { isSocialSite, rankWebsites, takeWebsites } from './websites.js';

const textsOf = (values) => values.map(({ text }) => text);

/**
 * Reads the printed lines. Gives the `fields` with their `doubts` and `boxes`, the further `phones`
 * and `emails`, the postal `address`, and as `spare` the other text that no field took.
 */
export function readPrint(rawLines, country) {
  const cardLines = layOut(rawLines);
  const { emails, lines: withoutEmails } = takeEmails(cardLines);
  const { websites, lines: withoutSites } = takeWebsites(withoutEmails);
  const { phones, lines } = takePhones(withoutSites);

  const [mailAddresses, sites] = [textsOf(emails), textsOf(websites)];
  const addresses = [...mailAddresses, ...sites];
  const clues = {
    emails: mailAddresses,
    brands: brandsIn(
      mailAddresses,
      sites.filter((site) => !isSocialSite(site)),
    ),
    mailboxBrands: mailboxBrands(mailAddresses),
  };
  const phrases = linkNeighbours(phrasesOf(lines, clues), lines);
  const countries = countriesOf({ phones: textsOf(phones), addresses, lines });
  const withAccents = accentsFor({ lines, phrases, countries, addresses });
  const { identity, name, unused } = chooseIdentity(phrases, clues);

  const [email, ...otherEmails] = rankEmails(emails, name?.text, sites, countries);
  const [phone, ...otherPhones] = rankPhones(phones, name?.phrases[0].line, { countries, country });
  const [website] = rankWebsites(websites, mailAddresses, countries);
  const spelt = mapValues(identity, (value) => ({ ...value, text: withAccents(value.text) }));
  const cardText = textsOf(cardLines).map(squash).join(' ');
  const values = crossCheck(found({ ...spelt, email, phone, website }), cardText);
  return {
    fields: mapValues(values, ({ text }) => text),
    doubts: doubtsAbout(values, { lines, cardText, countries, country }),
    boxes: found(mapValues(values, (value) => boxAround(value.lines))),
    phones: textsOf(otherPhones.filter(({ isSure }) => isSure)),
    emails: textsOf(otherEmails),
    address: withAccents(postalAddress(unused)),
    spare: [
      ...textsOf(otherPhones),
      ...textsOf(websites.filter(({ text }) => text !== website?.printed)),
      ...textsOf(unused).map(withAccents),
    ],
  };
}
