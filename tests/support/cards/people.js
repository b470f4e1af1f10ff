// Invented people at invented firms, in the words and forms of each country.

// Lists are split at commas. In `firm`, % is the firm's own name; in numbers, # is any digit.
const COUNTRIES = {
  GB: [
    'Harriet,Oliver,Priya,Callum',
    "Whitlock,O'Rourke,Ashby-Hale,Okonkwo",
    'Sales Director,Head of Procurement,Senior Account Manager',
    '% Ltd,% Logistics Ltd',
    '14 Tanner Street,Leeds LS1 4DX',
    'co.uk',
    '+44 113 496 0###',
    '+44 7700 900###',
  ],
  US: [
    'Madison,Tyrone,Grace,Wesley',
    'McAllister,Nakamura,Delgado,Fairbanks',
    'Vice President of Marketing,Founder & CEO,Software Engineer',
    '% Inc.,% Systems LLC',
    '2210 Alder Avenue,Portland OR 97205',
    'com',
    '(503) 555-01##',
    '(971) 555-01##',
  ],
  IN: [
    'Ananya,Rohit,Lakshmi,Vikram',
    'Deshpande,Raghavan,Chatterjee,Malhotra',
    'General Manager,Managing Director,Sales Executive',
    '% Industries Pvt. Ltd.,% Exports Pvt. Ltd.',
    'Plot 42 MIDC Road,Pune - 411 026',
    'in',
    '+91 20 2712 ####',
    '+91 98220 #####',
  ],
  DE: [
    'Jürgen,Käthe,Sören,Annika',
    'Rößler,Brückner,Weißgerber,Höfling',
    'Geschäftsführer,Leiterin Qualitätssicherung,Vertriebsleiter',
    '% GmbH,% Kältetechnik GmbH',
    'Mühlenstraße 8,50667 Köln',
    'de',
    '+49 221 4710 ###',
    '+49 171 39200##',
  ],
  FR: [
    'Hélène,François,Benoît,Chloé',
    'Lefèvre,Béranger,Guérin,Mérigot',
    'Directeur Général,Chargée de clientèle,Ingénieur commercial',
    '% SARL,% Énergie SAS',
    '27 rue des Érables,69003 Lyon',
    'fr',
    '+33 4 65 71 ## ##',
    '+33 6 39 98 ## ##',
  ],
  ES: [
    'Begoña,Andrés,Lucía,Iñaki',
    'Muñoz,Ibáñez,Galván,Domínguez',
    'Director Técnico,Jefa de Logística,Gerente de Exportación',
    '% S.L.,% Ingeniería S.A.',
    'Calle del Olmo 19,28012 Madrid',
    'es',
    '+34 915 55# ###',
    '+34 655 5## ###',
  ],
  PT: [
    'João,Inês,Conceição,António',
    'Gonçalves,Magalhães,Araújo,Simões',
    'Diretor de Operações,Sócia Gerente,Técnico Comercial',
    '% Lda.,% Soluções Lda.',
    'Rua das Flores 112,4050-262 Porto',
    'pt',
    '+351 225 55# ###',
    '+351 915 55# ###',
  ],
  PL: [
    'Łukasz,Małgorzata,Paweł,Bożena',
    'Wójcik,Dąbrowa,Kędzior,Śliwa',
    'Dyrektor Sprzedaży,Kierownik Działu Zakupów,Prezes Zarządu',
    '% Sp. z o.o.,% Usługi Sp. z o.o.',
    'ul. Ogrodowa 5,61-820 Poznań',
    'pl',
    '+48 61 555 ## ##',
    '+48 605 55# ###',
  ],
  TR: [
    'Çağla,Gökhan,Ayşe,İsmail',
    'Yıldırım,Öztürk,Doğan,Şahin',
    'Satış Müdürü,Genel Müdür,İhracat Sorumlusu',
    '% Makina A.Ş.,% Tekstil Ltd. Şti.',
    'Çınar Sokak No: 7,35210 İzmir',
    'com.tr',
    '+90 232 555 ## ##',
    '+90 532 555 ## ##',
  ],
  CZ: [
    'Jiří,Zdeňka,Tomáš,Věra',
    'Dvořák,Růžička,Krejčí,Šťastný',
    'Obchodní ředitel,Vedoucí nákupu,Projektový manažer',
    '% s.r.o.,% Strojírny a.s.',
    'Lipová 23,602 00 Brno',
    'cz',
    '+420 545 55# ###',
    '+420 605 55# ###',
  ],
  SE: [
    'Åsa,Björn,Märta,Håkan',
    'Sjöström,Åkerlund,Bäckman,Lindén',
    'Försäljningschef,Inköpschef,Verkställande direktör',
    '% AB,% Verktyg AB',
    'Björkgatan 4,411 04 Göteborg',
    'se',
    '+46 31 390 06 ##',
    '+46 70 174 06 ##',
  ],
  DK: [
    'Søren,Mette,Bjørn,Lærke',
    'Kjærgaard,Møller,Østergård,Nørby',
    'Salgsdirektør,Indkøbschef,Projektleder',
    '% A/S,% Møbler ApS',
    'Søndergade 31,8000 Aarhus',
    'dk',
    '+45 86 55 ## ##',
    '+45 20 55 ## ##',
  ],
};
const FIRMS = [
  'Brightkeel',
  'Torvane',
  'Quillon',
  'Velmora',
  'Ostrella',
  'Kandrix',
  'Lumivar',
  'Halbrook',
  'Zentrio',
  'Marwick',
  'Nolvia',
];
const LABELS = [
  ['T ', 'M ', 'F ', 'E '],
  ['Tel: ', 'Mob: ', 'Fax: ', 'E-mail: '],
  ['', '', 'Fax ', ''],
];
const SLOGANS = ['Quality since 1987', 'We make it move', 'ISO 9001 certified'];
const UNSTROKED = { ł: 'l', ø: 'o', ı: 'i', ß: 'ss', æ: 'ae' };

const toAscii = (text) =>
  text
    .toLowerCase()
    .replace(/[łøıßæ]/g, (letter) => UNSTROKED[letter])
    .normalize('NFD')
    .replace(/[^a-z-]/g, '');

/** The `answers` of the card with this `index`, and the other lines that are printed on it. */
export function inventPerson(random, index) {
  const country = Object.keys(COUNTRIES)[index % Object.keys(COUNTRIES).length];
  const [firsts, lasts, titles, forms, address, ending, office, mobile] = COUNTRIES[country];
  const [first, last, job_title, form] = [firsts, lasts, titles, forms].map((list) =>
    random.pick(list.split(',')),
  );
  const firm = random.pick(FIRMS);
  const domain = `${firm.toLowerCase()}.${ending}`;
  const [given, family] = [first, last].map(toAscii);
  const email = `${random.pick([`${given}.${family}`, `${given[0]}${family}`, given])}@${domain}`;
  const website = random.chance(0.7) ? `www.${domain}` : null;
  const [desk, cell, fax] = [office, mobile, office].map((pattern) =>
    pattern.replace(/#/g, () => random.below(10)),
  );

  const labels = random.pick(LABELS);
  const contacts = [desk, cell, random.chance(0.3) && fax, email].map(
    (value, at) => value && labels[at] + value,
  );
  return {
    country,
    firm,
    slogan: random.chance(0.3) ? random.pick(SLOGANS) : '',
    address: address.split(','),
    contacts: [...contacts, website].filter(Boolean),
    answers: {
      name: `${first} ${last}`,
      company: form.replace('%', firm),
      job_title,
      email,
      phone: [desk, cell],
      website,
    },
  };
}
