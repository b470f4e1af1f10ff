import { signInSchema } from '@lead-capture/core';
import { Button, GradientHero, Notice, Screen, Stack } from '../../../design-system';
import * as ROUTE from '../../../navigation/routeNames';
import { setCapturingOffline, useSession } from '../../../stores/sessionStore';
import { LeftBehindNotice } from '../../sync';
import { EmailField, PasswordField } from '../components/fields';
import { FormCard } from '../components/FormCard';
import { ServerField } from '../components/ServerField';
import { useSessionForm } from '../hooks';
import { useInvitation } from '../invitation';
import { serverName } from '../serverAddress';

function ExpiryNotice() {
  const { member, organisation, removedFrom, wasDeleted } = useSession();
  if (!member) return null;
  if (wasDeleted) {
    return (
      <Notice
        tone="warning"
        title="Your account was deleted"
        message={`The records of ${removedFrom} have left this phone.`}
      />
    );
  }
  if (removedFrom) {
    return (
      <Notice
        tone="warning"
        title={`You were removed from ${removedFrom}`}
        message="Its records have left this phone. Sign in to join a team or create your own."
      />
    );
  }
  const captureOffline = {
    label: 'Keep capturing offline',
    variant: 'secondary',
    onPress: () => setCapturingOffline(true),
  };
  return (
    <Notice
      tone="warning"
      title="Your session has ended"
      message="Sign in again to sync. Anything unsent is safe on this phone."
      actions={organisation ? [captureOffline] : []}
    />
  );
}

export function SignInScreen({ navigation }) {
  const invitation = useInvitation();
  const form = useSessionForm(signInSchema, 'signIn');
  const { control, submit } = form;
  const hero = <GradientHero title="Lead Capture" subtitle="Scan a card. Never lose the lead." />;
  return (
    <Screen hero={hero}>
      <ExpiryNotice />
      <LeftBehindNotice />
      {invitation ? (
        <Notice
          icon="email-open-outline"
          title={`You are invited to ${serverName(invitation.serverUrl)}`}
          message="Go on only if this is your team’s server, since it will get your password."
          actions={[{ label: 'Join with a new account', onPress: () => form.open(ROUTE.SIGN_UP) }]}
        />
      ) : null}
      <FormCard form={form} submitLabel="Sign in">
        <EmailField control={control} {...form.thenFocus('password')} />
        <PasswordField control={control} returnKeyType="go" onSubmitEditing={submit} />
        <ServerField control={control} onSubmitEditing={submit} />
      </FormCard>
      <Stack gap="sm">
        <Button
          variant="secondary"
          icon="qrcode-scan"
          label="Scan an invitation"
          onPress={() => navigation.navigate(ROUTE.SCAN_INVITATION)}
        />
        <Button
          variant="secondary"
          label="Create an account"
          onPress={() => form.open(ROUTE.SIGN_UP)}
        />
        <Button
          variant="quiet"
          label="Forgotten your password?"
          onPress={() => form.open(ROUTE.RESET_PASSWORD)}
        />
      </Stack>
    </Screen>
  );
}
