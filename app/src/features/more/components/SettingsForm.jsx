import { readForm } from '@lead-capture/core';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { Button, Card, Screen, showToast } from '../../../design-system';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { resolverFor } from '../../../utils/resolver';
import { ConnectionNotice, useServerChange } from '../../sync';

/** A screen that sends one form with `send(api, values)`. `children` gets `control`. */
export function SettingsForm({ title, schema, defaultValues, send, doneMessage, children }) {
  const navigation = useNavigation();
  const form = useForm({
    resolver: resolverFor((typed) => readForm(schema, typed)),
    defaultValues,
  });
  const guard = useLeaveGuard(form.formState.isDirty, { title: 'Discard your changes?' });
  const save = useServerChange(send, {
    form,
    onDone() {
      showToast(doneMessage);
      if (navigation.isFocused()) guard.leave();
    },
  });

  return (
    <Screen
      title={title}
      banner={<ConnectionNotice />}
      footer={<Button label="Save" busy={save.busy} onPress={form.handleSubmit(save.run)} />}
    >
      <Card>{children(form.control)}</Card>
      {guard.question}
    </Screen>
  );
}
