import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Notice, QuestionSheet, Sheet, showToast, Stack } from '../../../design-system';
import * as ROUTE from '../../../navigation/routeNames';
import { formatInstant } from '../../../utils/format';
import { useIsConnected, useServerChange } from '../../sync';
import { useServerTeam } from '../hooks';
import { Code } from './Code';

function PasswordCode({ member, disabled }) {
  const [reset, setReset] = useState(null);
  const give = useServerChange((api) => api.giveResetCode(member.id), { onDone: setReset });
  return (
    <>
      <Button
        variant="secondary"
        icon="key-outline"
        label="Give a password code"
        disabled={disabled}
        busy={give.busy}
        onPress={give.run}
      />
      <Sheet
        visible={Boolean(reset)}
        title="Password code"
        subtitle={
          reset &&
          `${member.display_name} enters this under “Forgotten your password?”, with ${member.email}. It works once, until ${formatInstant(reset.expires_at)}.`
        }
        onClose={() => setReset(null)}
      >
        <Code>{reset?.code}</Code>
      </Sheet>
    </>
  );
}

function Removal({ member, news: { lastSynced, unfinished }, disabled }) {
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const { refetch } = useServerTeam();
  const remove = useServerChange((api) => api.dismissMember(member.id), {
    onDone() {
      showToast(`${member.label} removed`);
      navigation.popTo(ROUTE.TEAM);
    },
  });

  function ask() {
    refetch();
    setAsking(true);
  }

  return (
    <>
      <Button
        variant="dangerQuiet"
        icon="account-remove-outline"
        label="Remove from team"
        disabled={disabled}
        onPress={ask}
      />
      <QuestionSheet
        danger
        visible={isAsking}
        title={`Remove ${member.label}?`}
        message="They are signed out at once. Their leads become unassigned, anyone who reports to them moves up a level, and the invite code is renewed."
        confirmLabel="Remove"
        busy={remove.busy}
        onConfirm={remove.run}
        onClose={() => setAsking(false)}
      >
        <Notice
          tone="warning"
          title={lastSynced}
          message={
            unfinished
              ? `Their phone then held ${unfinished}, which will not reach the team. Ask them to finish and sync first.`
              : 'Leads that their phone has not sent yet will not reach the team. Ask them to sync first.'
          }
        />
      </QuestionSheet>
    </>
  );
}

export function MemberActions(props) {
  const disabled = !useIsConnected();
  return (
    <Stack>
      <PasswordCode {...props} disabled={disabled} />
      <Removal {...props} disabled={disabled} />
    </Stack>
  );
}
