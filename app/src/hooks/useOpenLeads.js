import { useNavigation } from '@react-navigation/native';
import * as ROUTE from '../navigation/routeNames';

/** Gives the function that shows the Leads list with just these filters. */
export function useOpenLeads(within) {
  const navigation = useNavigation();
  return (filters) =>
    navigation.popTo(ROUTE.HOME, {
      screen: ROUTE.LEADS,
      params: { filters: { ...within, ...filters } },
    });
}
