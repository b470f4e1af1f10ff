import { parseContactCode } from '@lead-capture/core';

test("a vCard's charset is decoded, though the phone's TextDecoder knows only UTF-8", () => {
  const named = (charset, name) =>
    parseContactCode(`BEGIN:VCARD\nN;CHARSET=${charset};QUOTED-PRINTABLE:${name}\nEND:VCARD`);
  expect(named('windows-1250', 'Ko=B3odziej;=AFaneta')).toEqual({
    first_name: 'Żaneta',
    last_name: 'Kołodziej',
  });
  expect(named('Shift_JIS', '=8ER=93c;=91=BE=98Y')).toEqual({
    first_name: '太郎',
    last_name: '山田',
  });
});
