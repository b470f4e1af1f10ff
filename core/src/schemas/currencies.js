const codes = (text) => text.split(' ');

// ISO 4217. Stored amounts depend on these, so they do not come from the platform's Intl data.
const NO_MINOR_UNIT = codes('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF');
const THREE_DECIMALS = codes('BHD IQD JOD KWD LYD OMR TND');

// What people write beside an amount, in capitals, and the currencies that it can mean.
const SIGNS = new Map(
  [
    ['€ EURO EUROS', 'EUR'],
    ['£', 'GBP EGP GIP'],
    ['$', 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU'],
    ['US$ $US', 'USD'],
    ['C$ CA$ $CA', 'CAD'],
    ['A$ AU$', 'AUD'],
    ['NZ$', 'NZD'],
    ['S$', 'SGD'],
    ['HK$', 'HKD'],
    ['NT$', 'TWD'],
    ['MX$', 'MXN'],
    ['R$', 'BRL'],
    ['¥', 'JPY CNY'],
    ['円 JP¥', 'JPY'],
    ['元 CN¥ RMB', 'CNY'],
    ['₩ 원', 'KRW'],
    ['₹', 'INR'],
    ['RS', 'INR PKR LKR NPR'],
    ['KR', 'SEK NOK DKK ISK'],
    ['FR SFR', 'CHF'],
    ['ZŁ', 'PLN'],
    ['KČ', 'CZK'],
    ['FT', 'HUF'],
    ['LEI', 'RON'],
    ['₺ TL', 'TRY'],
    ['₽', 'RUB'],
    ['₴', 'UAH'],
    ['₪', 'ILS'],
    ['₦', 'NGN'],
    ['₫', 'VND'],
    ['₱', 'PHP'],
    ['฿', 'THB'],
    ['R', 'ZAR'],
    ['RM', 'MYR'],
    ['RP', 'IDR'],
  ].flatMap(([signs, meanings]) => codes(signs).map((sign) => [sign, codes(meanings)])),
);

export function minorDigits(currency) {
  const code = currency?.toUpperCase();
  if (NO_MINOR_UNIT.includes(code)) return 0;
  return THREE_DECIMALS.includes(code) ? 3 : 2;
}

/** Whether `unit` is a sign or the code of `currency`, or of any currency when none is given. */
export function namesCurrency(unit, currency) {
  const sign = unit.replace(/[ .]/g, '').toUpperCase();
  const code = currency?.toUpperCase();
  if (code) return sign === code || Boolean(SIGNS.get(sign)?.includes(code));
  return SIGNS.has(sign) || /^[A-Z]{3}$/.test(unit.trim());
}
