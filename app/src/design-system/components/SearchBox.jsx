import { useState } from 'react';
import { useDesign } from '../theme';
import { BareInput } from './BareInput';
import { GlyphButton } from './Button';
import { FieldBox, FieldIcon } from './Field';

export function SearchBox({ label = 'Search', placeholder = label, value, onChangeText, style }) {
  const { tones } = useDesign();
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
        <GlyphButton
          variant="plain"
          icon="close-circle"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      ) : null}
    </FieldBox>
  );
}
