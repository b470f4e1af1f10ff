import { fullName, KINDS } from '@lead-capture/core';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Avatar, Button, MenuRow, SearchBox, Sheet, Text } from '../../../design-system';
import * as cacheKey from '../../../hooks/cacheKeys';
import { useDeviceQuery } from '../../../hooks/device';
import { joined } from '../../../utils/format';
import { statusAndKind } from '../wording';
import { MergeSheet } from './MergeSheet';

const MOST_PER_KIND = 10;

async function findOthers(device, id, search) {
  const found = [];
  for (const kind of KINDS)
    found.push(...(await device.people.list({ kind, search })).slice(0, MOST_PER_KIND));
  return found.filter((record) => record.id !== id);
}

function Results({ person, search, onPick }) {
  const { data: found } = useDeviceQuery(
    cacheKey.mergeChoices(person.id, search),
    (device) => findOthers(device, person.id, search),
    { placeholderData: keepPreviousData },
  );
  if (found?.length === 0) {
    return (
      <Text color="muted">No other record matches. Try a name, company, e-mail or number.</Text>
    );
  }
  return (
    <View>
      {found?.map((record) => (
        <MenuRow
          key={record.id}
          leading={<Avatar name={fullName(record)} />}
          title={fullName(record)}
          subtitle={joined([statusAndKind(record), record.company, record.email ?? record.phone])}
          onPress={() => onPick(record.id)}
        />
      ))}
    </View>
  );
}

/** For the pairs that no rule finds. The search starts with the person's own name. */
export function MergeWithButton({ person }) {
  const [search, setSearch] = useState(null);
  const [otherId, setOtherId] = useState(null);
  const preview = useDeviceQuery(
    cacheKey.mergePreview(person.id, otherId),
    (device) => device.people.previewMerge(person.id, otherId),
    { enabled: otherId !== null },
  );

  function pick(id) {
    Keyboard.dismiss();
    setSearch(null);
    setOtherId(id);
  }

  return (
    <>
      <Button
        variant="quiet"
        icon="call-merge"
        label="Merge with…"
        onPress={() => setSearch(person.last_name ?? person.first_name)}
      />
      <Sheet
        visible={search !== null}
        title="Merge with"
        header={
          <SearchBox
            label="Search leads and contacts"
            value={search ?? ''}
            onChangeText={setSearch}
          />
        }
        onClose={() => setSearch(null)}
      >
        <Results person={person} search={search} onPick={pick} />
      </Sheet>
      <MergeSheet candidate={preview.data} onClose={() => setOtherId(null)} />
    </>
  );
}
