import { useNavigation } from '@react-navigation/native';
import * as ROUTE from '../../../../navigation/routeNames';
import { Hero } from './Hero';

export function ContactTop({ person, onReachOut }) {
  const navigation = useNavigation();
  const newLead = {
    icon: 'account-star-outline',
    label: 'New lead',
    onPress: () => navigation.navigate(ROUTE.RECORD_FORM, { kind: 'lead', contactId: person.id }),
  };
  return <Hero person={person} actions={[newLead]} onReachOut={onReachOut} />;
}
