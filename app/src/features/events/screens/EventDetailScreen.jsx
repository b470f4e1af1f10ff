import { isOrganiser } from '@lead-capture/core';
import { StyleSheet } from 'react-native';
import {
  Card,
  DetailRow,
  GlyphButton,
  IconTile,
  Pill,
  Screen,
  Stack,
  Text,
} from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import { useToday } from '../../../hooks/useToday';
import * as ROUTE from '../../../navigation/routeNames';
import { formatMinorUnits } from '../../../utils/format';
import { DeleteEvent } from '../components/DeleteEvent';
import { EventLeads } from '../components/EventLeads';
import { EventView } from '../components/EventView';
import { eventDates, eventPhase } from '../dates';
import { useEvent } from '../hooks';

function EventFacts({ event }) {
  const today = useToday();
  const names = useTeam()
    .members.filter(({ id, active }) => active && event.member_ids.includes(id))
    .map(({ label }) => label);
  return (
    <>
      <Stack gap="sm" style={styles.hero}>
        <IconTile round icon="calendar-star" size={64} />
        <Text center role="heading" aria-level={2} variant="title">
          {event.name}
        </Text>
        <Pill {...eventPhase(event, today)} />
      </Stack>
      <Card divided>
        <DetailRow icon="calendar-blank-outline" label="Dates" value={eventDates(event)} />
        <DetailRow icon="map-marker-outline" label="Venue" value={event.venue} />
        <DetailRow
          icon="cash"
          label="Cost"
          value={formatMinorUnits(event.cost_cents, event.currency)}
        />
        <DetailRow icon="tag-outline" label="Tags" value={event.tags.join(', ') || null} />
        <DetailRow icon="account-group-outline" label="Members" value={names.join(', ') || null} />
      </Card>
    </>
  );
}

export function EventDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const query = useEvent(id);
  const canChange = isOrganiser(useTeam().me) && Boolean(query.data);
  const edit = () => navigation.navigate(ROUTE.EVENT_FORM, { id });

  return (
    <Screen
      title="Event"
      actions={canChange && <GlyphButton icon="pencil-outline" label="Edit" onPress={edit} />}
    >
      <EventView query={query}>
        {(event) => (
          <>
            <EventFacts event={event} />
            <EventLeads event={event} />
            {canChange ? <DeleteEvent event={event} /> : null}
          </>
        )}
      </EventView>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center' } });
