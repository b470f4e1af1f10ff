import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseContactCode } from '../../src/cards/index.js';
import { vCard } from './sampleCard.js';

function readsEach(kind, fields, cases) {
  describe(kind, () => {
    for (const [code, ...expected] of cases) {
      test(JSON.stringify(code), () => {
        const read = parseContactCode(Array.isArray(code) ? vCard('3.0', ...code) : code);
        assert.deepEqual(
          fields.map((field) => read[field] ?? ''),
          expected,
        );
      });
    }
  });
}

const NAME = ['first_name', 'last_name'];
const encoded = (charset, name) => [`N;CHARSET=${charset};ENCODING=QUOTED-PRINTABLE:${name}`];

readsEach('charsets', NAME, [
  [encoded('Windows-1252', 'D=92Arcy;=8Eofie'), 'Žofie', 'D’Arcy'],
  [encoded('windows-1250', 'Ko=B3odziej;=AFaneta'), 'Żaneta', 'Kołodziej'],
  [encoded('ISO-8859-9', 'Do=F0an;I=FE=FDl'), 'Işıl', 'Doğan'],
  [encoded('windows-1251', '=C1=E5=EB=EE=E2;=C8=E2=E0=ED'), 'Иван', 'Белов'],
  [encoded('SHIFT_JIS', '=8ER=93c;=91=BE=98Y'), '太郎', '山田'],
  [encoded('GB2312', '=CD=F5;=B7=BC'), '芳', '王'],
  [encoded('"utf-8"', 'Vask;J=C3=B8rn'), 'Jørn', 'Vask'],
  [encoded('x-unheard-of', 'Vask;Jorin'), 'Jorin', 'Vask'],
]);

readsEach('names', NAME, [
  [['FN:Vask\\, Jorin'], 'Jorin', 'Vask'],
  [['FN:Vask, Dr. Jorin'], 'Jorin', 'Vask'],
  [['FN:Ibarrola Quesada\\, Lucia'], 'Lucia', 'Ibarrola Quesada'],
  [['FN:van der Linde\\, Joost\\, MBA'], 'Joost', 'van der Linde'],
  [['FN:Jorin Vask\\, Jr.'], 'Jorin', 'Vask Jr.'],
  [['N:;Jorin Vask'], 'Jorin', 'Vask'],
  [['N:Jorin Vask;;;;'], 'Jorin', 'Vask'],
  [['N:Davit'], 'Davit', ''],
  [['FN:NİLAY KIVILCIM'], 'Nilay', 'Kıvılcım'],
  [['FN:İPEK DEMİRCİ'], 'İpek', 'Demirci'],
  [['FN:NILS LINDQVIST'], 'Nils', 'Lindqvist'],
  ['MECARD:N:Jorin Vask, MSc;;', 'Jorin', 'Vask'],
  ['MECARD:N:Vask,Jorin,PhD;;', 'Jorin', 'Vask'],
  ['MECARD:N:Thanh,Do;;', 'Do', 'Thanh'],
  ['MECARD:N:山田 太郎;;', '太郎', '山田'],
  ['MECARD:N:박 지민;;', '지민', '박'],
  ['MECARD:N:王芳;;', '王芳', ''],
]);

readsEach(
  'firms',
  [...NAME, 'company'],
  [
    [['FN:Ovrin Ventile', 'ORG:Ovrin;Ventile', 'X-ABShowAs:COMPANY'], '', '', 'Ovrin'],
    [['KIND:org', 'FN:Keldan Tarn'], '', '', 'Keldan Tarn'],
    [['N:Tarn;Keldan', 'FN:Keldan Tarn', 'ORG:Keldan Tarn'], '', '', 'Keldan Tarn'],
    [['FN:Keldan Tarn GmbH'], '', '', 'Keldan Tarn GmbH'],
    ['MECARD:N:Ovrin Ltd;TEL:+442079460000;;', '', '', 'Ovrin Ltd'],
    [['N:Vask;Jorin', 'ORG:Jorin Vask', 'TITLE:Photographer'], 'Jorin', 'Vask', 'Jorin Vask'],
  ],
);

readsEach(
  'labels and ranks',
  ['phone', 'email'],
  [
    [['a.TEL:1110001', 'a.X-ABLabel:_$!<WorkFAX>!$_', 'b.TEL:1110002'], '1110002', ''],
    [['item1.TEL:1110001', 'item2.TEL:1110002', 'ITEM2.X-ABLABEL:Mobil'], '1110002', ''],
    [['EMAIL;PREF=10:a@x.example', 'EMAIL;PREF=2:b@x.example'], '', 'b@x.example'],
    [['EMAIL;TYPE=work:a@x.example', 'EMAIL;TYPE=home,pref:b@x.example'], '', 'b@x.example'],
    [['TEL;TYPE=cell;PREF=2:1110001', 'TEL;TYPE=cell;PREF=1:1110002'], '1110002', ''],
  ],
);

readsEach(
  'cards made by hand, and BIZCARD',
  [...NAME, 'company', 'phone'],
  [
    ['  BEGIN:VCARD\n  N:Vask;Jorin\n  ORG:Ovrin\n  END:VCARD', 'Jorin', 'Vask', 'Ovrin', ''],
    [
      'BEGIN:VCARD\n\tVERSION:3.0\n\n\tFN:Jorin Vask\n\tTEL : 1110001',
      'Jorin',
      'Vask',
      '',
      '1110001',
    ],
    [
      '\ufeffBEGIN:VCARD\nFN:Jorin Vask\nORG:Hotel Bris\n tel: Spa\nEND:VCARD',
      'Jorin',
      'Vask',
      'Hotel Bristel: Spa',
      '',
    ],
    [
      'BIZCARD:N:Jorin;X:Vask;C:Ovrin;F:1110003;B:1110001;M:1110002;;',
      'Jorin',
      'Vask',
      'Ovrin',
      '1110002',
    ],
    ['bizcard:X:Vask;C:Keldan\\; Sons;F:1110003;', 'Vask', '', 'Keldan; Sons', ''],
  ],
);
