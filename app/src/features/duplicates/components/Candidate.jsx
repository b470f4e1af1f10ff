import { fullName } from '@lead-capture/core';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Pill, RadioMark, Row, space, Stack, Text } from '../../../design-system';
import { formatDay } from '../../../utils/format';
import { capitalised } from '../../../utils/labels';
import { useNames } from '../hooks';
import { REASONS } from '../wording';

/** A record that may be the same person. With `onChoose` it is one choice among several. */
export function Candidate({ candidate: { record, tier, reason }, isChosen, onChoose }) {
  const names = useNames();
  const details = [record.company, record.email, record.phone].filter(Boolean).join('\n');
  const choice = { role: 'radio', 'aria-checked': isChosen, selected: isChosen, onPress: onChoose };
  return (
    <Card style={styles.card} {...(onChoose && choice)}>
      <Row gap="md">
        <Avatar name={fullName(record)} />
        <Stack gap="xxs" style={styles.texts}>
          <Text variant="strong">{fullName(record)}</Text>
          <Text variant="caption" color="muted">
            {details}
          </Text>
          <Text variant="caption" color="muted">
            {`Captured by ${names.member(record.owner_id)}, ${formatDay(record.created_at)}`}
          </Text>
        </Stack>
        {onChoose ? <RadioMark checked={isChosen} /> : null}
      </Row>
      <Row wrap gap="xs">
        <Pill label={REASONS[reason]} tone={tier === 'match' ? 'warning' : 'info'} />
        <Pill label={capitalised(record.kind)} />
        {record.status ? <Pill label={capitalised(record.status)} tone={record.status} /> : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  texts: { flex: 1 },
});
