import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, FormInputField, Icon, Row, Text } from '../../../design-system';
import { serverName } from '../serverAddress';

/** An address that is already known is only named, until the user asks to change it. */
export function ServerField({ control, ...props }) {
  const { field, fieldState } = useController({ control, name: 'serverUrl' });
  const [isOpen, setOpen] = useState(false);

  if (isOpen || !field.value || fieldState.isDirty || fieldState.error) {
    return (
      <FormInputField
        control={control}
        name="serverUrl"
        label="Server address"
        icon="server-outline"
        inputMode="url"
        placeholder="crm.example.com"
        returnKeyType="go"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
      />
    );
  }
  return (
    <Row wrap gap="xxs" style={styles.known}>
      <Row style={styles.name}>
        <Icon name="server-outline" />
        <Text variant="label" color="muted" style={styles.name}>
          {serverName(field.value)}
        </Text>
      </Row>
      <Button compact variant="quiet" label="Change server" onPress={() => setOpen(true)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  known: { justifyContent: 'space-between' },
  name: { flexShrink: 1, minWidth: 0 },
});
