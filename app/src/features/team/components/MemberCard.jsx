import { StyleSheet } from 'react-native';
import { Avatar, Card, Icon, Pill, Row, Stack, Text } from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import { capitalised } from '../../../utils/labels';

const ROLE_TONES = { organiser: 'brand', manager: 'info', staff: 'neutral' };

export function MemberCard({ member, news: { lastSynced, unfinished }, onPress }) {
  const { me, nameOf } = useTeam();
  const { display_name, label, role, manager_id } = member;
  const notes = [manager_id && `Reports to ${nameOf(manager_id)}`, lastSynced].filter(Boolean);

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={display_name} />
        <Stack gap="xs" style={styles.texts}>
          <Text variant="strong">{member.id === me.id ? `${label} (you)` : label}</Text>
          <Row wrap gap="xs">
            <Pill tone={ROLE_TONES[role]} label={capitalised(role)} />
            {role === 'staff' && !manager_id ? (
              <Pill tone="warning" icon="alert-outline" label="No manager" />
            ) : null}
            {unfinished ? (
              <Pill tone="warning" icon="cloud-upload-outline" label={unfinished} />
            ) : null}
          </Row>
          {notes.length > 0 ? (
            <Text variant="caption" color="muted">
              {notes.join('\n')}
            </Text>
          ) : null}
        </Stack>
        {onPress ? <Icon name="chevron-right" /> : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
