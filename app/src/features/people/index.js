import * as ROUTE from '../../navigation/routeNames';
import { EditFollowUpScreen } from './screens/EditFollowUpScreen';
import { LogFollowUpScreen } from './screens/LogFollowUpScreen';
import { PersonDetailScreen } from './screens/PersonDetailScreen';
import { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';

export { ContactsScreen, LeadsScreen } from './screens/PeopleListScreen';
export { useReopenFollowUp } from './unsavedFollowUp';

export const peopleScreens = {
  [ROUTE.PERSON_DETAIL]: PersonDetailScreen,
  [ROUTE.LOG_FOLLOW_UP]: LogFollowUpScreen,
  [ROUTE.EDIT_FOLLOW_UP]: EditFollowUpScreen,
  [ROUTE.RECENTLY_DELETED]: RecentlyDeletedScreen,
};
