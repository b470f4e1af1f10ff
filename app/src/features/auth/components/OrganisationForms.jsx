import { CODE_LENGTH, joinSchema, organisationSchema, readForm } from '@lead-capture/core';
import { deviceLocale } from '../../../native/locale';
import { startSession, useSession } from '../../../stores/sessionStore';
import { usualCurrency } from '../../../utils/places';
import { accountApi } from '../account';
import { useAuthForm } from '../hooks';
import { setInvitation } from '../invitation';
import { CodeField, OrganisationFields } from './fields';
import { FormCard } from './FormCard';

const useEntryForm = (schema, call, defaultValues) =>
  useAuthForm({
    defaultValues,
    read: (typed) => readForm(schema, typed),
    async send(values) {
      const api = accountApi();
      const identity = await api[call](values).catch((error) => {
        // An earlier try went through and its answer was lost, or another phone got there first.
        if (error.code === 'already_member') return api.account();
        throw error;
      });
      setInvitation(null);
      startSession({ ...useSession.getState(), ...identity });
    },
  });

export function CreateForm() {
  const { country, currency } = deviceLocale();
  const form = useEntryForm(organisationSchema, 'createOrganisation', {
    name: '',
    country,
    currency,
  });
  function followCountry(chosen) {
    if (!form.getFieldState('currency').isDirty) {
      form.resetField('currency', { defaultValue: usualCurrency(chosen) });
    }
  }
  return (
    <FormCard
      form={form}
      intro="You become its organiser and can invite your colleagues."
      submitLabel="Create organisation"
    >
      <OrganisationFields control={form.control} onCountryChange={followCountry} />
    </FormCard>
  );
}

export function JoinForm({ code }) {
  const form = useEntryForm(joinSchema, 'joinOrganisation', { invite_code: code });
  return (
    <FormCard
      form={form}
      intro="Your organiser finds the code under More, then Team."
      submitLabel="Join organisation"
    >
      <CodeField
        control={form.control}
        name="invite_code"
        label="Invite code"
        hint={`${CODE_LENGTH} letters and digits`}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </FormCard>
  );
}
