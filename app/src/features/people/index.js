import { LogFollowUpScreen } from './screens/LogFollowUpScreen';
import { PersonDetailScreen } from './screens/PersonDetailScreen';

export { ContactsScreen, LeadsScreen } from './screens/PeopleListScreen';

export const peopleScreens = { PersonDetail: PersonDetailScreen, LogFollowUp: LogFollowUpScreen };
