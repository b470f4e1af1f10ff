import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

export function deviceLocale() {
  const locales = getLocales();
  // A language may come with no region ("de") or with one that is no country ("es-419").
  const regions = locales.map(({ regionCode }) => regionCode);
  const country = regions.find((region) => region in countryToCurrency) ?? 'US';
  return {
    locale: locales[0].languageTag,
    country,
    currency: countryToCurrency[country],
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
  };
}
