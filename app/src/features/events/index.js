import { isOrganiser } from '@lead-capture/core';
import { forRole } from '../../components/forRole';
import { EventDetailScreen } from './screens/EventDetailScreen';
import { EventFormScreen } from './screens/EventFormScreen';
import { EventsScreen } from './screens/EventsScreen';

export { EventView } from './components/EventView';
export { useEvent } from './hooks';

export const eventScreens = {
  Events: EventsScreen,
  EventDetail: EventDetailScreen,
  EventForm: forRole(isOrganiser, EventFormScreen),
};
