import { possibleManagers, ROLES } from '@lead-capture/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card, OptionField, QuestionSheet, showToast } from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import * as ROUTE from '../../../navigation/routeNames';
import { capitalised, memberOptions } from '../../../utils/labels';
import { useIsConnected, useServerChange } from '../../sync';
import { roleQuestion } from '../roleQuestion';

const ROLE_SCOPES = {
  organiser: 'Sees everything, and runs the team and its events',
  manager: 'Sees and assigns the leads of their team, and reads reports',
  staff: 'Sees their own records and the leads assigned to them',
};
const ROLE_OPTIONS = ROLES.map((role) => ({
  value: role,
  label: capitalised(role),
  description: ROLE_SCOPES[role],
}));

/** A member's role and reporting line. Each choice is sent by itself. */
export function MemberPlace({ member }) {
  const navigation = useNavigation();
  const team = useTeam();
  const { me, members } = team;
  const [asked, setAsked] = useState(null);
  const change = useServerChange((api, values) => api.changeMember(member.id, values), {
    onDone(answer) {
      showToast(`${member.label} updated`);
      if (answer.member.id === me.id && answer.member.role !== me.role)
        navigation.popTo(ROUTE.TEAM);
    },
  });
  const disabled = !useIsConnected() || change.busy;

  function chooseRole(role) {
    if (role === member.role) return;
    const question = roleQuestion(member, role, team);
    if (question) setAsked({ role, question });
    else change.run({ role });
  }

  function confirmRole() {
    change.run({ role: asked.role });
    setAsked(null);
  }

  return (
    <>
      <Card>
        <OptionField
          label="Role"
          icon="shield-account-outline"
          hint={ROLE_SCOPES[member.role]}
          options={ROLE_OPTIONS}
          value={member.role}
          disabled={disabled}
          onChange={chooseRole}
        />
        <OptionField
          clearable
          label="Reports to"
          icon="account-supervisor-outline"
          placeholder="Nobody"
          hint="A manager sees the records of everyone who reports to them"
          options={memberOptions(possibleManagers(member, members))}
          value={member.manager_id}
          disabled={disabled}
          onChange={(manager_id) => change.run({ manager_id })}
        />
      </Card>
      <QuestionSheet
        danger={asked?.role !== 'organiser'}
        visible={Boolean(asked)}
        {...asked?.question}
        onConfirm={confirmRole}
        onClose={() => setAsked(null)}
      />
    </>
  );
}
