// How each of a person's fields is typed and laid out.
import { needsCountryCode } from '@lead-capture/core';
import { useWindowDimensions } from 'react-native';
import { useTeam } from '../../hooks/device';

const WORDS = { autoCapitalize: 'words' };
const ADDRESS = { autoCapitalize: 'none' };

const INPUTS = {
  first_name: WORDS,
  last_name: WORDS,
  email: { ...ADDRESS, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  company: WORDS,
  job_title: WORDS,
  website: { ...ADDRESS, inputMode: 'url' },
};
// These share a row wherever each can be this wide.
const NARROWEST = { first_name: 130, last_name: 130, phone: 160 };

const NO_COUNTRY_CODE = 'Add a country code, like +1';

// In the order of the form, which the keyboard's Next key follows.
export const INPUT_ROWS = [
  ['first_name', 'last_name'],
  ['email'],
  ['phone'],
  ['company'],
  ['job_title'],
  ['website'],
];
export const INPUT_NAMES = INPUT_ROWS.flat();

/** Gives the function that makes the props of the field `name` while it holds `text`. */
export function useInputProps() {
  const { country } = useTeam().organisation;
  const { fontScale } = useWindowDimensions();
  return (name, text) => ({
    ...INPUTS[name],
    // The phone would offer its owner's details, and correct names into words.
    autoComplete: 'off',
    autoCorrect: false,
    hint: name === 'phone' && needsCountryCode(text, country) ? NO_COUNTRY_CODE : undefined,
    style: { flexGrow: 1, flexBasis: NARROWEST[name] ? NARROWEST[name] * fontScale : '100%' },
  });
}
