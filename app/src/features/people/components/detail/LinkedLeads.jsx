import { useNavigation } from '@react-navigation/native';
import { Card, MenuRow, Pill, QueryView, Section, Text } from '../../../../design-system';
import { useEventOf } from '../../../../hooks/device';
import { formatDay, formatMoney } from '../../../../utils/format';
import { capitalised } from '../../../../utils/labels';
import { useLinkedLeads } from '../../hooks';
import { joined } from '../../labels';

export function LinkedLeads({ contact }) {
  const navigation = useNavigation();
  const eventOf = useEventOf();

  const rowOf = (lead) => (
    <MenuRow
      key={lead.id}
      title={`Lead of ${formatDay(lead.created_at)}`}
      subtitle={joined([
        eventOf(lead.event_id)?.name,
        lead.deal_value_cents !== null && formatMoney(lead.deal_value_cents, lead.deal_currency),
        lead.id === contact.converted_from && 'Converted to this contact',
      ])}
      trailing={<Pill label={capitalised(lead.status)} tone={lead.status} />}
      onPress={() => navigation.push('PersonDetail', { id: lead.id })}
    />
  );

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
