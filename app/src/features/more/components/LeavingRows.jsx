import { planLeaving } from '@lead-capture/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card, MenuRow, Notice, QuestionSheet, Stack } from '../../../design-system';
import * as cacheKey from '../../../hooks/cacheKeys';
import { useDeviceQuery, useTeam } from '../../../hooks/device';
import * as ROUTE from '../../../navigation/routeNames';
import { formatUnfinished } from '../../../utils/format';
import { DeleteAccountSheet, signOut } from '../../auth';
import { ConnectionNotice } from '../../sync';

function UnsentNotice({ message }) {
  const { data } = useDeviceQuery(cacheKey.unfinished(), (device) => device.unfinished.count(), {
    staleTime: 0,
  });
  const title = data && formatUnfinished(data);
  return title ? <Notice tone="warning" title={title} message={message} /> : null;
}

function DeletionSheet({ visible, onClose }) {
  const navigation = useNavigation();
  const { me, members, organisation } = useTeam();
  const { isLast, mustHandOver } = planLeaving(me, members);

  function openTeam() {
    onClose();
    navigation.navigate(ROUTE.TEAM);
  }

  if (mustHandOver) {
    return (
      <QuestionSheet
        visible={visible}
        title="Hand over first"
        message={`You are the only organiser of ${organisation.name}. Make someone else an organiser, then delete your account.`}
        confirmLabel="Open Team"
        onConfirm={openTeam}
        onClose={onClose}
      />
    );
  }

  const wording = isLast
    ? {
        consequence: `You are the only member, so ${organisation.name} is deleted too, with all its leads, contacts and events.`,
        confirmLabel: 'Delete account and organisation',
      }
    : { consequence: 'The leads and contacts that you own go to an organiser.' };
  return (
    <DeleteAccountSheet visible={visible} onClose={onClose} {...wording}>
      <UnsentNotice message="This is lost with the account. Finish and sync first to keep it." />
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
      <QuestionSheet
        danger
        visible={question === 'signOut'}
        title="Sign out?"
        message="You will need a connection to sign in again."
        confirmLabel="Sign out"
        onConfirm={signOut}
        onClose={close}
      >
        <UnsentNotice message="This stays on this phone until you sign in here again. Nobody else who signs in sees it." />
      </QuestionSheet>
      <DeletionSheet visible={question === 'delete'} onClose={close} />
    </Stack>
  );
}
