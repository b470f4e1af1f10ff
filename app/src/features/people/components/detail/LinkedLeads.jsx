import { isClosed } from '@lead-capture/core';
import { useNavigation } from '@react-navigation/native';
import { Card, MenuRow, QueryView, Section, Text } from '../../../../design-system';
import { useEventOf } from '../../../../hooks/device';
import * as ROUTE from '../../../../navigation/routeNames';
import { formatDay, formatMinorUnits } from '../../../../utils/format';
import { capitalised } from '../../../../utils/labels';
import { useLinkedLeads } from '../../hooks';
import { joined } from '../../labels';
import { STATUS_ICONS } from '../../timelineWords';

export function LinkedLeads({ contact }) {
  const navigation = useNavigation();
  const eventOf = useEventOf();

  function rowOf(lead) {
    const outcome = capitalised(lead.status);
    return (
      <MenuRow
        key={lead.id}
        icon={isClosed(lead) ? STATUS_ICONS[lead.status] : 'account-star-outline'}
        tone={lead.status}
        title={joined([eventOf(lead.event_id)?.label ?? 'No event', outcome])}
        subtitle={joined([
          lead.deal_value_cents !== null &&
            formatMinorUnits(lead.deal_value_cents, lead.deal_currency),
          `Captured ${formatDay(lead.created_at)}`,
          lead.id === contact.converted_from && 'Converted to this contact',
        ])}
        onPress={() => navigation.push(ROUTE.PERSON_DETAIL, { id: lead.id })}
      />
    );
  }

  return (
    <Section title="Linked leads">
      <QueryView query={useLinkedLeads(contact)} skeletons={1}>
        {(leads) =>
          leads.length > 0 ? (
            <Card divided>{leads.map(rowOf)}</Card>
          ) : (
            <Card>
              <Text color="muted">None yet. Use New lead when an opportunity comes up.</Text>
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}
