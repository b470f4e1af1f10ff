import { captorOf } from '@lead-capture/core';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../../design-system';
import { useEvents, useTeam } from '../../../../hooks/device';
import { useSyncRefresh } from '../../../../hooks/useSyncRefresh';
import { useToday } from '../../../../hooks/useToday';
import * as ROUTE from '../../../../navigation/routeNames';
import { eventOptions } from '../../../../utils/labels';
import { useReachOut } from '../../useReachOut';
import { PersonRow } from './PersonRow';

// Otherwise a new record would arrive above the top of the screen, out of sight.
const NO_ANCHOR = { disabled: true };
const idOf = (person) => person.id;

/** `selection` is null for a user who may not change many at once. */
export function PeopleRows({ people, filters, selection, header, onEndReached }) {
  const navigation = useNavigation();
  const { me, nameOf } = useTeam();
  const events = useEvents().data;
  const eventNames = useMemo(
    () => new Map(eventOptions(events ?? []).map(({ value, label }) => [value, label])),
    [events],
  );
  const today = useToday();
  const { reachOut, offer } = useReachOut();
  const open = useCallback((id) => navigation.navigate(ROUTE.PERSON_DETAIL, { id }), [navigation]);

  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const renderRow = ({ item: person }) => (
    <PersonRow
      person={person}
      assignee={nameOf(person.assignee_id)}
      captor={captorOf(person) === me.id ? null : nameOf(captorOf(person))}
      eventName={eventNames.get(person.event_id)}
      today={today}
      selected={selection?.ids?.has(person.id)}
      onOpen={open}
      onSelect={selection?.toggle}
      onReachOut={reachOut}
    />
  );

  return (
    <>
      <FlashList
        ref={list}
        data={people}
        keyExtractor={idOf}
        renderItem={renderRow}
        ListHeaderComponent={header}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={NO_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={useSyncRefresh()}
        contentContainerStyle={styles.content}
      />
      {offer}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.xxxl },
});
