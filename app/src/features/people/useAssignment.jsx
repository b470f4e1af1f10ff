import { useState } from 'react';
import { QuestionSheet, showToast } from '../../design-system';
import { useDevice, useTeam } from '../../hooks/device';
import { useAction } from '../../hooks/useAction';
import { successFeedback } from '../../native/haptics';
import { formatCount } from '../../utils/format';

function warningFor(count, total) {
  const which = total === 1 ? 'this lead' : `${count} of these ${formatCount(total, 'lead')}`;
  const [its, it] = count === 1 ? ['its', 'It leaves'] : ['their', 'They leave'];
  return `You see ${which} only through ${its} assignee. ${it} your list, and only an organiser or the team that captured ${count === 1 ? 'it' : 'them'} can assign again.`;
}

/**
 * `run(assigneeId)` assigns the leads `ids`, and first asks its `question` if the user would lose
 * sight of any. `nameFor(count)` names them in the toast, and `onDone` hears whether sight was lost.
 */
export function useAssignment(ids, { nameFor, onDone }) {
  const device = useDevice();
  const { nameOf } = useTeam();
  const [asked, setAsked] = useState(null);

  const { run, busy } = useAction(async (assignee_id, { isConfirmed = false } = {}) => {
    const leaving = isConfirmed ? 0 : await device.people.countLeavingSight(ids, assignee_id);
    if (leaving > 0) return setAsked({ assignee_id, leaving });
    const count = await device.people.updateMany(ids, () => ({ assignee_id }));
    setAsked(null);
    successFeedback();
    const news = assignee_id ? `assigned to ${nameOf(assignee_id)}` : 'unassigned';
    showToast(`${nameFor(count)} ${news}`);
    return onDone({ lostSight: isConfirmed });
  });

  const question = (
    <QuestionSheet
      danger
      visible={asked !== null}
      title="Unassign and lose access?"
      message={asked && warningFor(asked.leaving, ids.length)}
      confirmLabel="Unassign"
      busy={busy}
      onConfirm={() => run(asked.assignee_id, { isConfirmed: true })}
      onClose={() => setAsked(null)}
    />
  );
  return { run, busy, question };
}
