import { assignableMembers, canManage } from '@lead-capture/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormAmountField } from '../../../components/FormAmountField';
import { Card, FormOptionField, Section } from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import { memberOptions, PERSON_LABELS, tonedOptions } from '../../../utils/labels';
import { currencyFor, statusChoices } from '../formValues';
import { EventField } from './EventField';

export function LeadFields({ control, context }) {
  const { me, members } = useTeam();
  const [status, eventId, assigneeId] = useWatch({
    control,
    name: ['status', 'event_id', 'assignee_id'],
  });
  const [wasWon] = useState(status === 'won');
  const statuses = [...new Set([...statusChoices(context.before, me), ...(wasWon ? ['won'] : [])])];
  // The present assignee is shown even when they are outside this manager's team.
  const assignable = assignableMembers(me, members);
  const assignees = members.filter((one) => one.id === assigneeId || assignable.includes(one));

  return (
    <Section title="Pipeline">
      <Card>
        <EventField control={control} name="event_id" />
        {canManage(me) ? (
          <FormOptionField
            clearable
            control={control}
            name="assignee_id"
            label={PERSON_LABELS.assignee_id}
            icon="account-arrow-right-outline"
            placeholder="Unassigned"
            options={memberOptions(assignees)}
          />
        ) : null}
        <FormOptionField
          control={control}
          name="status"
          label={PERSON_LABELS.status}
          icon="flag-outline"
          options={tonedOptions(statuses)}
          disabled={statuses.length === 1}
          hint={statuses.length === 1 ? 'Only a manager can reopen a closed lead.' : undefined}
        />
        {status === 'won' ? (
          <FormAmountField
            control={control}
            name="deal_value_cents"
            label={PERSON_LABELS.deal_value_cents}
            autoFocus={!wasWon}
            currency={currencyFor(eventId, context)}
          />
        ) : null}
      </Card>
    </Section>
  );
}
