import { StyleSheet } from 'react-native';
import { Card, Icon, IconTile, Pill, Row, Stack, Text } from '../../../design-system';
import { formatCount } from '../../../utils/format';
import { eventDates, eventPhase } from '../dates';
import { useLeadCount } from '../hooks';

export function EventCard({ event, today, onPress }) {
  const leads = useLeadCount(event.id);
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon="calendar-star" size={44} />
        <Stack gap="xs" style={styles.texts}>
          <Text variant="strong">{event.name}</Text>
          <Text variant="caption" color="muted">
            {[eventDates(event), event.venue].filter(Boolean).join(' · ')}
          </Text>
          <Row wrap gap="xs">
            <Pill {...eventPhase(event, today)} />
            {leads === undefined ? null : <Pill label={formatCount(leads, 'lead')} />}
          </Row>
        </Stack>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
