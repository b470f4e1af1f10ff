import { allowedMoves, canConvert, canManage, canRefile, isClosed } from '@lead-capture/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { OptionSheet, Pill, showToast } from '../../../../design-system';
import { useDevice, usePerson, useTeam } from '../../../../hooks/device';
import { useAction } from '../../../../hooks/useAction';
import { successFeedback } from '../../../../native/haptics';
import { capitalised } from '../../../../utils/labels';
import { assigneeOptions } from '../../labels';
import { STATUS_ICONS } from '../../timelineWords';
import { useAssignment } from '../../useAssignment';
import { InterestPill } from '../InterestPill';
import { Hero } from './Hero';
import { NotALeadSheet } from './NotALeadSheet';
import { ToContactSheet } from './ToContactSheet';
import { WonSheet } from './WonSheet';

const MOVES = {
  qualified: { label: 'Qualified', description: 'A real opportunity' },
  won: { label: 'Won', description: 'Asks for the deal value' },
  lost: { label: 'Lost', description: 'Only a manager can reopen it' },
  contacted: { label: 'Reopen', description: 'Back to Contacted, with no deal value' },
};

const NOT_A_LEAD = {
  value: 'refile',
  icon: 'account-switch-outline',
  tone: 'neutral',
  label: 'Not a lead',
  description: 'Keep only as a contact, with no win',
};

const moveOption = (status) => ({
  value: status,
  tone: status,
  icon: STATUS_ICONS[status],
  ...MOVES[status],
});

/** A lead's hero, with the sheets behind its actions. Only what this user may do is offered. */
export function LeadTop({ person: lead, onReachOut }) {
  const navigation = useNavigation();
  const team = useTeam();
  const device = useDevice();
  const contact = usePerson(lead.contact_id).data;
  const [sheet, setSheet] = useState(null);
  const opens = (name) => () => setSheet(name);
  const sheetProps = (name) => ({ visible: sheet === name, onClose: opens(null) });

  const move = useAction(async (status) => {
    if (status === 'won' || status === NOT_A_LEAD.value) return setSheet(status);
    await device.people.update(lead, { status });
    successFeedback();
    return showToast(`Lead ${isClosed(lead) ? 'reopened' : `marked ${status}`}`);
  });
  const assignment = useAssignment([lead.id], {
    nameFor: (count) => (count === 1 ? 'Lead' : 'No lead'),
    onDone: ({ lostSight }) => lostSight && navigation.goBack(),
  });

  const moves = allowedMoves(lead, team.me);
  const canMove = moves.length > 0;
  const mayRefile = canRefile(lead, contact);
  const actions = [
    canMove && { icon: 'flag-outline', label: 'Change status', onPress: opens('status') },
    canManage(team.me) && {
      icon: 'account-arrow-right-outline',
      label: 'Reassign',
      onPress: opens('assign'),
    },
    canConvert(lead, contact) && {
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
        options={[...moves.map(moveOption), ...(mayRefile ? [NOT_A_LEAD] : [])]}
        onSelect={move.run}
      />
      <OptionSheet
        {...sheetProps('assign')}
        title="Assign to"
        options={assigneeOptions(team)}
        value={lead.assignee_id}
        onSelect={(id) => id !== lead.assignee_id && assignment.run(id)}
      />
      <WonSheet {...sheetProps('won')} lead={lead} />
      <ToContactSheet
        {...sheetProps('convert')}
        lead={lead}
        contact={contact}
        onRefile={mayRefile ? opens('refile') : undefined}
      />
      <NotALeadSheet {...sheetProps('refile')} lead={lead} />
      {assignment.question}
    </>
  );
}
