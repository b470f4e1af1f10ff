import { isOrganiser, ROLES } from '@lead-capture/core';
import { Screen, Section } from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import * as ROUTE from '../../../navigation/routeNames';
import { formatCount } from '../../../utils/format';
import { ConnectionNotice } from '../../sync';
import { InviteCard } from '../components/InviteCard';
import { MemberCard } from '../components/MemberCard';
import { useSyncNews } from '../hooks';

const byRoleAndName = (a, b) =>
  ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || a.label.localeCompare(b.label);

export function TeamScreen({ navigation }) {
  const { me, members } = useTeam();
  const newsOf = useSyncNews();
  const current = members.filter(({ active }) => active).sort(byRoleAndName);
  const canChange = isOrganiser(me);

  return (
    <Screen
      title="Team"
      subtitle={formatCount(current.length, 'member')}
      banner={canChange && <ConnectionNotice />}
    >
      {canChange ? <InviteCard /> : null}
      <Section title="Members">
        {current.map((member) => (
          <MemberCard
            key={member.id}
            member={member}
            news={newsOf(member.id)}
            onPress={
              canChange ? () => navigation.navigate(ROUTE.MEMBER, { id: member.id }) : undefined
            }
          />
        ))}
      </Section>
    </Screen>
  );
}
