import { fullName, LIMITS, searchableWords, wordPatterns } from '@lead-capture/core';
import { FlashList } from '@shopify/flash-list';
import { addDays } from 'date-fns/addDays';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  Notice,
  QueryView,
  Row,
  Screen,
  SearchBox,
  space,
  Stack,
  Text,
} from '../../../design-system';
import { useDevice } from '../../../hooks/device';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { formatDay } from '../../../utils/format';
import { capitalised } from '../../../utils/labels';
import { useRecentlyDeleted, useRestore } from '../deletion';
import { joined } from '../labels';

const SEARCHABLE_FROM = 9;
const NOTHING = {
  icon: 'delete-restore',
  tone: 'neutral',
  title: 'Nothing to restore',
  message: `Leads and contacts wait here for ${LIMITS.purgeDays} days after they are deleted.`,
};

function matching(people, search) {
  const terms = wordPatterns(search);
  return people.filter((person) =>
    terms.every((patterns) => patterns.some((text) => searchableWords(person).includes(text))),
  );
}

function DeletedRow({ person }) {
  const device = useDevice();
  const restore = useRestore();
  const name = fullName(person);
  const lastDay = addDays(person.deleted_at, LIMITS.purgeDays).toISOString();
  return (
    <Card style={styles.card}>
      <Row wrap gap="md" style={styles.row}>
        <Row gap="md" style={styles.who}>
          <Avatar name={name} />
          <Stack gap="xxs" style={styles.texts}>
            <Text variant="subheading" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {joined([capitalised(person.kind), person.company ?? person.email ?? person.phone])}
            </Text>
            <Text variant="caption" color="muted">
              Deleted {formatDay(person.deleted_at)}, kept until {formatDay(lastDay)}
            </Text>
          </Stack>
        </Row>
        <Button
          compact
          variant="secondary"
          label="Restore"
          aria-label={`Restore ${name}`}
          onPress={() => restore.run(person, () => device.people.restore(person))}
        />
      </Row>
    </Card>
  );
}

export function RecentlyDeletedScreen() {
  const { query, problem } = useRecentlyDeleted();
  const [search, setSearch] = useState('');
  const refreshControl = useSyncRefresh();

  return (
    <Screen title="Recently deleted" scroll={false}>
      <Stack gap="sm" style={styles.tools}>
        {problem ? (
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            title="This list may be incomplete"
            message={`${problem} Deletions that have synced are listed by the server.`}
          />
        ) : null}
        {search || query.data?.length >= SEARCHABLE_FROM ? (
          <SearchBox label="Search deleted records" value={search} onChangeText={setSearch} />
        ) : null}
      </Stack>
      <QueryView inset query={query} empty={problem ? undefined : NOTHING}>
        {(people) => (
          <FlashList
            data={matching(people, search)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <DeletedRow person={item} />}
            ListEmptyComponent={
              search ? (
                <Text color="muted" center>
                  No matches. Try another spelling.
                </Text>
              ) : null
            }
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  card: { marginHorizontal: space.lg, marginBottom: space.sm, padding: space.md },
  row: { justifyContent: 'flex-end' },
  who: { flexGrow: 1, flexBasis: 200 },
  texts: { flex: 1 },
});
