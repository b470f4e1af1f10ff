import { newPasswordSchema, organisationSchema, profileSchema } from '@lead-capture/core';
import { useState } from 'react';
import { DetailRow, Text } from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import { useSession } from '../../../stores/sessionStore';
import {
  NameField,
  NewPasswordField,
  OrganisationFields,
  PasswordField,
  replacePassword,
} from '../../auth';
import { SettingsForm } from '../components/SettingsForm';

export function OwnProfileScreen() {
  const { me } = useTeam();
  const serverUrl = useSession((session) => session.serverUrl);
  return (
    <SettingsForm
      title="Profile"
      schema={profileSchema}
      defaultValues={{ display_name: me.display_name }}
      send={(api, values) => api.changeProfile(values)}
      doneMessage="Profile saved"
    >
      {(control) => (
        <>
          <NameField control={control} />
          <DetailRow icon="email-outline" label="E-mail" value={me.email} />
          <DetailRow icon="server-outline" label="Server address" value={serverUrl} />
        </>
      )}
    </SettingsForm>
  );
}

export function PasswordScreen() {
  return (
    <SettingsForm
      title="Change password"
      schema={newPasswordSchema}
      defaultValues={{ current_password: '', password: '' }}
      send={replacePassword}
      doneMessage="Password changed"
    >
      {(control) => (
        <>
          <Text color="muted">Your other phones will ask you to sign in again.</Text>
          <PasswordField control={control} name="current_password" label="Current password" />
          <NewPasswordField control={control} label="New password" />
        </>
      )}
    </SettingsForm>
  );
}

export function OrganisationSettingsScreen() {
  const { name, country, currency } = useTeam().organisation;
  const [opened] = useState({ name, country, currency });
  // Only what the user changed is sent, so a colleague's change of another field holds.
  const changesOf = (values) =>
    Object.fromEntries(Object.entries(values).filter(([field, value]) => value !== opened[field]));
  return (
    <SettingsForm
      title="Organisation"
      schema={organisationSchema}
      defaultValues={opened}
      send={(api, values) => api.changeOrganisation(changesOf(values))}
      doneMessage="Organisation saved"
    >
      {(control) => <OrganisationFields control={control} />}
    </SettingsForm>
  );
}
