import { useEffect, useState } from 'react';
import { NextDateField } from '../../../../components/NextDateField';
import { Button, Sheet, showToast } from '../../../../design-system';
import { useDevice } from '../../../../hooks/device';
import { useAction } from '../../../../hooks/useAction';
import { successFeedback } from '../../../../native/haptics';
import { formatDay } from '../../../../utils/format';

/** Sets, moves or clears the lead's next date, with no follow-up. */
export function NextDateSheet({ lead, ...sheet }) {
  const device = useDevice();
  const [day, setDay] = useState(lead.next_follow_up);
  useEffect(() => {
    if (!sheet.visible) setDay(lead.next_follow_up);
  }, [sheet.visible, lead.next_follow_up]);

  const save = useAction(async (next_follow_up) => {
    const { next_follow_up: saved } = await device.people.update(lead, { next_follow_up });
    sheet.onClose();
    successFeedback();
    showToast(saved ? `Next follow-up on ${formatDay(saved)}` : 'No follow-up planned');
  });

  const footer = (
    <>
      <Button label="Save" busy={save.busy} onPress={() => save.run(day)} />
      {lead.next_follow_up ? (
        <Button variant="quiet" label="Clear the date" onPress={() => save.run(null)} />
      ) : null}
    </>
  );
  return (
    <Sheet {...sheet} title="Plan the next step" footer={footer}>
      <NextDateField value={day} onChange={setDay} />
    </Sheet>
  );
}
