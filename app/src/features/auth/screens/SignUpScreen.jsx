import { signUpSchema } from '@lead-capture/core';
import { Screen } from '../../../design-system';
import { EmailField, NameField, NewPasswordField } from '../components/fields';
import { FormCard } from '../components/FormCard';
import { ServerField } from '../components/ServerField';
import { useSessionForm } from '../hooks';

export function SignUpScreen() {
  const form = useSessionForm(signUpSchema, 'signUp');
  const { control, submit } = form;
  return (
    <Screen title="Create an account">
      <FormCard
        form={form}
        intro="Next, you create an organisation or join your team’s."
        submitLabel="Sign up"
      >
        <NameField control={control} {...form.thenFocus('email')} />
        <EmailField control={control} {...form.thenFocus('password')} />
        <NewPasswordField control={control} returnKeyType="go" onSubmitEditing={submit} />
        <ServerField control={control} onSubmitEditing={submit} />
      </FormCard>
    </Screen>
  );
}
