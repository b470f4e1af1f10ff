import { captureScreens } from '../features/capture';
import { eventScreens } from '../features/events';
import { moreScreens } from '../features/more';
import { peopleScreens } from '../features/people';
import { reportScreens } from '../features/reports';
import { syncScreens } from '../features/sync';
import { teamScreens } from '../features/team';
import { HomeTabs } from './HomeTabs';
import { StackOf } from './StackOf';

const SCREENS = {
  Home: HomeTabs,
  ...captureScreens,
  ...peopleScreens,
  ...eventScreens,
  ...reportScreens,
  ...teamScreens,
  ...syncScreens,
  ...moreScreens,
};

export const AppNavigator = () => <StackOf screens={SCREENS} />;
