import { possibleManagers, ROLES } from '@lead-capture/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card, ConfirmSheet, SelectField, showToast } from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import { capitalised, memberOptions } from '../../../utils/labels';
import { useIsConnected, useServerChange } from '../../sync';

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

/** A member's role and reporting line. Each choice is sent at once. */
export function MemberPlace({ member }) {
  const navigation = useNavigation();
  const { me, members } = useTeam();
  const [ownNewRole, setOwnNewRole] = useState(null);
  const change = useServerChange((api, values) => api.changeMember(member.id, values), {
    onDone(answer) {
      showToast(`${member.display_name} updated`);
      if (answer.member.id === me.id && answer.member.role !== me.role) navigation.popTo('Team');
    },
  });
  const disabled = !useIsConnected() || change.busy;

  function chooseRole(role) {
    if (role === member.role) return;
    if (member.id === me.id) setOwnNewRole(role);
    else change.run({ role });
  }

  function stepDown() {
    change.run({ role: ownNewRole });
    setOwnNewRole(null);
  }

  return (
    <>
      <Card>
        <SelectField
          label="Role"
          icon="shield-account-outline"
          hint={ROLE_SCOPES[member.role]}
          options={ROLE_OPTIONS}
          value={member.role}
          disabled={disabled}
          onChange={chooseRole}
        />
        <SelectField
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
      <ConfirmSheet
        danger
        visible={Boolean(ownNewRole)}
        title="Stop being an organiser?"
        message="Only another organiser can give you the role back."
        confirmLabel="Change my role"
        onConfirm={stepDown}
        onClose={() => setOwnNewRole(null)}
      />
    </>
  );
}
