// Hermes has no Intl.DisplayNames, so the names ship with the app.
import { isCountry } from '@lead-capture/core';
import { currencies } from 'countries-list/currencies';
import countryNames from 'countries-list/minimal/countries.en.min.json';
import countryToCurrency from 'country-to-currency';

// On Android, Hermes builds a new collator for every call of localeCompare.
const collator = new Intl.Collator();
const byLabel = (a, b) => collator.compare(a.label, b.label);

export const countryName = (country) => countryNames[country];

export const usualCurrency = (country) => countryToCurrency[country];

export const countryOptions = () =>
  Object.keys(countryToCurrency)
    .filter((country) => isCountry(country))
    .map((country) => ({ value: country, label: countryName(country) }))
    .sort(byLabel);

export const currencyOptions = () =>
  [...new Set(Object.values(countryToCurrency))]
    .map((code) => ({ value: code, label: `${currencies[code].name} (${code})` }))
    .sort(byLabel);
