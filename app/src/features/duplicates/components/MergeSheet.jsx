import { useState } from 'react';
import { Button, Sheet } from '../../../design-system';
import { useDevice } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';
import { successFeedback } from '../../../native/haptics';
import { announceMerge } from '../announce';
import { useMerge } from '../hooks';
import { mergeLabel } from '../wording';
import { Candidate } from './Candidate';
import { MergePreview } from './MergePreview';

/** Previews and makes the merge of two saved records. Open while there is a `candidate`. */
export function MergeSheet({ candidate, onClose }) {
  const device = useDevice();
  const [take, setTake] = useState([]);
  const merge = useMerge(candidate, take, setTake);

  function close() {
    setTake([]);
    onClose();
  }

  const confirm = useAction(async () => {
    const ids = [merge.kept.id, merge.other.id];
    const record = await device.people.merge(...ids, take);
    close();
    successFeedback();
    await announceMerge(device, record, ids);
  });
  if (!merge) return <Sheet visible={false} onClose={close} />;

  const footer = (
    <>
      <Button
        label={mergeLabel(merge, 'Merge records')}
        variant={merge.recommended ? 'primary' : 'secondary'}
        busy={confirm.busy}
        disabled={Boolean(merge.refusal)}
        onPress={confirm.run}
      />
      <Button compact variant="quiet" label="Cancel" onPress={close} />
    </>
  );
  return (
    <Sheet visible title="Merge these records?" footer={footer} onClose={close}>
      <Candidate candidate={merge} />
      <MergePreview merge={merge} />
    </Sheet>
  );
}
