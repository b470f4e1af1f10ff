import { useState } from 'react';
import {
  Button,
  Card,
  QuestionSheet,
  Section,
  showToast,
  Stack,
  Text,
} from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';
import { shareText } from '../../../native/share';
import { useSession } from '../../../stores/sessionStore';
import { invitationLink } from '../../auth';
import { useIsConnected, useServerChange } from '../../sync';
import { useServerTeam } from '../hooks';
import { Code } from './Code';
import { QrCode } from './QrCode';

const invitation = (organisation, serverUrl, code) =>
  `Join ${organisation.name} on Lead Capture: ${invitationLink(serverUrl, code)}\nServer address: ${serverUrl}\nInvite code: ${code}`;

export function InviteCard() {
  const { organisation } = useTeam();
  const serverUrl = useSession((session) => session.serverUrl);
  const isConnected = useIsConnected();
  const { data, isError, refetch } = useServerTeam();
  const code = data?.invite_code;
  const [isAsking, setAsking] = useState(false);

  const share = useAction(async () => {
    // Another organiser may have renewed the code while this phone was not listening.
    const latest = isConnected ? (await refetch()).data.invite_code : code;
    const { isCopied } = await shareText(invitation(organisation, serverUrl, latest));
    if (isCopied) showToast('Invitation copied');
  });
  const renew = useServerChange((api) => api.renewInviteCode().then(() => refetch()), {
    onDone() {
      setAsking(false);
      showToast('Invite code renewed');
    },
  });

  return (
    <Section title="Invite code">
      <Card role="group" aria-label="Invite code">
        {code ? <QrCode label="Invitation QR code" text={invitationLink(serverUrl, code)} /> : null}
        {code ? <Code>{code}</Code> : null}
        <Text center variant="caption" color="muted">
          {isError && !code
            ? 'The code shows when the server can be reached.'
            : 'Colleagues scan this on the app’s first screen, or type the code. They join as staff.'}
        </Text>
        <Stack gap="xs">
          <Button
            icon="share-variant-outline"
            label="Share invitation"
            disabled={!code}
            onPress={share.run}
          />
          <Button
            variant="quiet"
            label="Renew code"
            disabled={!isConnected}
            onPress={() => setAsking(true)}
          />
        </Stack>
      </Card>
      <QuestionSheet
        visible={isAsking}
        title="Renew the invite code?"
        message="The old code stops working. Everyone who has joined stays."
        confirmLabel="Renew code"
        busy={renew.busy}
        onConfirm={renew.run}
        onClose={() => setAsking(false)}
      />
    </Section>
  );
}
