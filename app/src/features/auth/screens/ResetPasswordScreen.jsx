import { resetCodeSchema } from '@lead-capture/core';
import { Screen } from '../../../design-system';
import { CodeField, EmailField, NewPasswordField } from '../components/fields';
import { FormCard } from '../components/FormCard';
import { ServerField } from '../components/ServerField';
import { useSessionForm } from '../hooks';

export function ResetPasswordScreen() {
  const form = useSessionForm(resetCodeSchema, 'resetWithCode');
  const { control, submit } = form;
  return (
    <Screen title="Set a new password">
      <FormCard
        form={form}
        intro="Ask an organiser for a password code. If you are the only organiser, ask whoever runs your server."
        submitLabel="Set password"
      >
        <EmailField control={control} {...form.thenFocus('code')} />
        <CodeField
          control={control}
          name="code"
          label="Password code"
          {...form.thenFocus('password')}
        />
        <NewPasswordField
          control={control}
          label="New password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <ServerField control={control} onSubmitEditing={submit} />
      </FormCard>
    </Screen>
  );
}
