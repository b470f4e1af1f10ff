import { useRef } from 'react';
import { Screen } from '../../../design-system';
import { useDevice, useTeam } from '../../../hooks/device';
import { useToday } from '../../../hooks/useToday';
import { EventForm } from '../components/EventForm';
import { EventView } from '../components/EventView';
import { useEvent } from '../hooks';

function NewEvent() {
  const device = useDevice();
  const { me, organisation } = useTeam();
  const today = useToday();
  const { currency } = organisation;

  // An event starts with its creator among its members, so one who stays at home then leaves it.
  async function create(values) {
    const event = await device.events.create(values);
    if (!values.member_ids.includes(me.id)) await device.events.update(event, values);
  }

  return (
    <EventForm
      title="New event"
      initial={{ start_date: today, end_date: today, currency, member_ids: [me.id] }}
      onSave={create}
    />
  );
}

function EditEvent({ id }) {
  const device = useDevice();
  const query = useEvent(id);
  // The event as the form first showed it, so that only the user's own changes are sent.
  const before = useRef(null);
  before.current ??= query.data;
  if (!before.current) {
    return (
      <Screen title="Edit event">
        <EventView query={query} />
      </Screen>
    );
  }
  return (
    <EventForm
      title="Edit event"
      initial={before.current}
      saved={before.current}
      onSave={(values) => device.events.update(before.current, values)}
    />
  );
}

function CorrectEvent({ item }) {
  const device = useDevice();
  return (
    <EventForm
      title="Correct event"
      initial={item.form.values}
      onSave={(values) => device.outbox.revise(item.id, values, item.form)}
    />
  );
}

export function EventFormScreen({ route }) {
  const { id, outboxItem } = route.params ?? {};
  if (outboxItem) return <CorrectEvent item={outboxItem} />;
  return id ? <EditEvent id={id} /> : <NewEvent />;
}
