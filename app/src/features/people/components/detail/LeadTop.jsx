import { allowedMoves, canManage, isClosed, isOpen } from '@lead-capture/core';
import { useState } from 'react';
import { OptionSheet, Pill, showToast } from '../../../../design-system';
import { useDevice, usePerson, useTeam } from '../../../../hooks/device';
import { useAction } from '../../../../hooks/useAction';
import { successFeedback } from '../../../../native/haptics';
import { capitalised } from '../../../../utils/labels';
import { assigneeOptions, assignmentNews } from '../../labels';
import { STATUS_ICONS } from '../../timelineWords';
import { InterestPill } from '../InterestPill';
import { Hero } from './Hero';
import { ToContactSheet } from './ToContactSheet';
import { WonSheet } from './WonSheet';

const MOVES = {
  qualified: { label: 'Qualified', description: 'A real opportunity' },
  won: { label: 'Won', description: 'Asks for the deal value' },
  lost: { label: 'Lost', description: 'Only a manager can reopen it' },
  contacted: { label: 'Reopen', description: 'Back to Contacted, with no deal value' },
};

const moveOption = (status) => ({
  value: status,
  tone: status,
  icon: STATUS_ICONS[status],
  ...MOVES[status],
});

/** A lead's hero, with the sheets behind its actions. Only what this user may do is offered. */
export function LeadTop({ person: lead, onReachOut }) {
  const team = useTeam();
  const device = useDevice();
  const contact = usePerson(lead.contact_id).data;
  const [sheet, setSheet] = useState(null);
  const opens = (name) => () => setSheet(name);
  const sheetProps = (name) => ({ visible: sheet === name, onClose: opens(null) });

  const change = useAction(async (values, news) => {
    await device.people.update(lead, values);
    successFeedback();
    showToast(`Lead ${news}`);
  });

  function move(status) {
    if (status === 'won') setSheet('won');
    else change.run({ status }, isClosed(lead) ? 'reopened' : `marked ${status}`);
  }

  function assign(assignee_id) {
    if (assignee_id !== lead.assignee_id)
      change.run({ assignee_id }, assignmentNews(team.nameOf(assignee_id)));
  }

  const moves = allowedMoves(lead, team.me);
  const canMove = moves.length > 0;
  // A lead that was only saved against a contact can still be won by converting it.
  const canConvert = !lead.contact_id || (!lead.converted_at && (isOpen(lead) || !contact));
  const actions = [
    canMove && { icon: 'flag-outline', label: 'Change status', onPress: opens('status') },
    canManage(team.me) && {
      icon: 'account-arrow-right-outline',
      label: 'Reassign',
      onPress: opens('assign'),
    },
    canConvert && {
      icon: 'account-convert-outline',
      label: 'Convert to Contact',
      onPress: opens('convert'),
    },
  ];
  const status = capitalised(lead.status);

  return (
    <>
      <Hero person={lead} actions={actions} onReachOut={onReachOut}>
        <Pill
          label={status}
          tone={lead.status}
          aria-label={`Status: ${status}`}
          onPress={canMove ? opens('status') : undefined}
        />
        <InterestPill interest={lead.interest} />
      </Hero>
      <OptionSheet
        {...sheetProps('status')}
        title="Change status"
        options={moves.map(moveOption)}
        onSelect={move}
      />
      <OptionSheet
        {...sheetProps('assign')}
        title="Assign to"
        options={assigneeOptions(team)}
        value={lead.assignee_id}
        onSelect={assign}
      />
      <WonSheet {...sheetProps('won')} lead={lead} />
      <ToContactSheet {...sheetProps('convert')} lead={lead} contact={contact} />
    </>
  );
}
