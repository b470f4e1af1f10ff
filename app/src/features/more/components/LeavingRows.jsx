import { isOrganiser } from '@lead-capture/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card, ConfirmSheet, MenuRow, Notice, Stack } from '../../../design-system';
import { useSyncStatus, useTeam } from '../../../hooks/device';
import { formatCount } from '../../../utils/format';
import { DeleteAccountSheet, signOut } from '../../auth';
import { ConnectionNotice } from '../../sync';

function UnsentNotice({ message }) {
  const status = useSyncStatus();
  const count = status ? status.pending + status.failed : 0;
  if (count === 0) return null;
  return <Notice tone="warning" title={formatCount(count, 'unsent change')} message={message} />;
}

function DeletionSheet({ visible, onClose }) {
  const navigation = useNavigation();
  const { me, members, organisation } = useTeam();
  const colleagues = members.filter(({ id, active }) => active && id !== me.id);
  const heir = colleagues.find(isOrganiser);

  function openTeam() {
    onClose();
    navigation.navigate('Team');
  }

  if (isOrganiser(me) && colleagues.length > 0 && !heir) {
    return (
      <ConfirmSheet
        visible={visible}
        title="Hand over first"
        message={`You are the only organiser of ${organisation.name}. Make someone else an organiser, then delete your account.`}
        confirmLabel="Open Team"
        onConfirm={openTeam}
        onClose={onClose}
      />
    );
  }

  const takesOrganisation = isOrganiser(me) && colleagues.length === 0;
  const wording = takesOrganisation
    ? {
        consequence: `You are the only member, so ${organisation.name} is deleted too, with all its leads, contacts and events.`,
        confirmLabel: 'Delete account and organisation',
      }
    : { consequence: 'The leads and contacts that you own go to an organiser.' };
  return (
    <DeleteAccountSheet visible={visible} onClose={onClose} {...wording}>
      <UnsentNotice message="Unsent work is lost with the account. Sync first to keep it." />
      <ConnectionNotice />
    </DeleteAccountSheet>
  );
}

/** Sign out and Delete account, each with its question. */
export function LeavingRows() {
  const [question, setQuestion] = useState(null);
  const close = () => setQuestion(null);
  return (
    <Stack>
      <Card divided>
        <MenuRow
          icon="logout"
          tone="danger"
          title="Sign out"
          onPress={() => setQuestion('signOut')}
        />
        <MenuRow
          icon="delete-outline"
          tone="danger"
          title="Delete account"
          onPress={() => setQuestion('delete')}
        />
      </Card>
      <ConfirmSheet
        danger
        visible={question === 'signOut'}
        title="Sign out?"
        message="You will need a connection to sign in again."
        confirmLabel="Sign out"
        onConfirm={signOut}
        onClose={close}
      >
        <UnsentNotice message="Your work stays on this phone, and is sent when you sign in here again. Nobody else who signs in sees it." />
      </ConfirmSheet>
      <DeletionSheet visible={question === 'delete'} onClose={close} />
    </Stack>
  );
}
