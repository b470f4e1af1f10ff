import { StyleSheet } from 'react-native';
import { Icon, MenuRow, Row, space, Stack, Text } from '../../../design-system';
import { useNames } from '../hooks';
import { contactTickOf, outcomeOf } from '../wording';

function Line({ icon, label, text }) {
  if (!text) return null;
  return (
    <Row style={styles.line}>
      <Icon name={icon} size={18} />
      <Text variant="label" numberOfLines={3} style={styles.text}>
        <Text variant="label" color="muted">
          {label}:{' '}
        </Text>
        {text}
      </Text>
    </Row>
  );
}

/** What the team knows of a customer who is back, and the tick that keeps their contact current. */
export function CustomerPast({ candidate, isTicked, onTick }) {
  const names = useNames();
  const { lastLead, lastNote } = candidate.past;
  const tick = contactTickOf(candidate);
  const box = isTicked ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <Stack gap="sm">
      <Line icon="calendar-star" label="Last time" text={lastLead && outcomeOf(lastLead, names)} />
      <Line icon="note-text-outline" label="Last note" text={lastNote} />
      {tick ? (
        <MenuRow
          {...tick}
          role="checkbox"
          aria-checked={isTicked}
          leading={<Icon name={box} size={24} color={isTicked ? 'brand' : 'outline'} />}
          trailing={false}
          onPress={() => onTick(!isTicked)}
        />
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', paddingRight: space.xs },
  text: { flex: 1 },
});
