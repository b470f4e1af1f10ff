import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { editableAmount, formatAmount, parseAmount } from '../../src/index.js';

function readsAll(cases) {
  const read = cases.map(([typed, currency, locale]) => {
    return [typed, currency, locale, parseAmount(typed, { currency, locale })];
  });
  assert.deepEqual(read, cases);
}

test('one amount is read the same however it is grouped, in any locale', () => {
  const spellings = ['3000', '3,000.00', '3.000,00', '3 000', "3'000.–", '3\u202f000,00 €'];
  spellings.push('3.000,-', ' EUR 3000 ', '€3,000.00', '3000 euros', '３０００', '٣٠٠٠');
  for (const locale of ['en-US', 'de-DE', 'fr_FR', 'de-CH', 'en-IN']) {
    readsAll(spellings.map((typed) => [typed, 'EUR', locale, 300000]));
  }
});

test('the locale tells a thousands mark from a decimal one', () => {
  readsAll([
    ['2.750,80', 'EUR', 'de-DE', 275080],
    ['12.000', 'EUR', 'de-DE', 1200000],
    ['7,5', 'EUR', 'de-DE', 750],
    ['7.5', 'EUR', 'de-DE', 750],
    ['12,000', 'EUR', 'en-GB', 1200000],
    ['12.000', 'EUR', 'en-GB', null],
    ['12,000', 'EUR', 'de-DE', null],
    ['1.200.000', 'EUR', 'en-GB', 120000000],
  ]);
});

test('each currency has its own minor unit and signs', () => {
  readsAll([
    ['¥3,000', 'JPY', 'ja-JP', 3000],
    ['3000円', 'jpy', 'ja-JP', 3000],
    ['12.50', 'JPY', 'en', null],
    ['1.250', 'KWD', 'en', 1250],
    ['Rs. 1,50,000/-', 'INR', 'en-IN', 15000000],
    ['Fr.50', 'CHF', 'de-CH', 5000],
    ['kr. 50', 'DKK', 'da-DK', 5000],
    ['500:-', 'SEK', 'sv-SE', 50000],
    ['€.50', 'EUR', 'en', 50],
    ['R$ 1.234,56', 'BRL', 'pt-BR', 123456],
    ['US$5', 'USD', 'en', 500],
    ['١٬٢٣٤٫٥٠', 'AED', 'ar-AE', 123450],
    ['0', 'EUR', 'en', 0],
  ]);
});

test('an entry that cannot be read one way, or names another currency, gives null', () => {
  const unreadable = ['', ' ', null, 'abc', '-5', '(500)', '3k', '1.5m', '1e6', '10-20', '1.-5'];
  unreadable.push('1,2,3', '1,000,00', '1 50', '12.345', '$100', '100 GBP', '9'.repeat(17));
  readsAll(unreadable.map((typed) => [typed, 'EUR', 'en', null]));
  readsAll([
    ['$100', 'AED', 'en', null],
    ['3 mio', undefined, 'de', null],
  ]);
});

test('an amount shown by the app is read back unchanged', () => {
  const markets = `en-US USD,en-GB GBP,de-DE EUR,fr-FR EUR,nl-NL EUR,es-ES EUR,de-CH CHF,sv-SE SEK,da-DK DKK,pl-PL PLN,cs-CZ CZK,tr-TR TRY,pt-BR BRL,en-IN INR,ja-JP JPY,ko-KR KRW,en-ZA ZAR,en KWD`;
  const market = fc.constantFrom(...markets.split(',').map((pair) => pair.split(' ')));
  const property = fc.property(market, fc.nat(2_000_000_000), ([locale, currency], amount) => {
    const options = { locale, currency };
    for (const shown of [formatAmount(amount, options), editableAmount(amount, options)]) {
      assert.equal(parseAmount(shown, options), amount, shown);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
