import { isOrganiser } from '@lead-capture/core';
import { GlyphButton, QueryView, Screen, Stack } from '../../../design-system';
import { useEvents, useTeam } from '../../../hooks/device';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { useToday } from '../../../hooks/useToday';
import * as ROUTE from '../../../navigation/routeNames';
import { formatCount } from '../../../utils/format';
import { SyncBanner } from '../../sync';
import { EventCard } from '../components/EventCard';

export function EventsScreen({ navigation }) {
  const query = useEvents();
  const today = useToday();
  const canCreate = isOrganiser(useTeam().me);
  const create = () => navigation.navigate(ROUTE.EVENT_FORM);

  const empty = {
    icon: 'calendar-star',
    title: 'No events yet',
    message: canCreate
      ? 'Add a fair to tag its leads and see its return.'
      : 'Fairs show here once an organiser adds them.',
    action: canCreate ? { label: 'Add an event', icon: 'plus', onPress: create } : undefined,
  };

  return (
    <Screen
      title="Events"
      subtitle={query.data?.length ? formatCount(query.data.length, 'event') : undefined}
      actions={canCreate && <GlyphButton icon="plus" label="New event" onPress={create} />}
      banner={<SyncBanner />}
      refreshControl={useSyncRefresh()}
    >
      <QueryView query={query} empty={empty}>
        {(events) => (
          <Stack gap="sm">
            {events.map((event) => (
              <EventCard
                key={event.id}
                event={event}
                today={today}
                onPress={() => navigation.navigate(ROUTE.EVENT_DETAIL, { id: event.id })}
              />
            ))}
          </Stack>
        )}
      </QueryView>
    </Screen>
  );
}
