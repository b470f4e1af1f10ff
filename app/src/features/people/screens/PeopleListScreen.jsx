import { canManage } from '@lead-capture/core';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GlyphButton, QueryView, Screen, SearchBox, space, Stack } from '../../../design-system';
import { useEvents, useTeam } from '../../../hooks/device';
import { formatCount } from '../../../utils/format';
import { DraftsNotice } from '../../capture';
import { MergeNews } from '../../duplicates';
import { SyncBanner } from '../../sync';
import { ActiveFilters } from '../components/list/ActiveFilters';
import { BulkActions } from '../components/list/BulkActions';
import { EmptyList } from '../components/list/EmptyList';
import { FilterButton } from '../components/list/FilterButton';
import { NextUp } from '../components/list/NextUp';
import { PeopleRows } from '../components/list/PeopleRows';
import { SelectAll } from '../components/list/SelectAll';
import { SortButton } from '../components/list/SortButton';
import { usePeoplePages, useRememberedSort } from '../hooks';
import { useSelection } from '../useSelection';

const TITLES = { lead: 'Leads', contact: 'Contacts' };

function countLine({ matching, total }, kind) {
  const all = formatCount(total, kind);
  return matching === total ? all : `${formatCount(matching, 'match', 'matches')} in ${all}`;
}

function PeopleListScreen({ kind, navigation, route }) {
  const team = useTeam();
  const known = { ...team, events: useEvents().data ?? [] };
  const [filters, setFilters] = useState({});
  const [search, setSearch] = useState('');
  const [sort, setSort] = useRememberedSort(kind);
  const wanted = useMemo(() => ({ ...filters, kind, search, sort }), [filters, kind, search, sort]);
  const { query, loadMore } = usePeoplePages(wanted);
  const selection = useSelection();
  const canSelect = kind === 'lead' && canManage(team.me);
  const showsNextUp = kind === 'lead' && query.data?.total > 0 && !search;

  function showOnly(onlyFilters) {
    setFilters(onlyFilters);
    setSearch('');
  }

  // Another screen may send the user here with filters, which apply once.
  const sentFilters = route.params?.filters;
  useEffect(() => {
    if (!sentFilters) return;
    showOnly(sentFilters);
    navigation.setParams({ filters: undefined });
  }, [navigation, sentFilters]);

  const filterButton = (
    <FilterButton
      {...{ kind, known, filters }}
      matching={query.data?.matching}
      onChange={setFilters}
    />
  );
  const browsing = {
    title: TITLES[kind],
    actions: (
      <>
        {canSelect && query.data?.total > 0 ? (
          <GlyphButton
            icon="checkbox-multiple-marked-outline"
            label="Select leads"
            onPress={() => selection.add([])}
          />
        ) : null}
        <SortButton kind={kind} value={sort} onChange={setSort} />
        {filterButton}
      </>
    ),
  };
  const selecting = canSelect &&
    selection.isOn && {
      title: `${selection.ids.size} selected`,
      actions: (
        <>
          {filterButton}
          <GlyphButton icon="close" label="Stop selecting" onPress={selection.end} />
        </>
      ),
      footer: (
        <BulkActions ids={[...selection.ids]} events={known.events} onDone={selection.end}>
          <SelectAll filters={wanted} matching={query.data?.matching} onSelect={selection.add} />
        </BulkActions>
      ),
    };

  // It scrolls away with the rows, or large text would leave them no room.
  const top = (
    <Stack gap="xs" style={styles.top}>
      <Stack gap="sm" style={styles.notices}>
        <DraftsNotice />
        <MergeNews />
      </Stack>
      {showsNextUp ? <NextUp filters={filters} onChange={setFilters} /> : null}
      <ActiveFilters filters={filters} known={known} onChange={setFilters} />
    </Stack>
  );

  return (
    <Screen
      scroll={false}
      subtitle={query.data ? countLine(query.data, kind) : ' '}
      banner={<SyncBanner />}
      {...(selecting || browsing)}
    >
      <SearchBox
        label={`Search ${kind}s`}
        placeholder="Name, company, e-mail…"
        value={search}
        onChangeText={setSearch}
        style={styles.search}
      />
      <QueryView inset query={query}>
        {({ rows, total }) =>
          rows.length === 0 ? (
            <>
              {top}
              <EmptyList kind={kind} hasOthers={total > 0} onShowAll={() => showOnly({})} />
            </>
          ) : (
            <PeopleRows
              header={top}
              people={rows}
              filters={wanted}
              selection={canSelect ? selection : null}
              onEndReached={loadMore}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

export const LeadsScreen = (props) => <PeopleListScreen kind="lead" {...props} />;
export const ContactsScreen = (props) => <PeopleListScreen kind="contact" {...props} />;

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
  top: { paddingBottom: space.md },
  notices: { paddingHorizontal: space.lg },
});
