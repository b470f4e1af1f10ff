import { changePasswordSchema, organisationSchema, profileSchema } from '@lead-capture/core';
import { DetailRow, Text } from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import { useSession } from '../../../stores/sessionStore';
import { NameField, NewPasswordField, OrganisationFields, PasswordField } from '../../auth';
import { SettingsForm } from '../components/SettingsForm';

export function ProfileScreen() {
  const { me } = useTeam();
  const serverUrl = useSession((session) => session.serverUrl);
  return (
    <SettingsForm
      title="Profile"
      schema={profileSchema}
      defaultValues={{ display_name: me.display_name }}
      call="changeProfile"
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
      schema={changePasswordSchema}
      defaultValues={{ current_password: '', password: '' }}
      call="changePassword"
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
  return (
    <SettingsForm
      title="Organisation"
      schema={organisationSchema}
      defaultValues={{ name, country, currency }}
      call="changeOrganisation"
      doneMessage="Organisation saved"
    >
      {(control) => <OrganisationFields control={control} />}
    </SettingsForm>
  );
}
