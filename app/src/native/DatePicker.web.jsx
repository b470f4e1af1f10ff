import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

// Without a maximum, browsers accept six-digit years.
const LAST_DAY = '9999-12-31';

const overlay = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  border: 0,
  padding: 0,
  opacity: 0,
  cursor: 'pointer',
};

/** Lays the browser's own date field, unseen, over `children`. Days are 'YYYY-MM-DD' or null. */
export function DatePicker({ label, value, onChange, minimum, maximum, children }) {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const focusRing = { borderRadius: 12, boxShadow: `0 0 0 2px ${colors.primary}` };

  return (
    <View style={focused && focusRing}>
      {children}
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        min={minimum ?? undefined}
        max={maximum ?? LAST_DAY}
        style={overlay}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => onChange(event.target.value || null)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
    </View>
  );
}
