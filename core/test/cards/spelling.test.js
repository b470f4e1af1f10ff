import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseCard } from '../../src/cards/index.js';
import { linesOf, withFullName } from './sampleCard.js';

function readsEach(kind, cases) {
  describe(kind, () => {
    for (const [sketch, field, expected] of cases) {
      test(sketch, () => {
        const card = parseCard(linesOf(sketch.replaceAll(' ¦ ', '\n')));
        assert.equal(withFullName(card)[field], expected);
      });
    }
  });
}

readsEach('look-alikes', [
  ['T0RVANE S0LUTIONS LTD', 'company', 'TORVANE SOLUTIONS LTD'],
  ['Torvane lnternational lnc.', 'company', 'Torvane International Inc.'],
  ['KELDAN SPRlNGS Co., Itd.', 'company', 'KELDAN SPRINGS Co., ltd.'],
  ['Drewbud Sp. Z 0.0.', 'company', 'Drewbud Sp. z o.o.'],
  ['Strojtex s.r.0.', 'company', 'Strojtex s.r.o.'],
  ['WiIliam Ha1vorsen ¦ Buyer', 'name', 'William Halvorsen'],
  ['lvana Verlin ¦ Buyer', 'name', 'Ivana Verlin'],
  ['Studio360 B2B GmbH', 'company', 'Studio360 B2B GmbH'],
  ['MedImpex Top10 Ltd', 'company', 'MedImpex Top10 Ltd'],
  ['Ann McIntyre ¦ Buyer', 'name', 'Ann McIntyre'],
]);

readsEach('spaces', [
  ['TORVANE TECHNO LOGY LTD', 'company', 'TORVANE TECHNOLOGY LTD'],
  ['Ann Verlin ¦ Verkställande direkt or', 'job_title', 'Verkställande direktör'],
  ['Torvane Soft Ware Ltd', 'company', 'Torvane Soft Ware Ltd'],
]);

readsEach('fields that check each other', [
  ['Nordwerk GmbH ¦ ann@nordwerk.de ¦ www.nhordwerk.de', 'website', 'www.nordwerk.de'],
  ['Nordwerk GmbH ¦ ann@nhordwerk.de ¦ www.nordwerk.de', 'email', 'ann@nordwerk.de'],
  ['Nhordwerk GmbH ¦ ann@nordwerk.de ¦ www.nordwerk.de', 'company', 'Nordwerk GmbH'],
  ['ann@nordwerk.de ¦ www.nhordwerk.de', 'website', 'www.nordwerk.de'],
  ['2x VELANLA ¦ ann@velania.se ¦ www.velania.se', 'company', 'VELANIA'],
  ['IQV Systems Ltd ¦ ann@lqvsystems.com', 'email', 'ann@iqvsystems.com'],
  ['Torvane Ltd ¦ ann@t0rvane.com', 'email', 'ann@torvane.com'],
  ['Noor Halvorsen ¦ no0r.ha1vorsen@torvane.com', 'email', 'noor.halvorsen@torvane.com'],
  ['Jorin Vaskell ¦ Buyer ¦ jorin.vaskel@torvane.com', 'email', 'jorin.vaskel@torvane.com'],
  ['Jorin Vask ¦ mjorin.vask@torvane.com', 'email', 'jorin.vask@torvane.com'],
  ['Mary Ann Vask ¦ mann.vask@torvane.com', 'email', 'mann.vask@torvane.com'],
  ['Stephan Vask ¦ Buyer ¦ stefan@torvane.com', 'name', 'Stephan Vask'],
  ['Jörg Müller ¦ joerg.mueller@torvane.de', 'email', 'joerg.mueller@torvane.de'],
  ['Nordwerk GmbH ¦ ann@ordwerk.de ¦ www.nordwerk.de', 'email', 'ann@nordwerk.de'],
  ['Jorin Vask ¦ Minfo@torvane.com', 'email', 'info@torvane.com'],
  ['2x OVRIN TECHNIK ¦ ann@ovrin-technic.de ¦ www.ovrin-technic.de', 'company', 'OVRIN TECHNIK'],
  ['ann@torvane.n ¦ +84 24 3555 0146', 'email', 'ann@torvane.vn'],
  ['ann@torvane.co.jp ¦ www.torvane.co.jip', 'website', 'www.torvane.co.jp'],
  ['Lena Vask ¦ Ivask@torvane.com', 'email', 'lvask@torvane.com'],
  ['E avask gtorvanedk ¦ www.torvane.dk', 'email', 'avask@torvane.dk'],
  ['ann77@gmall.com', 'email', 'ann77@gmail.com'],
  ['ann77@ymail.com', 'email', 'ann77@ymail.com'],
  ['ann@torvane.com ¦ www.torvane.c', 'website', 'www.torvane.com'],
]);

readsEach('accents', [
  ['Jurgen Kohler ¦ Geschäftsführer ¦ Ovrin GmbH ¦ +49 30 23125456', 'name', 'Jürgen Köhler'],
  ['Björn Lodemann ¦ bjoern.loedemann@ovrin.de', 'name', 'Björn Lödemann'],
  ['Pawet Zielinski ¦ Specjalista ds. Sprzedaży', 'name', 'Paweł Zieliński'],
  ['Michał Vask ¦ WLASCICIEL ¦ michal@ovrin.pl', 'job_title', 'WŁAŚCICIEL'],
  [
    'Inés Ibanez ¦ Directora de Exportacion ¦ +34 612 555 010',
    'job_title',
    'Directora de Exportación',
  ],
  ['Jiri Dvořak ¦ jednatel ¦ jiri@ovrin.cz', 'name', 'Jiří Dvořák'],
  ['Åsa Nordstrom ¦ asa@ovrin.se', 'name', 'Åsa Nordström'],
  ['Helene Verlin ¦ Chargée de clientele ¦ +33 6 55 50 01 74', 'name', 'Hélène Verlin'],
  ['Jörg Kramer ¦ joerg.kramer@ovrin.de', 'name', 'Jörg Kramer'],
  ['Jiří Vask ¦ Ovrinova s.r.o. ¦ jiri@ovrinova.cz', 'company', 'Ovrinova s.r.o.'],
  ['Linnéa Vask ¦ Inköpare ¦ linnea@ovrin.se', 'name', 'Linnéa Vask'],
  // The language is not clear, or the card is printed without accents.
  ['Jose Muller ¦ Café Manager ¦ jose@ovrin.com', 'name', 'Jose Muller'],
  ['Michal Zielinski ¦ Export Manager ¦ +48 601 555 171', 'name', 'Michal Zielinski'],
]);

describe('accents that the engine is unsure of', () => {
  const read = (sketch, confidence) => {
    const lines = linesOf(sketch).map((line) => ({
      ...line,
      confidences: [...line.text].map((letter) => (letter > '~' ? confidence : 1)),
    }));
    const { name, job_title } = withFullName(parseCard(lines));
    return [name, job_title];
  };

  test('go where neither the word nor the card has them', () => {
    assert.deepEqual(read('JORÍN VASK\nSąles Manager', 0.7), ['Jorin Vask', 'Sales Manager']);
    assert.deepEqual(read('Ann Vask\nKonsulłant\nann@ovrin.pl', 0.7), ['Ann Vask', 'Konsultant']);
  });

  test("stay in a known name, in the card's language, and when the engine is sure", () => {
    assert.deepEqual(read('José Vask\nBuyer', 0.6), ['José Vask', 'Buyer']);
    assert.deepEqual(read('Ann Węgla\nBuyer\nann@ovrin.pl', 0.6), ['Ann Węgla', 'Buyer']);
    assert.deepEqual(read('Ann Vaškas\nCafé Manager', 0.99), ['Ann Vaškas', 'Café Manager']);
  });
});
