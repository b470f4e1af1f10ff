import { foldForSearch } from '@lead-capture/core';
import { useState } from 'react';
import { View } from 'react-native';
import { RadioMark } from './Icon';
import { MenuRow } from './Rows';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SEARCHABLE_FROM = 9;
// Enough for every country. A team's tags have no such bound.
const MOST_SHOWN = 250;

function radioProps(checked) {
  return { role: 'radio', 'aria-checked': checked, trailing: <RadioMark checked={checked} /> };
}

/** A choice of one when `value` is given (null for none), and otherwise a menu of actions. */
export function OptionSheet({
  options,
  value,
  onSelect,
  onClose,
  searchable = options.length >= SEARCHABLE_FROM,
  ...sheet
}) {
  const [search, setSearch] = useState('');
  const isChoice = value !== undefined;
  const typed = foldForSearch(search);
  const matches = options.filter((option) => foldForSearch(option.label).includes(typed));

  function close() {
    setSearch('');
    onClose();
  }

  function select(option) {
    close();
    onSelect(option.value);
  }

  const searchBar = <SearchBox label="Search options" value={search} onChangeText={setSearch} />;

  return (
    <Sheet onClose={close} header={searchable ? searchBar : null} {...sheet}>
      {matches.length === 0 ? (
        <Text color="muted">
          {search ? 'No matches. Try another spelling.' : 'Nothing to choose from yet.'}
        </Text>
      ) : (
        <View role={isChoice ? 'radiogroup' : undefined}>
          {matches.slice(0, MOST_SHOWN).map((option) => (
            <MenuRow
              key={String(option.value)}
              icon={option.icon}
              tone={option.tone}
              title={option.label}
              subtitle={option.description}
              onPress={() => select(option)}
              {...(isChoice && radioProps(option.value === value))}
            />
          ))}
        </View>
      )}
      {matches.length > MOST_SHOWN ? <Text color="muted">Search to find the others.</Text> : null}
    </Sheet>
  );
}
