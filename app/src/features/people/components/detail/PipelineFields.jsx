import { fullName, isOpen } from '@lead-capture/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card, DetailRow, Icon, Section } from '../../../../design-system';
import { useEventOf, usePerson, useTeam } from '../../../../hooks/device';
import { useToday } from '../../../../hooks/useToday';
import * as ROUTE from '../../../../navigation/routeNames';
import { formatMinorUnits } from '../../../../utils/format';
import { PERSON_LABELS } from '../../../../utils/labels';
import { nextStep } from '../../labels';
import { NextDateSheet } from './NextDateSheet';

/** What only a lead has. */
export function PipelineFields({ lead }) {
  const navigation = useNavigation();
  const { nameOf } = useTeam();
  const event = useEventOf()(lead.event_id);
  const contact = usePerson(lead.contact_id).data;
  const next = nextStep(lead, useToday());
  const [isPlanning, setPlanning] = useState(false);

  return (
    <Section title="Opportunity">
      <Card divided>
        {isOpen(lead) ? (
          <DetailRow
            icon="calendar-clock-outline"
            label={PERSON_LABELS.next_follow_up}
            value={next?.text ?? 'None planned'}
            color={next?.color}
            trailing={<Icon name="chevron-right" />}
            onPress={() => setPlanning(true)}
          />
        ) : null}
        {lead.deal_value_cents === null ? null : (
          <DetailRow
            icon="cash"
            label={PERSON_LABELS.deal_value_cents}
            value={formatMinorUnits(lead.deal_value_cents, lead.deal_currency)}
          />
        )}
        <DetailRow
          icon="account-outline"
          label={PERSON_LABELS.assignee_id}
          value={nameOf(lead.assignee_id) ?? 'Unassigned'}
        />
        {event ? (
          <DetailRow
            icon="calendar-star"
            label={PERSON_LABELS.event_id}
            value={event.label}
            onPress={() => navigation.navigate(ROUTE.EVENT_DETAIL, { id: event.id })}
          />
        ) : null}
        {contact?.kind === 'contact' ? (
          <DetailRow
            icon="card-account-details-outline"
            label="Linked contact"
            value={fullName(contact)}
            onPress={() => navigation.push(ROUTE.PERSON_DETAIL, { id: contact.id })}
          />
        ) : null}
      </Card>
      <NextDateSheet lead={lead} visible={isPlanning} onClose={() => setPlanning(false)} />
    </Section>
  );
}
