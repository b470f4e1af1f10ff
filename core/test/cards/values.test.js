import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseCard, readScan } from '../../src/cards/index.js';
import { linesOf } from './sampleCard.js';

function readsEach(field, cases) {
  describe(field, () => {
    for (const [printed, expected] of cases) {
      test(JSON.stringify(printed), () => {
        assert.equal(parseCard(linesOf(`1.4x Ann Verlin\n\n${printed}`))[field], expected);
      });
    }
  });
}

readsEach('email', [
  ['E-mail:ann@torvane.com', 'ann@torvane.com'],
  ['Emailann@torvane.com', 'ann@torvane.com'],
  ['E-mall : ann @ torvane . com', 'ann@torvane.com'],
  ['E.mail ID - ann_verlin@yahoo.co.in', 'ann_verlin@yahoo.co.in'],
  ['Eann.verlin@torvane.com', 'ann.verlin@torvane.com'],
  ['E ann@torvane.com', 'ann@torvane.com'],
  ['e ann@torvane.com', 'ann@torvane.com'],
  ['e.ann@torvane.com', 'ann@torvane.com'],
  ['ann. verlin@torvane.com', 'ann.verlin@torvane.com'],
  ['Ann. Verlin@torvane.com', 'ann.verlin@torvane.com'],
  ['ann,verlin@torvane,com', 'ann.verlin@torvane.com'],
  ['Email: ann verlin 77@gmail.com', 'ann.verlin.77@gmail.com'],
  ['ann _ verlin@torvane.com', 'ann_verlin@torvane.com'],
  ['ann@gmailcom', 'ann@gmail.com'],
  ['ann@gmail com', 'ann@gmail.com'],
  ['E a.verlin @torvane-grouppl\n+48 77 555 01 74', 'a.verlin@torvane-group.pl'],
  ['ann@mail.torvanecom', 'ann@mail.torvane.com'],
  ['ann@torvane.comtr', 'ann@torvane.com.tr'],
  ['ann@torvane.com tr', 'ann@torvane.com.tr'],
  ['ann@torvanecom.br', 'ann@torvane.com.br'],
  ['ann@torvane.i0', 'ann@torvane.io'],
  ['ann@torv\nwww.torvane.com', 'ann@torvane.com'],
  ['contato ann@torvane.pt', 'ann@torvane.pt'],
  ['ann@torvane.cojp', 'ann@torvane.co.jp'],
  ['ann@torvane.co.ip', 'ann@torvane.co.jp'],
  ['ann@g mail.com', 'ann@gmail.com'],
  ['ann@torvane.corn', 'ann@torvane.com'],
  ['ann@torvane. de', 'ann@torvane.de'],
  ['ann@cs. westmarch.edu', 'ann@cs.westmarch.edu'],
  ['ann@torvane- group.com', 'ann@torvane-group.com'],
  ['ann@torvane.com.Visit us', 'ann@torvane.com'],
  ['ann@torvane.com in Berlin', 'ann@torvane.com'],
  ['ann@torvane.comwww.torvane.com', 'ann@torvane.com'],
  ['www.torvane.com ann@torvane.com', 'ann@torvane.com'],
  ['www.torvane.com/ann@torvane.com', 'ann@torvane.com'],
  ['650-555-0100.ann@torvane.com', 'ann@torvane.com'],
  ['ann.verlinQgmail.com', 'ann.verlin@gmail.com'],
  ['annatorvane.com\nwww.torvane.com', 'ann@torvane.com'],
  ['ann.verlin\n@torvane.com', 'ann.verlin@torvane.com'],
  ['info@torvane.com, verlin@torvane.com', 'verlin@torvane.com'],
  ['mail@torvane.com', 'mail@torvane.com'],
  ['email@torvane.com', 'email@torvane.com'],
  ['annemail@torvane.com', 'annemail@torvane.com'],
  ['e-mail: mail.ann@torvane.com', 'mail.ann@torvane.com'],
  ['ann@webmail.torvane.tel', 'ann@webmail.torvane.tel'],
  ['ann@mail.con.example', 'ann@mail.con.example'],
  ['Follow us @torvane', undefined],
  ['Lunch @ noon', undefined],
]);

readsEach('phone', [
  ['650 • 555 • 0121', '650 555 0121'],
  ['Suite 200 | 650 555 0122', '650 555 0122'],
  ['28013 Madrid 915 550 137', '915 550 137'],
  ['Tel.: +49 (0)30 / 23125 456', '+49 (0)30 / 23125 456'],
  ['030 / 23125456', '030 / 23125456'],
  ['Fax 020 7946 0101\nTel 020 7946 0102', '020 7946 0102'],
  ['T 020 7946 0101\nD 020 7946 0102\nF 020 7946 0103', '020 7946 0102'],
  ['Direct 020 7946 0102 Mobile 07700 900103', '07700 900103'],
  ['Mobile No. 98480 55501\nPhone No. 040 23455505', '98480 55501'],
  ['Fax No.: 040 23455506\nPh. No.: 040 23455505', '040 23455505'],
  ['Telefax: 040-23455505', undefined],
  ['Fax: 555-010-0101, 555-010-0102', undefined],
  ['555-010-0101 (fax)\n555-010-0102 (cell)', '555-010-0102'],
  ['555-010-0101 F\n555-010-0102 T', '555-010-0102'],
  ['(F) 555-010-0101 (O) 555-010-0102', '555-010-0102'],
  ['9848055501 9848055502', '9848055501'],
  ['98480 55501 / 98480 55502', '98480 55501'],
  ['Ph: 23455505-23455506', '23455505'],
  ['Ph: 23455505.23455506', '23455505'],
  ['Cell: 98480555019848055502', '9848055501'],
  ['Ph: 040-23455505/06/07', '040-23455505'],
  ['Tel 650-555-0100 x214', '650-555-0100'],
  ['Palo Alto, CA 94301 650-555-0100', '650-555-0100'],
  ['Palo Alto, CA 94301 (650) 555-0100', '(650) 555-0100'],
  ['PO Box 12 Palo Alto Tel 650-555-0100', '650-555-0100'],
  ['Hyderabad - 500 039. 040-23455505', '040-23455505'],
  ['(650)555-O1OO', '(650)555-0100'],
  ['650 555 01 00', '650 555 01 00'],
  ['Palo Alto, CA 94301-1234', undefined],
  ['NIP 777-555-01-35', undefined],
  ['IBAN DE89 3704 0044 0532 0130 00', undefined],
  ['H.No. 12-13-555/14, Tarnaka', undefined],
  ['ISO 9001:2008', undefined],
  ['Telf./Fax 255 555 105', '255 555 105'],
  ['Tel: (0224) 555 01 08 (3 Hat)', '(0224) 555 01 08'],
  ['M *45 20 55 42 31', '+45 20 55 42 31'],
  ['T +44 20 7946 0102\nM +44 7700 90010', '+44 20 7946 0102'],
  ['CEP: 04555-902', undefined],
  ['4470-177 Maia', undefined],
  ['Cep: 0532 555 01 32', '0532 555 01 32'],
  ['+49 (0j171 5550132', '+49 (0)171 5550132'],
  ['Valid until 31.12.2030', undefined],
]);

readsEach('website', [
  ['Web:www.torvane.com', 'www.torvane.com'],
  ['Visit us at www. torvane. co. uk', 'www.torvane.co.uk'],
  ['wwwtorvane.com', 'www.torvane.com'],
  ['www.torvanecom', 'www.torvane.com'],
  ['www.tor vane.com', 'www.torvane.com'],
  ['ww.torvane.pl', 'www.torvane.pl'],
  ['http:/lwww.torvane.com/', 'http://www.torvane.com'],
  ['https://torvane.example/en', 'https://torvane.example/en'],
  ['http://lumen.example', 'http://lumen.example'],
  ['w: torvane.io', 'torvane.io'],
  ['www.facebook.com/torvane\ntorvane.com', 'torvane.com'],
  ['www.other.com\nwww.torvane.com\nann@torvane.com', 'www.torvane.com'],
  ['www.torvane.com Tel 650 555 0100', 'www.torvane.com'],
  ['ann@torvane.com', undefined],
  ['M.Com, B.Com', undefined],
  ['Dr.med. Dipl.-Ing.', undefined],
]);

describe('first and last name', () => {
  const cases = [
    ['Dr. Noor Halvorsen, PhD', 'Noor', 'Halvorsen'],
    ['Mary Ann K. Halvorsen', 'Mary Ann K.', 'Halvorsen'],
    ['Joost van der Linde', 'Joost', 'van der Linde'],
    ['Lucia Ibarrola Quesada', 'Lucia', 'Ibarrola Quesada'],
    ["SEAN O'MALLEY-MCBRIDE", 'Sean', "O'Malley-McBride"],
    ['ÉMILIE LEFÈVRE', 'Émilie', 'Lefèvre'],
    ['K.V.RAMESH M.Tech', 'K.V.', 'Ramesh'],
    ['Ramesh Kumar B.E.(Civil)', 'Ramesh', 'Kumar'],
    ['Robert "Bob" Tillery III', 'Robert', 'Tillery III'],
    ['Wei Ma', 'Wei', 'Ma'],
    ['Thanh Do', 'Thanh', 'Do'],
    ['Ed Ba', 'Ed', 'Ba'],
    ['Halvorsen, Noor', 'Noor', 'Halvorsen'],
    ['Halvorsen, Mary Ann', 'Mary Ann', 'Halvorsen'],
    ['NİLAY DEMİRCİ', 'Nilay', 'Demirci'],
    ['NoorHalvorsen', 'Noor', 'Halvorsen'],
    ['Ольга Верлина', 'Ольга', 'Верлина'],
  ];
  for (const [printed, first, last] of cases) {
    test(printed, () => {
      const card = parseCard(linesOf(`1.4x ${printed}\nDirector\nTorvane Ltd`));
      assert.deepEqual([card.first_name, card.last_name], [first, last]);
    });
  }
});

test("the organisation's country tells an unlabelled mobile number from a landline", () => {
  const lines = linesOf('030 23125456\n0171 5550132');
  assert.equal(parseCard(lines, { country: 'DE' }).phone, '0171 5550132');
  assert.equal(parseCard(lines).phone, '030 23125456');
});

test('a label that was read as a line of its own still marks its number', () => {
  const at = (text, x, y) => ({ text, box: { x, y, w: text.length * 15, h: 30 } });
  const lines = [
    at('020 7946 0101', 150, 0),
    at('Fax', 0, 2),
    at('Tel', 0, 40),
    at('020 7946 0102', 150, 41),
  ];
  assert.equal(parseCard(lines).phone, '020 7946 0102');
});

describe('the postal address', () => {
  const cases = [
    ['Address: 12 Mill Road\nLeeds LS1 4AB', '12 Mill Road, Leeds LS1 4AB'],
    [
      'ul. Portowa 3\n81-350 Gdynia\nNIP 777-555-01-35\npn.-pt. 8-17, sob. 9-13',
      'ul. Portowa 3, 81-350 Gdynia',
    ],
    ['Hafenweg 12, 20457 Hamburg\n\n\nPostfach 10555', 'Hafenweg 12, 20457 Hamburg'],
    ['Regd. No. 55518', ''],
  ];
  for (const [printed, expected] of cases) {
    test(JSON.stringify(printed), () => {
      assert.equal(readScan({ lines: linesOf(`1.4x Ann Verlin\n\n${printed}`) }).address, expected);
    });
  }
});
