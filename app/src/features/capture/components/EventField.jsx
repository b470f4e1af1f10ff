import { FormOptionField, OptionField } from '../../../design-system';
import { useEvents } from '../../../hooks/device';
import { eventOptions, PERSON_LABELS } from '../../../utils/labels';

/** Takes `value` and `onChange`, or a form's `control` and `name`. */
export function EventField(props) {
  const events = useEvents().data ?? [];
  const Select = props.control ? FormOptionField : OptionField;
  return (
    <Select
      clearable
      label={PERSON_LABELS.event_id}
      icon="calendar-star"
      placeholder="No event"
      options={eventOptions(events)}
      {...props}
    />
  );
}
