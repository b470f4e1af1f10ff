import { isOrganiser } from '@lead-capture/core';
import { forRole } from '../../components/forRole';
import * as ROUTE from '../../navigation/routeNames';
import { EventDetailScreen } from './screens/EventDetailScreen';
import { EventFormScreen } from './screens/EventFormScreen';
import { EventsScreen } from './screens/EventsScreen';

export { EventView } from './components/EventView';
export { useEvent } from './hooks';

export const eventScreens = {
  [ROUTE.EVENTS]: EventsScreen,
  [ROUTE.EVENT_DETAIL]: EventDetailScreen,
  [ROUTE.EVENT_FORM]: forRole(isOrganiser, EventFormScreen),
};
