import { acceptOffer, declineOffer } from '@lead-capture/device';
import { StyleSheet } from 'react-native';
import { Button, GlyphButton, Row, space, Stack, Text } from '../../../design-system';
import { changeForm } from '../useScan';

/** Under the value of the field `name`: the other `value` that a photo has for it. */
export function PhotoOffer({ form, name, value }) {
  const apply = (change) => () => changeForm(form, (held) => change(held, name));
  return (
    <Row gap="xxs" style={styles.offer}>
      <Stack gap="xxs" style={styles.words}>
        <Text variant="caption" color="muted">
          The photo says
        </Text>
        <Text variant="strong">{value}</Text>
      </Stack>
      <Button compact label="Use" aria-label={`Use ${value}`} onPress={apply(acceptOffer)} />
      <GlyphButton
        variant="plain"
        icon="close"
        label={`Leave out ${value}`}
        onPress={apply(declineOffer)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  offer: { paddingLeft: space.md, paddingRight: space.xs, paddingBottom: space.xs },
  words: { flex: 1 },
});
