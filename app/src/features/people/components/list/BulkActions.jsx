import { uniqueIgnoringCase } from '@lead-capture/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TagInput } from '../../../../components/TagInput';
import { Button, OptionSheet, Row, Sheet, showToast, space } from '../../../../design-system';
import { useDevice, useTeam } from '../../../../hooks/device';
import { useAction } from '../../../../hooks/useAction';
import { successFeedback } from '../../../../native/haptics';
import { formatCount } from '../../../../utils/format';
import { eventLabel, eventOptions } from '../../../../utils/labels';
import { assigneeOptions } from '../../labels';
import { useAssignment } from '../../useAssignment';

const BUTTONS = { assign: 'Assign', tag: 'Tag', event: 'Set event' };

/** What a manager can do to the selected leads in one step. */
export function BulkActions({ ids, events, onDone, children }) {
  const device = useDevice();
  const team = useTeam();
  const [step, setStep] = useState(null);
  const [sheet, setSheet] = useState(null);
  const [tags, setTags] = useState([]);
  const nameFor = (count) => formatCount(count, 'lead');
  const leads = nameFor(ids.length);

  const assignment = useAssignment(ids, { nameFor, onDone });
  const change = useAction(async (valuesFor, news) => {
    const count = await device.people.updateMany(ids, valuesFor);
    successFeedback();
    showToast(`${nameFor(count)} ${news}`);
    onDone();
  });
  const busy = change.busy || assignment.busy;

  const addTags = () =>
    change.run((lead) => ({ tags: uniqueIgnoringCase([...lead.tags, ...tags]) }), 'tagged');

  function setEvent(event_id) {
    const event = events.find(({ id }) => id === event_id);
    const news = event ? `moved to ${eventLabel(event, events)}` : 'left without an event';
    change.run(() => ({ event_id }), news);
  }

  function open(name) {
    setStep(name);
    setSheet(name);
  }
  const sheetProps = (name) => ({ visible: sheet === name, onClose: () => setSheet(null) });

  return (
    <>
      {children}
      <Row wrap style={styles.buttons}>
        {Object.entries(BUTTONS).map(([name, label]) => (
          <Button
            key={name}
            compact
            label={label}
            variant={name === 'assign' ? 'primary' : 'secondary'}
            style={styles.button}
            disabled={ids.length === 0 || busy}
            busy={busy && step === name}
            onPress={() => open(name)}
          />
        ))}
      </Row>
      <OptionSheet
        {...sheetProps('assign')}
        title={`Assign ${leads}`}
        options={assigneeOptions(team)}
        onSelect={assignment.run}
      />
      {assignment.question}
      <OptionSheet
        {...sheetProps('event')}
        title={`Set the event of ${leads}`}
        options={[...eventOptions(events), { value: null, label: 'No event' }]}
        onSelect={setEvent}
      />
      <Sheet
        {...sheetProps('tag')}
        title={`Tag ${leads}`}
        subtitle="They keep the tags that they have."
        footer={
          <Button
            label="Add tags"
            disabled={tags.length === 0}
            busy={change.busy}
            onPress={addTags}
          />
        }
      >
        <TagInput label="Tags" value={tags} onChange={setTags} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Clear of the raised Capture button.
  buttons: { marginBottom: space.md },
  button: { flexGrow: 1 },
});
