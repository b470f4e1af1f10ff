// Invented people. Their addresses end in .example, and their numbers are reserved for fiction.
import { foldAccents } from '@lead-capture/core';

const list = (text) => text.split(/,\s+/);

// The three lists' lengths share no factor, so stepping through them together repeats no name.
const FIRST_NAMES = list(`Noor, Emeka, Suvi, Jörg, Renske, Davit, Maëlle, Tomo, Ilka, Priya, Callum,
  Zofia, Mateo, Hana, Anders, Leila, Oskar, Chiara, Kwame, Elin, Rafael, Yuki, Niamh, Farid, Greta,
  Arjun, Lucía, Henrik, Amara`);
const LAST_NAMES = list(`Halvorsen, Müller, Brandvold, Aldana, Marrow, Königsfeld, Lindqvist, Nair,
  O'Rourke, Kowalczyk, Ferrante, Tanaka, Haddad, van Dalen, Osei, Dufresne, Novák, Ashworth, Demir,
  Castell, Virtanen, Rahman, Whitlock, Sørensen, Baptiste, Petrov, Quinlan, Engström, Moreau, Iyer,
  Calloway`);
const COMPANIES =
  list(`Brightkeel Ltd, Torvane GmbH, Keldan Water, Ovrin Process AB, Tarnfield Foods,
  Holmrik BV, Verlin Dairies, Orlaway Marine, Quillon Paper, Marlbeck Utilities, Askvale Energy,
  Drennick Brewing, Sollum Chemie AG, Pellworth Farms, Nordvane Oy, Castrel SpA, Ebbridge Cooling,
  Wexmoor Mining, Lunaro Pharma, Gildreth & Sons, Fennick Irrigation, Ravelle SAS, Ostmere Ports,
  Ulvane Steel, Cardrow Textiles, Hythe Vale Labs, Zellmar KG, Birkwell Hotels, Tessaro Srl,
  Amberlode Inc, Kestwick Plastics, Dunmarrow Distillers, Yarrowby Fisheries, Penhallow Glass,
  Skerrin Offshore, Veldmark NV, Corvane Systems`);

export const JOB_TITLES = list(`Head of Procurement, Plant Manager, Process Engineer, Buyer,
  Maintenance Lead, Operations Director, Managing Director, Project Manager, Technical Director`);

export const CONTACT_TAGS = list('Customer, Partner, Supplier, Press');

export const NOTES = [
  'Replacing six pumps at the main site next year.',
  'Unhappy with the lead times of their current supplier.',
  'Asked for the stainless range and a price list.',
  'Budget is signed off. Decision within two months.',
  'Collecting quotes for a tender.',
  'Interested in remote monitoring.',
];

export const FIRST_FOLLOW_UPS = [
  { type: 'email', outcome: 'Sent the brochure and thanked them for visiting the stand.' },
  { type: 'call', outcome: 'Spoke briefly. They will check flow rates with their engineer.' },
  { type: 'message', outcome: 'Left a message with a link to the data sheets.' },
];

/** The follow-up that brought a lead to each later status. */
export const DECIDING_FOLLOW_UPS = {
  qualified: { type: 'meeting', outcome: 'Went through their needs. Budget and timing fit.' },
  won: { type: 'call', outcome: 'They accepted the quote. The order follows this week.' },
  lost: { type: 'call', outcome: 'They are staying with their current supplier for now.' },
};

const slug = (text) => foldAccents(text).replace(/[^a-z]/g, '');

/** The visitor with this number. Up to 899, no two share a name, an address or a phone. */
export function visitor(number) {
  const [first_name, last_name, company] = [FIRST_NAMES, LAST_NAMES, COMPANIES].map(
    (choices) => choices[number % choices.length],
  );
  const domain = `${slug(company.split(' ')[0])}.example`;
  const digits = String(number).padStart(3, '0');
  return {
    first_name,
    last_name,
    company,
    email: `${slug(first_name)}.${slug(last_name)}@${domain}`,
    phone: `+44 20 7946 0${digits}`,
    other_phones: number % 3 === 0 ? [`+44 161 496 0${digits}`] : [],
    other_emails: number % 6 === 0 ? [`${slug(first_name)}${number}@home.example`] : [],
    website: `www.${domain}`,
  };
}
