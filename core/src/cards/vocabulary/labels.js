const wholeWord = (words) =>
  new RegExp(`(?:^|[^a-z])(?:${words.trim().split(/\s+/).join('|')})(?![a-z])`);

/** What the word beside a number says that it is. The first kind that matches wins. */
export const NUMBER_LABELS = [
  [
    'phone',
    /(?:^|[^a-z])(?:te[li1]f?|tlf|telefone?|fone|dt|ph|phone|t|p)\.? ?(?:[/&+,]|and|i|e ) ?(?:fax|faks|f)(?![a-z])|tele[ -]fax/,
  ],
  ['fax', wholeWord('[a-z]*fax fax[a-z]* ax faks facsimile fx fak tax(?=\\W*$) telecopie')],
  [
    'reference',
    wholeWord(`
      nip regon krs pesel konto vat gst gstin gstn tin cst pan cin iban bic swift ifsc account a/c acct
      ust ustid steuer[a-z]* hrb blz siret siren tva cif nif cnpj iva kvk btw cvr abn acn ein tax lic
      licen[cs]e licencji reg regd registration registered dre bre calbre nmls npi iso isbn id icq qq pin
      pincode nipc cpf creci crea oab crm cro susep ico dic vergi mersis sicil stk thue contribuinte
      alvara ami mst zip bp box postfach plot serial org`),
  ],
  [
    'mobile',
    wholeWord(`
      m[o0]b[a-z]{0,8} ce[li1]{1,2} cellular cellphone celular cellulare handy handphone hp funk gsm cep
      kom telemovel tlm telem telm tlmv tm cel zalo wa whats dong mobiel mobiltelefon komorka komorkowy movil portable port whatsapp mo mb`),
  ],
  ['direct', wholeWord('direct directo direkt dir did ddi dd durchwahl desk')],
  [
    'other',
    wholeWord('home res resi residence privat toll tollfree free hotline helpline pager emergency'),
  ],
  [
    'phone',
    wholeWord(`
      te[li1] tele te[li]e(?:ph|f)[a-z0]{2,5} tlf telf tlfn dt sdt thoai santral tfno tfn ph phn pho ph[o0]nes? fon fone puh office off ofc
      work main board voice call contact kontakt landline zentrale bus business store shop`),
  ],
];

/** Labels of one letter. They count only when they stand right beside the number. */
export const LETTER_LABELS = {
  f: 'fax',
  m: 'mobile',
  c: 'mobile',
  d: 'direct',
  h: 'other',
  r: 'other',
  t: 'phone',
  p: 'phone',
  o: 'phone',
  w: 'phone',
};

/** Words that only announce a value. */
export const LABEL_WORDS = `
tel tele telephone telefon telefono tlf ph phone phones fon fax telefax faks mob mobile mobil cell
cellular handy gsm kom whatsapp direct office off res home work main toll free contact contacto contato kontakt call no nos nr
number telemovel tlm telf fone cel celular cep gsm sdt dt hotline komorka eposta adres adresse morada endereco
ext email mail id web website site url internet homepage http https www visit us address add
skype`;
