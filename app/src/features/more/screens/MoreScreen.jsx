import { isOrganiser } from '@lead-capture/core';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  Icon,
  MenuRow,
  Pill,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import * as ROUTE from '../../../navigation/routeNames';
import { formatCount } from '../../../utils/format';
import { capitalised } from '../../../utils/labels';
import { countryName } from '../../../utils/places';
import { LeftBehindNotice, ProblemList, SyncStatusCard } from '../../sync';
import { LeavingRows } from '../components/LeavingRows';
import { ScanningStatus } from '../components/ScanningStatus';

const PROBLEMS_SHOWN = 3;

export function MoreScreen({ navigation }) {
  const { me, members, organisation } = useTeam();
  const opens = (route) => () => navigation.navigate(route);

  return (
    <Screen title="More">
      <Card onPress={opens(ROUTE.PROFILE)} accessibilityHint="Opens your profile">
        <Row gap="md">
          <Avatar name={me.display_name} size={52} />
          <Stack gap="xxs" style={styles.identity}>
            <Text variant="subheading">{me.display_name}</Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {me.email}
            </Text>
            <Row>
              <Pill tone="brand" label={capitalised(me.role)} />
            </Row>
          </Stack>
          <Icon name="chevron-right" />
        </Row>
      </Card>
      <LeftBehindNotice />

      <Section title="Sync">
        <SyncStatusCard onPress={opens(ROUTE.SYNC)} />
      </Section>
      <ProblemList first={PROBLEMS_SHOWN} />

      <Section title="Scanning">
        <ScanningStatus />
      </Section>

      <Section title={organisation.name}>
        <Card divided>
          <MenuRow
            icon="calendar-star"
            title="Events"
            subtitle="Fairs and their leads"
            onPress={opens(ROUTE.EVENTS)}
          />
          <MenuRow
            icon="account-group-outline"
            title="Team"
            subtitle={formatCount(members.filter(({ active }) => active).length, 'member')}
            onPress={opens(ROUTE.TEAM)}
          />
          <MenuRow
            icon="delete-restore"
            title="Recently deleted"
            subtitle="Restore a lead or a contact"
            onPress={opens(ROUTE.RECENTLY_DELETED)}
          />
          {isOrganiser(me) && (
            <MenuRow
              icon="domain"
              title="Organisation"
              subtitle={`${countryName(organisation.country)} · ${organisation.currency}`}
              onPress={opens(ROUTE.ORGANISATION_SETTINGS)}
            />
          )}
        </Card>
      </Section>

      <Section title="Account">
        <Card divided>
          <MenuRow icon="lock-outline" title="Change password" onPress={opens(ROUTE.PASSWORD)} />
        </Card>
        <LeavingRows />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { flex: 1 } });
