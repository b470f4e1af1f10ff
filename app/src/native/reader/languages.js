// For each language: `signs` of its countries in a card's numbers, domains and postal address, and its
// accented letters, by roughly how many of a thousand letters they are.
export const LANGUAGES = {
  german: {
    signs: /\+ ?4[139]|\.(de|at|ch)\b|gmbh|str\. ?\d|stra..?e \d/,
    rates: { ü: 8, ä: 6, ö: 5, ß: 3, é: 1 },
  },
  french: {
    signs: /\+ ?3[23]|\.(fr|be)\b|\b(rue|cedex|siret)\b/,
    rates: { é: 25, è: 5, ç: 2, à: 1, â: 1, ê: 1, ë: 1, î: 1, ï: 1, ô: 1, û: 1, ù: 1, œ: 1 },
  },
  spanish: {
    signs: /\+ ?(34|5[12467])|\.(es|mx|ar|cl)\b|\b(calle|avda|movil)\b/,
    rates: { ó: 8, í: 7, á: 6, é: 6, ñ: 4, ú: 2, ü: 1 },
  },
  portuguese: {
    signs: /\+ ?(351|55)|\.(pt|br)\b|\b(rua|(tele)?fone|lt?da|tlm)\b|\(\d\d\) ?9?\d{4}-\d{4}/,
    rates: { ã: 8, ç: 6, é: 5, á: 5, í: 3, ó: 3, ê: 2, õ: 2, â: 1, ô: 1, ú: 1, à: 1 },
  },
  italian: { signs: /\+ ?39|\.it\b/, rates: { à: 3, è: 2, ò: 1, ù: 1, ì: 1, é: 1 } },
  polish: {
    signs: /\+ ?48|\.pl\b|\bul\.|\b\d\d-\d{3} [a-z]/,
    rates: { ł: 20, ę: 8, ą: 8, ó: 8, ż: 8, ś: 7, ń: 5, ć: 3, ź: 1 },
  },
  turkish: {
    signs: /\+ ?90|\.tr\b|\b(mah|cad|sok|sti)\./,
    rates: { ı: 40, ü: 20, ş: 18, ç: 12, ğ: 10, İ: 10, ö: 8, â: 1 },
  },
  czech: {
    signs: /\+ ?42[01]|\.(cz|sk)\b/,
    rates: {
      í: 30,
      á: 25,
      é: 12,
      ě: 12,
      ř: 12,
      ý: 10,
      č: 10,
      š: 10,
      ž: 8,
      ů: 4,
      ň: 2,
      ú: 1,
      ť: 1,
      ď: 1,
      ó: 1,
    },
  },
  croatian: { signs: /\+ ?38[1567]|\.(hr|si|rs)\b/, rates: { ć: 12, č: 10, š: 10, ž: 6 } },
  hungarian: {
    signs: /\+ ?36|\.hu\b/,
    rates: { é: 30, á: 30, ö: 10, ó: 10, ő: 8, ü: 6, í: 5, ú: 3, ű: 2 },
  },
  swedish: { signs: /\+ ?(46|358)|\.(se|fi)\b/, rates: { ä: 18, ö: 14, å: 12, é: 1, ü: 1 } },
  danish: { signs: /\+ ?4[57]|\.(dk|no)\b/, rates: { ø: 12, æ: 8, å: 8, é: 1 } },
};
