import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../design-system';
import { formatCount } from '../../../utils/format';
import { useLeftBehind } from '../hooks';

export function LeftBehindNotice() {
  const navigation = useNavigation();
  const found = useLeftBehind().data ?? [];
  if (found.length === 0) return null;

  const count = found.flatMap(({ items }) => items).length;
  const names = found.map(({ organisation }) => organisation.name).join(', ');
  return (
    <Notice
      tone="warning"
      title={`${formatCount(count, 'unsent change')} on this phone`}
      message={`You are no longer a member of ${names}. You can still read what you typed.`}
      onPress={() => navigation.navigate('LeftBehind')}
    />
  );
}
