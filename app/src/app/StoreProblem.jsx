import { isDamaged } from '@lead-capture/device';
import { Button, EmptyView, showToast } from '../design-system';
import { useAction } from '../hooks/useAction';
import { openDevice, rebuildDevice } from '../stores/deviceStore';
import { endSession, useSession } from '../stores/sessionStore';

const REBUILD =
  'A rebuild keeps your unsent changes, cards and drafts wherever they can be read, and downloads the rest again.';
const PARTLY_SAVED =
  'Rebuilt, but part of the old file could not be read. Check that your latest captures and drafts are here.';

async function rebuild() {
  const isWhole = await rebuildDevice(useSession.getState());
  if (isWhole) showToast('Rebuilt. All your unsent work was kept.');
  else showToast(PARTLY_SAVED, { type: 'error' });
}

export function StoreProblem({ error }) {
  const rebuilding = useAction(rebuild);
  const retry = { label: 'Try again', onPress: () => openDevice(useSession.getState()) };
  const mend = { label: 'Rebuild', busy: rebuilding.busy, onPress: rebuilding.run };
  return (
    <EmptyView
      icon="database-alert-outline"
      tone="danger"
      title="Your records could not be opened"
      message={isDamaged(error) ? `${error.message} ${REBUILD}` : error.message}
      action={isDamaged(error) ? mend : retry}
    >
      {isDamaged(error) ? <Button variant="secondary" {...retry} /> : null}
      <Button variant="quiet" label="Sign out" onPress={endSession} />
    </EmptyView>
  );
}
