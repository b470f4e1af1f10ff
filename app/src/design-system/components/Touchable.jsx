import { createContext, useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { size } from '../tokens/metrics';

/** True inside a row that is being swiped: a browser ends a mouse drag with a click. */
export const SwipingContext = createContext(false);

/** The base of every control: a role, a thumb-sized target and feedback when pressed. */
export function Touchable({ role = 'button', label, disabled, busy, onPress, style, ...props }) {
  const swiping = useContext(SwipingContext);
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={swiping ? undefined : onPress}
      aria-busy={busy}
      disabled={disabled || busy}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.55 },
});
