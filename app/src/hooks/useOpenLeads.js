import { useNavigation } from '@react-navigation/native';

/** Gives the function that shows the Leads list with just these filters. */
export function useOpenLeads(within) {
  const navigation = useNavigation();
  return (filters) =>
    navigation.popTo('Home', { screen: 'Leads', params: { filters: { ...within, ...filters } } });
}
