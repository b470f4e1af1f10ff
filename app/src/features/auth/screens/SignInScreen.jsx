import { signInSchema } from '@lead-capture/core';
import { Button, GradientHero, Notice, Screen, Stack } from '../../../design-system';
import { setCapturingOffline, useSession } from '../../../stores/sessionStore';
import { EmailField, PasswordField, ServerField } from '../components/fields';
import { FormCard } from '../components/FormCard';
import { useSessionForm } from '../hooks';

function ExpiryNotice() {
  const { member, organisation } = useSession();
  if (!member) return null;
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

export function SignInScreen() {
  const form = useSessionForm(signInSchema, 'signIn');
  const { control, submit } = form;
  const hero = <GradientHero title="Lead Capture" subtitle="Scan a card. Never lose the lead." />;
  return (
    <Screen hero={hero}>
      <ExpiryNotice />
      <FormCard form={form} submitLabel="Sign in">
        <EmailField control={control} {...form.thenFocus('password')} />
        <PasswordField control={control} returnKeyType="go" onSubmitEditing={submit} />
        <ServerField control={control} onSubmitEditing={submit} />
      </FormCard>
      <Stack gap="sm">
        <Button variant="secondary" label="Create an account" onPress={() => form.open('SignUp')} />
        <Button
          variant="quiet"
          label="Forgotten your password?"
          onPress={() => form.open('ResetPassword')}
        />
      </Stack>
    </Screen>
  );
}
