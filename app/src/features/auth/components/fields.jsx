import { LIMITS } from '@lead-capture/core';
import { useMemo } from 'react';
import { FormCurrencyField } from '../../../components/FormCurrencyField';
import { FormInputField, FormOptionField } from '../../../design-system';
import { countryOptions } from '../../../utils/places';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

export const NameField = (props) => (
  <FormInputField
    name="display_name"
    label="Your name"
    icon="account-outline"
    autoCapitalize="words"
    autoComplete="name"
    {...props}
  />
);

export const EmailField = (props) => (
  <FormInputField
    name="email"
    label="E-mail"
    icon="email-outline"
    inputMode="email"
    autoComplete="email"
    {...VERBATIM}
    {...props}
  />
);

export const PasswordField = (props) => (
  <FormInputField
    password
    name="password"
    label="Password"
    icon="lock-outline"
    autoComplete="current-password"
    {...props}
  />
);

export const NewPasswordField = (props) => (
  <PasswordField
    autoComplete="new-password"
    hint={`At least ${LIMITS.passwordMin} characters`}
    {...props}
  />
);

export const CodeField = (props) => (
  <FormInputField
    icon="key-outline"
    autoCapitalize="characters"
    autoComplete="off"
    autoCorrect={false}
    {...props}
  />
);

export function OrganisationFields({ control, onCountryChange }) {
  const countries = useMemo(() => countryOptions(), []);
  return (
    <>
      <FormInputField
        control={control}
        name="name"
        label="Organisation name"
        icon="domain"
        autoCapitalize="words"
      />
      <FormOptionField
        control={control}
        name="country"
        label="Country"
        icon="earth"
        hint="For phone numbers that have no country code"
        options={countries}
        onChange={onCountryChange}
      />
      <FormCurrencyField control={control} hint="For new events and deals" />
    </>
  );
}
