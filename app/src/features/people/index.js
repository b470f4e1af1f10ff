import { EditFollowUpScreen } from './screens/EditFollowUpScreen';
import { LogFollowUpScreen } from './screens/LogFollowUpScreen';
import { PersonDetailScreen } from './screens/PersonDetailScreen';
import { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';

export { ContactsScreen, LeadsScreen } from './screens/PeopleListScreen';
export { useReopenFollowUp } from './unsavedFollowUp';

export const peopleScreens = {
  PersonDetail: PersonDetailScreen,
  LogFollowUp: LogFollowUpScreen,
  EditFollowUp: EditFollowUpScreen,
  RecentlyDeleted: RecentlyDeletedScreen,
};
