import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseContactCode } from '../../src/cards/index.js';
import { vCard } from './sampleCard.js';

describe('parseContactCode', () => {
  test('decodes the quoted-printable names of version 2.1', () => {
    const code = vCard(
      '2.1',
      'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:K=C3=B6nigsfeld;Ma=C3=ABlle;;;',
      'EMAIL:maelle@verlin.example',
    );
    assert.deepEqual(parseContactCode(code), {
      first_name: 'Maëlle',
      last_name: 'Königsfeld',
      email: 'maelle@verlin.example',
    });
  });

  test('joins soft line breaks inside a character, and reads Latin-1', () => {
    const code = vCard(
      '2.1',
      'ORG;QUOTED-PRINTABLE:M=C3=',
      '=BChle AG',
      'TITLE;CHARSET=ISO-8859-1;ENCODING=QUOTED-PRINTABLE:Gesch=E4ftsf=FChrer',
    );
    assert.deepEqual(parseContactCode(code), { company: 'Mühle AG', job_title: 'Geschäftsführer' });
  });

  test('reads folded lines, escapes and groups, and prefers the mobile number', () => {
    const code = vCard(
      '3.0',
      'N:Halvorsen;Noor;;Dr.;',
      'ORG:Brightkeel\\, Tarn \\; Co;Sales',
      'TITLE:Head of Inter',
      ' national Sales',
      'TEL;TYPE=WORK,FAX,PREF:+44 20 7946 0001',
      'TEL;TYPE=WORK,VOICE:+44 20 7946 0002',
      'item1.TEL;type=CELL:+44 7700 900003',
      'EMAIL;TYPE=HOME:noor@home.example',
      'item2.EMAIL;TYPE=WORK:noor@brightkeel.example',
      'URL:https\\://brightkeel.example',
    );
    assert.deepEqual(parseContactCode(code), {
      first_name: 'Noor',
      last_name: 'Halvorsen',
      company: 'Brightkeel, Tarn ; Co',
      job_title: 'Head of International Sales',
      email: 'noor@brightkeel.example',
      phone: '+44 7700 900003',
      website: 'https://brightkeel.example',
    });
  });

  test('reads version 4 with bare line feeds, a tel: URI and only a formatted name', () => {
    const code =
      'begin:vcard\nversion:4.0\nfn:Dr. Joost van der Linde\ntel;value=uri;type="voice,work":tel:+1-555-010-0100;ext=12\nend:vcard';
    assert.deepEqual(parseContactCode(code), {
      first_name: 'Joost',
      last_name: 'van der Linde',
      phone: '+1-555-010-0100 ext. 12',
    });
  });

  test('never gives a fax, or the company as the name', () => {
    const code = vCard(
      '2.1',
      'N:;;;;',
      'FN:Ovrin GmbH',
      'ORG:Ovrin GmbH',
      'TEL;WORK;FAX:030 23125 1',
    );
    assert.deepEqual(parseContactCode(code), { company: 'Ovrin GmbH' });
  });

  test('reads MECARD', () => {
    const code =
      'MECARD:N:Vask,Jorin;ORG:Keldan\\; Sons;TEL:+15550100100;EMAIL:jorin@keldan.example;URL:http\\://keldan.example;;';
    assert.deepEqual(parseContactCode(code), {
      first_name: 'Jorin',
      last_name: 'Vask',
      company: 'Keldan; Sons',
      email: 'jorin@keldan.example',
      phone: '+15550100100',
      website: 'http://keldan.example',
    });
    assert.deepEqual(parseContactCode('MECARD:N:Jorin Vask;;'), {
      first_name: 'Jorin',
      last_name: 'Vask',
    });
  });

  test('gives nothing for other text', () => {
    for (const text of ['', 'A-20931', 'https://keldan.example', 'N:Vask;Jorin', vCard('3.0')]) {
      assert.deepEqual(parseContactCode(text), {});
    }
  });
});
