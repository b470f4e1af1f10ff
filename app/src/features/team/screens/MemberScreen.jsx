import { EmptyView, Screen } from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import { ConnectionNotice } from '../../sync';
import { MemberActions } from '../components/MemberActions';
import { MemberCard } from '../components/MemberCard';
import { MemberPlace } from '../components/MemberPlace';
import { useSyncNews } from '../hooks';

export function MemberScreen({ route }) {
  const { me, members } = useTeam();
  const member = members.find(({ id }) => id === route.params.id);
  const news = useSyncNews()(member.id);

  if (!member.active) {
    return (
      <Screen title="Member">
        <EmptyView icon="account-off-outline" title="No longer in the team" />
      </Screen>
    );
  }
  return (
    <Screen title="Member" subtitle={member.email} banner={<ConnectionNotice />}>
      <MemberCard member={member} news={news} />
      <MemberPlace member={member} />
      {member.id === me.id ? null : <MemberActions member={member} news={news} />}
    </Screen>
  );
}
