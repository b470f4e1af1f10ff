import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../design-system';
import * as ROUTE from '../../../navigation/routeNames';
import { useSession } from '../../../stores/sessionStore';
import { formatCount } from '../../../utils/format';
import { useLeftBehind } from '../leftBehind';

export function LeftBehindNotice() {
  const navigation = useNavigation();
  const found = useLeftBehind().data ?? [];
  const { token, wasDeleted } = useSession();
  if (found.length === 0 || wasDeleted) return null;

  const count = found.reduce((sum, one) => sum + one.count, 0);
  const names = found.map(({ organisation }) => organisation.name).join(', ');
  return (
    <Notice
      tone="warning"
      title={`${formatCount(count, 'unsent change')} on this phone`}
      message={`You are no longer a member of ${names}. ${token ? 'You can still' : 'Sign in to'} read what you typed.`}
      onPress={token ? () => navigation.navigate(ROUTE.LEFT_BEHIND) : undefined}
    />
  );
}
