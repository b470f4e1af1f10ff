import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../design-system';
import * as ROUTE from '../../../navigation/routeNames';
import { formatCount } from '../../../utils/format';
import { useDrafts } from '../hooks';

export function DraftsNotice() {
  const navigation = useNavigation();
  const count = useDrafts().data?.length;
  if (!count) return null;
  return (
    <Notice
      tone="brand"
      icon="file-edit-outline"
      message={`${formatCount(count, 'draft')} to finish`}
      onPress={() => navigation.navigate(ROUTE.DRAFTS)}
    />
  );
}
