import { Pressable, StyleSheet } from 'react-native';
import { size } from '../tokens/metrics';

/** The base of every control: a role, a thumb-sized target and feedback when pressed. */
export function Touchable({ role = 'button', label, disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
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
