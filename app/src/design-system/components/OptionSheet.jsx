import { foldAccents } from '@lead-capture/core';
import { useState } from 'react';
import { View } from 'react-native';
import { RadioMark } from './Icon';
import { MenuRow } from './Rows';
import { SearchBar } from './SearchBar';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SEARCHABLE_FROM = 9;

const fold = (text) => foldAccents(text).trim();

function radioProps(checked) {
  return { role: 'radio', 'aria-checked': checked, trailing: <RadioMark checked={checked} /> };
}

/** A choice of one when `value` is given (null for none), and otherwise a menu of actions. */
export function OptionSheet({ options, value, onSelect, onClose, ...sheet }) {
  const [search, setSearch] = useState('');
  const isChoice = value !== undefined;
  const matches = options.filter((option) => fold(option.label).includes(fold(search)));

  function close() {
    setSearch('');
    onClose();
  }

  function select(option) {
    close();
    onSelect(option.value);
  }

  const searchBar = <SearchBar label="Search options" value={search} onChangeText={setSearch} />;

  return (
    <Sheet onClose={close} header={options.length >= SEARCHABLE_FROM ? searchBar : null} {...sheet}>
      {matches.length === 0 ? (
        <Text color="muted">
          {search ? 'No matches. Try another spelling.' : 'Nothing to choose from yet.'}
        </Text>
      ) : (
        <View role={isChoice ? 'radiogroup' : undefined}>
          {matches.map((option) => (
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
    </Sheet>
  );
}
