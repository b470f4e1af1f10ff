import { canManage, isOrganiser } from '@lead-capture/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, MenuRow, Pill, Row, Section, space } from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import { useOpenLeads } from '../../../hooks/useOpenLeads';
import * as ROUTE from '../../../navigation/routeNames';
import { formatCount } from '../../../utils/format';
import { capitalised } from '../../../utils/labels';
import { useLeadCount, useLeadCountsByStatus } from '../hooks';

function titleFor(me) {
  if (isOrganiser(me)) return 'Leads';
  return canManage(me) ? 'Your team’s leads' : 'Your leads';
}

export function EventLeads({ event: { id } }) {
  const navigation = useNavigation();
  const { me } = useTeam();
  const openLeads = useOpenLeads({ eventId: id });
  const total = useLeadCount(id);
  const byStatus = useLeadCountsByStatus(id).filter(({ count }) => count > 0);
  if (total === undefined) return null;

  return (
    <Section title={titleFor(me)}>
      <Card divided>
        <MenuRow
          icon="account-star-outline"
          title={formatCount(total, 'lead')}
          onPress={() => openLeads({})}
        />
        {byStatus.length > 0 && (
          <Row wrap gap="xs" style={styles.statuses}>
            {byStatus.map(({ status, count }) => (
              <Pill key={status} tone={status} label={`${capitalised(status)} ${count}`} />
            ))}
          </Row>
        )}
        {canManage(me) && (
          <MenuRow
            icon="chart-box-outline"
            title="Event report"
            subtitle="Interest, wins and return"
            onPress={() => navigation.navigate(ROUTE.EVENT_REPORT, { id })}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ statuses: { paddingVertical: space.md } });
