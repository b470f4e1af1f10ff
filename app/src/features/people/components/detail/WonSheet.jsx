import { Button, Sheet, showToast } from '../../../../design-system';
import { useDevice } from '../../../../hooks/device';
import { useAction } from '../../../../hooks/useAction';
import { successFeedback } from '../../../../native/haptics';
import { useDealValue } from '../../useDealValue';

export function WonSheet({ lead, ...sheet }) {
  const device = useDevice();
  const deal = useDealValue(lead, sheet);
  const win = useAction(async () => {
    await device.people.update(lead, { status: 'won', ...deal.read() });
    sheet.onClose();
    successFeedback();
    showToast('Lead marked won');
  }, deal);

  return (
    <Sheet
      {...sheet}
      title="Mark as won"
      subtitle="What is the deal worth? It can be 0."
      footer={<Button label="Mark as won" busy={win.busy} onPress={win.run} />}
    >
      {deal.field({ autoFocus: true, onSubmitEditing: win.run })}
    </Sheet>
  );
}
