import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readScan } from '../../src/cards/index.js';
import { linesOf, vCard } from './sampleCard.js';

describe('readScan', () => {
  const lines = linesOf(`1.5x Noor Halvorsen
    Buyer
    Brightkeel Ltd
    12 Mill Road, Leeds
    T 020 7946 0555 M 07700 900556 F 020 7946 0557
    noor@brightkeel.example sales@brightkeel.example`);

  test('offers what no field took, value by value, and never the fax', () => {
    const { fields, unusedLines, unknownCodes } = readScan({ lines });
    assert.equal(fields.phone, '07700 900556');
    assert.deepEqual(unusedLines, [
      '020 7946 0555',
      'sales@brightkeel.example',
      '12 Mill Road, Leeds',
    ]);
    assert.deepEqual(unknownCodes, []);
  });

  test('a contact code wins, the print fills its gaps, and what it displaced is offered', () => {
    const codes = [vCard('3.0', 'N:Halvorsen;Noor', 'TITLE:Senior Buyer', 'TEL:+44 7700 900999')];
    const { fields, unusedLines } = readScan({ lines, codes });
    assert.deepEqual(fields, {
      first_name: 'Noor',
      last_name: 'Halvorsen',
      company: 'Brightkeel Ltd',
      job_title: 'Senior Buyer',
      email: 'noor@brightkeel.example',
      phone: '+44 7700 900999',
    });
    assert.deepEqual(unusedLines.slice(0, 2), ['Buyer', '07700 900556']);
  });

  test("a code's name is not mixed with another printed name", () => {
    const { fields } = readScan({ lines, codes: ['MECARD:N:Davit;;'] });
    assert.deepEqual([fields.first_name, fields.last_name], ['Davit', undefined]);
  });

  test('gives the further numbers and addresses, and the postal address', () => {
    const scan = readScan({ lines });
    assert.deepEqual(scan.other_phones, ['020 7946 0555']);
    assert.deepEqual(scan.other_emails, ['sales@brightkeel.example']);
    assert.equal(scan.address, '12 Mill Road, Leeds');
  });

  test('a value that both the code and the print hold is not a further one', () => {
    const codes = [
      vCard('3.0', 'N:Halvorsen;Noor', 'TEL:+447700900556', 'EMAIL:nor@brightkeel.example'),
    ];
    const scan = readScan({ lines, codes });
    assert.deepEqual(
      [scan.other_phones, scan.other_emails],
      [['020 7946 0555'], ['sales@brightkeel.example']],
    );
  });

  test("boxes are where the print stands, in the picture's own pixels", () => {
    const turned = lines.map(({ text, box: { x, y, w, h } }) => ({
      text,
      box: { x: 900 - y - h, y: x, w: h, h: w },
    }));
    const { boxes } = readScan({ lines: turned, codes: ['MECARD:N:Halvorsen,Noor;;'] });
    assert.deepEqual([boxes.email, boxes.company], [turned[5].box, turned[2].box]);
    assert.equal(boxes.first_name, undefined);
    assert.deepEqual(readScan({ lines: lines.map(({ text }) => ({ text })) }).boxes, {});
  });

  test("a firm's code only fills gaps", () => {
    const firm = [
      'ORG:Brightkeel Limited',
      'EMAIL:info@brightkeel.example',
      'TEL:+44 20 7946 0000',
      'URL:brightkeel.example',
    ];
    for (const name of ['FN:Brightkeel Limited', 'N:Limited;Brightkeel', 'N:;;;;']) {
      const { fields, other_phones } = readScan({ lines, codes: [vCard('3.0', name, ...firm)] });
      assert.deepEqual(fields, { ...readScan({ lines }).fields, website: 'brightkeel.example' });
      assert.ok(other_phones.includes('+44 20 7946 0000'));
    }
  });

  test("of a firm's code and a person's, the person's fills the fields", () => {
    const codes = [
      'MECARD:ORG:Brightkeel;EMAIL:info@brightkeel.example;;',
      'MECARD:N:Halvorsen,Noor;EMAIL:nh@brightkeel.example;;',
    ];
    assert.equal(readScan({ codes }).fields.email, 'nh@brightkeel.example');
  });

  test("a code's department, address and note are spare lines", () => {
    const code = vCard(
      '3.0',
      'N:Vask;Jorin',
      'ORG:Keldan;Export',
      'ADR;TYPE=WORK:;;5 Quay Street;Hull;;HU1 1AA;UK',
      'NOTE:Hall 4\\nStand B12',
    );
    const { address, unusedLines } = readScan({ codes: [code] });
    assert.equal(address, '5 Quay Street, Hull, HU1 1AA, UK');
    assert.deepEqual(unusedLines, ['Export', address, 'Hall 4 Stand B12']);
  });

  test('a plain link fills an empty website only', () => {
    const codes = ['https://brightkeel.example/en'];
    const filled = readScan({ lines, codes });
    assert.deepEqual([filled.fields.website, filled.unknownCodes], [codes[0], []]);
    const printed = readScan({ lines: linesOf('www.tarn.example'), codes });
    assert.deepEqual([printed.fields.website, printed.unknownCodes], ['www.tarn.example', codes]);
  });

  test('badge ids and their links fill nothing and are reported once', () => {
    const codes = [
      'A-20931',
      'https://fair.example/v/20931',
      'https://fair.example/?id=7',
      'https://fair.example/xKfQz',
      'https://badge.fair.example',
    ];
    assert.deepEqual(readScan({ codes: [...codes, codes[0], ' '] }), {
      fields: {},
      doubts: {},
      boxes: {},
      other_phones: [],
      other_emails: [],
      address: '',
      unusedLines: [],
      unknownCodes: codes,
    });
  });
});
