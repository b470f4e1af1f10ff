import { captorOf, fullName } from '@lead-capture/core';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Pill, RadioMark, Row, space, Stack, Text } from '../../../design-system';
import { formatDay, joined } from '../../../utils/format';
import { capitalised } from '../../../utils/labels';
import { useNames } from '../hooks';
import { REASONS, statusAndKind } from '../wording';

function useCaptured(record) {
  const names = useNames();
  return `Captured by ${names.member(captorOf(record))}, ${formatDay(record.created_at)}`;
}

/** A record that may be the same person. */
export function Candidate({ candidate: { record, tier, reason } }) {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Avatar name={fullName(record)} />
        <Stack gap="xxs" style={styles.texts}>
          <Text variant="strong">{fullName(record)}</Text>
          <Text variant="caption" color="muted">
            {joined([
              record.company,
              reason?.endsWith('phone') ? record.phone : (record.email ?? record.phone),
            ])}
          </Text>
          <Text variant="caption" color="muted">
            {useCaptured(record)}
          </Text>
        </Stack>
      </Row>
      <Row wrap gap="xs">
        {reason ? (
          <Pill label={REASONS[reason]} tone={tier === 'match' ? 'warning' : 'info'} />
        ) : null}
        <Pill label={capitalised(record.kind)} />
        {record.status ? <Pill label={capitalised(record.status)} tone={record.status} /> : null}
      </Row>
    </Card>
  );
}

/** One of several, kept low so that the differences stay in view. */
export function CandidateChoice({ candidate: { record, reason }, isChosen, onChoose }) {
  return (
    <Card
      role="radio"
      aria-checked={isChosen}
      selected={isChosen}
      onPress={onChoose}
      style={styles.choice}
    >
      <Row gap="md">
        <Stack gap="xxs" style={styles.texts}>
          <Text variant="strong">
            {fullName(record)}
            <Text color="muted">{record.company ? ` · ${record.company}` : ''}</Text>
          </Text>
          <Text variant="caption" color="muted">
            {joined([REASONS[reason], statusAndKind(record), useCaptured(record)])}
          </Text>
        </Stack>
        <RadioMark checked={isChosen} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  choice: { paddingHorizontal: space.md, paddingVertical: space.sm },
  texts: { flex: 1 },
});
