import { useState } from 'react';
import { useTheme } from '../theme';
import { BareInput } from './BareInput';
import { IconButton } from './Button';
import { FieldBox, FieldIcon } from './Field';

export function SearchBar({ label = 'Search', placeholder = label, value, onChangeText, style }) {
  const { tones } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <FieldBox focused={focused} style={[!focused && { borderColor: tones.neutral.edge }, style]}>
      <FieldIcon name="magnify" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value ? (
        <IconButton
          variant="plain"
          icon="close-circle"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      ) : null}
    </FieldBox>
  );
}
