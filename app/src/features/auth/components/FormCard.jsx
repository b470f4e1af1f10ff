import { Button, Card, Notice, Text } from '../../../design-system';

/** The fields of a `useAuthForm` form, with its problem beside the button that caused it. */
export function FormCard({ form, intro, submitLabel, children }) {
  return (
    <Card>
      {intro ? <Text color="muted">{intro}</Text> : null}
      {children}
      {form.problem ? <Notice tone="danger" message={form.problem} /> : null}
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
    </Card>
  );
}
