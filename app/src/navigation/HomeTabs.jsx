import { canManage } from '@lead-capture/core';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { MoreScreen } from '../features/more';
import { ContactsScreen, LeadsScreen, useReopenFollowUp } from '../features/people';
import { PipelineScreen } from '../features/reports';
import { useTeam } from '../hooks/device';
import * as ROUTE from './routeNames';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

// The centre button opens Capture over the tabs, so its own tab is never shown.
const NeverShown = () => null;
const opensCapture = ({ navigation }) => ({
  tabPress(event) {
    event.preventDefault();
    navigation.navigate(ROUTE.CAPTURE);
  },
});

export function HomeTabs() {
  const { me } = useTeam();
  useReopenFollowUp();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen
        name={ROUTE.LEADS}
        component={LeadsScreen}
        options={{ title: 'Leads', tabBarIcon: 'account-star-outline' }}
      />
      <Tabs.Screen
        name={ROUTE.CONTACTS}
        component={ContactsScreen}
        options={{ title: 'Contacts', tabBarIcon: 'card-account-details-outline' }}
      />
      <Tabs.Screen
        name={ROUTE.CAPTURE_TAB}
        component={NeverShown}
        listeners={opensCapture}
        options={{ title: 'Capture', tabBarIcon: 'camera-plus-outline' }}
      />
      {canManage(me) && (
        <Tabs.Screen
          name={ROUTE.REPORTS}
          component={PipelineScreen}
          options={{ title: 'Reports', tabBarIcon: 'chart-box-outline' }}
        />
      )}
      <Tabs.Screen
        name={ROUTE.MORE}
        component={MoreScreen}
        options={{ title: 'More', tabBarIcon: 'dots-horizontal-circle-outline' }}
      />
    </Tabs.Navigator>
  );
}
