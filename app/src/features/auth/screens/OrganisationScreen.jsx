import { useState } from 'react';
import { Button, GradientHero, Screen, Segmented, Stack } from '../../../design-system';
import { useSession } from '../../../stores/sessionStore';
import { LeftBehindNotice } from '../../sync';
import { signOut } from '../account';
import { DeleteAccountSheet } from '../components/DeleteAccountSheet';
import { CreateForm, JoinForm } from '../components/OrganisationForms';
import { useInvitation } from '../invitation';

const WAYS = [
  { value: 'create', label: 'Create', icon: 'plus' },
  { value: 'join', label: 'Join', icon: 'key-outline' },
];

export function OrganisationScreen() {
  const { member, serverUrl } = useSession();
  const invitation = useInvitation();
  const code = invitation?.serverUrl === serverUrl ? invitation.invite_code : '';
  const [way, setWay] = useState(code ? 'join' : 'create');
  const [isDeleting, setDeleting] = useState(false);
  const hero = (
    <GradientHero
      icon="domain"
      title="Your organisation"
      subtitle={`Signed in as ${member?.email}`}
    />
  );

  return (
    <Screen hero={hero}>
      <LeftBehindNotice />
      <Segmented label="Create or join" options={WAYS} value={way} onChange={setWay} />
      {way === 'create' ? <CreateForm /> : <JoinForm code={code} />}
      <Stack gap="xs">
        <Button variant="quiet" label="Sign out" onPress={signOut} />
        <Button variant="quiet" label="Delete account" onPress={() => setDeleting(true)} />
      </Stack>
      <DeleteAccountSheet visible={isDeleting} onClose={() => setDeleting(false)} />
    </Screen>
  );
}
